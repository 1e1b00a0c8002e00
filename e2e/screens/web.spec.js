import { test } from "@playwright/test";

import { seedPublicPages } from "../support/web-pages";
import { scene } from "./support";

scene(
  "web",
  { sizes: ["phone", "desktop"], hasSampleData: false },
  async ({ page, capture, api, server, createStaff }) => {
    test.slow();
    const archivePath = test.info().outputPath("archive.jsonl");
    const paths = await seedPublicPages({ api, server, createStaff }, archivePath);
    for (const [name, path] of Object.entries(paths)) {
      await page.goto(server.url + path);
      await capture(name, { isFullPage: true });
    }
  },
);
