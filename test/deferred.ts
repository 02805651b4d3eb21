/** A promise that the test resolves, as for a slow response. Node 20 lacks `Promise.withResolvers`. */
export function createDeferred() {
  let resolve;
  const promise = new Promise((resolvePromise) => (resolve = resolvePromise));
  return { promise, resolve };
}
