import type { Command } from "commander";

export function addDeviceResetCommand(device: Command): void {
  void device;
}
