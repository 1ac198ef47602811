import { spawnSync } from "node:child_process";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { movedBy } from "@svr/domain/geo";
import { drawPlan } from "@svr/server/maps/demo-town/draw";
import { road } from "@svr/server/maps/demo-town/plan";
import { toOsmXml } from "@svr/server/maps/extract/write-xml";
import { openMaps } from "@svr/server/maps/maps";
import pino from "pino";
import { onTestFinished } from "vitest";
import { TestClock } from "./clock";

export const ORIGIN = { lat: -20, lng: -30 };
export const at = (east, north) => movedBy(ORIGIN, { east, north });
export const silentLog = pino({ level: "silent" });

/** A folder that goes when the current test ends. */
export function testFolder() {
  const folder = mkdtempSync(join(tmpdir(), "svr-map-"));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

export function testFile(content, name = "village.osm") {
  const file = join(testFolder(), name);
  writeFileSync(file, content);
  return file;
}

export function testMaps(dataDir) {
  const maps = openMaps({ dataDir, clock: new TestClock(), log: silentLog });
  onTestFinished(() => maps.close());
  return maps;
}

/** Two roads that cross at a roundabout, as OpenStreetMap elements. */
export const village = (more = {}) =>
  drawPlan(
    {
      roads: [
        road("secondary", "Long Road", "-500,0 500,0"),
        road("secondary", "Cross Road", "0,-500 0,500"),
      ],
      roundabouts: [{ centre: [0, 0], radiusM: 20 }],
      ...more,
    },
    ORIGIN,
  );

export const villageFile = (more) => testFile(toOsmXml(village(more)));

export const stepsOf = (result) => result.reply.routes[0].legs[0].steps;

/** An orphan that has died stays listed, as a zombie, where nothing reaps it. */
export function isRunning(pid) {
  const listing = spawnSync("ps", ["-o", "stat=", "-p", String(pid)], { encoding: "utf8" });
  if (listing.error) throw listing.error;
  return /^\s*[^Z\s]/.test(listing.stdout);
}
