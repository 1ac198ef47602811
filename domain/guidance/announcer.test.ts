import fc from "fast-check";
import { expect, test } from "vitest";
import { Announcer } from "./announcer";

const frameAt = (speedKmh, more) => ({
  tripId: "t",
  routeRevision: 0,
  language: "en",
  unit: "km",
  speedKmh,
  ...more,
});
const guiding = (metres, { speedKmh = 36, kind = "turn_left", following, ...more } = {}) => ({
  state: "guiding",
  frame: frameAt(speedKmh, more),
  manoeuvre: { step: 1, kind, metres, street: "Mill Lane" },
  following,
});
const approach = (fromM, options) =>
  Array.from({ length: fromM / 5 + 1 }, (_, index) => guiding(fromM - 5 * index, options));

function spoken(views) {
  const announcer = new Announcer();
  return views.flatMap((view) => announcer.promptFor(view) ?? []);
}

test("a turn is announced early, in time to prepare, and at the turn", () => {
  expect(spoken(approach(600))).toEqual([
    "In 600 metres, turn left onto Mill Lane.",
    "In 180 metres, turn left onto Mill Lane.",
    "Turn left onto Mill Lane.",
  ]);
});

test("a prompt is left out when it would follow straight on the last", () => {
  expect(spoken(approach(200))).toEqual([
    "In 200 metres, turn left onto Mill Lane.",
    "Turn left onto Mill Lane.",
  ]);
});

test("a close second turn is part of the sentence", () => {
  const following = { kind: "turn_right", street: "Salt Lane" };
  expect(spoken([guiding(20, { following })])).toEqual([
    "Turn left onto Mill Lane, then turn right.",
  ]);
});

test("rerouting and arrival are said once, and a new route's first turn anew", () => {
  const [rerouting, arrived] = ["rerouting", "arrived"].map((state) => ({
    state,
    frame: frameAt(0),
  }));
  const last = approach(100, { kind: "arrive", routeRevision: 1 });
  expect(
    spoken([guiding(100), rerouting, rerouting, ...last, arrived, { state: "idle" }, arrived]),
  ).toEqual([
    "In 100 metres, turn left onto Mill Lane.",
    "Finding a new route.",
    "In 100 metres, you reach your destination.",
    "You have arrived.",
  ]);
});

test("however distance and speed waver, a manoeuvre is spoken at most three times", () => {
  const moment = fc.tuple(fc.nat(2000), fc.nat(90));
  fc.assert(
    fc.property(fc.array(moment, { minLength: 1, maxLength: 60, size: "max" }), (moments) => {
      const { length } = spoken(moments.map(([metres, speedKmh]) => guiding(metres, { speedKmh })));
      expect([1, 2, 3]).toContain(length);
    }),
    { seed: 3 },
  );
});
