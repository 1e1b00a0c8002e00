import { act, fireEvent, screen } from "@testing-library/react-native";
import { AppState, Dimensions } from "react-native";

import { languageChanged } from "@/lib/store/settings-slice";
import { addCleanup } from "@tests/support/cleanups";
import { networkError } from "@tests/support/fake-api";
import { advanceTime } from "@tests/support/render-app";

import {
  buildQueuePage,
  buildQueueRow,
  COLLEAGUE,
  createStaffApi,
  press,
  renderStaffApp,
  TOKEN,
} from "./support";

const HOUR_MS = 3_600_000;

async function renderQueue(rows, options) {
  const api = createStaffApi().on("GET /staff/queue", () => buildQueuePage(rows));
  return renderStaffApp({ api, ...options });
}

async function changeAppState(appState) {
  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(appState)));
  await advanceTime(100);
}

beforeEach(() => AppState.addEventListener.mockClear());

describe("the list", () => {
  it("shows a group as one row with its count and waiting time", async () => {
    const createdAt = new Date(Date.now() - 3.5 * HOUR_MS).toISOString();

    await renderQueue([buildQueueRow({ reportCount: 214, createdAt })]);

    expect(screen.getByText("214 reports")).toBeOnTheScreen();
    expect(screen.getByText("Waiting 3 h")).toBeOnTheScreen();
  });

  it("uses Polish plurals", async () => {
    const rows = [22, 25].map((reportCount) => buildQueueRow({ reportCount }));

    await renderQueue(rows, { actions: [languageChanged("pl")] });

    expect(screen.getByText("22 zgłoszenia")).toBeOnTheScreen();
    expect(screen.getByText("25 zgłoszeń")).toBeOnTheScreen();
  });

  it("filters by status and names the assignee", async () => {
    const row = buildQueueRow({ status: "in_review", assignee: COLLEAGUE });
    const api = createStaffApi().on("GET /staff/queue", ({ query }) =>
      buildQueuePage(query.status === "in_review" ? [row] : []),
    );
    await renderStaffApp({ api });
    expect(screen.getByText("No reports are waiting")).toBeOnTheScreen();

    await press("In review 5", "radio");

    expect(screen.getByText(COLLEAGUE.displayName)).toBeOnTheScreen();
  });

  it("appends the next page without repeating a row that moved", async () => {
    const [first, second] = ["First", "Second"].map((question) => buildQueueRow({ question }));
    const api = createStaffApi().on("GET /staff/queue", ({ query }) =>
      query.cursor ? buildQueuePage([first, second]) : buildQueuePage([first], "next"),
    );
    await renderStaffApp({ api });

    fireEvent(screen.getByText("First"), "endReached");

    expect(await screen.findByText("Second")).toBeOnTheScreen();
    expect(screen.getAllByText("First")).toHaveLength(1);
  });

  it("offers a retry when the first page fails", async () => {
    const row = buildQueueRow();
    const api = createStaffApi().on("GET /staff/queue", networkError());
    await renderStaffApp({ api });
    api.on("GET /staff/queue", buildQueuePage([row]));

    await press("Retry");

    expect(screen.getByText(row.question)).toBeOnTheScreen();
  });

  it("keeps its rows under a notice while offline", async () => {
    const row = buildQueueRow();
    const { services } = await renderQueue([row]);

    act(() => services.network.setOnline(false));

    expect(screen.getByText("Offline – this may be out of date")).toBeOnTheScreen();
    expect(screen.getByText(row.question)).toBeOnTheScreen();
  });
});

describe("live updates", () => {
  it("sends the token as the first message, never in the URL", async () => {
    const { sockets } = await renderQueue([]);

    act(() => sockets[0].accept());

    expect(await screen.findByText("Live")).toBeOnTheScreen();
    expect(sockets[0].url).toBe("wss://lakmus.example/staff/events");
    expect(sockets[0].sentMessages).toEqual([{ token: TOKEN }]);
  });

  it("shows the connection as a labeled icon with large text on a small phone", async () => {
    const window = Dimensions.get("window");
    Dimensions.set({ window: { ...window, width: 320, fontScale: 2 } });
    addCleanup(() => act(() => Dimensions.set({ window })));

    await renderQueue([]);

    expect(screen.getByRole("img", { name: "Connecting" })).toBeOnTheScreen();
  });

  it("shows a new report after an event", async () => {
    const rows = [];
    const { sockets } = await renderQueue(rows);
    rows.push(buildQueueRow());

    act(() => sockets[0].accept());

    expect(await screen.findByText(rows[0].question)).toBeOnTheScreen();
  });

  it("closes the socket in the background and opens another in the foreground", async () => {
    const { sockets } = await renderQueue([]);

    await changeAppState("background");
    expect(sockets.map(({ isClosed }) => isClosed)).toEqual([true]);
    await changeAppState("active");

    expect(sockets.map(({ isClosed }) => isClosed)).toEqual([true, false]);
  });

  it("reconnects as soon as the network is back", async () => {
    const { sockets, services } = await renderQueue([]);

    act(() => services.network.setOnline(false));
    act(() => services.network.setOnline(true));
    await advanceTime(100);

    expect(sockets.map(({ isClosed }) => isClosed)).toEqual([true, false]);
  });
});
