import { bearingDeg, distanceM, movedBy, wrapDegrees } from "@svr/domain/geo";

const ORIGIN = { lat: 47, lng: 9 };

/** The point so many metres east and north of where the test routes lie. */
export const spot = ([east, north]) => movedBy(ORIGIN, { east, north });

/** A route through `corners`, in metres east and north, that turns at a crossroads at each. */
export function routeThrough(corners, streets = []) {
  const line = corners.map(spot);
  let metres = 0;
  const lineM = line.map((point, index) => (metres += distanceM(line[index - 1] ?? point, point)));
  const [steps, junctions] = [[], []];
  for (let step = 1; step < line.length; step++) {
    const atM = lineM[step];
    const common = { step, street: streets[step - 1] ?? `Street ${step}`, atM, atS: atM / 10 };
    if (step === line.length - 1) {
      steps.push({ ...common, kind: "arrive" });
      break;
    }
    const before = bearingDeg(line[step - 1], line[step]);
    const turn = wrapDegrees(bearingDeg(line[step], line[step + 1]) - before);
    const kind = Math.abs(turn) > 170 ? "uturn" : turn > 0 ? "turn_right" : "turn_left";
    const others = [-90, 0, 90].filter((way) => Math.abs(way - turn) > 30);
    steps.push({ ...common, kind });
    junctions.push({ atM, bearings: others.map((way) => before + way), hasManoeuvre: true });
  }
  const totals = { distanceM: metres, durationS: metres / 10 };
  return { ...totals, line, lineM, steps, junctions, speedLimits: [] };
}

/** Corners from a flat list: east, north, east, north, … */
export const way = (...metres) =>
  metres.flatMap((east, index) => (index % 2 ? [] : [[east, metres[index + 1]]]));
