/**
 * Fakes AsyncStorage, and the secure store, whose methods are a subset of it.
 * `entries` is a Map, or any object with Map's get, set, delete and keys.
 */
export function createFakeStorage(entries = new Map()) {
  const methodNamesToFail = new Set();
  let callInterceptor = null;
  let writtenByteCount = 0;

  function createMethod(methodName, operation) {
    return async (...parameters) => {
      if (methodNamesToFail.delete(methodName)) {
        throw new Error(`Injected storage failure in ${methodName}`);
      }
      await callInterceptor?.(methodName, ...parameters);
      return operation(...parameters);
    };
  }

  return {
    getItem: createMethod('getItem', (key) => entries.get(key) ?? null),
    setItem: createMethod('setItem', (key, value) => {
      entries.set(key, value);
      writtenByteCount += new TextEncoder().encode(value).length;
    }),
    removeItem: createMethod('removeItem', (key) => {
      entries.delete(key);
    }),
    getAllKeys: createMethod('getAllKeys', () => [...entries.keys()]),
    multiGet: createMethod('multiGet', (keys) => keys.map((key) => [key, entries.get(key) ?? null])),
    multiRemove: createMethod('multiRemove', (keys) => keys.forEach((key) => entries.delete(key))),

    // Controls
    entries,
    getWrittenByteCount: () => writtenByteCount,
    failNextCall(methodName) {
      methodNamesToFail.add(methodName);
    },
    /** Awaits `interceptor(methodName, ...parameters)` before each call, so it can delay or fail it. */
    setCallInterceptor(interceptor) {
      callInterceptor = interceptor;
    },
  };
}
