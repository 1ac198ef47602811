import type { Command } from "commander";
import { addDeviceResetCommand } from "./device-reset";

export function addDeviceCommands(program: Command): void {
  const device = program.command("device").description("register and reset telematics units");
  addDeviceResetCommand(device);
}
