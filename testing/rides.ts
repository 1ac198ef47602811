import { movedBy } from "@svr/domain/geo";
import { SECOND } from "@svr/domain/time";

export const HOME = { lat: 47.141, lng: 9.521 };
export const REPORT_MS = 5 * SECOND;

export const parkedReport = (ts, place = HOME, more = {}) => ({
  ts,
  powerState: "standby",
  engineState: "stopped",
  speedKmh: 0,
  accuracyM: 3,
  lat: place.lat,
  lng: place.lng,
  ...more,
});

/** The reports of a ride due east at 36 km/h, 50 m apart. The last tells that the engine stopped. */
export function rideReports({ startAt, metres, from = HOME, battery = [80, 76] }) {
  const steps = Math.round(metres / 50);
  const reportAt = (step, moved = step) =>
    parkedReport(startAt + step * REPORT_MS, movedBy(from, { east: moved * 50, north: 0 }), {
      batteryPct: Math.round(battery[0] + ((battery[1] - battery[0]) * moved) / steps),
    });
  const running = { powerState: "on", engineState: "running", speedKmh: 36 };
  return [
    ...Array.from({ length: steps + 1 }, (_, step) => ({ ...reportAt(step), ...running })),
    reportAt(steps + 1, steps),
  ];
}

/** Has a world's unit send these reports in one burst, and waits until they are stored. */
export async function sendReports(unit, reports) {
  for (const report of reports) unit.link.sendReport(report);
  await unit.settled();
}

/**
 * Takes a paired vehicle on a ride that ends as the clock's new time, and with `finish` lets the
 * three minutes pass that complete it. The unit is left parked where the ride ended.
 */
export async function takeRide(world, { unit }, { metres = 2000, finish = true, ...more } = {}) {
  const reports = rideReports({ startAt: world.clock.now() + SECOND, metres, ...more });
  const { ts, ...parked } = reports.at(-1);
  unit.close();
  await world.clock.jump(ts - world.clock.now());
  unit.sense(parked);
  unit.restoreLink();
  await sendReports(unit, reports);
  unit.report();
  await unit.settled();
  if (finish) await world.clock.jump(3 * 60 * SECOND);
  return reports;
}
