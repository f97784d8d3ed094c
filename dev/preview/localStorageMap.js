/** Returns a Map-like view of the localStorage keys in `namespace`, so that a fake survives a reload. */
export function createLocalStorageMap(namespace) {
  const prefix = `curbline-preview/${namespace}/`;

  return {
    get: (key) => localStorage.getItem(prefix + key),
    has: (key) => localStorage.getItem(prefix + key) !== null,
    set: (key, value) => localStorage.setItem(prefix + key, value),
    delete: (key) => localStorage.removeItem(prefix + key),
    keys: () =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  };
}
