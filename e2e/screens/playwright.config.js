import { defineConfig } from "@playwright/test";

import { sharedConfig } from "../support/config";

export default defineConfig(sharedConfig, {
  testDir: ".",
  timeout: 300_000,
  use: { deviceScaleFactor: 1.5, screenshot: "only-on-failure" },
});
