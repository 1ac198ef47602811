import { PRODUCT } from "@svr/domain/server-info";
import { Command } from "commander";
import { description, version } from "../package.json";
import { addBackupCommands } from "./commands/backup";
import { addDeviceCommands } from "./commands/device";
import { addMapCommands } from "./commands/map";

// Each command imports the server or the simulator inside its action, so that --help is instant.
const program = new Command(PRODUCT)
  .description(description)
  .version(version)
  .showHelpAfterError("Add --help to see how it is used.");

addDeviceCommands(program);
addMapCommands(program);
addBackupCommands(program);

try {
  await program.parseAsync();
} catch (error) {
  console.error(process.env.DEBUG ? error : `error: ${(error as Error).message}`);
  process.exit(1);
}
