import fc from "fast-check";
import { expect, test } from "vitest";
import { manoeuvreKindSchema } from "../guidance/manoeuvres";
import { beelineText, distanceText, manoeuvreText, spokenManoeuvre } from "./phrases";

const EN = { language: "en", unit: "km" };
const DE = { language: "de", unit: "km" };
const KINDS = manoeuvreKindSchema.options;

test.each([EN, DE])("every manoeuvre has words of its own in $language", (locale) => {
  const all = KINDS.map((kind) => ({ kind, street: "" }));
  expect(new Set(all.map((each) => manoeuvreText(each, locale.language))).size).toBe(KINDS.length);
  expect(new Set(all.map((each) => spokenManoeuvre(each, locale))).size).toBe(KINDS.length);
});

test.each([
  ["left", "links"],
  ["right", "rechts"],
])("a manoeuvre to the %s says so", (side, seite) => {
  for (const kind of KINDS.filter((each) => each.endsWith(side))) {
    const manoeuvre = { kind, street: "" };
    expect(manoeuvreText(manoeuvre, "en")).toContain(side);
    expect(spokenManoeuvre(manoeuvre, EN)).toContain(side);
    expect(manoeuvreText(manoeuvre, "de").toLowerCase()).toContain(seite);
    expect(spokenManoeuvre(manoeuvre, DE)).toContain(seite);
  }
});

const left = { kind: "turn_left", street: "Im Riet" };
const roundabout = { kind: "roundabout", street: "Landstrasse", exit: 2 };
const arrive = { kind: "arrive_right", street: "Im Riet" };

test.each([
  [left, EN, { metres: 203 }, "In 200 metres, turn left onto Im Riet."],
  [left, EN, { then: arrive }, "Turn left onto Im Riet, then your destination is on the right."],
  [left, DE, { then: arrive }, "Jetzt links abbiegen auf Im Riet, dann liegt das Ziel rechts."],
  [{ ...left, street: "" }, DE, { metres: 990 }, "In einem Kilometer links abbiegen."],
  [left, { ...EN, unit: "mi" }, { metres: 1600 }, "In 1 mile, turn left onto Im Riet."],
  [roundabout, EN, {}, "At the roundabout, take the second exit to Landstrasse."],
  [{ ...roundabout, exit: 11, street: "" }, EN, {}, "At the roundabout, take exit 11."],
  [
    roundabout,
    DE,
    { metres: 1240 },
    "In 1,2 Kilometern im Kreisverkehr die zweite Ausfahrt nehmen auf Landstrasse.",
  ],
])("speaks whole sentences (%#)", (manoeuvre, locale, options, sentence) => {
  expect(spokenManoeuvre(manoeuvre, locale, options)).toBe(sentence);
});

test.each([
  [-4, EN, "0 m"],
  [124, EN, "120 m"],
  [730, EN, "750 m"],
  [980, EN, "1 km"],
  [2140, DE, "2,1 km"],
  [23_600, EN, "24 km"],
  [150, { ...EN, unit: "mi" }, "500 ft"],
  [800, { ...EN, unit: "mi" }, "0.5 mi"],
])("shows %d m rounded", (metres, locale, text) => {
  expect(distanceText(metres, locale)).toBe(text);
});

test("every bearing has a compass direction", () => {
  expect(beelineText({ bearingDeg: 50, metres: 80 }, EN)).toBe("80 m north-east");
  expect(beelineText({ bearingDeg: 359, metres: 80 }, DE)).toBe("80 m nach Norden");
  fc.assert(
    fc.property(fc.integer({ min: -360, max: 720 }), (bearingDeg) => {
      expect(beelineText({ bearingDeg, metres: 80 }, EN)).toMatch(/north|east|south|west/);
    }),
  );
});
