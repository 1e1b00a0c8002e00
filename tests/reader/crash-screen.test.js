import { screen } from "@testing-library/react-native";

import { createShareIntent } from "@tests/services/share-intent";
import { addCleanup } from "@tests/support/cleanups";
import { renderApp } from "@tests/support/render-app";

import { pressByRole } from "./support";

const RENDER_ERROR = new Error("Render failed");

/** Renders the app with a service hook that throws in the root layout. */
async function renderCrashedApp() {
  const consoleError = jest.spyOn(console, "error").mockImplementation(() => {});
  addCleanup(() => consoleError.mockRestore());

  const shareIntent = createShareIntent();
  const useShare = jest.spyOn(shareIntent, "useShare").mockImplementation(() => {
    throw RENDER_ERROR;
  });
  const app = await renderApp({ services: { shareIntent } });
  return { ...app, removeFault: () => useShare.mockRestore() };
}

describe("the root error screen", () => {
  it("reports a render error", async () => {
    const { services } = await renderCrashedApp();

    expect(screen.getByText("Something went wrong")).toBeOnTheScreen();
    expect(services.crashReporter.captureError).toHaveBeenCalledWith(RENDER_ERROR);
  });

  it("returns to the app on Retry", async () => {
    const { removeFault } = await renderCrashedApp();

    removeFault();
    await pressByRole("button", "Retry");

    expect(screen.getByRole("tab", { name: "Verdicts" })).toBeOnTheScreen();
  });
});
