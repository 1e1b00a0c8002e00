import { act, screen } from "@testing-library/react-native";

import { networkError } from "@tests/support/fake-api";
import { advanceTime } from "@tests/support/render-app";

import {
  buildActionResult,
  buildDuplicates,
  buildPage,
  buildReport,
  COLLEAGUE,
  createReportApi,
  EXPERT,
  getBodies,
  press,
  renderStaffApp,
} from "./support";

const ASSIGN_ROUTE = "POST /staff/reports/:id/assign";
const DUPLICATES_ROUTE = "GET /staff/reports/:id/duplicates";

const getIds = (reports) => reports.map(({ id }) => id);
const getAssignedIds = (api) => getBodies(api, ASSIGN_ROUTE)[0].duplicateReportIds;

async function renderGroup(duplicates, configureApi = () => {}) {
  const report = buildReport();
  const api = createReportApi(report, { duplicates });
  configureApi(api);
  const url = `/staff/report/${report.id}`;
  return { ...(await renderStaffApp({ url, api })), report, url };
}

async function untickDuplicate(duplicate) {
  await press(/more reports of this link/);
  await press(new RegExp(duplicate.question), "checkbox");
  await press("Done");
}

it("covers the duplicates of every page", async () => {
  const duplicates = buildDuplicates(1200);
  const { api } = await renderGroup(duplicates);

  await press("Assign to me");

  expect(getAssignedIds(api)).toEqual(getIds(duplicates));
});

it("covers the oldest 5,000 of a larger group, and says so", async () => {
  const duplicates = buildDuplicates(5600);
  const { api } = await renderGroup(duplicates);

  await press("Assign to me");
  await press(/5600 more reports/);

  expect(getAssignedIds(api)).toEqual(getIds(duplicates.slice(0, 5000)));
  expect(screen.getByText(/One action covers the oldest 5000/)).toBeOnTheScreen();
});

it("leaves out an unticked duplicate", async () => {
  const [first, second, third] = buildDuplicates(3);
  const { api } = await renderGroup([first, second, third]);

  await untickDuplicate(second);
  await press("Assign to me");

  expect(getAssignedIds(api)).toEqual(getIds([first, third]));
});

it("remembers an unticked duplicate after a restart", async () => {
  const [first, second] = buildDuplicates(2);
  const app = await renderGroup([first, second]);
  await untickDuplicate(first);

  await app.restart({ url: app.url });
  await screen.findByText("1 ticked to get the same answer");
  await press("Assign to me");

  expect(getAssignedIds(app.api)).toEqual([second.id]);
});

it("acts on an unticked duplicate without the group that it left", async () => {
  const [unticked, other] = buildDuplicates(2);
  const { api, report } = await renderGroup([unticked, other]);
  await press(/2 more reports/);
  await press(new RegExp(unticked.question), "checkbox");
  api
    .on(`GET /staff/reports/${unticked.id}`, { ...unticked, duplicateCount: 2 })
    .on(`GET /staff/reports/${unticked.id}/duplicates`, buildPage([report, other]));

  await press(`Open report ${unticked.refCode}`);
  await press("Assign to me");

  expect(getAssignedIds(api)).toEqual([]);
});

it("covers only what is ticked after Untick all", async () => {
  const duplicates = buildDuplicates(3);
  const { api } = await renderGroup(duplicates);

  await press(/3 more reports/);
  await press("Untick all");
  await press(/Duplicate question 2/, "checkbox");
  await press("Done");
  await press("Assign to me");

  expect(getAssignedIds(api)).toEqual([duplicates[2].id]);
});

it("locks a duplicate that a colleague holds", async () => {
  const [free, held] = buildDuplicates(2);
  const { api } = await renderGroup([free, { ...held, status: "in_review", assignee: COLLEAGUE }]);

  await press("Assign to me");
  await press(/2 more reports/);

  expect(getAssignedIds(api)).toEqual([free.id]);
  expect(screen.getByRole("checkbox", { name: /Test Leader/ })).toBeDisabled();
});

it("takes the whole group before opening the editor", async () => {
  const duplicates = buildDuplicates(2);
  const app = await renderGroup(duplicates);

  await press("Write verdict");

  expect(getAssignedIds(app.api)).toEqual(getIds(duplicates));
  expect(app.getPathname()).toBe(`${app.url}/verdict`);
});

it("explains the reports that the server skipped", async () => {
  const duplicates = buildDuplicates(2);
  const result = buildActionResult("in_review", { skippedReportIds: getIds(duplicates) });
  await renderGroup(duplicates, (api) => api.on(ASSIGN_ROUTE, result));

  await press("Assign to me");

  expect(screen.getByText("2 reports were skipped")).toBeOnTheScreen();
});

it("allows no action until the duplicates have loaded", async () => {
  await renderGroup(buildDuplicates(2), (api) => api.on(DUPLICATES_ROUTE, networkError()));

  expect(screen.getByRole("button", { name: "Write verdict" })).toBeDisabled();
  expect(screen.getByRole("button", { name: "Reject" })).toBeDisabled();
  expect(screen.getByRole("button", { name: "Retry" })).toBeOnTheScreen();
});

it("leaves out the caller's reports in review when acting on a received one", async () => {
  const [free, own] = buildDuplicates(2);
  const { api } = await renderGroup([free, { ...own, status: "in_review", assignee: EXPERT }]);

  await press("Assign to me");

  expect(getAssignedIds(api)).toEqual([free.id]);
});

describe("a duplicate that arrives after the report was opened", () => {
  async function renderArrival(duplicates) {
    const app = await renderGroup(duplicates);
    duplicates.push(buildReport({ createdAt: "2025-03-04T13:00:00Z" }));
    app.report.duplicateCount = duplicates.length;
    act(() => app.sockets[0].accept());
    await screen.findByText(/1 new report of this link arrived/);
    return app;
  }

  it("is left out", async () => {
    const duplicates = buildDuplicates(1);
    const { api } = await renderArrival(duplicates);

    await press("Assign to me");

    expect(getAssignedIds(api)).toEqual([duplicates[0].id]);
  });

  it("is left out when it is the first one, also after a restart", async () => {
    const app = await renderArrival([]);

    await app.restart({ url: app.url });
    await screen.findByText("Your answer goes to this report only");
    await press("Assign to me");

    expect(getAssignedIds(app.api)).toEqual([]);
  });

  it("can be ticked without the duplicates that were unticked", async () => {
    const duplicates = buildDuplicates(2);
    const { api } = await renderArrival(duplicates);
    await untickDuplicate(duplicates[0]);

    await press("See the new report");
    await press("Tick the new report");
    await press("Done");
    await press("Assign to me");

    expect(getAssignedIds(api)).toEqual(getIds(duplicates.slice(1)));
  });

  it("is loaded even when it arrives while the list is loading", async () => {
    const duplicates = buildDuplicates(1);
    let finishRequest;
    const firstPage = buildPage([...duplicates]);
    const response = new Promise((resolve) => (finishRequest = () => resolve(firstPage)));
    const { api, report, sockets } = await renderGroup(duplicates, (api) =>
      api.on(DUPLICATES_ROUTE, () => response),
    );
    duplicates.push(buildReport({ createdAt: "2025-03-04T13:00:00Z" }));
    report.duplicateCount = 2;
    act(() => sockets[0].accept());
    await advanceTime(100);
    api.on(DUPLICATES_ROUTE, buildPage(duplicates));

    finishRequest();

    expect(await screen.findByText(/1 new report of this link arrived/)).toBeOnTheScreen();
  });
});

it("does not reload the duplicates for an event about other reports", async () => {
  const { api, sockets } = await renderGroup(buildDuplicates(2));

  act(() => sockets[0].accept());
  await advanceTime(2000);

  expect(api.getRequests(DUPLICATES_ROUTE)).toHaveLength(1);
});
