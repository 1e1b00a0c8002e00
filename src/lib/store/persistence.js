import { createMigrate, getStoredState, persistReducer } from "redux-persist";

/** Raise it when a persisted slice changes shape, and pass that slice a migration to the new value. */
const STORAGE_VERSION = 1;

/**
 * Persists one slice under its own storage key, and closes two gaps of redux-persist: it overwrites
 * a value that it failed to read, and its flush() resolves after a failed write.
 */
function createSliceStorage({ key, storage, migrations, reportError }) {
  const storageKey = `lakmus:${key}`;
  const migrate = createMigrate(migrations);
  let isRestored = false;
  let isWritable = false;
  let latestValue = null;
  let latestWrite = Promise.resolve(true);

  async function readState(config) {
    const storedValue = await storage.getItem(storageKey);
    let state;
    try {
      const storedState = await getStoredState({
        ...config,
        storage: { getItem: async () => storedValue },
      });
      state = await migrate(storedState, STORAGE_VERSION);
      isRestored = true;
    } catch {
      // Reading it again would fail again, so it is set aside for a later release to recover.
      await storage.setItem(`${storageKey}:unreadable`, storedValue);
      reportError(`Stored value of "${key}" could not be parsed or migrated`);
    }
    isWritable = true;
    return state;
  }

  async function writeValue(value) {
    if (!isWritable) return false;
    try {
      await storage.setItem(storageKey, value);
      return true;
    } catch {
      reportError(`Storage write of "${key}" failed`);
      return false;
    }
  }

  function enqueueWrite(value) {
    latestValue = value;
    latestWrite = latestWrite.then(() => writeValue(value));
    return latestWrite;
  }

  return {
    config: {
      key,
      version: STORAGE_VERSION,
      // With a timeout, a slow read would count as empty storage.
      timeout: 0,
      storage: { setItem: (_key, value) => enqueueWrite(value) },
      getStoredState: (config) =>
        readState(config).catch(() => reportError(`Storage read of "${key}" failed`)),
    },
    isRestored: () => isRestored,
    confirmWrite: async () => (await latestWrite) || enqueueWrite(latestValue),
  };
}

export function createPersistence({ storage, crashReporter }) {
  const storagesByKey = new Map();

  // The cause is left out, because a parser's message quotes the stored text.
  function reportError(message) {
    crashReporter.captureError(new Error(message));
  }

  return {
    persistSlice(key, reducer, migrations = {}) {
      const sliceStorage = createSliceStorage({ key, storage, migrations, reportError });
      storagesByKey.set(key, sliceStorage);
      return persistReducer(sliceStorage.config, reducer);
    },
    getSliceStorage: (key) => storagesByKey.get(key),
  };
}

/** A thunk that resolves to whether the current state of the slice `key` is in storage. */
export function confirmPersisted(key) {
  return async (_dispatch, _getState, { persistence, flushPersistor }) => {
    await flushPersistor();
    return persistence.getSliceStorage(key).confirmWrite();
  };
}

/** A thunk that returns false when storage holds a value for `key` that could not be loaded. */
export function isStateRestored(key) {
  return (_dispatch, _getState, { persistence }) => persistence.getSliceStorage(key).isRestored();
}
