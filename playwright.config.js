import { defineConfig } from "@playwright/test";

import { sharedConfig } from "./e2e/support/config";

export default defineConfig(sharedConfig, {
  testDir: "e2e",
  testIgnore: "screens/**",
  use: { screenshot: "only-on-failure" },
});
