import type { Manoeuvre } from "../guidance/frame";
import type { DrivingSide, ManoeuvreKind } from "../guidance/manoeuvres";
import { at, circle, mute, Pen, solid, type Shape } from "./pen";

export interface Arrow {
  /** In drawing order. */
  shapes: Shape[];
  /** A roundabout's exit number, centred on its island. */
  label?: { text: string; x: number; y: number; fontSize: number };
}

export type Drawable = Pick<Manoeuvre, "kind" | "exit" | "exitAngle" | "drivingSide">;

export const LEFT = -1;
export const RIGHT = 1;
export type Side = typeof LEFT | typeof RIGHT;

/** The side of the oncoming traffic: a U-turn crosses it, and a roundabout's island lies on it. */
export const offsideOf = (drivingSide: DrivingSide = "right"): Side =>
  drivingSide === "right" ? LEFT : RIGHT;

const WIDTH = 12;
const FOOT = 90;
const RING = { radius: 19, width: 9 };
/** Any nearer to the entry, and the exit's arrowhead would touch it. */
const MIN_EXIT_ANGLE = 42;

/** Starts at the bottom, `offset` from the middle towards `side`. */
const from = (side: Side, offset: number): Pen => new Pen(50 + side * offset, FOOT);

const straight = (): Shape[] => from(RIGHT, 0).ahead(60).arrow(WIDTH);

const slight = (side: Side): Shape[] =>
  from(side, -20)
    .ahead(26)
    .bend(side * 45, 28)
    .ahead(19)
    .arrow(WIDTH);

const turn = (side: Side): Shape[] =>
  from(side, -30)
    .ahead(40)
    .bend(side * 90, 19)
    .ahead(26)
    .arrow(WIDTH);

const sharp = (side: Side): Shape[] =>
  from(side, -27)
    .ahead(60)
    .bend(side * 135, 13)
    .ahead(32)
    .arrow(WIDTH);

const uturn = (side: Side): Shape[] =>
  from(side, -28)
    .ahead(52)
    .bend(side * 180, 22)
    .ahead(22)
    .arrow(WIDTH);

const branch = (side: Side): Pen =>
  from(side, 0)
    .ahead(8)
    .bend(side * 55, 20)
    .ahead(9)
    .bend(side * -55, 20)
    .ahead(14);

const keep = (side: Side): Shape[] => [
  ...mute(
    branch(-side as Side)
      .ahead(18)
      .line(WIDTH),
  ),
  ...branch(side).arrow(WIDTH),
];

const spur = (side: Side): Shape[] =>
  mute(
    from(side, 0)
      .ahead(12)
      .bend(side * 48, 32)
      .ahead(28)
      .line(WIDTH),
  );

/** A lane that swings over towards `side`, and ends in the middle. */
const joining = (side: Side, offset = 0): Pen =>
  from(side, offset - 28)
    .bend(side * 48, 22)
    .ahead(18)
    .bend(side * -48, 22)
    .ahead(15);

const merge = (side: Side): Shape[] => [
  ...mute(from(side, 10).ahead(55).line(WIDTH)),
  ...joining(side, 10).arrow(WIDTH),
];

const mainRoad = (side: Side): Shape[] => mute(from(side, -24).ahead(80).line(WIDTH));

const ramp = (side: Side): Shape[] => [
  ...mainRoad(side),
  ...from(side, -24)
    .ahead(10)
    .bend(side * 70, 42)
    .ahead(13)
    .arrow(WIDTH),
];

const exit = (side: Side): Shape[] => [
  ...mainRoad(side),
  ...from(side, -24)
    .ahead(12)
    .bend(side * 42, 36)
    .ahead(38)
    .arrow(WIDTH),
];

const pin = (x: number, tipY: number, radius: number): Shape => {
  const y = tipY - 1.9 * radius;
  const [reach, drop] = [0.85 * radius, 0.53 * radius];
  const outline = `M${at(x, tipY)}L${at(x - reach, y + drop)}A${radius} ${radius} 0 1 1 ${at(x + reach, y + drop)}Z`;
  return solid(outline + circle(x, y, radius / 2.5));
};

const arriveBeside = (side: Side): Shape[] => [
  ...from(side, -24).ahead(36).arrow(WIDTH),
  pin(50 + side * 22, 60, 18),
];

const ferry = (): Shape[] => [
  solid("M12 50H88L76 72H24ZM27 44V28H41V14H53V28H66L74 44Z"),
  { d: "M12 86q9.5 -8 19 0t19 0t19 0t19 0", strokeWidth: 6, filled: false, muted: false },
];

const ring = (): Shape[] =>
  mute(new Pen(50 - RING.radius, 50).bend(359.5, RING.radius).line(RING.width));

/** Rides `degrees` round the island and leaves. The pen arrives on the ring, facing its centre. */
function roundAndOut(pen: Pen, island: Side, degrees: number): Shape[] {
  return pen
    .bend(island * -90, 0)
    .bend(island * degrees, RING.radius)
    .bend(island * -90, 0)
    .ahead(11)
    .arrow(RING.width);
}

function roundabout({ exitAngle, drivingSide }: Drawable): Shape[] {
  const entry = new Pen(50, 94).ahead(44 - RING.radius);
  // With no angle, only the number says where to leave: a guessed exit could be the wrong one.
  if (exitAngle === undefined) return [...ring(), ...entry.line(RING.width)];
  const degrees = Math.min(Math.max(exitAngle, MIN_EXIT_ANGLE), 360 - MIN_EXIT_ANGLE);
  return [...ring(), ...roundAndOut(entry, offsideOf(drivingSide), degrees)];
}

const roundaboutExit = ({ drivingSide }: Drawable): Shape[] => [
  ...ring(),
  ...roundAndOut(new Pen(50, 50 + RING.radius), offsideOf(drivingSide), 135),
];

const DRAWINGS: Record<ManoeuvreKind, (manoeuvre: Drawable) => Shape[]> = {
  depart: () => [solid(circle(50, 81, 14)), ...straight()],
  straight,
  slight_left: () => slight(LEFT),
  slight_right: () => slight(RIGHT),
  turn_left: () => turn(LEFT),
  turn_right: () => turn(RIGHT),
  sharp_left: () => sharp(LEFT),
  sharp_right: () => sharp(RIGHT),
  uturn: ({ drivingSide }) => uturn(offsideOf(drivingSide)),
  keep_left: () => keep(LEFT),
  keep_right: () => keep(RIGHT),
  keep_straight: () => [...spur(LEFT), ...spur(RIGHT), ...straight()],
  merge: () => [...joining(LEFT).line(WIDTH), ...joining(RIGHT).arrow(WIDTH)],
  merge_left: () => merge(LEFT),
  merge_right: () => merge(RIGHT),
  ramp_left: () => ramp(LEFT),
  ramp_right: () => ramp(RIGHT),
  ramp_straight: ({ drivingSide }) => [...spur(offsideOf(drivingSide)), ...straight()],
  exit_left: () => exit(LEFT),
  exit_right: () => exit(RIGHT),
  roundabout,
  roundabout_exit: roundaboutExit,
  ferry,
  arrive: () => [...mute([solid("M22 86a28 9 0 1 0 56 0a28 9 0 1 0 -56 0Z")]), pin(50, 86, 27)],
  arrive_left: () => arriveBeside(LEFT),
  arrive_right: () => arriveBeside(RIGHT),
};

/** The drawing for a manoeuvre, the same on the phone and on the vehicle's display. */
export function arrowFor(manoeuvre: Drawable): Arrow {
  const shapes = DRAWINGS[manoeuvre.kind](manoeuvre);
  if (manoeuvre.kind !== "roundabout" || manoeuvre.exit === undefined) return { shapes };
  return { shapes, label: { text: String(manoeuvre.exit), x: 50, y: 50, fontSize: 21 } };
}
