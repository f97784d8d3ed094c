/** Holds the faults of a schedule until the calls at which they are due, and the messages that they delay. */
export function createFaultInjector() {
  const injectedTypes = new Set();
  let armedFaults = [];
  let delayedCallbacks = [];

  /** Counts one call to `target`, and returns the fault that is due at that call, if any. */
  function takeFault(target) {
    const fault = armedFaults.find((armedFault) => armedFault.target === target);
    if (!fault) return undefined;
    fault.callIndex -= 1;
    if (fault.callIndex >= 0) return undefined;
    armedFaults = armedFaults.filter((armedFault) => armedFault !== fault);
    injectedTypes.add(fault.type);
    return fault;
  }

  function advanceSteps(stepCount) {
    delayedCallbacks.forEach((entry) => (entry.remainingStepCount -= stepCount));
    const dueCallbacks = delayedCallbacks.filter((entry) => entry.remainingStepCount <= 0);
    delayedCallbacks = delayedCallbacks.filter((entry) => entry.remainingStepCount > 0);
    dueCallbacks.forEach(({ resolve }) => resolve());
  }

  return {
    injectedTypes,
    armFault: (fault) => armedFaults.push({ ...fault }),
    takeFault,
    waitForSteps: (remainingStepCount) =>
      new Promise((resolve) => delayedCallbacks.push({ remainingStepCount, resolve })),
    advanceSteps,
    clearFaults() {
      armedFaults = [];
      advanceSteps(Infinity);
    },
  };
}
