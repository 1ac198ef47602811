import type { ImportedMap, ImportProgress } from "@svr/server/maps/import";
import { Presets, SingleBar } from "cli-progress";
import type { Command } from "commander";

/** Each stage's words, and the part of the bar that it fills. */
const STAGES: Record<ImportProgress["stage"], { label: string; from: number; to: number }> = {
  reading: { label: "reading the extract", from: 0, to: 35 },
  indexing: { label: "indexing places", from: 35, to: 50 },
  roads: { label: "building the road graph", from: 50, to: 100 },
};

function describe({ info, places, chargers }: ImportedMap): string {
  const rows = {
    Traffic: `${info.drivingSide}-hand (${info.country})`,
    Places: places.toLocaleString("en"),
    "Public chargers": chargers.toLocaleString("en"),
  };
  return [
    `Imported ${info.name}. A running server uses it from now on.`,
    ...Object.entries(rows).map(([label, value]) => `  ${label.padEnd(17)}${value}`),
    ...(info.credit ? [`Map data ${info.credit.text}, ${info.credit.url}`] : []),
  ].join("\n");
}

/** Imports an extract, with a progress bar on stderr and a summary on stdout. */
export async function importWithProgress(options: {
  file: string;
  dataDir: string;
  country?: string;
}): Promise<void> {
  const { importMap } = await import("@svr/server/maps/import");
  const bar = new SingleBar(
    { format: "{bar} {percentage}% {label}", noTTYOutput: true, clearOnComplete: true },
    Presets.shades_classic,
  );
  const onProgress = ({ stage, share }: ImportProgress): void => {
    const { label, from, to } = STAGES[stage];
    if (!bar.isActive) bar.start(100, 0, { label });
    bar.update(from + share * (to - from), { label });
  };
  const map = await importMap({ ...options, onProgress }).finally(() => bar.stop());
  console.log(describe(map));
  if (map.whyNoRouting) console.error(`Search works, but routing does not. ${map.whyNoRouting}`);
}

export function addMapCommands(program: Command): void {
  program
    .command("map")
    .description("manage the map that search and routing use")
    .command("import")
    .description("replace the map in DATA_DIR, also while the server runs")
    .argument("<FILE>", "an OpenStreetMap extract: .osm.pbf or .osm")
    .option("--country <XX>", "the country's two-letter code, when the extract does not say")
    .action(async (file: string, { country }: { country?: string }) => {
      const { readSettings } = await import("@svr/server/settings");
      await importWithProgress({ file, country, dataDir: readSettings(process.env).dataDir });
    });
}
