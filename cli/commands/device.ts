import type { Command } from "commander";
import { printCredentials } from "../credentials";
import { addDeviceResetCommand } from "./device-reset";

async function add(id: string, { json = false }: { json?: boolean }): Promise<void> {
  const { readSettings } = await import("@svr/server/settings");
  const { openStore } = await import("@svr/server/store/store");
  const { addDevice } = await import("@svr/server/vehicles/devices");
  const store = await openStore(readSettings(process.env));
  try {
    printCredentials(await addDevice(store.db, id), { json });
  } finally {
    await store.close();
  }
}

export function addDeviceCommands(program: Command): void {
  const device = program.command("device").description("register and reset telematics units");
  device
    .command("add")
    .description("register a unit, also while the server runs, and print its secret and code")
    .argument("<ID>", "the device ID, as on the unit's label")
    .option("--json", "print {deviceId, secret, pairingCode} and nothing else")
    .action(add);
  addDeviceResetCommand(device);
}
