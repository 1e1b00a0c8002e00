import { spawnSync } from "node:child_process";
import fs from "node:fs";
import path from "node:path";

export const projectRoot = path.resolve(import.meta.dirname, "..");
export const goModules = ["server", "dev/server"];

/** The app uses no hosted Expo service, so its commands need no network. */
export const expoEnv = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };

/** Runs a command on this terminal, and ends the script with its status if it fails. */
export function runCommand(command, args, { directory = ".", env = {} } = {}) {
  console.log(`\n${directory}$ ${command} ${args.join(" ")}`);
  const { error, status } = spawnSync(command, args, {
    cwd: path.join(projectRoot, directory),
    env: { ...process.env, ...env },
    stdio: "inherit",
  });
  if (error) {
    exitWithError(`Cannot run ${command}: ${error.message}. See the prerequisites in README.md.`);
  }
  if (status !== 0) {
    process.exit(status ?? 1);
  }
}

export function exitWithError(message) {
  console.error(message);
  process.exit(1);
}

/** Adds the variables of .env, if there is one, to those that are not set yet. */
export function loadEnvFile() {
  const envFilePath = path.join(projectRoot, ".env");
  if (fs.existsSync(envFilePath)) {
    process.loadEnvFile(envFilePath);
  }
}
