import { replaceEqualDeep } from '@tanstack/react-query';

/** Returns an observable value with the interface that useSyncExternalStore takes. */
export function createStore(initialSnapshot) {
  const listeners = new Set();
  let snapshot = initialSnapshot;

  function setSnapshot(nextSnapshot) {
    if (nextSnapshot === snapshot) return;
    snapshot = nextSnapshot;
    listeners.forEach((listener) => listener());
  }

  return {
    getSnapshot: () => snapshot,
    setSnapshot,
    mergeSnapshot: (fields) => setSnapshot(replaceEqualDeep(snapshot, { ...snapshot, ...fields })),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/**
 * Returns a read-only store of `computeSnapshot(...sourceSnapshots)`. Unchanged parts of the result keep
 * their identity, and listeners run only when the result differs.
 */
export function createDerivedStore(sources, computeSnapshot) {
  let lastInputs = null;
  let snapshot;

  function getSnapshot() {
    const inputs = sources.map((source) => source.getSnapshot());
    if (lastInputs === null || inputs.some((input, index) => input !== lastInputs[index])) {
      snapshot = replaceEqualDeep(snapshot, computeSnapshot(...inputs));
      lastInputs = inputs;
    }
    return snapshot;
  }

  function subscribe(listener) {
    let notifiedSnapshot = getSnapshot();
    function notifyIfChanged() {
      if (getSnapshot() === notifiedSnapshot) return;
      notifiedSnapshot = snapshot;
      listener();
    }
    const unsubscribeFunctions = sources.map((source) => source.subscribe(notifyIfChanged));
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }

  return { getSnapshot, subscribe };
}
