// The router's process. It answers one request at a time, for the map named in its argument.
import { Actor } from "@valhallajs/valhallajs";
import type { RouterAnswer } from "./router";
import { valhallaConfig } from "./valhalla/config";

// The channel closes however the server ends. A plain exit would wait for a route in progress.
const die = (): boolean => process.kill(process.pid, "SIGKILL");
process.on("disconnect", die);
if (!process.connected) die();
// Ctrl-C reaches the whole process group, and the server stops its router itself.
process.on("SIGINT", () => {});

// The package's wrapper parses each reply, only for it to be serialised again for the channel.
const { actor } = new Actor(valhallaConfig(process.argv[2]!)) as unknown as {
  actor: { route(request: string, asBinary: false): Promise<string> };
};

process.on("message", async (request: string) => {
  const answer: RouterAnswer = await actor.route(request, false).then(
    (json) => ({ json }),
    ({ code, message }: Error & { code?: number }) => ({ code, message }),
  );
  process.send!(answer);
});
