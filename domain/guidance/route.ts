import * as codec from "@googlemaps/polyline-codec";
import { distanceM, wrapDegrees, type Point } from "../geo";
import { METRES_PER_MILE } from "../units";
import type { Lane, Manoeuvre } from "./frame";
import { kindOf, TURN_BY_MODIFIER, type DrivingSide } from "./manoeuvres";

interface OsrmIntersection {
  geometry_index: number;
  bearings: number[];
  entry: boolean[];
  in?: number;
  out?: number;
  lanes?: { indications: string[]; valid: boolean }[];
}

interface OsrmStep {
  geometry: string;
  duration: number;
  name: string;
  ref?: string;
  destinations?: string;
  mode: string;
  driving_side: DrivingSide;
  intersections: OsrmIntersection[];
  maneuver: {
    type: string;
    modifier?: string;
    exit?: number;
    bearing_before: number;
    bearing_after: number;
  };
}

interface OsrmLeg {
  steps: OsrmStep[];
  annotation?: { maxspeed?: { speed?: number; unit?: string }[] };
}

/** What we read of Valhalla's answer to two locations with `format: "osrm"`. */
export interface OsrmReply {
  routes: { legs: OsrmLeg[] }[];
}

/** A manoeuvre, `atM` metres and `atS` seconds from the start. */
export interface Step extends Omit<Manoeuvre, "metres"> {
  atM: number;
  atS: number;
}

/** A place where a rider could leave the route, with the bearing of each other way out. */
export interface Junction {
  atM: number;
  bearings: number[];
  hasManoeuvre: boolean;
}

/** Plain data, which survives JSON. Every list is in riding order. */
export interface Route {
  distanceM: number;
  durationS: number;
  line: Point[];
  /** For each point of the line, its metres from the start. */
  lineM: number[];
  /** Only those worth showing, so `step` has gaps. The last is the arrival. */
  steps: Step[];
  junctions: Junction[];
  /** Each holds until the next. */
  speedLimits: { atM: number; kmh: number | null }[];
}

// Node loads the UMD build, whose exports arrive under `default`; bundlers load the ES one.
const { decode } = (codec as { default?: typeof codec }).default ?? codec;
const POLYLINE_DIGITS = 6;
/** Bearings give an angle only to within a full turn; a later exit is never this early. */
const EARLIEST_LATER_EXIT_DEG = 45;

const toCentimetres = (metres: number): number => Math.round(metres * 100) / 100;
const streetOf = ({ name, ref, destinations }: OsrmStep): string =>
  name || ref || destinations || "";

function exitAngleOf(entry: OsrmStep, exit: OsrmStep): number {
  const toTheRight = wrapDegrees(exit.maneuver.bearing_after - entry.maneuver.bearing_before);
  const angle = 180 + (entry.driving_side === "right" ? -toTheRight : toTheRight);
  return angle < EARLIEST_LATER_EXIT_DEG && (entry.maneuver.exit ?? 1) > 1 ? 360 : angle;
}

const lanesOf = ({ intersections }: OsrmStep): Lane[] | undefined =>
  intersections[0]?.lanes?.map(({ indications, valid }) => ({
    turns: indications.flatMap((arrow) => TURN_BY_MODIFIER[arrow] ?? []),
    use: valid,
  }));

function stepsOf(all: OsrmStep[], startsM: number[]): Step[] {
  const steps: Step[] = [];
  let atS = 0;
  all.forEach((osrm, index) => {
    const { type, modifier, exit } = osrm.maneuver;
    const kind = kindOf(type, modifier, osrm.mode);
    const atM = startsM[index]!;
    const last = steps.at(-1);
    const onlyRenames = kind === "straight" && (type === "new name" || type === "notification");
    if (kind === "roundabout_exit" && last?.kind === "roundabout" && last.step === index - 1) {
      last.street = streetOf(osrm);
      last.exitAngle = exitAngleOf(all[last.step]!, osrm);
      last.throughM = Math.round(atM - last.atM);
    } else if (kind !== "depart" && !onlyRenames) {
      const step: Step = { step: index, kind, street: streetOf(osrm), atM, atS };
      const lanes = lanesOf(osrm);
      if (lanes) step.lanes = lanes;
      if (exit) step.exit = exit;
      if (kind === "uturn" || kind.startsWith("roundabout")) step.drivingSide = osrm.driving_side;
      steps.push(step);
    }
    atS += osrm.duration;
  });
  return steps;
}

const junctionsOf = ({ steps }: OsrmLeg, lineM: number[]): Junction[] =>
  steps
    .flatMap(({ intersections }) =>
      intersections.map((node, index) => ({
        atM: lineM[node.geometry_index] ?? 0,
        bearings: node.bearings.filter(
          (_, way) => node.entry[way] && way !== node.in && way !== node.out,
        ),
        hasManoeuvre: index === 0,
      })),
    )
    .filter(({ bearings }) => bearings.length > 0);

const speedLimitsOf = ({ annotation }: OsrmLeg, lineM: number[]): Route["speedLimits"] =>
  (annotation?.maxspeed ?? [])
    .map(({ speed, unit }, segment) => ({
      atM: lineM[segment] ?? Infinity,
      kmh: speed ? Math.round(unit === "mph" ? (speed * METRES_PER_MILE) / 1000 : speed) : null,
    }))
    .filter(({ kmh }, segment, all) => kmh !== all[segment - 1]?.kmh);

export function readRoute(reply: OsrmReply): Route {
  const leg = reply.routes[0]?.legs[0];
  if (!leg || leg.steps.length < 2) throw new Error("The router's answer holds no route");
  const line: Point[] = [];
  const lineM: number[] = [];
  let metres = 0;
  const startsM = leg.steps.map(({ geometry }, index) => {
    const startM = toCentimetres(metres);
    // Each step begins with the point that ended the one before, and the arrival adds no other.
    const points = index < leg.steps.length - 1 ? decode(geometry, POLYLINE_DIGITS) : [];
    for (const [lat, lng] of points.slice(index === 0 ? 0 : 1)) {
      const point = { lat, lng };
      metres += distanceM(line.at(-1) ?? point, point);
      line.push(point);
      lineM.push(toCentimetres(metres));
    }
    return startM;
  });
  const steps = stepsOf(leg.steps, startsM);
  return {
    distanceM: toCentimetres(metres),
    durationS: steps.at(-1)!.atS,
    line,
    lineM,
    steps,
    junctions: junctionsOf(leg, lineM),
    speedLimits: speedLimitsOf(leg, lineM),
  };
}

/** How many of `places`, which are in riding order, lie at or before `metres`. */
export function countUpTo<Place>(
  places: readonly Place[],
  metres: number,
  metresOf: (place: Place) => number,
): number {
  let [low, high] = [0, places.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (metresOf(places[middle]!) <= metres) low = middle + 1;
    else high = middle;
  }
  return low;
}

export const atMetres = ({ atM }: { atM: number }): number => atM;

export const speedLimitAt = ({ speedLimits }: Route, alongM: number): number | null =>
  speedLimits[countUpTo(speedLimits, alongM, atMetres) - 1]?.kmh ?? null;

export function secondsLeft({ steps, durationS }: Route, alongM: number): number {
  const passed = countUpTo(steps, alongM, atMetres);
  const [last, next] = [steps[passed - 1] ?? { atM: 0, atS: 0 }, steps[passed]];
  if (!next) return 0;
  const share = (alongM - last.atM) / (next.atM - last.atM);
  return durationS - last.atS - share * (next.atS - last.atS);
}
