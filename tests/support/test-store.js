import { baseApi } from "@/lib/api/base-api";
import { staffApi } from "@/lib/api/staff-api";
import { createAppStore } from "@/lib/store/create-store";
import { createTestServices } from "@tests/services";

import { addCleanup } from "./cleanups";
import { createFakeApi } from "./fake-api";

/** Creates the real store on stand-in services, and dispatches `actions` after rehydration. */
export async function createTestStore({
  api = createFakeApi(),
  services: overrides,
  actions = [],
} = {}) {
  const services = createTestServices({ ...overrides, httpAdapter: api.adapter });
  const { store, persistor, unsubscribe } = await createAppStore(services);

  function shutDown() {
    unsubscribe();
    persistor.pause();
    // This cancels the timers that would remove unused cache entries.
    store.dispatch(baseApi.util.resetApiState());
    store.dispatch(staffApi.util.resetApiState());
  }
  addCleanup(shutDown);

  for (const action of actions) await store.dispatch(action);
  return { api, services, store, persistor, shutDown };
}
