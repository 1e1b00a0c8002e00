const cleanups = [];

/** Runs `cleanup` after the current test. */
export function addCleanup(cleanup) {
  cleanups.push(cleanup);
}

export function runCleanups() {
  for (const cleanup of cleanups.splice(0).reverse()) cleanup();
}
