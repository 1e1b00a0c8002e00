import { act } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import { Linking } from "react-native";

import { AppProviders } from "@/components/root/app-providers";

import { addCleanup } from "./cleanups";
import { createTestStore } from "./test-store";

/** Runs the timers of the next `durationMs`, and the promises and renders that follow from them. */
export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Makes iOS and Android report `url` as the link that started the app. */
function mockLaunchUrl(url) {
  const spies = [
    jest.spyOn(jest.requireMock("expo-linking"), "getLinkingURL").mockReturnValue(url),
    jest.spyOn(Linking, "getInitialURL").mockResolvedValue(url),
  ];
  addCleanup(() => spies.forEach((spy) => spy.mockRestore()));
}

/**
 * Renders the real routes with fake timers, at the path `url` or from the system link `launchUrl`.
 * `options` are those of `createTestStore`.
 */
export async function renderApp({ url = "/", launchUrl, ...options } = {}) {
  if (launchUrl) mockLaunchUrl(launchUrl);
  jest.useFakeTimers({ now: Date.now() });
  const { api, services, store, persistor, shutDown } = await createTestStore(options);

  const view = renderRouter("src/app", {
    initialUrl: launchUrl ? null : url,
    wrapper: ({ children }) => (
      <AppProviders services={services} store={store}>
        {children}
      </AppProviders>
    ),
  });
  addCleanup(() => {
    view.unmount();
    jest.clearAllTimers();
  });
  await advanceTime(50);

  return {
    api,
    services,
    store,
    getPathname: view.getPathname,

    /** Ends the app and starts it again with the same services, and so the same storage. */
    async restart(restartOptions) {
      await act(() => persistor.flush());
      view.unmount();
      shutDown();
      return renderApp({ api, services, ...restartOptions });
    },
  };
}
