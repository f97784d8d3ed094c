import { test as baseTest, expect } from '@playwright/test';

import { createDispatchClient } from '../../../dev/client/dispatchClient.js';

const DESKTOP_VIEWPORT = { width: 1280, height: 800 };

function getSystem() {
  return JSON.parse(process.env.SYSTEM_UNDER_TEST);
}

export const test = baseTest.extend({
  // Playwright reads a fixture's dependencies from the pattern, so it is required even when empty.
  // eslint-disable-next-line no-empty-pattern
  async dispatch({}, provide) {
    await provide(createDispatchClient(getSystem()));
  },

  async driver({ dispatch }, provide) {
    await provide(await dispatch.createDriver());
  },

  /** The app's preview. An uncaught error in it fails the test. */
  async phone({ page }, provide) {
    await page.goto(getSystem().previewUrl);
    await provide(page);
    expect(await page.pageErrors()).toEqual([]);
  },

  async dispatchPage({ browser }, provide) {
    const page = await browser.newPage({ viewport: DESKTOP_VIEWPORT });
    await page.goto(getSystem().dispatchUrl);
    await provide(page);
    await page.close();
  },
});
