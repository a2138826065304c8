/** Importing this keeps later intervals from holding the Jest worker open after the last test. */
const startInterval = globalThis.setInterval;

Object.assign(globalThis, {
  setInterval: (callback: () => void, delayMs: number) => startInterval(callback, delayMs).unref(),
});
