import { configureStore } from "@reduxjs/toolkit";
import { randomUUID } from "expo-crypto";
import { AppState } from "react-native";
import { persistStore } from "redux-persist";

import { baseApi } from "@/lib/api/base-api";
import { createHttpClient } from "@/lib/api/http-client";
import { staffApi } from "@/lib/api/staff-api";

import { connectivityChanged, selectIsOnline } from "./connectivity-slice";
import { createPersistence } from "./persistence";
import { createRootReducer } from "./root-reducer";
import { deviceIdGenerated, selectDeviceId } from "./settings-slice";

/** Forwards changes of connectivity and app state to `store`. Returns the unsubscribe function. */
function subscribeToDevice({ store, persistor, network }) {
  const { onFocus, onFocusLost, onOffline, onOnline } = baseApi.internalActions;

  const unsubscribeFromNetwork = network.subscribe((isOnline) => {
    if (isOnline === selectIsOnline(store.getState())) return;
    store.dispatch(connectivityChanged(isOnline));
    store.dispatch(isOnline ? onOnline() : onOffline());
  });

  const appStateSubscription = AppState.addEventListener("change", (appState) => {
    store.dispatch(appState === "active" ? onFocus() : onFocusLost());
    // Timers stop in the background, and the system can end the process there.
    if (appState !== "active") persistor.flush();
  });

  return () => {
    unsubscribeFromNetwork();
    appStateSubscription.remove();
  };
}

/** Resolves once stored state has been loaded. Thunks receive `services` as their extra argument. */
export async function createAppStore(services) {
  const persistence = createPersistence(services);
  const extraArgument = {
    ...services,
    httpClient: createHttpClient({ baseUrl: services.apiBaseUrl, adapter: services.httpAdapter }),
    persistence,
    flushPersistor: () => persistor.flush(),
  };

  const store = configureStore({
    reducer: createRootReducer(persistence),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        // Both development checks walk the whole state on each action, which stalls a long list.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(baseApi.middleware, staffApi.middleware),
  });

  let persistor;
  await new Promise((resolve) => {
    persistor = persistStore(store, null, resolve);
  });

  if (!selectDeviceId(store.getState())) store.dispatch(deviceIdGenerated(randomUUID()));
  const unsubscribe = subscribeToDevice({ store, persistor, network: services.network });
  return { store, persistor, unsubscribe };
}
