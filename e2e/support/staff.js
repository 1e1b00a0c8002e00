import { randomUUID } from "node:crypto";

/** Creates an account with random credentials, as an operator does, and a session for it. */
export async function createStaffAccount({ server, api, role = "expert", displayName }) {
  const email = `${role}-${randomUUID().slice(0, 8)}@team.example`;
  const password = randomUUID();
  const name = displayName ?? `Test ${role.replace("_", " ")}`;
  await server.runCommand(["staff", "create", "--email", email, "--name", name, "--role", role], {
    input: `${password}\n`,
  });
  const { token, user } = await api.send("POST", "/staff/session", { data: { email, password } });
  return { ...user, email, password, token };
}

export async function signInThroughApp(page, { email, password }) {
  await page.goto("/staff");
  await page.getByRole("textbox").first().fill(email);
  const passwordField = page.locator("input[type=password]");
  await passwordField.fill(password);
  await passwordField.press("Enter");
  await passwordField.waitFor({ state: "detached" });
}
