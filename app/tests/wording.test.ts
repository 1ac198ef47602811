import { PROBLEMS } from "@svr/domain/problems";
import { english } from "i18n/english";
import { german } from "i18n/german";

/** Every key, with the placeholders that its text has. */
const outline = (texts, prefix = "") =>
  Object.entries(texts).flatMap(([key, text]) =>
    typeof text === "string"
      ? `${prefix}${key} ${[...new Set(text.match(/{{\w+/g))].sort().join()}`
      : outline(text, `${prefix}${key}.`),
  );

test("German has every key and placeholder that English has", () => {
  expect(outline(german).sort()).toEqual(outline(english).sort());
});

test("every error of the API has a translation", () => {
  expect(Object.keys(english.problems.titles)).toEqual(
    expect.arrayContaining(Object.keys(PROBLEMS)),
  );
});
