import { spawnSync } from "node:child_process";
import path from "node:path";

export const projectRoot = path.resolve(import.meta.dirname, "..");
export const goModules = ["server", "dev/server"];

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
