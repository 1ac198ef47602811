import type { Command } from "commander";

async function load(): Promise<
  [typeof import("@svr/server/store/backup"), import("@svr/server/settings").Settings]
> {
  const { readSettings } = await import("@svr/server/settings");
  return [await import("@svr/server/store/backup"), readSettings(process.env)];
}

export function addBackupCommands(program: Command): void {
  program
    .command("backup")
    .description("copy the embedded store to a file, also while the server runs")
    .argument("<file>", "where to write the copy")
    .action(async (file: string) => {
      const [{ backUp }, settings] = await load();
      await backUp(settings, file);
      console.log(`Backed up to ${file}.`);
    });

  program
    .command("restore")
    .description("replace the embedded store with a backup; stop the server first")
    .argument("<file>", "a file that backup wrote")
    .action(async (file: string) => {
      const [{ restore }, settings] = await load();
      const keptIn = await restore(settings, file);
      console.log(`Restored ${file}.${keptIn ? ` The replaced store is kept in ${keptIn}.` : ""}`);
    });
}
