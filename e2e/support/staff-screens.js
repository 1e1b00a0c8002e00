import { expect, test as baseTest } from "./index";

export const VERDICT_FIELDS = {
  claimTitle: "Lightning never strikes the same place twice",
  body: "Tall structures are struck many times a year.\nThe post names no source for its claim.",
  sourceUrl: "https://weather.example/lightning",
  sourceTitle: "Lightning statistics",
};

/** Creates helpers that work the staff screens through the interface, in any language. */
export function createStaffScreens(page, t) {
  // A sheet stays in the page while it slides out, so the newest one is meant.
  const getDialog = () => page.getByRole("dialog").last();
  const getField = (name) => page.getByLabel(t(`staff.fields.${name}`), { exact: true });
  const getButton = (key, options, scope = page) =>
    scope.getByRole("button", { name: t(key, options), exact: true });
  const getText = (key, options) =>
    page.getByText(t(key, options), { exact: true }).filter({ visible: true });

  const pressButton = (key, options) => getButton(key, options).click();
  const pressDialogButton = (key, options) => getButton(key, options, getDialog()).click();
  /** Presses a card or a row, whose accessible name is all of its text. */
  const pressRow = (text) => page.getByRole("button", { name: text }).first().click();

  async function openMenuItem(key) {
    await pressButton("staff.menu.open");
    await getDialog()
      .getByRole("button", { name: t(key) })
      .click();
  }

  async function addSource({ sourceUrl, sourceTitle }) {
    await pressButton("staff.sources.add");
    await getField("sourceUrl").fill(sourceUrl);
    await getField("sourceTitle").fill(sourceTitle);
    await pressDialogButton("common.done");
    await expect(getDialog()).toBeHidden();
  }

  async function fillVerdict({ category }) {
    await getField("claimTitle").fill(VERDICT_FIELDS.claimTitle);
    await page.getByRole("radio", { name: t("verdicts.values.false"), exact: true }).click();
    await pressRow(t("staff.fields.categoryId"));
    await getDialog().getByRole("radio", { name: category }).click();
    await getField("body").fill(VERDICT_FIELDS.body);
    await addSource(VERDICT_FIELDS);
  }

  async function publishVerdict(reportCount = 1) {
    await pressButton("staff.publish.action");
    await pressDialogButton("staff.publish.confirm", { count: reportCount });
    await expect(getText("staff.result.publish.title")).toBeVisible();
  }

  return {
    fillVerdict,
    getButton,
    getDialog,
    getField,
    getText,
    openMenuItem,
    pressButton,
    pressDialogButton,
    pressRow,
    publishVerdict,
  };
}

/** Adds the fixture `staff`, the helpers of createStaffScreens. */
export const test = baseTest.extend({
  staff: ({ page, t }, use) => use(createStaffScreens(page, t)),
});
