import { spawnSync } from "node:child_process";
import { fileURLToPath } from "node:url";

export const ROOT = fileURLToPath(new URL("..", import.meta.url));

const env = {
  ...process.env,
  // Expo would otherwise ask its servers about versions, and report usage to them.
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  // `npm install --global` of a git URL hands its flag down to every npm that it starts.
  npm_config_global: "false",
};

/**
 * Runs a command line in the checkout's root and tells whether it succeeded. Its output goes to
 * stderr, so that stdout holds only what the caller's own program prints.
 */
export function run(command) {
  return spawnSync(command, { cwd: ROOT, env, shell: true, stdio: ["ignore", 2, 2] }).status === 0;
}
