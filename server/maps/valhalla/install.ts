import { existsSync } from "node:fs";
import { createRequire } from "node:module";
import { dirname, join } from "node:path";

/** The folder of Valhalla's programs for this machine, or null where the package has none. */
export function valhallaPrograms(): string | null {
  const entry = createRequire(import.meta.url).resolve("@valhallajs/valhallajs");
  const folder = join(dirname(entry), process.platform, process.arch);
  return existsSync(folder) ? folder : null;
}

export const whyNoValhalla = (): string =>
  `Routing needs Linux (x64 or arm64) or Apple-silicon macOS, and this is ${process.platform} ${process.arch}.`;
