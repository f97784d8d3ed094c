/** Regenerates the images in docs/screenshots from the preview and a seeded server. */
import { chromium } from '@playwright/test';

import playwrightConfig from '../playwright.config.js';
import { startProcesses } from '../support/startProcesses.js';
import { captureShift } from './captureShift.js';

const { launchOptions, viewport } = playwrightConfig.use;
const { server, previewUrl, stopProcesses } = await startProcesses({ isSeeded: true });
let browser;

try {
  browser = await chromium.launch(launchOptions);
  await captureShift({ phone: await browser.newPage({ viewport }), server, previewUrl });
} finally {
  await browser?.close();
  await stopProcesses();
}
