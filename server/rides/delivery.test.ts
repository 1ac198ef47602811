import { movedBy } from "@svr/domain/geo";
import { HOUR, MINUTE, SECOND } from "@svr/domain/time";
import fc from "fast-check";
import { expect, test } from "vitest";
import { HOME, parkedReport } from "../../testing/rides";
import { rawUnit, testWorld } from "../../testing/vitest";

const seldom = (value, usual) =>
  fc.oneof({ arbitrary: fc.constant(usual), weight: 7 }, { arbitrary: value, weight: 1 });

/** A unit's day in short: the waits lie on both sides of the 1, 3 and 10 minutes that matter. */
const steps = fc.array(
  fc.record({
    waitS: seldom(fc.constantFrom(59, 61, 179, 180, 300, 599, 600, 3000), 5),
    switches: seldom(fc.constant(true), false),
    accuracyM: seldom(fc.constantFrom(15, 60), 3),
    event: seldom(fc.constantFrom("collision", "fall"), null),
    mishap: seldom(fc.constantFrom("repeat", "outage", "reconnect", "restart"), null),
  }),
  { minLength: 30, maxLength: 60 },
);

function reportsOf(day, startAt) {
  let [ts, east, isRunning] = [startAt, 0, true];
  return day.map(({ waitS, switches, accuracyM, event }, index) => {
    ts += waitS * SECOND;
    isRunning = isRunning !== switches;
    east += isRunning ? 45 : 0;
    const engine = isRunning && { engineState: "running", speedKmh: 32 };
    const place = movedBy(HOME, { east, north: 0 });
    return parkedReport(ts, place, { ...engine, accuracyM, event, batteryPct: 99 - index });
  });
}

async function outcomeOf({ owner, at }) {
  const rides = [];
  for (const ride of (await owner.read(`${at}/rides`)).items) {
    const { items } = await owner.read(`/rides/${ride.id}/points`);
    const points = items.map((point) => ({ ...point, rideId: null }));
    rides.push({ ...ride, id: null, vehicleId: null, points });
  }
  const { items } = await owner.read(`${at}/alerts?limit=200`);
  const alerts = items.map(({ type, createdAt, lat, lng }) => ({ type, createdAt, lat, lng }));
  return { rides, alerts };
}

/** Every field as another maker's unit might write it. */
const respelled = ({ ts, engineState, event, lat, lng, ...rest }) => ({
  TS: ts / 1000,
  engine_state: engineState.toUpperCase(),
  Event: event?.toUpperCase() ?? null,
  lat: String(lat),
  lng: ` ${lng} `,
  firmware: { version: 3 },
  ...rest,
});

test("repeats, backlogs, restarts and other spellings give the same rides and alerts", async () => {
  const world = await testWorld();
  const owner = await world.signUp();
  const seen = { rides: 0, alerts: 0, restarts: 0, backlogs: 0 };

  async function connect() {
    const scooter = await world.pairedVehicle({ owner });
    scooter.unit.close();
    let raw;
    const reconnect = async () => (raw = await rawUnit(world, scooter.unit));
    await reconnect();
    const send = (reports) => Promise.all(reports.map((one) => raw.publish("telemetry", one)));
    return { ...scooter, send, reconnect, close: () => raw.client.end(true) };
  }

  const property = fc.asyncProperty(steps, async (day) => {
    const [clean, troubled] = [await connect(), await connect()];
    const reports = reportsOf(day, world.clock.now());
    let kept = null;
    for (const [index, report] of reports.entries()) {
      await world.clock.jump(report.ts - world.clock.now());
      await clean.send([report]);
      const { mishap } = day[index];
      if (mishap === "outage") kept ??= [];
      if (kept) kept.push(respelled(report));
      else await troubled.send([respelled(report)]);

      if (mishap === "repeat" && !kept) await troubled.send(reports.slice(0, index + 1));
      if (mishap === "restart") {
        await world.restart();
        await Promise.all([clean.reconnect(), troubled.reconnect()]);
        seen.restarts++;
      }
      if (mishap === "reconnect" && kept) {
        await troubled.send(kept);
        kept = null;
        seen.backlogs++;
      }
    }
    await world.clock.jump(HOUR);
    await troubled.send(kept ?? []);
    await world.clock.jump(10 * MINUTE);

    const expected = await outcomeOf(clean);
    expect(await outcomeOf(troubled)).toEqual(expected);
    seen.rides += expected.rides.length;
    seen.alerts += expected.alerts.length;
    for (const scooter of [clean, troubled]) scooter.close();
  });
  await fc.assert(property, { seed: 6, numRuns: 12, endOnFailure: true });
  expect(Math.min(...Object.values(seen))).toBeGreaterThan(1);
});
