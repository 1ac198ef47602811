import fc from "fast-check";
import { expect, test } from "vitest";
import { manoeuvreKindSchema, turnSchema } from "../guidance/manoeuvres";
import { arrowFor } from "./arrows";
import { laneArrowFor } from "./lanes";

const KINDS = manoeuvreKindSchema.options;

const lit = ({ shapes }) => shapes.filter(({ muted }) => !muted);

/** Where the arrow points to, measured from the middle, with y up. */
function tipOf(arrow) {
  const [, x, y] = /^M(\S+) ([\d.-]+)/.exec(lit(arrow).at(-1).d);
  return { x: x - 50, y: 50 - y };
}

const turnsClockwise = (arrow) => /A\S+ \S+ 0 \d 1 /.test(lit(arrow)[0].d);

test("every manoeuvre has a drawing of its own", () => {
  const drawings = KINDS.map((kind) => JSON.stringify(arrowFor({ kind })));
  expect(new Set(drawings).size).toBe(KINDS.length);
  expect(drawings.join()).not.toMatch(/NaN|undefined/);
});

test("a manoeuvre to the left points left, and its twin is its mirror image", () => {
  for (const kind of KINDS.filter((each) => each.endsWith("_left"))) {
    const left = tipOf(arrowFor({ kind }));
    const right = tipOf(arrowFor({ kind: kind.replace("left", "right") }));
    expect(left.x, kind).toBeLessThan(0);
    expect(right.x, kind).toBeCloseTo(-left.x, 0);
  }
});

test("a U-turn crosses the oncoming traffic", () => {
  expect(tipOf(arrowFor({ kind: "uturn", drivingSide: "right" })).x).toBeLessThan(0);
  expect(tipOf(arrowFor({ kind: "uturn", drivingSide: "left" })).x).toBeGreaterThan(0);
});

test("the first exit in left-hand traffic is reached clockwise and leaves to the left", () => {
  const arrow = arrowFor({ kind: "roundabout", exit: 1, exitAngle: 90, drivingSide: "left" });
  expect(turnsClockwise(arrow)).toBe(true);
  expect(tipOf(arrow)).toEqual({ x: expect.toSatisfy((x) => x < -40), y: 0 });
  expect(arrow.label.text).toBe("1");
});

test("an exit at 270° in right-hand traffic is reached the long way, anticlockwise", () => {
  const arrow = arrowFor({ kind: "roundabout", exit: 3, exitAngle: 270, drivingSide: "right" });
  expect(lit(arrow)[0].d).toMatch(/A19 19 0 1 0 /);
  expect(tipOf(arrow)).toEqual({ x: expect.toSatisfy((x) => x < -40), y: 0 });
});

test("a roundabout's exit is drawn at its angle, inside the picture", () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 45, max: 315 }),
      fc.constantFrom("left", "right"),
      (exitAngle, drivingSide) => {
        const arrow = arrowFor({ kind: "roundabout", exitAngle, drivingSide });
        const { x, y } = tipOf(arrow);
        const ridden = (Math.atan2(drivingSide === "right" ? x : -x, -y) * 180) / Math.PI;
        expect((ridden + 360) % 360).toBeCloseTo(exitAngle, 0);
        expect(turnsClockwise(arrow)).toBe(drivingSide === "left");
        expect(Math.hypot(x, y)).toBeLessThan(50);
      },
    ),
  );
});

test("a roundabout with no angle draws no exit", () => {
  expect(arrowFor({ kind: "roundabout", exit: 2 }).shapes.some(({ filled }) => filled)).toBe(false);
});

test("a lane lights only the arrow that leads into the manoeuvre", () => {
  const turns = ["turn_left", "straight", "turn_right"];
  const tip = (manoeuvre) => tipOf(laneArrowFor({ turns, use: true }, manoeuvre));
  expect(tip({ kind: "turn_left" }).x).toBeLessThan(0);
  expect(tip({ kind: "keep_straight" }).x).toBe(0);
  expect(tip({ kind: "roundabout", exitAngle: 90, drivingSide: "right" }).x).toBeGreaterThan(0);
  expect(lit(laneArrowFor({ turns, use: false }, { kind: "turn_left" }))).toEqual([]);
});

test("every lane arrow has a drawing of its own", () => {
  const drawings = turnSchema.options.map((kind) =>
    JSON.stringify(laneArrowFor({ turns: [kind], use: true }, { kind })),
  );
  expect(new Set(drawings).size).toBe(turnSchema.options.length);
});
