import { test as baseTest, expect } from "@playwright/test";
import path from "node:path";

import { i18n } from "../../src/lib/i18n";
import { createApi } from "./api";
import { createDatabase } from "./database";
import { startGoServer } from "./go-server";
import { createInbox } from "./inbox";
import { startPreviewServer } from "./preview-server";
import { createStaffAccount, signInThroughApp } from "./staff";

export { findAccessibilityViolations } from "./accessibility";
export { expect };

/** JPEGs of social posts, 1080 × 1920. */
export const screenshotPaths = ["lightning.jpg", "goldfish.jpg", "microwave.jpg"].map((name) =>
  path.join(__dirname, "../fixtures", name),
);

/** Gives each test a Go server, a database and an inbox of its own. */
export const test = baseTest.extend({
  hasSampleData: [false, { option: true }],

  previewUrl: [
    async ({}, use) => {
      const previewServer = await startPreviewServer(process.env.PREVIEW_DIRECTORY);
      await use(previewServer.url);
      previewServer.stop();
    },
    { scope: "worker" },
  ],

  baseURL: ({ previewUrl }, use) => use(previewUrl),

  database: async ({}, use) => {
    const database = await createDatabase();
    await use(database);
    await database.drop();
  },

  server: async ({ database, previewUrl, hasSampleData }, use, testInfo) => {
    const server = await startGoServer({ database, previewUrl, hasSampleData });
    await use(server);
    await server.stop();
    if (testInfo.status !== testInfo.expectedStatus) {
      await testInfo.attach("server log", { body: server.getLog() });
    }
  },

  context: async ({ context, server }, use) => {
    const uncaughtErrors = [];
    context.on("weberror", (webError) => uncaughtErrors.push(webError.error()));
    await context.addInitScript((apiUrl) => (window.LAKMUS_API_URL = apiUrl), server.url);
    await use(context);
    expect(uncaughtErrors, "uncaught errors in the page").toEqual([]);
  },

  api: ({ request, server }, use) => use(createApi(request, server.url)),

  inbox: ({ request, server }, use) => use(createInbox(request, server.inboxUrl)),

  createStaff: ({ server, api }, use) =>
    use((fields) => createStaffAccount({ server, api, ...fields })),

  signIn: ({ page }, use) => use((staff) => signInThroughApp(page, staff)),

  language: ({ locale }, use) => use(new Intl.Locale(locale).language),

  t: ({ language }, use) => use(i18n.getFixedT(language)),
});
