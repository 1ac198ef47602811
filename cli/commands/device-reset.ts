import type { Command } from "commander";
import { systemClock } from "../clock";
import { printCredentials } from "../credentials";

async function reset(id: string, { json = false }: { json?: boolean }): Promise<void> {
  const { transactorWithoutBus } = await import("@svr/server/events/relay");
  const { resetDevice } = await import("@svr/server/removal/unpair");
  const { readSettings } = await import("@svr/server/settings");
  const { openStore } = await import("@svr/server/store/store");
  const store = await openStore(readSettings(process.env));
  try {
    const transact = transactorWithoutBus(store, systemClock);
    printCredentials(await transact((tx) => resetDevice(tx, id)), { json });
  } finally {
    await store.close();
  }
}

export function addDeviceResetCommand(device: Command): void {
  device
    .command("reset")
    .description("unpair and disconnect a unit, and print its new secret and code")
    .argument("<ID>", "the device ID, as on the unit's label")
    .option("--json", "print {deviceId, secret, pairingCode} and nothing else")
    .action(reset);
}
