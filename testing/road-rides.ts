import { movedBy } from "@svr/domain/geo";
import { readRoute } from "@svr/domain/guidance/route";
import { SECOND } from "@svr/domain/time";
import { Path } from "@svr/simulator/rider/path";
import { simulatedGps } from "./gps";
import { seeded } from "./random";
import { parkedReport, REPORT_MS, sendReports } from "./rides";

/** 5 m on each axis. A receiver's error drifts; white error is the worst case for a summed length. */
export const GPS_ERRORS = {
  drifting: { driftM: 5, scatterM: 0 },
  white: { driftM: 0, scatterM: 5 },
};
/** The receiver is read once a report here, so its 30 s of drift are this many readings. */
const RECEIVER = { driftS: (30 * SECOND) / REPORT_MS, wildShare: 0, statedM: 5 };

const TICK_MS = 100;
const [SPEED_UP, BRAKING] = [1.6, 2];
const SHORTEST_ROUTE_M = 1000;

/** Where the rider is at each report. Red lights come about every 500 m, for 15 to 60 s. */
function* motionAlong(path, { between }) {
  const nextLight = (afterM) => ({
    atM: afterM + between(200, 800),
    ms: between(15, 60) * SECOND,
  });
  let [atM, mps, light] = [0, 0, nextLight(0)];
  for (let ms = 0; atM < path.lengthM; ms += TICK_MS) {
    if (ms % REPORT_MS === 0) yield { atM, mps };
    const beforeLight = Math.sqrt(2 * BRAKING * Math.max(0, light.atM - atM));
    mps = Math.min(mps + (SPEED_UP * TICK_MS) / SECOND, path.speedAt(atM), beforeLight);
    atM += (mps * TICK_MS) / SECOND;
    if (mps === 0 && (light.ms -= TICK_MS) <= 0) light = nextLight(atM);
  }
  yield { atM: path.lengthM, mps: 0 };
}

function reportsAlong(path, gpsError, random, startAt) {
  const gps = simulatedGps({ ...RECEIVER, ...gpsError }, random);
  return [...motionAlong(path, random)].map(({ atM, mps }, index, all) => {
    const { point, accuracyM } = gps.read(path.poseAt(atM));
    const engineState = index < all.length - 1 ? "running" : "stopped";
    const ts = startAt + index * REPORT_MS;
    return parkedReport(ts, point, { engineState, speedKmh: mps * 3.6, accuracyM });
  });
}

async function randomPath(maps, { between }) {
  const somewhere = () =>
    movedBy(maps.info().centre, { east: between(-2000, 2000), north: between(-2000, 2000) });
  for (let tries = 0; tries < 200; tries++) {
    const result = await maps.route({ from: somewhere(), to: somewhere(), mode: "scooter" });
    const route = result.ok && readRoute(result.reply);
    if (route && route.distanceM >= SHORTEST_ROUTE_M) return Path.along(route.line);
  }
  throw new Error("The map has no routes near its centre");
}

/**
 * Rides `count` routes of the world's map through broker and server, and gives each recorded
 * distance's error as a share of the road's length.
 */
export async function distanceErrors(world, gpsError, count) {
  const { owner, unit, at } = await world.pairedVehicle();
  const random = seeded(6);
  const errors = [];
  while (errors.length < count) {
    const path = await randomPath(world.services.maps, random);
    const reports = reportsAlong(path, gpsError, random, world.clock.now() + 3600 * SECOND);
    unit.close();
    await world.clock.jump(reports.at(-1).ts - world.clock.now());
    unit.restoreLink();
    await sendReports(unit, reports);
    const [ride] = (await owner.read(`${at}/rides?limit=1`)).items;
    errors.push((ride.distanceKm * 1000) / path.lengthM - 1);
  }
  return errors;
}
