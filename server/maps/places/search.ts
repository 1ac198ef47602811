import { distanceM, type Point } from "@svr/domain/geo";
import type { Place } from "@svr/domain/places";
import type { Database } from "better-sqlite3";
import { distanceToCellM, EARTH, quartersOf, type Cell } from "./cells";
import { matchQueries, withoutNumbers } from "./words";

const MAX_RESULTS = 20;
/** A cell with more matches than this is split instead of read. */
const CELL_CAPACITY = 32;
/** Bounds the work when most matches repeat one result, as the pieces of a long street do. */
const MAX_CANDIDATES = 400;
const NAMESAKES_APART_M = 150;
const STREET_PIECES_APART_M = 1000;

type Lead = { metres: number } & ({ cell: Cell } | { place: Place });

export function createSearch(db: Database): (text: string, near: Point) => Place[] {
  const firstIdFrom = db
    .prepare<[number], number>("SELECT id FROM places WHERE cell >= ? ORDER BY cell, id LIMIT 1")
    .pluck();
  // FTS5 seeks by rowid only when it is given integers, and JavaScript's numbers bind as reals.
  const matchingIds = db
    .prepare<[string, bigint, bigint], number>(
      `SELECT rowid FROM terms WHERE terms MATCH ? AND rowid >= ? AND rowid < ?
       LIMIT ${CELL_CAPACITY + 1}`,
    )
    .pluck();
  const placeById = db.prepare<[number], Place>(
    "SELECT name, kind, area, lat, lng FROM places WHERE id = ?",
  );

  function matchesIn({ first, count }: Cell, query: string): number[] {
    const [start, end] = [first, first + count].map((cell) =>
      BigInt(firstIdFrom.get(cell) ?? Number.MAX_SAFE_INTEGER),
    );
    return start === end ? [] : matchingIds.all(query, start!, end!);
  }

  /** Opens cells from the nearest outwards, so that far matches are never read. */
  function* nearestFirst(query: string, near: Point): Generator<Place> {
    const leads: Lead[] = [{ metres: 0, cell: EARTH }];
    for (let lead, given = 0; given < MAX_CANDIDATES && (lead = leads.pop());) {
      if ("place" in lead) {
        given++;
        yield lead.place;
        continue;
      }
      const ids = matchesIn(lead.cell, query);
      if (ids.length > CELL_CAPACITY && lead.cell.count > 1) {
        for (const cell of quartersOf(lead.cell)) {
          leads.push({ cell, metres: distanceToCellM(near, cell) });
        }
      } else {
        for (const place of ids.map((id) => placeById.get(id)!)) {
          leads.push({ place, metres: distanceM(near, place) });
        }
      }
      leads.sort((a, b) => b.metres - a.metres);
    }
  }

  function search(text: string, near: Point): Place[] {
    const found: Place[] = [];
    for (const query of matchQueries(text)) {
      for (const place of nearestFirst(query, near)) {
        if (!found.some((other) => isSamePlace(place, other))) found.push(place);
        if (found.length === MAX_RESULTS) return found;
      }
    }
    return found;
  }

  return (text, near) => {
    const places = search(text, near);
    return places.length === 0 && /\d/.test(text) ? search(withoutNumbers(text), near) : places;
  };
}

/** A town's street is one result, however long, and so is a pair of bus stops. */
const isSamePlace = (a: Place, b: Place): boolean =>
  a.kind === b.kind &&
  a.name === b.name &&
  ((a.kind === "street" && a.area !== null && a.area === b.area) ||
    distanceM(a, b) < (a.kind === "street" ? STREET_PIECES_APART_M : NAMESAKES_APART_M));
