import { fireEvent, screen } from "@testing-library/react-native";

import { startStaffSession } from "@/lib/store/staff-session-thunks";
import { createFakeApi, problem } from "@tests/support/fake-api";
import { advanceTime, renderApp } from "@tests/support/render-app";

import { installFakeSockets } from "./fake-socket";
import { buildActionResult, buildPage, buildQueuePage, EXPERT, TOKEN } from "./fixtures";

export * from "./fixtures";

const SETTLE_TIME_MS = 100;

export function buildSession(user = EXPERT, overrides = {}) {
  return { token: TOKEN, expiresAt: "2999-01-01T00:00:00Z", user, ...overrides };
}

/** Answers what every staff screen requests: the caller's profile and an empty queue. */
export function createStaffApi(user = EXPERT) {
  return createFakeApi()
    .on("GET /staff/session", user)
    .on("GET /staff/queue", buildQueuePage([]))
    .on("GET /staff/reports/:id/suggestions", buildPage([]));
}

/**
 * Serves `report` and its `duplicates`, and applies actions to `report` in place, so that a test
 * can read the server's state from it and change that state too.
 */
export function createReportApi(report, { user = EXPERT, duplicates = [] } = {}) {
  report.duplicateCount = duplicates.length;

  function applyAction(changes, { duplicateReportIds = [] }) {
    Object.assign(report, changes);
    return buildActionResult(report.status, { reportCount: duplicateReportIds.length + 1 });
  }

  function saveVerdict({ body: { publish, version = 0, duplicateReportIds, ...input } }) {
    if (version !== (report.draftVerdict?.version ?? 0)) return problem(409, "stale_version");
    const id = "verdict-id";
    const draftVerdict = {
      ...input,
      id,
      version: version + 1,
      updatedAt: new Date().toISOString(),
    };
    const changes = publish
      ? { status: "verified", verdictId: id, draftVerdict: null }
      : { draftVerdict };
    return { ...applyAction(changes, { duplicateReportIds }), id, version: version + 1 };
  }

  function listDuplicates({ query: { cursor = 0, limit } }) {
    const end = Number(cursor) + limit;
    const nextCursor = end < duplicates.length ? String(end) : null;
    return buildPage(duplicates.slice(Number(cursor), end), nextCursor);
  }

  return createStaffApi(user)
    .on("GET /staff/reports/:id", () => report)
    .on("GET /staff/reports/:id/duplicates", listDuplicates)
    .on("POST /staff/reports/:id/verdict", saveVerdict)
    .on("POST /staff/reports/:id/assign", ({ body }) =>
      applyAction({ status: "in_review", assignee: user }, body),
    )
    .on("POST /staff/reports/:id/release", ({ body }) =>
      applyAction({ status: "received", assignee: null }, body),
    )
    .on("POST /staff/reports/:id/reject", ({ body }) =>
      applyAction({ status: "rejected", rejectReason: body.reason }, body),
    )
    .on("POST /staff/reports/:id/link", ({ body }) =>
      applyAction({ status: "verified", verdictId: body.verdictId }, body),
    );
}

/** Renders the app at a staff route, signed in as `user` or, with null, signed out. */
export async function renderStaffApp({ url = "/staff", user = EXPERT, api, ...options } = {}) {
  const sockets = installFakeSockets();
  const actions = user ? [startStaffSession(buildSession(user))] : [];
  const app = await renderApp({
    url,
    api: api ?? createStaffApi(user ?? EXPERT),
    ...options,
    actions: [...actions, ...(options.actions ?? [])],
  });
  await advanceTime(SETTLE_TIME_MS);
  return { ...app, sockets };
}

/** Presses the last match, which is the one in the sheet when a sheet is open. */
export async function press(name, role = "button") {
  const matches = await screen.findAllByRole(role, { name });
  fireEvent.press(matches.at(-1));
  await advanceTime(SETTLE_TIME_MS);
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime(0);
}

export async function signInAs(api, user) {
  api.on("POST /staff/session", buildSession(user)).on("GET /staff/session", user);
  await fillField("E-mail", "member@team.example");
  await fillField("Password", "a long password");
  await press("Sign in");
}

export const getBodies = (api, route) => api.getRequests(route).map(({ body }) => body);
