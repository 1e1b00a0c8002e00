import { act, screen } from "@testing-library/react-native";
import { Image } from "expo-image";
import { BackHandler } from "react-native";

import { createTestServices } from "@tests/services";
import { networkError, problem, reply } from "@tests/support/fake-api";
import { advanceTime } from "@tests/support/render-app";

import {
  buildQueuePage,
  buildQueueRow,
  buildReport,
  buildSession,
  createReportApi,
  createStaffApi,
  EDITOR,
  EXPERT,
  fillField,
  getBodies,
  press,
  renderStaffApp,
  TOKEN,
} from "./support";

const PASSWORD = " a password with spaces ";

const dumpStorage = (storage) => JSON.stringify([...storage.values]);

async function signIn() {
  await fillField("E-mail", " expert@team.example ");
  await fillField("Password", PASSWORD);
  await press("Sign in");
}

async function renderSignIn(response = buildSession(), options = {}) {
  const api = (options.api ?? createStaffApi()).on("POST /staff/session", response);
  return renderStaffApp({ user: null, ...options, api });
}

async function signOut() {
  await press("Account and team");
  await press("Sign out");
  await press("Sign out");
}

describe("sign-in", () => {
  it("opens the queue, sending the trimmed address and the password as typed", async () => {
    const { api } = await renderSignIn();

    await signIn();

    expect(await screen.findByRole("heading", { name: "Queue" })).toBeOnTheScreen();
    const expected = [{ email: "expert@team.example", password: PASSWORD }];
    expect(getBodies(api, "POST /staff/session")).toEqual(expected);
  });

  it("sends nothing while a field is empty", async () => {
    const { api } = await renderSignIn();

    await press("Sign in");

    expect(screen.getByText("Enter the e-mail address")).toBeOnTheScreen();
    expect(screen.getByText("Enter your password")).toBeOnTheScreen();
    expect(api.getRequests("POST /staff/session")).toEqual([]);
  });

  it("explains refused credentials and keeps the address", async () => {
    await renderSignIn(problem(401, "invalid_credentials"));

    await signIn();

    expect(screen.getByText("The e-mail or password is incorrect.")).toBeOnTheScreen();
    expect(screen.getByLabelText("E-mail")).toHaveDisplayValue(/expert@team.example/);
  });

  it("keeps the token in secure storage only", async () => {
    const { services } = await renderSignIn();

    await signIn();

    expect(dumpStorage(services.secureStorage)).toContain(TOKEN);
    expect(dumpStorage(services.storage)).not.toContain(TOKEN);
  });

  it("works for this run when secure storage fails", async () => {
    const { services } = await renderSignIn();
    services.secureStorage.failWrites();

    await signIn();

    expect(await screen.findByRole("heading", { name: "Queue" })).toBeOnTheScreen();
  });

  it("goes back to Settings", async () => {
    const app = await renderSignIn();

    await press("Back");

    expect(app.getPathname()).toBe("/settings");
  });

  it("goes back to Settings from a report's link with Android's back button", async () => {
    const addEventListener = jest.spyOn(BackHandler, "addEventListener");
    const app = await renderSignIn(buildSession(), { url: "/staff/report/any" });
    const listeners = addEventListener.mock.calls.map(([, listener]) => listener).reverse();
    addEventListener.mockRestore();

    act(() => listeners.some((listener) => listener()));
    await advanceTime(100);

    expect(app.getPathname()).toBe("/settings");
  });

  it("continues to the report that a link named", async () => {
    const report = buildReport();
    const url = `/staff/report/${report.id}`;
    await renderSignIn(buildSession(), { url, api: createReportApi(report) });

    await signIn();

    expect(await screen.findByRole("heading", { name: report.question })).toBeOnTheScreen();
  });
});

describe("a stored session", () => {
  it("is restored at start", async () => {
    const app = await renderStaffApp();

    await app.restart({ url: "/staff" });

    expect(await screen.findByRole("heading", { name: "Queue" })).toBeOnTheScreen();
    const actual = app.api.getRequests("GET /staff/queue").at(-1).headers.Authorization;
    expect(actual).toBe(`Bearer ${TOKEN}`);
  });

  it("is not used after its expiry", async () => {
    const app = await renderSignIn(buildSession(EXPERT, { expiresAt: "2020-01-01T00:00:00Z" }));
    await signIn();

    await app.restart({ url: "/staff" });

    expect(await screen.findByText("Your session has ended")).toBeOnTheScreen();
  });

  it("is ignored after a reinstall, which the keychain outlives", async () => {
    const app = await renderStaffApp();
    const services = createTestServices({ secureStorage: app.services.secureStorage });

    await app.restart({ url: "/staff", services });

    expect(await screen.findByRole("button", { name: "Sign in" })).toBeOnTheScreen();
  });

  it("takes the current role from the server", async () => {
    await renderStaffApp({ api: createStaffApi({ ...EXPERT, role: EDITOR.role }) });

    await press("Account and team");

    expect(screen.getByRole("button", { name: "Team" })).toBeOnTheScreen();
  });
});

describe("a refused token", () => {
  it("ends the session after a 401", async () => {
    const api = createStaffApi().on("GET /staff/queue", problem(401, "unauthorized"));

    const { services } = await renderStaffApp({ api });

    expect(await screen.findByText("Your session has ended")).toBeOnTheScreen();
    expect(dumpStorage(services.secureStorage)).not.toContain(TOKEN);
  });

  it("removes the phone's copy of a draft that the server holds", async () => {
    const report = buildReport({ status: "in_review", assignee: EXPERT });
    const url = `/staff/report/${report.id}/verdict`;
    const { services, sockets } = await renderStaffApp({ url, api: createReportApi(report) });
    await fillField("Claim title", "Saved claim");
    await press("Save");

    act(() => sockets[0].closeFromServer(4401));
    await advanceTime(1000);

    expect(dumpStorage(services.storage)).not.toContain("Saved claim");
  });

  it("ends the session when the socket closes with 4401", async () => {
    const { sockets } = await renderStaffApp();

    act(() => sockets[0].closeFromServer(4401));

    expect(await screen.findByText("Your session has ended")).toBeOnTheScreen();
  });
});

describe("sign-out", () => {
  it("revokes the token and closes the socket", async () => {
    const api = createStaffApi().on("DELETE /staff/session", reply(204));
    const { sockets } = await renderStaffApp({ api });

    await signOut();

    expect(api.getRequests("DELETE /staff/session")[0].headers.Authorization).toContain(TOKEN);
    expect(sockets[0].isClosed).toBe(true);
  });

  it("clears the token, the reports and the screenshots even without a connection", async () => {
    const clearMemoryCache = jest.spyOn(Image, "clearMemoryCache").mockResolvedValue(true);
    const row = buildQueueRow();
    const api = createStaffApi()
      .on("GET /staff/queue", buildQueuePage([row]))
      .on("DELETE /staff/session", networkError());
    const { services, store } = await renderStaffApp({ api });

    await signOut();

    expect(screen.getByText(/Signed out on this phone/)).toBeOnTheScreen();
    expect(dumpStorage(services.secureStorage)).not.toContain(TOKEN);
    expect(JSON.stringify(store.getState())).not.toContain(row.question);
    expect(clearMemoryCache).toHaveBeenCalled();
  });

  it("warns about verdict text that only the phone holds, then removes it", async () => {
    const report = buildReport({ status: "in_review", assignee: EXPERT });
    const api = createReportApi(report)
      .on("POST /staff/reports/:id/verdict", networkError())
      .on("DELETE /staff/session", reply(204));
    const app = await renderStaffApp({ url: `/staff/report/${report.id}/verdict`, api });
    await fillField("Claim title", "Unsent claim");
    await app.restart({ url: "/staff" });

    await press("Account and team");
    await press("Sign out");
    expect(screen.getByText(/1 unsent verdict or reason is only on this phone/)).toBeOnTheScreen();
    await press("Sign out");
    await advanceTime(1000);

    expect(dumpStorage(app.services.storage)).not.toContain("Unsent claim");
  });
});
