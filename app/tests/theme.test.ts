import { PALETTES } from "utils/theme";

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const value = parseInt(pair, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05;
}

const TONES = ["accent", "warning", "danger", "info"];
const PAIRS = [
  ...["ink", "muted", ...TONES].flatMap((text) => [
    [text, "page"],
    [text, "card"],
  ]),
  ...TONES.flatMap((tone) => [
    [tone, `${tone}Soft`],
    ["ink", `${tone}Soft`],
    ["onFill", tone],
  ]),
];

test.each(Object.entries(PALETTES))(
  "%s text has a contrast of 4.5 on its grounds",
  (_, palette) => {
    const weak = PAIRS.filter((pair) => {
      const [text, ground] = pair.map((name) => luminance(palette[name]));
      return Math.max(text / ground, ground / text) < 4.5;
    });
    expect(weak).toEqual([]);
  },
);
