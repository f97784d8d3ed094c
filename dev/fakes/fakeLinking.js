/** Fakes the linking adapter, and records each URL that it opened in `openedUrls`. */
export function createFakeLinking() {
  const openedUrls = [];
  let unhandledUrlPrefixes = [];
  let settingsOpenCount = 0;

  return {
    async openUrl(url) {
      if (unhandledUrlPrefixes.some((prefix) => url.startsWith(prefix))) {
        throw new Error(`No installed app handles the URL '${url}'`);
      }
      openedUrls.push(url);
    },
    async openSettings() {
      settingsOpenCount += 1;
    },

    // Controls
    openedUrls,
    getSettingsOpenCount: () => settingsOpenCount,
    setUnhandledUrlPrefixes(prefixes) {
      unhandledUrlPrefixes = prefixes;
    },
  };
}
