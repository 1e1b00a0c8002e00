import { randomUUID } from "node:crypto";

import { expect } from "./support";
import { test } from "./support/staff-screens";

test("a member whom an editor adds can sign in", async ({
  staff,
  page,
  t,
  api,
  createStaff,
  signIn,
}) => {
  const credentials = { email: "new-member@team.example", password: randomUUID() };
  await signIn(await createStaff({ role: "editor" }));
  await staff.openMenuItem("staff.team.title");

  await staff.pressButton("staff.team.add");
  await staff.getField("displayName").fill("New member");
  await staff.getField("email").fill(credentials.email);
  await page.getByLabel(t("staff.team.firstPassword")).fill(credentials.password);
  await page.getByRole("radio", { name: t("common.roles.opinion_leader") }).click();
  await staff.pressButton("staff.team.addToTeam");

  await expect(page.getByRole("button", { name: "New member" })).toBeVisible();
  const { user } = await api.send("POST", "/staff/session", { data: credentials });
  expect(user).toMatchObject({ displayName: "New member", role: "opinion_leader" });
});

test("deactivation ends the member's open session", async ({ staff, api, createStaff, signIn }) => {
  const expert = await createStaff();
  const editor = await createStaff({ role: "editor" });
  await signIn(expert);
  await expect(staff.getText("staff.connection.live")).toBeVisible();

  await api.send("PATCH", `/staff/users/${expert.id}`, {
    staff: editor,
    data: { isActive: false },
  });

  await expect(staff.getText("staff.signIn.expiredTitle")).toBeVisible();
});

test("the last editor cannot step down", async ({ staff, page, t, createStaff, signIn }) => {
  const editor = await createStaff({ role: "editor" });
  await signIn(editor);
  await page.goto(`/staff/team/${editor.id}`);

  await page.getByRole("radio", { name: t("common.roles.expert") }).click();
  await staff.pressDialogButton("staff.team.changeRole.action");

  await expect(staff.getText("common.errors.last_editor")).toBeVisible();
});

test("a changed password works at the next sign-in", async ({
  staff,
  page,
  t,
  createStaff,
  signIn,
}) => {
  const expert = await createStaff();
  const password = randomUUID();
  await signIn(expert);

  await staff.openMenuItem("staff.password.title");
  await staff.getField("currentPassword").fill(expert.password);
  await staff.getField("newPassword").fill(password);
  await staff.pressButton("staff.password.submit");
  await expect(staff.getText("staff.password.changed")).toBeVisible();
  await staff.openMenuItem("staff.signOut.action");
  await expect(staff.getText("staff.signOut.title")).toBeVisible();
  await staff.pressDialogButton("staff.signOut.action");
  await expect(staff.getText("staff.signOut.done")).toBeVisible();

  await signIn({ ...expert, password });
  await expect(page.getByRole("heading", { name: t("staff.queue.title") })).toBeVisible();
});
