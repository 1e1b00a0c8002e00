import { screen } from "@testing-library/react-native";

import { problem, reply } from "@tests/support/fake-api";

import {
  createStaffApi,
  buildPage,
  EDITOR,
  EXPERT,
  fillField,
  getBodies,
  press,
  renderStaffApp,
} from "./support";

const CREATE_ROUTE = "POST /staff/users";
const UPDATE_ROUTE = "PATCH /staff/users/:id";
const PASSWORD_ROUTE = "PUT /staff/password";
const PASSWORD = "four random words here";

async function renderTeam() {
  const members = [EDITOR, EXPERT].map((user) => ({ ...user, isActive: true }));
  const api = createStaffApi(EDITOR)
    .on("GET /staff/users", () => buildPage(members))
    .on(CREATE_ROUTE, ({ body: { displayName, role } }) => {
      members.push({ id: "new-member", displayName, role, isActive: true });
      return reply(201, members.at(-1));
    })
    .on(UPDATE_ROUTE, ({ params, body }) => {
      const member = members.find(({ id }) => id === params.id);
      return Object.assign(member, body);
    });
  return renderStaffApp({ url: "/staff/team", user: EDITOR, api });
}

async function fillNewMember() {
  await press("Add a member");
  await fillField("Name", "New Member");
  await fillField("E-mail", "new@team.example");
  await fillField("First password", PASSWORD);
}

describe("access", () => {
  it("hides Team from an expert's menu", async () => {
    await renderStaffApp();

    await press("Account and team");

    expect(screen.getByRole("button", { name: "Change password" })).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Team" })).toBeNull();
  });

  it("explains the refusal when an expert follows a link to Team", async () => {
    const api = createStaffApi().on("GET /staff/users", problem(403, "forbidden"));

    await renderStaffApp({ url: "/staff/team", api });

    expect(screen.getByText("For editors only")).toBeOnTheScreen();
  });
});

describe("a new member", () => {
  it("appears in the list", async () => {
    const { api } = await renderTeam();
    await fillNewMember();
    await press(/Opinion leader/, "radio");

    await press("Add to team");

    expect(getBodies(api, CREATE_ROUTE)).toEqual([
      {
        displayName: "New Member",
        email: "new@team.example",
        password: PASSWORD,
        role: "opinion_leader",
      },
    ]);
    expect(await screen.findByRole("button", { name: /New Member/ })).toBeOnTheScreen();
  });

  it("needs an address that is not in use", async () => {
    const { api } = await renderTeam();
    api.on(CREATE_ROUTE, problem(409, "email_taken"));
    await fillNewMember();

    await press("Add to team");

    expect(screen.getByText("A team member already uses this address")).toBeOnTheScreen();
  });

  it("is not discarded without a question", async () => {
    const app = await renderTeam();
    await fillNewMember();

    await press("Close");
    await press("Keep it");

    expect(app.getPathname()).toBe("/staff/team/new");
  });
});

describe("a member", () => {
  it("gets another role after a confirmation", async () => {
    await renderTeam();
    await press(/Test Expert/);

    await press(/^Editor/, "radio");
    await press("Change role");

    expect(screen.getByRole("radio", { name: /^Editor/ })).toBeChecked();
  });

  it("gets a new password", async () => {
    const { api } = await renderTeam();
    await press(/Test Expert/);

    await press("Reset password");
    await fillField("New password", PASSWORD);
    await press("Set password");

    expect(getBodies(api, UPDATE_ROUTE)).toEqual([{ password: PASSWORD }]);
  });

  it("is deactivated and reactivated", async () => {
    const { api } = await renderTeam();
    await press(/Test Expert/);

    await press("Deactivate account");
    await press("Deactivate account");
    await press("Reactivate account");
    await press("Reactivate account");

    expect(getBodies(api, UPDATE_ROUTE)).toEqual([{ isActive: false }, { isActive: true }]);
  });

  it("stays when they are the last editor", async () => {
    const { api } = await renderTeam();
    api.on(UPDATE_ROUTE, problem(409, "last_editor"));
    await press(/Test Editor/);

    await press("Deactivate account");
    await press("Deactivate account");

    expect(screen.getByText("The team needs at least one active editor.")).toBeOnTheScreen();
  });
});

describe("one's own password", () => {
  async function changePassword(response, newPassword = PASSWORD) {
    const api = createStaffApi().on(PASSWORD_ROUTE, response);
    const app = await renderStaffApp({ url: "/staff/password", api });
    await fillField("Current password", "the old password");
    await fillField("New password", newPassword);
    await press("Save password");
    return app;
  }

  it("is changed", async () => {
    const app = await changePassword(reply(204));

    const expected = [{ currentPassword: "the old password", newPassword: PASSWORD }];
    expect(getBodies(app.api, PASSWORD_ROUTE)).toEqual(expected);
    expect(app.getPathname()).toBe("/staff");
  });

  it("needs 10 characters", async () => {
    const { api } = await changePassword(reply(204), "too short");

    expect(screen.getByText("Use at least 10 characters")).toBeOnTheScreen();
    expect(api.getRequests(PASSWORD_ROUTE)).toEqual([]);
  });

  it("needs the current password", async () => {
    const errors = [{ field: "currentPassword", code: "incorrect_password" }];

    await changePassword(problem(422, "validation_failed", { errors }));

    expect(screen.getByText("This isn't your current password")).toBeOnTheScreen();
  });
});
