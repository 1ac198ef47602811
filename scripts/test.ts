import { findChromium, NO_CHROMIUM } from "./chromium";
import { run } from "./run.js";

function runInBrowser(): boolean {
  if (findChromium()) return run("npx playwright test");
  console.error(NO_CHROMIUM);
  return false;
}

const STEPS: Record<string, () => boolean> = {
  "types, lint and format": () => run("npm run -s lint"),
  build: () => run("npm run -s build"),
  "iOS and Android bundles": () => run("npm run -s -w app export:native"),
  "domain, server, simulator and command line": () => run("npx vitest run"),
  "screens on iOS and Android": () => run("npm test -s -w app"),
  "flows in Chromium": runInBrowser,
};

// Every step runs, so that one run shows all that is wrong.
const summary = Object.entries(STEPS).map(([name, step]) => {
  console.log(`\n== ${name}`);
  const startedAt = performance.now();
  const hasPassed = step();
  if (!hasPassed) process.exitCode = 1;
  const seconds = Math.round((performance.now() - startedAt) / 1000);
  return `${hasPassed ? "passed" : "FAILED"}  ${name} (${seconds} s)`;
});
console.log(`\n${summary.join("\n")}`);
