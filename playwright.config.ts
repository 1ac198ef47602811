import { defineConfig } from "@playwright/test";
import { PHONE, LAUNCH } from "./e2e/support/browser";

export default defineConfig({
  testDir: "e2e",
  outputDir: "test-results/runs",
  workers: 1,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  use: { ...PHONE, launchOptions: LAUNCH, screenshot: "only-on-failure" },
});
