/** A promise that the test resolves, to hold a scripted response back. */
export function createDeferred(): { promise: Promise<void>; resolve: () => void } {
  let resolvePromise: () => void;
  const promise = new Promise<void>((resolve) => (resolvePromise = resolve));
  return { promise, resolve: () => resolvePromise() };
}
