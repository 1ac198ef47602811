import { spawnSync } from "node:child_process";
import { fileURLToPath } from "node:url";
import { expect, it } from "vitest";
import { testFolder, testMaps, villageFile } from "../../testing/small-maps";

const MAIN = fileURLToPath(new URL("../main.ts", import.meta.url));

it("asks for the country, then imports into DATA_DIR and says what it found", () => {
  const [dataDir, file] = [testFolder(), villageFile()];
  const run = (...options) =>
    spawnSync(process.execPath, ["--import", "tsx", MAIN, "map", "import", file, ...options], {
      env: { ...process.env, DATA_DIR: dataDir },
      encoding: "utf8",
    });

  expect(run()).toMatchObject({ status: 1, stderr: expect.stringContaining("--country") });
  expect(run("--country", "jp")).toMatchObject({
    status: 0,
    stdout: expect.stringMatching(/Imported village.*left-hand \(JP\).*OpenStreetMap/s),
    stderr: expect.stringContaining("100%"),
  });
  expect(testMaps(dataDir).info().drivingSide).toBe("left");
});
