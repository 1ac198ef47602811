import { encode } from "@googlemaps/polyline-codec";
import { expect, test } from "vitest";
import { spot } from "../../testing/routes";
import { kindOf, manoeuvreKindSchema, OSRM_TYPES, TURN_BY_MODIFIER } from "./manoeuvres";
import { readRoute, secondsLeft, speedLimitAt } from "./route";

/** A reply whose steps are 100 m each, along one line. */
function replyOf(manoeuvres, { side = "right", maxspeed } = {}) {
  const all = [{ type: "depart" }, ...manoeuvres, { type: "arrive" }];
  const steps = all.map(({ name = "", node, ...maneuver }, index) => ({
    geometry: encode(
      [index, Math.min(index + 1, all.length - 1)].map((end) => spot([100 * end, 0])),
      6,
    ),
    ...{ name, duration: 10, mode: "driving", driving_side: side },
    maneuver: { bearing_before: 0, bearing_after: 0, ...maneuver },
    intersections: [{ geometry_index: index, bearings: [], entry: [], ...node }],
  }));
  return { routes: [{ legs: [{ steps, annotation: maxspeed && { maxspeed } }] }] };
}

test("reads steps, lanes, side roads and speed limits, and survives JSON", () => {
  const node = {
    ...{ bearings: [0, 90, 180, 270], entry: [true, true, false, true], in: 3, out: 0 },
    lanes: [
      { indications: ["left", "straight"], valid: true },
      { indications: ["none"], valid: false },
    ],
  };
  const manoeuvres = [
    { type: "new name", modifier: "straight" },
    { type: "end of road", modifier: "left", name: "Im Riet", node },
  ];
  const maxspeed = [{ speed: 50, unit: "km/h" }, { unknown: true }, { speed: 20, unit: "mph" }];
  const route = readRoute(replyOf(manoeuvres, { maxspeed }));

  expect(route.distanceM).toBeCloseTo(300, 0);
  expect(route.line).toHaveLength(4);
  expect(route.steps).toMatchObject([
    { step: 2, kind: "turn_left", street: "Im Riet", atM: expect.closeTo(200, 0) },
    { step: 3, kind: "arrive" },
  ]);
  expect(route.steps[0].lanes).toEqual([
    { turns: ["turn_left", "straight"], use: true },
    { turns: [], use: false },
  ]);
  expect(route.junctions).toMatchObject([{ bearings: [90], hasManoeuvre: true }]);
  expect([50, 150, 250].map((metres) => speedLimitAt(route, metres))).toEqual([50, null, 32]);
  expect(secondsLeft(route, 50)).toBeCloseTo(25, 1);
  expect(JSON.parse(JSON.stringify(route))).toEqual(route);
});

test.each([
  ["right", 1, 90, 90],
  ["right", 3, 270, 270],
  ["left", 1, 270, 90],
  ["left", 3, 90, 270],
  ["right", 4, 175, 360],
])("keeping %s, exit %d towards %d° lies %d° round", (side, exit, bearing_after, exitAngle) => {
  const manoeuvres = [
    { type: "rotary", modifier: "slight right", exit, name: "The Circus" },
    { type: "exit rotary", modifier: "right", bearing_after, name: "Way Out" },
  ];
  expect(readRoute(replyOf(manoeuvres, { side })).steps).toMatchObject([
    { kind: "roundabout", exit, exitAngle, drivingSide: side, street: "Way Out", throughM: 100 },
    { kind: "arrive" },
  ]);
});

test("every type and modifier has a kind on its own side, and every kind is reached", () => {
  const reached = new Set([kindOf("notification", "left", "ferry"), kindOf("arrive")]);
  for (const type of OSRM_TYPES) {
    for (const modifier of Object.keys(TURN_BY_MODIFIER)) {
      const kind = kindOf(type, modifier);
      reached.add(kind);
      if (/^(depart|roundabout)/.test(kind)) continue;
      expect(kind.match(/left|right/)?.[0]).toBe(modifier.match(/left|right/)?.[0]);
      if (modifier !== "straight") expect(kind).not.toContain("straight");
    }
  }
  expect([...reached].sort()).toEqual(manoeuvreKindSchema.options.toSorted());
});

test("an unknown manoeuvre is an error, never straight on", () => {
  expect(() => kindOf("teleport", "left")).toThrow("unknown manoeuvre");
  expect(() => kindOf("turn", "up")).toThrow("unknown manoeuvre");
});
