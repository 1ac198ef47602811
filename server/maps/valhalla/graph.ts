import type { MapInfo } from "@svr/domain/places";
import Database from "better-sqlite3";
import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdir, rm, symlink, writeFile } from "node:fs/promises";
import { join, resolve } from "node:path";
import { createInterface } from "node:readline";
import { countryName, LEFT_HAND_COUNTRIES } from "../extract/country";
import type { Element } from "../extract/elements";
import type { Extract } from "../extract/read";
import { toOsmXml } from "../extract/write-xml";
import { ImportError } from "../import-error";
import type { MapFiles } from "../map-folder";
import { valhallaConfig } from "./config";

/** What the tile builder logs as it enters each stage, in order. */
const STAGES = [
  "Parsing ways",
  "Parsing relations",
  "Parsing nodes",
  "Creating graph edges",
  "Building ",
  "Enhancing local graph",
  "HierarchyBuilder",
  "Creating shortcuts",
  "Validating",
];

/** A country in the shape of a box around all the roads. */
function borderAround({ bounds: { southWest, northEast }, country }: MapInfo): Element[] {
  const [south, north] = [Math.max(southWest.lat - 0.1, -90), Math.min(northEast.lat + 0.1, 90)];
  const [west, east] = [Math.max(southWest.lng - 0.1, -180), Math.min(northEast.lng + 0.1, 180)];
  const tags = { type: "boundary", boundary: "administrative", admin_level: "2" };
  return [
    { type: "node", id: 1, lat: south, lon: west },
    { type: "node", id: 2, lat: south, lon: east },
    { type: "node", id: 3, lat: north, lon: east },
    { type: "node", id: 4, lat: north, lon: west },
    { type: "way", id: 1, refs: [1, 2, 3, 4, 1] },
    {
      type: "relation",
      id: 1,
      members: [{ type: "way", ref: 1, role: "outer" }],
      tags: { ...tags, name: countryName(country), "ISO3166-1": country },
    },
  ];
}

/** Valhalla goes by a country's name, and misses some. Its regions follow their country. */
function setDrivingSides(adminFile: string, { country }: MapInfo): void {
  const db = new Database(adminFile);
  db.prepare(
    `UPDATE admins SET drive_on_right = coalesce(
       (SELECT iso_code FROM admins AS country
        WHERE country.rowid = coalesce(admins.parent_admin, admins.rowid) AND admin_level = 2),
       ?) NOT IN (SELECT value FROM json_each(?))`,
  ).run(country, JSON.stringify(LEFT_HAND_COUNTRIES));
  db.close();
}

async function run(program: string, args: string[], onLine: (line: string) => void = () => {}) {
  const child = spawn(program, args, { stdio: ["ignore", "pipe", "pipe"] });
  let lastLine = "";
  for (const input of [child.stdout, child.stderr]) {
    createInterface({ input }).on("line", (line) => onLine((lastLine = line || lastLine)));
  }
  const [status, signal] = await once(child, "close");
  if (status !== 0) {
    throw new ImportError(
      `Valhalla could not build the road graph (${signal ?? `status ${status}`}): ${lastLine.trim()}`,
    );
  }
}

interface GraphJob {
  programs: string;
  extract: Extract;
  files: MapFiles;
  info: MapInfo;
  onProgress(share: number): void;
}

export async function buildGraph(job: GraphJob): Promise<void> {
  const { programs, extract, files, info, onProgress } = job;
  const scratch = join(files.folder, "scratch");
  const [admin, border] = [join(scratch, "admins.sqlite"), join(scratch, "border.osm")];
  // The builders tell a file's format by its name.
  const source = join(scratch, `extract.${extract.format}`);
  await mkdir(scratch);
  await symlink(resolve(extract.file), source);
  const config = {
    ...valhallaConfig(files.tiles, { admin }),
    logging: { type: "std_out", color: false },
  };
  const options = ["--inline-config", JSON.stringify(config)];

  // Valhalla assumes left-hand traffic outside any whole border, and most extracts have none.
  await writeFile(border, toOsmXml(borderAround(info)));
  await run(join(programs, "valhalla_build_admins"), [...options, border]);
  setDrivingSides(admin, info);

  let reached = 0;
  await run(join(programs, "valhalla_build_tiles"), [...options, source], (line) => {
    const stage = STAGES.findIndex((words) => line.includes(words)) + 1;
    if (stage > reached) onProgress((reached = stage) / (STAGES.length + 1));
  });
  await rm(scratch, { recursive: true });
}
