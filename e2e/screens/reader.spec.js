import { test } from "@playwright/test";
import fs from "node:fs";

import { expect, scene } from "./support";

const ALL_SIZES = ["small", "phone", "large-text"];
const UNAVAILABLE = {
  status: 503,
  headers: { "Access-Control-Allow-Origin": "*" },
  json: { status: 503, code: "unavailable", detail: "unavailable" },
};

async function scrollToEnd(page) {
  await page.mouse.move(160, 400);
  await page.mouse.wheel(0, 20_000);
}

function getFirstCard(page) {
  return page.getByTestId("verdict-list").getByRole("button").filter({ hasText: /\w/ }).first();
}

scene("verdicts", { sizes: ALL_SIZES }, async ({ page, context, server, t, capture }) => {
  await page.goto("/");
  await expect(getFirstCard(page)).toBeVisible();
  await capture();

  await page.getByRole("button", { name: t("verdicts.intro.dismiss") }).click();
  await page.route(`${server.url}/verdicts?*`, (route) => route.fulfill(UNAVAILABLE));
  await scrollToEnd(page);
  await expect(page.getByText(t("common.nextPageFailed"))).toBeVisible();
  await scrollToEnd(page);
  await capture("next-page-error");

  await context.setOffline(true);
  await page.getByRole("radio").nth(1).click();
  await expect(page.getByText(t("verdicts.offline"))).toBeVisible();
  await capture("offline");
});

scene("verdicts-tablet", { sizes: ["tablet"] }, async ({ page, capture }) => {
  await page.goto("/");
  await expect(getFirstCard(page)).toBeVisible();
  await capture();
});

scene("verdicts-first-start", { hasSampleData: false }, async ({ page, server, t, capture }) => {
  const listUrl = `${server.url}/verdicts?*`;
  await page.route(listUrl, (route) => route.fulfill(UNAVAILABLE));
  await page.goto("/");
  await expect(page.getByText(t("verdicts.list.loadFailed"))).toBeVisible();
  await capture("error");

  await page.route(listUrl, () => {});
  await page.reload();
  await expect(page.getByRole("progressbar")).toBeVisible();
  await capture("loading");

  await page.unrouteAll();
  await page.reload();
  await expect(page.getByText(t("verdicts.list.emptyTitle"))).toBeVisible();
  await capture("empty");
});

scene("verdict", { sizes: ALL_SIZES }, async ({ page, t, capture }) => {
  await page.goto("/");
  await getFirstCard(page).click();
  await expect(page.getByText(t("verdicts.detail.findings"))).toBeVisible();
  await capture();
  await scrollToEnd(page);
  await capture("end");
});

scene(
  "verdict-changed",
  { hasSampleData: false },
  async ({ page, api, createStaff, t, capture }) => {
    const staff = await createStaff({ role: "editor" });
    const { id, version, claimTitle, categoryId, body, sources } = await api.publishVerdict(staff);
    const correctionNote = "We changed the rating after the weather service published new figures.";
    await api.send("PUT", `/staff/verdicts/${id}`, {
      staff,
      data: { version, claimTitle, categoryId, body, sources, value: "misleading", correctionNote },
    });
    await page.goto(`/verdict/${id}`);
    await expect(page.getByText(correctionNote)).toBeAttached();
    await capture("corrected");

    const reason = "The statistics that we relied on were withdrawn by their authors.";
    await api.send("POST", `/staff/verdicts/${id}/retract`, { staff, data: { reason } });
    await page.reload();
    await expect(page.getByText(t("verdicts.detail.retracted"), { exact: true })).toBeVisible();
    await capture("retracted");
  },
);

scene("verdict-imported", { hasSampleData: false }, async ({ page, server, t, capture }) => {
  const importPath = test.info().outputPath("claim-review.json");
  const review = {
    "@type": "ClaimReview",
    url: "https://checks.example/reviews/goldfish",
    claimReviewed: "Goldfish forget everything after three seconds, says a popular post. ".repeat(
      5,
    ),
    datePublished: "2024-05-06",
    author: { "@type": "Organization", name: "Example Checks", url: "https://checks.example" },
    reviewRating: { alternateName: "Unverifiable" },
  };
  fs.writeFileSync(importPath, JSON.stringify(review));
  await server.runCommand(["import", importPath]);
  await page.goto("/");
  await expect(getFirstCard(page)).toBeVisible();
  await capture("card");

  await getFirstCard(page).click();
  await expect(page.getByText(t("verdicts.detail.sources"))).toBeAttached();
  await capture();
});

scene("verdict-unavailable", async ({ page, server, t, capture }) => {
  await page.goto("/verdict/unknown");
  await expect(page.getByText(t("verdicts.detail.notFoundTitle"))).toBeVisible();
  await capture("not-found");

  await page.route(`${server.url}/verdicts/*`, () => {});
  await page.reload();
  await expect(page.getByRole("progressbar")).toBeVisible();
  await capture("loading");

  await page.route(`${server.url}/verdicts/*`, (route) => route.abort());
  await page.goto("/");
  await getFirstCard(page).click();
  await expect(page.getByText(t("verdicts.detail.loadFailed"))).toBeVisible();
  await capture("offline");
});

scene("search", async ({ page, context, language, t, capture }) => {
  const query = language === "pl" ? "witamina c na przeziebienie" : "antibiotics flu";
  await page.goto("/");
  await expect(getFirstCard(page)).toBeVisible();
  await page.getByRole("tab", { name: t("common.tabs.search") }).click();
  await capture("idle");

  await page.getByRole("searchbox").fill(query);
  await expect(page.getByText(t("verdicts.search.promptTitle"))).toBeVisible();
  await capture("results");

  await page.getByRole("searchbox").fill("https://news.example/unchecked");
  await expect(page.getByText(t("verdicts.search.emptyTitle"))).toBeVisible();
  await capture("empty");

  await context.setOffline(true);
  await page.getByRole("searchbox").fill(query);
  await expect(page.getByText(t("verdicts.search.offline"))).toBeVisible();
  await capture("offline");
});

scene("search-states", { sizes: ALL_SIZES }, async ({ page, server, t, capture }) => {
  await page.goto("/");
  await getFirstCard(page).click();
  await expect(page.getByText(t("verdicts.detail.findings"))).toBeVisible();
  await page.getByRole("button", { name: t("common.back") }).click();
  await page.getByRole("tab", { name: t("common.tabs.search") }).click();
  await expect(page.getByText(t("verdicts.search.recent"))).toBeVisible();
  await capture("recent");

  await page.route(`${server.url}/verdicts?*`, (route) => route.fulfill(UNAVAILABLE));
  await page.getByRole("searchbox").fill("zzz");
  await expect(page.getByText(t("verdicts.search.loadFailed"))).toBeVisible();
  await capture("error");

  await page.route(`${server.url}/verdicts?*`, () => {});
  await page.getByRole("searchbox").fill("zzzz");
  await expect(page.getByRole("progressbar")).toBeVisible();
  await capture("loading");
});

scene("settings", { sizes: ALL_SIZES, hasSampleData: false }, async ({ page, t, capture }) => {
  await page.goto("/settings");
  await expect(page.getByText(t("settings.language"))).toBeVisible();
  await capture();

  for (const pageName of ["about", "ratings", "privacy"]) {
    await page.getByRole("button", { name: t(`settings.${pageName}.title`) }).click();
    await capture(pageName);
    await scrollToEnd(page);
    await capture(`${pageName}-end`);
    await page.getByRole("button", { name: t("common.back") }).click();
  }
});

scene("app-error", { hasSampleData: false }, async ({ page, server, t, capture }) => {
  await page.goto("/no/such/page");
  await expect(page.getByText(t("common.notFound.title"))).toBeVisible();
  await capture("not-found");

  // A date that cannot be formatted makes the card throw while it renders.
  const json = { items: [{ id: "1", value: "false", publishedAt: "invalid" }], nextCursor: null };
  await page.route(`${server.url}/verdicts?*`, (route) =>
    route.fulfill({ ...UNAVAILABLE, status: 200, json }),
  );
  await page.goto("/");
  await expect(page.getByText(t("common.crash.title"), { exact: true })).toBeVisible();
  await capture("crash");
});
