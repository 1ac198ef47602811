import { fileURLToPath } from "node:url";
import { chromium } from "@playwright/test";
import shapes from "../app/assets/scooter.json";
import { findChromium } from "./chromium";

const [NAVY, GREEN, YELLOW, WHITE] = ["#28293E", "#0FDE41", "#FFC533", "#FFFFFF"];

/** The Dashboard's scooter, taking up `share` of a square's width. */
function scooter(share: number, { paint = GREEN, lamp = YELLOW, ground = "none" }): string {
  const side = 190 / share;
  const wheels = shapes.wheels.map(
    ({ cx, cy, r }) =>
      `<circle cx="${cx}" cy="${cy}" r="${r}" fill="none" stroke="${WHITE}" stroke-width="9"/>`,
  );
  return `<svg viewBox="${108 - side / 2} ${77 - side / 2} ${side} ${side}" stroke-linecap="round"
      stroke-linejoin="round" style="position: fixed; inset: 0; background: ${ground}">
    ${wheels.join("")}
    <path d="${shapes.bars}" fill="none" stroke="${WHITE}" stroke-width="6"/>
    <path d="${shapes.seat}" fill="${WHITE}"/>
    <path d="${shapes.body}${shapes.mudguard}${shapes.head}" fill="${paint}"/>
    <path d="${shapes.bolt}" fill="${paint === WHITE ? WHITE : NAVY}"/>
    <path d="${shapes.lamp}" fill="${lamp}"/>
    <path d="${shapes.rays}" stroke="${lamp}" stroke-width="4"/>
  </svg>`;
}

const ICONS = [
  { name: "icon", size: 1024, svg: scooter(0.74, { ground: NAVY }) },
  // Android cuts the launcher icon and the splash screen to a circle.
  { name: "emblem", size: 1024, svg: scooter(0.5, {}) },
  // Its status bar takes only white.
  { name: "silhouette", size: 96, svg: scooter(0.96, { paint: WHITE, lamp: WHITE }) },
];

const browser = await chromium.launch({ executablePath: findChromium() });
for (const { name, size, svg } of ICONS) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(svg);
  const path = fileURLToPath(new URL(`../app/assets/${name}.png`, import.meta.url));
  await page.screenshot({ path, omitBackground: true });
}
await browser.close();
