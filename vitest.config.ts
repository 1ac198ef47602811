import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["{cli,domain,server,simulator}/**/*.test.{ts,tsx}"],
    setupFiles: ["testing/setup.ts"],
    testTimeout: 60_000,
    hookTimeout: 120_000,
    expect: { poll: { interval: 5, timeout: 15_000 }, requireAssertions: true },
  },
});
