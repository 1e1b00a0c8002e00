import path from "node:path";

import { findChromium, outputDirectory } from "./environment";

export const sharedConfig = {
  globalSetup: path.join(__dirname, "global-setup.js"),
  // One directory per run, so that two runs can share a work tree.
  outputDir: path.join(outputDirectory, "playwright", `run-${process.pid}`),
  preserveOutput: "failures-only",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    colorScheme: "light",
    actionTimeout: 30_000,
    launchOptions: {
      executablePath: findChromium(),
      args: [
        "--disable-background-networking",
        "--disable-component-update",
        "--disable-gpu",
        "--disable-quic",
        "--disable-sync",
        "--no-first-run",
        // No page needs another host, so an external link fails at once.
        "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1",
      ],
    },
  },
};
