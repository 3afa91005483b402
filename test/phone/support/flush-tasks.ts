/** Resolves after pending promise callbacks, and any immediate that they schedule, have run. */
export function flushTasks() {
  return new Promise((resolve) => setImmediate(() => setImmediate(resolve)))
}
