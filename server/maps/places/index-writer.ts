import type { Point } from "@svr/domain/geo";
import type { Place } from "@svr/domain/places";
import Database from "better-sqlite3";
import type { Located } from "../extract/locate";
import { streetName, toCharger, toEntries } from "../extract/tags";
import { cellNumber } from "./cells";
import { Towns } from "./towns";
import { indexTerms } from "./words";

// An unfinished index is thrown away whole, so it needs no journal.
const START = `
  PRAGMA journal_mode = OFF;
  BEGIN;
  CREATE TEMP TABLE entries (cell INTEGER, kind, name, names, area, lat, lng);
  CREATE TABLE places (id INTEGER PRIMARY KEY, cell INTEGER, kind, name, area, lat, lng);
  CREATE VIRTUAL TABLE terms USING fts5(text, content='', detail=none, columnsize=0, tokenize=ascii);
  CREATE VIRTUAL TABLE streets USING rtree(id, south, north, west, east, +name, +line);
  CREATE TABLE chargers (json TEXT);`;

// Places are numbered in the order of their cells, which lets a search ask FTS5 for one area.
// Namesakes in a cell about 150 m high are one place, such as the pieces of one street.
const FINISH = `
  CREATE TEMP TABLE sorted AS
    SELECT min(cell) AS cell, kind, name, names, lat, lng,
      CASE kind WHEN 'town' THEN nullif(town_around(lat, lng), name)
        ELSE coalesce(area, town_around(lat, lng)) END AS area
    FROM entries GROUP BY cell >> 10, kind, name ORDER BY 1;
  INSERT INTO places SELECT rowid, cell, kind, name, area, lat, lng FROM sorted;
  CREATE INDEX places_by_cell ON places (cell);
  INSERT INTO terms (rowid, text) SELECT rowid, index_terms(kind, names, area) FROM sorted;
  INSERT INTO terms (terms) VALUES ('optimize');
  COMMIT;`;

/** A long street is stored in pieces, whose small boxes keep look-ups local. */
const SEGMENTS_PER_PIECE = 16;

/** Builds the file that search, street look-up and the charging list read. */
export class IndexWriter {
  #db: Database.Database;
  #towns = new Towns();
  #insert: Record<"entry" | "street" | "charger", Database.Statement>;

  constructor(file: string) {
    this.#db = new Database(file).unsafeMode().exec(START);
    this.#insert = {
      entry: this.#db.prepare("INSERT INTO entries VALUES (?, ?, ?, ?, ?, ?, ?)"),
      street: this.#db.prepare("INSERT INTO streets VALUES (NULL, ?, ?, ?, ?, ?, ?)"),
      charger: this.#db.prepare("INSERT INTO chargers VALUES (?)"),
    };
  }

  add(located: Located): void {
    this.#towns.add(located);
    for (const { kind, name, names, area, lat, lng } of toEntries(located)) {
      const cell = cellNumber({ lat, lng });
      this.#insert.entry.run(cell, kind, name, names.join("\n"), area, lat, lng);
    }
    const street = streetName(located);
    if (street && located.line) this.#addStreet(street, located.line);
    const charger = toCharger(located);
    if (charger) this.#insert.charger.run(JSON.stringify(charger));
  }

  finish(): { places: number; chargers: number } {
    this.#db
      .function("town_around", (lat: number, lng: number) => this.#towns.around({ lat, lng }))
      .function("index_terms", (kind: Place["kind"], names: string, area: string | null) =>
        indexTerms({ kind, names: names.split("\n"), area }),
      )
      .exec(FINISH);
    const count = (table: string): number =>
      this.#db.prepare(`SELECT count(*) FROM ${table}`).pluck().get() as number;
    return { places: count("places"), chargers: count("chargers") };
  }

  close(): void {
    this.#db.close();
  }

  #addStreet(name: string, line: Point[]): void {
    for (let start = 0; start < line.length - 1; start += SEGMENTS_PER_PIECE) {
      const piece = line.slice(start, start + SEGMENTS_PER_PIECE + 1);
      const [lats, lngs] = [piece.map(({ lat }) => lat), piece.map(({ lng }) => lng)];
      const box = [lats, lngs].flatMap((values) => [Math.min(...values), Math.max(...values)]);
      this.#insert.street.run(
        ...box,
        name,
        JSON.stringify(piece.map(({ lat, lng }) => [lat, lng])),
      );
    }
  }
}
