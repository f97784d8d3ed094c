import { createSerialExecutor } from '../core/concurrency.js';
import { createStore } from '../core/store.js';

/** A store backed by one storage key. A new value becomes visible only after it is stored. */
export function createPersistedStore({ storage, key, initialValue }) {
  const store = createStore(initialValue);
  const runSerially = createSerialExecutor();

  function loadValue() {
    return runSerially(async () => store.setSnapshot((await storage.readValue(key)) ?? initialValue));
  }

  function updateValue(computeValue) {
    return runSerially(async () => {
      const value = computeValue(store.getSnapshot());
      if (value === store.getSnapshot()) return;
      await storage.writeValue(key, value);
      store.setSnapshot(value);
    });
  }

  /** Resets the value in memory even when the key cannot be removed. */
  function clearValue() {
    return runSerially(() => {
      store.setSnapshot(initialValue);
      return storage.removeValue(key);
    });
  }

  return { getSnapshot: store.getSnapshot, subscribe: store.subscribe, loadValue, updateValue, clearValue };
}
