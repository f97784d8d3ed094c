import { expect } from '@playwright/test';

import { test } from './support/fixtures.js';
import { getVisibleText, pressButton, signIn, startShift } from './support/steps.js';

const LONG_ADDRESS =
  'Lakeview Assisted Living, Building C, Apartment 1204, 18250 West Northumberland Boulevard, Sun Prairie';

test.use({ viewport: { width: 320, height: 568 } });

test.beforeEach(async ({ phone, driver, dispatch }) => {
  await signIn(phone, driver);
  await startShift(phone);
  const trip = await dispatch.createTrip({
    pickup: { address: LONG_ADDRESS, lat: 43.18, lng: -89.21 },
    requiresWait: true,
  });
  // The phone shows the shift before the server has it.
  await expect(() => dispatch.offerTrip(trip.id, { driverId: driver.id })).toPass();
});

test('an offer shows its wait requirement without scrolling', async ({ phone }) => {
  await expect(getVisibleText(phone, 'Wait time needed')).toBeInViewport({ ratio: 1 });
});

test('the stage button does not appear at the position of Accept', async ({ phone }) => {
  const acceptBox = await phone.getByRole('button', { name: 'Accept' }).boundingBox();

  await pressButton(phone, 'Accept');

  const stageBox = await phone.getByRole('button', { name: 'Arrived at pickup' }).boundingBox();
  expect(stageBox.y).toBeGreaterThanOrEqual(acceptBox.y + acceptBox.height);
});

test('a trip shows Navigate without scrolling', async ({ phone }) => {
  await pressButton(phone, 'Accept');

  await expect(phone.getByRole('button', { name: 'Navigate' })).toBeInViewport({ ratio: 1 });
});
