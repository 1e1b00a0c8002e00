import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { promisify } from "node:util";

import { postgresUrl, projectRoot } from "./environment";

/** Starts dev/server on free ports and resolves when it accepts requests. */
export async function startGoServer({ database, previewUrl, hasSampleData }) {
  const stateDirectory = fs.mkdtempSync(path.join(os.tmpdir(), "lakmus-state-"));
  const child = spawn(
    process.env.DEV_SERVER_BINARY,
    [
      "--listen=127.0.0.1:0",
      "--inbox-port=0",
      `--database=${database.name}`,
      `--state-directory=${stateDirectory}`,
      `--preview-origins=${previewUrl}`,
      ...(hasSampleData ? [] : ["--no-logins"]),
    ],
    {
      cwd: path.join(projectRoot, "dev/server"),
      env: { ...process.env, DATABASE_URL: postgresUrl },
    },
  );
  const closed = once(child, "close").then(() => fs.rmSync(stateDirectory, { recursive: true }));

  let log = "";
  const addresses = await new Promise((resolve, reject) => {
    function appendToLog(chunk) {
      log += chunk;
      const match = /^API: +(?<url>\S+)\nInbox: +(?<inboxUrl>\S+)\n/m.exec(log);
      if (match) {
        resolve(match.groups);
      }
    }
    child.stdout.setEncoding("utf8").on("data", appendToLog);
    child.stderr.setEncoding("utf8").on("data", appendToLog);
    closed.then(() => reject(new Error(`The server exited before it was ready:\n${log}`)), reject);
  });

  return {
    ...addresses,
    getLog: () => log,
    /** Runs the production `lakmus` command on this server's database, and returns its output. */
    async runCommand(args, { input = "" } = {}) {
      const execution = promisify(execFile)(process.env.LAKMUS_BINARY, args, {
        env: { ...process.env, DATABASE_URL: database.url },
      });
      execution.child.stdin.end(input);
      return (await execution).stdout;
    },
    async stop() {
      child.kill("SIGKILL");
      await closed;
    },
  };
}
