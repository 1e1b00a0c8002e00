// Starts the dev server, Metro for the phone and the browser preview. Arguments go to the server.
import concurrently from "concurrently";
import { once } from "node:events";
import fs from "node:fs";
import net from "node:net";
import os from "node:os";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";

import { exitWithError, expoEnv, loadEnvFile, projectRoot, runCommand } from "./commands.mjs";

const PORTS = { api: 8080, metro: 8081, preview: 8082, inbox: 8025 };
const SERVER_BINARY = "../../.output/dev-server";

async function isListening(port) {
  const socket = net.connect(port, "localhost");
  try {
    await once(socket, "connect");
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

async function waitUntilResponding(url) {
  while (!(await fetch(url).then(Boolean, () => false))) {
    await sleep(500, undefined, { ref: false });
  }
}

/** Returns the address at which a phone on the same network reaches this computer. */
function getNetworkHost() {
  const addresses = Object.values(os.networkInterfaces()).flat();
  const entry = addresses.find(({ family, internal }) => family === "IPv4" && !internal);
  return entry?.address ?? "localhost";
}

function printSummary() {
  const logins = JSON.parse(fs.readFileSync(path.join(projectRoot, "dev/seed/logins.json")));
  console.log(`
Lakmus is running. Ctrl-C stops it.

  App in a browser   http://localhost:${PORTS.preview} (the first load compiles the app)
  App on a phone     http://${getNetworkHost()}:${PORTS.metro} (Metro; enter it in a development build)
  API and web pages  http://localhost:${PORTS.api}
  Inbox              http://localhost:${PORTS.inbox}

Staff sign-in: in Settings, press and hold the version.
`);
  for (const { role, email, password } of logins) {
    console.log(`  ${role.padEnd(18)} ${email}  ${password}`);
  }
  console.log();
}

loadEnvFile();
for (const [name, port] of Object.entries(PORTS)) {
  if (await isListening(port)) {
    exitWithError(`Port ${port} (${name}) is in use. Stop the program that listens on it.`);
  }
}
runCommand("go", ["build", "-o", SERVER_BINARY], { directory: "dev/server" });

// Headless mode keeps Expo from advertising on the network and from downloading its DevTools shell.
const env = { ...expoEnv, EXPO_UNSTABLE_HEADLESS: "1", ...process.env };
const { result } = concurrently(
  [
    {
      name: "server",
      command: `exec ${SERVER_BINARY} --listen=:${PORTS.api} --inbox-port=${PORTS.inbox} {@}`,
      cwd: path.join(projectRoot, "dev/server"),
    },
    {
      name: "preview",
      command: `exec expo start --port ${PORTS.preview}`,
      cwd: path.join(projectRoot, "dev/preview"),
      env,
    },
    {
      name: "metro",
      command: `exec expo start --dev-client --port ${PORTS.metro}`,
      cwd: projectRoot,
      env,
    },
  ],
  {
    additionalArguments: process.argv.slice(2),
    killOthersOn: ["success", "failure"],
    successCondition: "first",
    prefixColors: "auto",
  },
);

Promise.all(
  [`${PORTS.api}/readyz`, `${PORTS.metro}/status`, `${PORTS.preview}/status`].map((suffix) =>
    waitUntilResponding(`http://localhost:${suffix}`),
  ),
).then(printSummary);

await result.catch(() => {
  process.exitCode = 1;
});
