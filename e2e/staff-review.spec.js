import { expect } from "./support";
import { test, VERDICT_FIELDS } from "./support/staff-screens";

const PUBLICATION_URL = "https://news.example/lightning";
const OTHER_QUESTION = "Do rubber soles protect against lightning?";

async function getStatuses(api, reports) {
  const ids = reports.map(({ id }) => id).join();
  const { items } = await api.send("GET", `/reports/status?ids=${ids}`);
  return reports.map((report) => items.find(({ id }) => id === report.id).status);
}

test("a new report appears in the open queue", async ({
  staff,
  page,
  api,
  createStaff,
  signIn,
}) => {
  await signIn(await createStaff());
  await expect(staff.getText("staff.connection.live")).toBeVisible();

  const report = await api.submitReport();

  await expect(page.getByRole("button", { name: report.refCode })).toBeVisible();
  await expect(page.getByRole("radio", { name: "Received 1" })).toBeVisible();
});

test("one verdict answers a group of 520 reports, except the one that was unticked", async ({
  staff,
  page,
  api,
  inbox,
  database,
  createStaff,
  signIn,
}) => {
  test.slow();
  const email = "reader@mail.example";
  const first = await api.submitReport({ url: PUBLICATION_URL, email });
  const other = await api.submitReport({ url: PUBLICATION_URL, question: OTHER_QUESTION });
  for (let index = 0; index < 518; index += 1) {
    await api.submitReport({ url: `${PUBLICATION_URL}?utm_source=${index}`, email });
  }
  await signIn(await createStaff());

  await staff.pressRow("520 reports");
  await staff.pressRow("519 more reports of this link");
  await page.getByRole("checkbox", { name: OTHER_QUESTION }).click();
  await staff.pressButton("common.done");
  await staff.pressButton("staff.editor.title");
  await staff.fillVerdict({ category: "Science" });
  await staff.publishVerdict(519);

  await expect(staff.getText("staff.result.publish.message", { count: 519 })).toBeVisible();
  expect(await getStatuses(api, [first, other])).toEqual(["verified", "received"]);
  await expect.poll(() => database.query("SELECT 1 FROM notification_tickets")).toHaveLength(1);
  expect((await inbox.listMessages()).map(({ to }) => to)).toEqual([email]);
  await staff.pressButton("staff.queue.return");
  await expect(page.getByRole("button", { name: OTHER_QUESTION })).toBeVisible();
});

test("acceptance check 10: a rejection needs a reason, which the mail carries", async ({
  staff,
  page,
  api,
  inbox,
  createStaff,
  signIn,
}) => {
  const report = await api.submitReport();
  await signIn(await createStaff());
  await staff.pressRow(report.refCode);

  await staff.pressButton("staff.reject.action");
  await staff.pressDialogButton("staff.reject.confirm", { count: 1 });
  await expect(page.getByText("Reason required")).toBeVisible();
  expect(await getStatuses(api, [report])).toEqual(["received"]);

  await staff.getField("reason").pressSequentially("This is an opinion.");
  await staff.pressDialogButton("staff.reject.confirm", { count: 1 });
  expect((await inbox.waitForMessage(report.email)).text).toContain("This is an opinion.");
  await staff.pressButton("staff.queue.return");
  await expect(staff.getText("staff.queue.empty.received.title")).toBeVisible();
});

test("a report is linked to a verdict found in the picker", async ({
  staff,
  page,
  api,
  inbox,
  createStaff,
  signIn,
}) => {
  const expert = await createStaff();
  const verdict = await api.publishVerdict(expert, { claimTitle: "Goldfish forget in seconds" });
  await api.publishVerdict(expert);
  const report = await api.submitReport();
  await signIn(expert);
  await staff.pressRow(report.refCode);

  await staff.pressButton("staff.link.openPicker");
  await page.getByRole("searchbox").fill("goldfish");
  await expect(page.getByRole("button", { name: VERDICT_FIELDS.claimTitle })).toBeHidden();
  await staff.pressRow(verdict.claimTitle);
  await staff.pressDialogButton("staff.link.confirm", { count: 1 });

  await expect(staff.getText("staff.result.link.title")).toBeVisible();
  expect((await inbox.waitForMessage(report.email)).link).toContain(verdict.id);
});

test("an open report shows that a colleague has taken it", async ({
  staff,
  api,
  createStaff,
  signIn,
}) => {
  const colleague = await createStaff({ role: "opinion_leader" });
  const report = await api.submitReport();
  await signIn(await createStaff());
  await staff.pressRow(report.refCode);
  await expect(staff.getButton("staff.assignment.assign")).toBeVisible();

  await api.send("POST", `/staff/reports/${report.id}/assign`, { staff: colleague, data: {} });

  const name = colleague.displayName;
  await expect(staff.getText("staff.assignment.colleague", { name })).toBeVisible();
  await expect(staff.getButton("staff.editor.title")).toBeHidden();
});
