import { createStorage } from "@tests/services/storage";
import { createTestStore } from "@tests/support/test-store";

import { confirmPersisted, isStateRestored } from "./persistence";
import { languageChanged, selectDeviceId, selectLanguagePreference } from "./settings-slice";

const STORAGE_KEY = "lakmus:settings";

async function openStore(storage) {
  const { store, services } = await createTestStore({ services: { storage } });
  return { ...store, services };
}

async function saveLanguage(store, language) {
  store.dispatch(languageChanged(language));
  return store.dispatch(confirmPersisted("settings"));
}

async function readLanguage(storage) {
  return selectLanguagePreference((await openStore(storage)).getState());
}

describe("writing", () => {
  it("confirms a write that the next start restores", async () => {
    const storage = createStorage();

    expect(await saveLanguage(await openStore(storage), "pl")).toBe(true);
    expect(await readLanguage(storage)).toBe("pl");
  });

  it("does not confirm a failed write", async () => {
    const storage = createStorage();
    const store = await openStore(storage);
    storage.failWrites();

    expect(await saveLanguage(store, "pl")).toBe(false);
  });

  it("repeats a failed write on the next confirmation, although the state is unchanged", async () => {
    const storage = createStorage();
    const store = await openStore(storage);
    storage.failWrites();
    await saveLanguage(store, "pl");
    storage.allowWrites();

    expect(await store.dispatch(confirmPersisted("settings"))).toBe(true);
    expect(await readLanguage(storage)).toBe("pl");
  });

  it("keeps one device id across starts", async () => {
    const storage = createStorage();
    const store = await openStore(storage);
    await store.dispatch(confirmPersisted("settings"));

    const actual = selectDeviceId((await openStore(storage)).getState());

    expect(actual).toHaveLength(36);
    expect(actual).toBe(selectDeviceId(store.getState()));
  });
});

describe("reading", () => {
  it("restores a value of storage version 1", async () => {
    const storedValue = String.raw`{"language":"\"pl\"","_persist":"{\"version\":1,\"rehydrated\":true}"}`;

    expect(await readLanguage(createStorage({ [STORAGE_KEY]: storedValue }))).toBe("pl");
  });

  it("never overwrites a value that it failed to read", async () => {
    const storage = createStorage();
    await saveLanguage(await openStore(storage), "pl");
    storage.failReads();
    const store = await openStore(storage);
    storage.allowReads();

    expect(store.dispatch(isStateRestored("settings"))).toBe(false);
    expect(await saveLanguage(store, "en")).toBe(false);
    expect(await readLanguage(storage)).toBe("pl");
  });

  it("sets a corrupt value aside, and saves again", async () => {
    const storage = createStorage({ [STORAGE_KEY]: "{corrupt" });

    expect(await saveLanguage(await openStore(storage), "pl")).toBe(true);
    expect(storage.values.get(`${STORAGE_KEY}:unreadable`)).toBe("{corrupt");
  });

  it("reports a corrupt value without its content", async () => {
    const { services } = await openStore(createStorage({ [STORAGE_KEY]: "reader@mail.example" }));

    const expected = [[new Error('Stored value of "settings" could not be parsed or migrated')]];
    expect(services.crashReporter.captureError.mock.calls).toEqual(expected);
  });
});
