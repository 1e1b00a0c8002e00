import { expect } from "./support";
import { test, VERDICT_FIELDS } from "./support/staff-screens";

const { claimTitle } = VERDICT_FIELDS;

async function getDraft(api, staff, report) {
  return (await api.send("GET", `/staff/reports/${report.id}`, { staff })).draftVerdict;
}

test("text typed offline survives a restart and reaches the server", async ({
  staff,
  page,
  api,
  server,
  createStaff,
  signIn,
}) => {
  const expert = await createStaff();
  const report = await api.submitReport();
  await signIn(expert);
  await page.route(`${server.url}/staff/reports/*/verdict`, (route) => route.abort());
  await page.goto(`/staff/report/${report.id}/verdict`);
  await staff.getField("claimTitle").fill(claimTitle);
  await expect(staff.getText("staff.editor.status.onPhone")).toBeVisible();

  await page.reload();
  await page.unrouteAll();

  await expect(staff.getField("claimTitle")).toHaveValue(claimTitle);
  await expect.poll(() => getDraft(api, expert, report)).toMatchObject({ claimTitle });
});

test("a revoked session returns to the same text after signing in", async ({
  staff,
  page,
  api,
  server,
  createStaff,
  signIn,
}) => {
  const expert = await createStaff();
  const report = await api.submitReport();
  const newPassword = `${expert.password}-2`;
  await signIn(expert);
  await page.route(`${server.url}/staff/reports/*/verdict`, (route) => route.abort());
  await page.goto(`/staff/report/${report.id}/verdict`);
  await staff.getField("claimTitle").fill(claimTitle);

  const data = { currentPassword: expert.password, newPassword };
  await api.send("PUT", "/staff/password", { staff: expert, data });
  await expect(staff.getText("staff.signIn.expiredTitle")).toBeVisible();
  await staff.getField("email").fill(expert.email);
  await staff.getField("password").fill(newPassword);
  await staff.pressButton("staff.signIn.submit");

  await expect(staff.getField("claimTitle")).toHaveValue(claimTitle);
});

test("the author's text replaces an editor's newer draft only by choice", async ({
  staff,
  page,
  api,
  createStaff,
  signIn,
}) => {
  const editor = await createStaff({ role: "editor" });
  const report = await api.submitReport();
  await signIn(await createStaff());
  await staff.pressRow(report.refCode);
  await staff.pressButton("staff.editor.title");
  await expect(staff.getField("claimTitle")).toBeVisible();
  await page.context().setOffline(true);
  await staff.getField("claimTitle").fill(claimTitle);
  const data = { claimTitle: "A place struck by lightning is safe" };
  await api.send("POST", `/staff/reports/${report.id}/verdict`, { staff: editor, data });
  await page.context().setOffline(false);

  await staff.pressButton("staff.conflict.compare");
  await expect(staff.getDialog().getByText(data.claimTitle)).toBeVisible();
  expect(await getDraft(api, editor, report)).toMatchObject(data);
  await staff.pressDialogButton("staff.conflict.keepOwn");

  await expect.poll(() => getDraft(api, editor, report)).toMatchObject({ claimTitle });
});

test("a cleared question and link stay private", async ({ staff, api, createStaff, signIn }) => {
  const report = await api.submitReport();
  await signIn(await createStaff());
  await staff.pressRow(report.refCode);
  await staff.pressButton("staff.editor.title");
  await staff.fillVerdict({ category: "Science" });

  await staff.getField("question").clear();
  await staff.getField("checkedUrl").clear();
  await staff.publishVerdict();

  const { items } = await api.send("GET", "/verdicts");
  const actual = await api.send("GET", `/verdicts/${items[0].id}`);
  expect(actual).toMatchObject({ claimTitle, question: "", checkedUrl: "" });
});

test("a correction is public with its note, and the first version is kept", async ({
  staff,
  t,
  api,
  createStaff,
  signIn,
}) => {
  const author = await createStaff();
  const verdict = await api.publishVerdict(author);
  const note = "We added the number of strikes.";
  await signIn(author);
  await staff.openMenuItem("staff.published.title");
  await staff.pressRow(verdict.claimTitle);

  await staff.pressButton("staff.correction.action");
  await staff.getField("body").fill("Tall structures are struck about 25 times a year.");
  await staff.getField("correctionNote").fill(note);
  await staff.pressButton("staff.publish.action");
  await staff.pressDialogButton("staff.correction.confirm");

  await staff.pressRow(t("staff.published.changedFields", { fields: "report" }));
  await expect(staff.getDialog().getByText("about 25 times")).toBeVisible();
  await staff.pressDialogButton("common.close");
  await staff.pressRow(t("staff.published.firstVersion"));
  await expect(staff.getDialog().getByText(verdict.body)).toBeVisible();
  expect((await api.send("GET", `/verdicts/${verdict.id}`)).corrections).toMatchObject([{ note }]);
});

test("a retracted verdict leaves the list", async ({ staff, api, createStaff, signIn }) => {
  const verdict = await api.publishVerdict(await createStaff());
  await signIn(await createStaff({ role: "editor" }));
  await staff.openMenuItem("staff.published.title");
  await staff.pressRow(verdict.claimTitle);

  await staff.pressButton("staff.retraction.action");
  await staff.getField("reason").fill("The source was withdrawn.");
  await staff.pressDialogButton("staff.retraction.confirm");
  await expect(staff.getText("staff.retraction.badge")).toBeVisible();
  await staff.pressButton("common.back");

  await expect(staff.getText("staff.picker.noVerdicts.title")).toBeVisible();
});
