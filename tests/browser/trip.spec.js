import { expect } from '@playwright/test';

import { drawSignature } from './support/drawSignature.js';
import { test } from './support/fixtures.js';
import {
  getTripCard,
  getVisibleText,
  pressButton,
  pressStageButtons,
  pushOffer,
  signIn,
  startShift,
  startTrip,
} from './support/steps.js';

test('a driver completes a trip that dispatch offers', async ({ phone, dispatchPage, driver }) => {
  await signIn(phone, driver);
  await startShift(phone);
  const tripId = await pushOffer(dispatchPage, driver, 'Medical');

  await pressButton(phone, 'Accept');
  await pressStageButtons(phone);

  await expect(getVisibleText(phone, 'Online–Available')).toBeVisible();
  await expect(getTripCard(dispatchPage, tripId)).toContainText('Completed');
});

test('stages recorded without a network reach dispatch once it returns', async ({
  phone,
  dispatchPage,
  driver,
  dispatch,
}) => {
  const tripId = await startTrip({ phone, dispatchPage, driver });
  await phone.context().setOffline(true);
  await pressStageButtons(phone);
  await expect(getVisibleText(phone, /Offline – \d+ updates waiting/)).toBeVisible();
  expect((await dispatch.getTrip(tripId)).status).toBe('en_route_pickup');

  await phone.context().setOffline(false);

  await expect(getTripCard(dispatchPage, tripId)).toContainText('Completed');
  const { events } = await dispatch.getTrip(tripId);
  expect(events.map((event) => event.type)).toEqual(['accepted', 'arrived', 'on_board', 'completed']);
});

test('a signature drawn without a network reaches dispatch as a PNG', async ({
  phone,
  dispatchPage,
  driver,
  dispatch,
}) => {
  const tripId = await startTrip({ phone, dispatchPage, driver }, 'Wheelchair and signature');
  await phone.context().setOffline(true);
  await pressStageButtons(phone);
  await drawSignature(phone);
  await pressButton(phone, 'Save and complete');
  await expect(getVisibleText(phone, 'Online–Available')).toBeVisible();

  await phone.context().setOffline(false);

  await expect(getTripCard(dispatchPage, tripId).getByRole('link', { name: 'Signature' })).toBeVisible();
  await expect(async () => {
    const image = await dispatch.getSignature(tripId);
    expect(image.toString('ascii', 1, 4)).toBe('PNG');
  }).toPass();
});
