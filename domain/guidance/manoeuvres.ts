import { z } from "zod";

export const manoeuvreKindSchema = z.enum([
  "depart",
  "straight",
  "slight_left",
  "slight_right",
  "turn_left",
  "turn_right",
  "sharp_left",
  "sharp_right",
  // Turns across the oncoming traffic: to the left where `drivingSide` is right.
  "uturn",
  "keep_left",
  "keep_right",
  "keep_straight",
  "merge",
  "merge_left",
  "merge_right",
  "ramp_left",
  "ramp_right",
  "ramp_straight",
  "exit_left",
  "exit_right",
  "roundabout",
  // Only where a route begins inside a roundabout; otherwise `roundabout` covers its exit.
  "roundabout_exit",
  "ferry",
  "arrive",
  "arrive_left",
  "arrive_right",
]);
export type ManoeuvreKind = z.infer<typeof manoeuvreKindSchema>;

export const drivingSideSchema = z.enum(["left", "right"]);
export type DrivingSide = z.infer<typeof drivingSideSchema>;

/** The kinds that are a plain change of direction. A lane's arrows are these too. */
export const turnSchema = manoeuvreKindSchema.extract([
  "straight",
  "slight_left",
  "slight_right",
  "turn_left",
  "turn_right",
  "sharp_left",
  "sharp_right",
  "uturn",
]);
export type Turn = z.infer<typeof turnSchema>;

/** OSRM's modifiers, which are also its names for a lane's arrows. */
export const TURN_BY_MODIFIER: Readonly<Record<string, Turn>> = {
  straight: "straight",
  "slight left": "slight_left",
  "slight right": "slight_right",
  left: "turn_left",
  right: "turn_right",
  "sharp left": "sharp_left",
  "sharp right": "sharp_right",
  uturn: "uturn",
};

type Rule = (turn: Turn | undefined) => ManoeuvreKind | undefined;

const asTurn: Rule = (turn) => turn;

const bySide =
  (left: ManoeuvreKind, right: ManoeuvreKind, ahead: ManoeuvreKind): Rule =>
  (turn) => {
    if (turn === "straight") return ahead;
    if (turn === undefined || turn === "uturn") return turn;
    return turn.endsWith("left") ? left : right;
  };

/** Every type that Valhalla's OSRM serialiser writes. */
const RULE_BY_TYPE: Readonly<Record<string, Rule>> = {
  depart: () => "depart",
  arrive: (turn) =>
    turn && turn !== "uturn" ? bySide("arrive_left", "arrive_right", "arrive")(turn) : "arrive",
  turn: asTurn,
  continue: asTurn,
  "end of road": asTurn,
  "new name": asTurn,
  notification: asTurn,
  fork: bySide("keep_left", "keep_right", "keep_straight"),
  merge: bySide("merge_left", "merge_right", "merge"),
  "on ramp": bySide("ramp_left", "ramp_right", "ramp_straight"),
  "off ramp": bySide("exit_left", "exit_right", "ramp_straight"),
  roundabout: () => "roundabout",
  rotary: () => "roundabout",
  "exit roundabout": () => "roundabout_exit",
  "exit rotary": () => "roundabout_exit",
};

export const OSRM_TYPES = Object.keys(RULE_BY_TYPE);

/** Throws on a manoeuvre that it does not know: no route is better than a wrong arrow. */
export function kindOf(type: string, modifier?: string, travelMode?: string): ManoeuvreKind {
  if (type === "notification" && travelMode === "ferry") return "ferry";
  const kind = RULE_BY_TYPE[type]?.(TURN_BY_MODIFIER[modifier ?? ""]);
  if (!kind) throw new Error(`The router gave an unknown manoeuvre: ${type}, ${modifier}`);
  return kind;
}

export const isArrival = (kind: ManoeuvreKind): boolean => kind.startsWith("arrive");
