import { expect } from '@playwright/test';

import { test } from './support/fixtures.js';
import { getTripCard, getVisibleText, pressButton, startTrip } from './support/steps.js';

test("a driver's message is delivered and echoed", async ({ phone, dispatchPage, driver }) => {
  await startTrip({ phone, dispatchPage, driver });
  await pressButton(phone, /^Messages/);

  await phone.getByLabel('Message dispatch').fill('Which door, Zoë?');
  await pressButton(phone, 'Send');

  await expect(getVisibleText(phone, 'Received: Which door, Zoë?')).toBeVisible();
  await expect(getVisibleText(phone, /· Delivered/)).toBeVisible();
});

test('text typed in the dispatch console survives a refresh', async ({ phone, dispatchPage, driver }) => {
  const tripCard = getTripCard(dispatchPage, await startTrip({ phone, dispatchPage, driver }));
  await pressButton(tripCard, 'Message');
  await dispatchPage.getByLabel('Text').fill('Use the side');

  await pressButton(phone, 'Arrived at pickup');
  await expect(tripCard).toContainText('Arrived');

  await expect(dispatchPage.getByLabel('Text')).toHaveValue('Use the side');
});
