import type { Lane } from "../guidance/frame";
import type { Turn } from "../guidance/manoeuvres";
import { LEFT, offsideOf, RIGHT, type Arrow, type Drawable } from "./arrows";
import { mute, Pen, type Shape } from "./pen";

const WIDTH = 9;

const DEGREES: Record<Exclude<Turn, "uturn">, number> = {
  straight: 0,
  slight_left: -45,
  slight_right: 45,
  turn_left: -90,
  turn_right: 90,
  sharp_left: -135,
  sharp_right: 135,
};

/** How far a manoeuvre turns to the right, roughly. It picks which of a lane's arrows to light. */
function degreesOf({ kind, exitAngle, drivingSide }: Drawable): number {
  const offside = offsideOf(drivingSide);
  if (kind === "uturn") return offside * 180;
  if (kind === "roundabout") return offside * ((exitAngle ?? 180) - 180);
  if (kind in DEGREES) return DEGREES[kind as keyof typeof DEGREES];
  if (kind.endsWith("_left")) return LEFT * 45;
  return kind.endsWith("_right") ? RIGHT * 45 : 0;
}

function paint(x: number, degrees: number): Shape[] {
  const pen = new Pen(x, 92);
  const bend = Math.abs(degrees);
  if (bend === 0) pen.ahead(68);
  else if (bend === 45) pen.ahead(30).bend(degrees, 22).ahead(22);
  else if (bend === 90) pen.ahead(24).bend(degrees, 15).ahead(13);
  else if (bend === 135) pen.ahead(42).bend(degrees, 9).ahead(19);
  else pen.ahead(44).bend(degrees, 14).ahead(12);
  return pen.arrow(WIDTH);
}

/** A lane's painted arrows. Only the one that leads into the manoeuvre is lit. */
export function laneArrowFor({ turns, use }: Lane, manoeuvre: Drawable): Arrow {
  const { drivingSide } = manoeuvre;
  const painted = turns.length > 0 ? turns.map((kind) => degreesOf({ kind, drivingSide })) : [0];
  const leans = Number(painted.some((turn) => turn > 0)) - Number(painted.some((turn) => turn < 0));
  const x = 50 - leans * 18;

  const wanted = degreesOf(manoeuvre);
  const nearest = painted.reduce((best, turn) =>
    Math.abs(turn - wanted) < Math.abs(best - wanted) ? turn : best,
  );
  const unlit = painted.filter((turn) => !use || turn !== nearest);
  const lit = use ? paint(x, nearest) : [];
  return { shapes: [...mute(unlit.flatMap((turn) => paint(x, turn))), ...lit] };
}
