import { act, fireEvent, screen } from "@testing-library/react-native";
import { RefreshControl } from "react-native";

import { toVerdictCard } from "@/lib/api/verdicts-api";
import { createFakeApi, networkError, problem } from "@tests/support/fake-api";
import { buildVerdict } from "@tests/support/fixtures";
import { advanceTime } from "@tests/support/render-app";

const ROW_HEIGHT = 100;
const VIEWPORT = { width: 400, height: 900 };

/** Returns verdicts titled "Claim 1" to "Claim <count>". */
export function buildVerdicts(count, overrides) {
  return Array.from({ length: count }, (_, index) =>
    buildVerdict({ claimTitle: `Claim ${index + 1}`, ...overrides }),
  );
}

/** Serves `verdicts`, newest first, with cursors as the server does. A test may change the array. */
export function createVerdictApi(verdicts) {
  return createFakeApi()
    .on("GET /verdicts", ({ query: { category, cursor, limit, q = "" } }) => {
      const matches = verdicts.filter(
        ({ categoryId, claimTitle, retraction }) =>
          !retraction && (!category || categoryId === category) && claimTitle.includes(q),
      );
      const startIndex = matches.findIndex(({ id }) => id === cursor) + 1;
      const items = matches.slice(startIndex, startIndex + limit).map(toVerdictCard);
      const nextCursor = startIndex + limit < matches.length ? items.at(-1).id : null;
      return { items, nextCursor, totalCount: q ? matches.length : undefined };
    })
    .on(
      "GET /verdicts/:id",
      ({ params }) => verdicts.find(({ id }) => id === params.id) ?? problem(404, "not_found"),
    );
}

/** Restarts `app` with no connection. */
export function restartOffline(app, options) {
  app.api.on("GET .*", networkError());
  act(() => app.services.network.setOnline(false));
  return app.restart(options);
}

export async function pressText(text) {
  fireEvent.press(await screen.findByText(text));
  await advanceTime(50);
}

export async function pressByRole(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(50);
}

/** Scrolls the list so that the card at `index` is at the top of the viewport. */
export async function scrollToCard(index) {
  fireEvent.scroll(screen.getByTestId("verdict-list"), {
    nativeEvent: {
      contentOffset: { x: 0, y: index * ROW_HEIGHT },
      contentSize: { width: VIEWPORT.width, height: index * ROW_HEIGHT + VIEWPORT.height },
      layoutMeasurement: VIEWPORT,
    },
  });
  await advanceTime(200);
}

/** Pulls the topmost screen. */
export async function pullToRefresh() {
  fireEvent(screen.UNSAFE_getAllByType(RefreshControl).at(-1), "refresh");
  await advanceTime(200);
}
