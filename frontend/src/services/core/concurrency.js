/** Returns a function that runs async tasks one at a time, in call order. It is not reentrant. */
export function createSerialExecutor() {
  let lastTask = Promise.resolve();
  return function runSerially(task) {
    const result = lastTask.then(task);
    // The caller receives the rejection through `result`.
    lastTask = result.catch(() => {});
    return result;
  };
}

/** Wraps the async `task` so that calls made while it runs share that run. */
export function shareConcurrentCalls(task) {
  let currentRun = null;
  return function runShared(...parameters) {
    currentRun ??= Promise.resolve()
      .then(() => task(...parameters))
      .finally(() => {
        currentRun = null;
      });
    return currentRun;
  };
}

/** Settles as `promise` does, or resolves after `timeoutMs` and leaves it running. */
export function waitWithTimeout(promise, timeoutMs) {
  let timerId;
  const timeout = new Promise((resolve) => {
    timerId = setTimeout(resolve, timeoutMs);
  });
  return Promise.race([promise, timeout]).finally(() => clearTimeout(timerId));
}
