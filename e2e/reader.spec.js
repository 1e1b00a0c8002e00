import { expect, test } from "./support";

const EMPTY_TEXT = "No verdicts in this category yet.";
const CLAIM_TITLE = "Antibiotics cure the flu";

function getCard(page, claimTitle) {
  return page.getByRole("button", { name: claimTitle });
}

test("acceptance check 1: an empty database shows the empty state", async ({ page }) => {
  await page.goto("/");

  await expect(page.getByText(EMPTY_TEXT)).toBeVisible();
});

test("an unknown verdict leads back to the list", async ({ page }) => {
  await page.goto("/verdict/unknown");
  await expect(page.getByText("Verdict not found")).toBeVisible();

  await page.getByRole("button", { name: "Back to verdicts" }).click();

  await expect(page.getByText(EMPTY_TEXT)).toBeVisible();
});

test("scrolling reaches a verdict on the third page", async ({ page, api, createStaff }) => {
  const expert = await createStaff();
  for (let number = 1; number <= 45; number += 1) {
    await api.publishVerdict(expert, { claimTitle: `Claim number ${number}.` });
  }
  await page.goto("/");
  await getCard(page, "Claim number 45.").hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(getCard(page, "Claim number 1.")).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [100] });
});

test.describe("with a published verdict", () => {
  let editor;
  let verdict;

  test.beforeEach(async ({ page, api, createStaff }) => {
    editor = await createStaff({ role: "editor" });
    const report = await api.submitReport({ url: "https://wellness.example/p/8841" });
    verdict = await api.publishVerdict(editor, {
      reportId: report.id,
      claimTitle: CLAIM_TITLE,
      categoryId: "health",
    });
    await page.goto("/");
    await expect(getCard(page, CLAIM_TITLE)).toBeVisible();
  });

  test("acceptance check 9: it is listed under its own category only", async ({ page }) => {
    await page.getByRole("radio", { name: "Health" }).click();
    await expect(getCard(page, CLAIM_TITLE)).toBeVisible();

    await page.getByRole("radio", { name: "Politics" }).click();

    await expect(page.getByText(EMPTY_TEXT)).toBeVisible();
    await expect(getCard(page, CLAIM_TITLE)).toBeHidden();
  });

  test("acceptance check 11: labels and category names switch to Polish", async ({ page }) => {
    await page.getByRole("tab", { name: "Settings" }).click();
    await page.getByRole("radio", { name: "English" }).click();
    await page.getByRole("radio", { name: "Polski" }).click();
    await page.getByRole("tab", { name: "Werdykty" }).click();

    await expect(page.getByRole("radio", { name: "Zdrowie" })).toBeVisible();
    await expect(getCard(page, CLAIM_TITLE)).toContainText("Fałsz");
  });

  test("Share passes on its public link", async ({ page, server }) => {
    const sharedTexts = [];
    page.on("dialog", (dialog) => {
      sharedTexts.push(dialog.message());
      return dialog.dismiss();
    });
    await getCard(page, CLAIM_TITLE).click();

    await page.getByRole("button", { name: "Share" }).click();

    await expect
      .poll(() => sharedTexts)
      .toEqual([`False: “${CLAIM_TITLE}”\n${server.url}/verdict/${verdict.id}`]);
  });

  test("it stays readable after a restart with no connection", async ({ page, server }) => {
    await getCard(page, CLAIM_TITLE).click();
    await page.waitForFunction(
      (body) => localStorage["lakmus:verdictCache"].includes(body),
      verdict.body,
    );
    await page.route(`${server.url}/**`, (route) => route.abort());

    await page.goto("/");
    await expect(page.getByText("Offline – showing saved verdicts")).toBeVisible();
    await getCard(page, CLAIM_TITLE).click();

    await expect(page.getByText(verdict.body)).toBeVisible();
  });

  test("a retraction shows its reason and removes the card", async ({ page, api }) => {
    const data = { reason: "The source was forged." };
    await api.send("POST", `/staff/verdicts/${verdict.id}/retract`, { staff: editor, data });

    await getCard(page, CLAIM_TITLE).click();
    await expect(page.getByText(data.reason)).toBeVisible();
    await page.getByRole("button", { name: "Back" }).click();

    await expect(page.getByText(EMPTY_TEXT)).toBeVisible();
  });

  for (const [description, query] of [
    ["words with a typo", "antibiotiks flu"],
    ["a link with tracking parameters", "https://wellness.example/p/8841?utm_source=chat"],
  ]) {
    test(`Search finds it by ${description}`, async ({ page }) => {
      await page.getByRole("tab", { name: "Search" }).click();

      await page.getByRole("searchbox").fill(query);

      await expect(page.getByRole("heading", { name: "1 verdict" })).toBeVisible();
      await expect(getCard(page, CLAIM_TITLE)).toBeVisible();
    });
  }

  test("Search offers a report for an unrelated query", async ({ page }) => {
    await page.getByRole("tab", { name: "Search" }).click();
    await page.getByRole("searchbox").fill("Will cash be banned in July?");
    await expect(page.getByText("No verdict on this yet")).toBeVisible();

    await page.getByRole("button", { name: "Ask us to check it" }).click();

    await expect(page.getByRole("textbox", { name: "Your question" })).toHaveValue(
      "Will cash be banned in July?",
    );
  });
});
