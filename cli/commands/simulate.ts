import { InvalidArgumentError, type Command } from "commander";
import { VEHICLE_PAGE_ROOT } from "../built";
import { systemClock } from "../clock";
import { orAnyFreePort, VEHICLE_PAGE_PORT } from "../ports";
import { exitWith, stopOnSignal } from "../stop";

/** MQTT's answers for a wrong user name or password, and for "not authorised". */
const REFUSED_CODES = [4, 5];

interface Options {
  broker: string;
  device: string;
}

function toBrokerUrl(text: string): string {
  const url = URL.parse(text.trim());
  if (url?.hostname && /^mqtts?:$/.test(url.protocol)) return url.href;
  throw new InvalidArgumentError("Give a URL such as mqtt://127.0.0.1:1883.");
}

async function simulate({ broker, device }: Options): Promise<void> {
  const secret = process.env.DEVICE_SECRET?.trim();
  if (!secret) throw new Error('Set DEVICE_SECRET to the secret that "device add" printed.');
  const { startUnit } = await import("@svr/simulator/unit");
  const { startVehiclePage } = await import("@svr/simulator/page-server");

  const deviceId = device.trim();
  const unit = startUnit({ brokerUrl: broker, deviceId, secret, clock: systemClock });
  let said = "";
  unit.onChange(() => {
    const { isUp, fault } = unit.link;
    if (REFUSED_CODES.includes((fault as { code?: number } | null)?.code ?? 0)) {
      exitWith(new Error(`The broker refused ${deviceId}. Check the ID and DEVICE_SECRET.`));
    }
    const cause = fault ? ` (${fault.message || "no answer"})` : "";
    const news = isUp ? `${deviceId} is connected.` : `${deviceId} is not connected${cause}.`;
    if (news !== said) console.log((said = news));
  });

  const page = await startVehiclePage({
    units: [unit],
    clock: systemClock,
    root: VEHICLE_PAGE_ROOT,
    port: await orAnyFreePort(VEHICLE_PAGE_PORT),
  });
  console.log(`Vehicle's page  ${page.url}`);
  stopOnSignal(page.close);
}

export function addSimulateCommand(program: Command): void {
  program
    .command("simulate")
    .description("run a stand-in vehicle for any server, with a page for its display and controls")
    .requiredOption(
      "--broker <URL>",
      "the server's broker, as in mqtt://127.0.0.1:1883",
      toBrokerUrl,
    )
    .requiredOption("--device <ID>", 'the ID given to "device add"')
    .addHelpText("after", "\nThe unit's secret comes from DEVICE_SECRET.")
    .action(simulate);
}
