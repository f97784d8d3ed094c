import { screen } from '@testing-library/react-native';

import { pressButton, pressHardwareBack, pressTab, renderApp, runStep } from '../../__tests__/renderApp.js';
import { startOnShift, startWithOffer } from '../../services/__tests__/support/scenarios.js';

const OFFER_TITLE = 'New trip offer';

test('opens an offer that arrived before the screen was mounted', async () => {
  await renderApp(await startWithOffer());

  expect(screen.getByText(OFFER_TITLE)).toBeOnTheScreen();
});

test('opens an offer that is waiting at sign-in', async () => {
  const harness = await startWithOffer();
  await harness.signOut();
  await renderApp(harness);

  await runStep(harness.signIn);

  expect(screen.getByText(OFFER_TITLE)).toBeOnTheScreen();
});

test('opens one sheet for an offer that arrives by socket, push and refetch', async () => {
  const harness = await renderApp(await startOnShift());

  await runStep(harness.offerTrip);
  await runStep(() => harness.device.pushChannel.pushOffer(harness.getThreadIds()));
  await runStep(harness.services.sync.refresh);

  expect(screen.getAllByText(OFFER_TITLE, { includeHiddenElements: true })).toHaveLength(1);
});

test("keeps the offer open on Android's back button", async () => {
  await renderApp(await startWithOffer());

  await pressHardwareBack();

  expect(screen.getByText(OFFER_TITLE)).toBeOnTheScreen();
});

test("returns from the decline reasons to the offer on Android's back button", async () => {
  await renderApp(await startWithOffer());
  await pressButton('Decline');

  await pressHardwareBack();

  expect(screen.getByRole('button', { name: 'Accept' })).toBeOnTheScreen();
});

test('closes another sheet when an offer arrives', async () => {
  const harness = await renderApp(await startOnShift());
  await pressTab('Account');
  await pressButton('Request account deletion');

  await runStep(harness.offerTrip);

  expect(screen.queryByText('Delete your account?', { includeHiddenElements: true })).not.toBeOnTheScreen();
});

test('does not cover the Emergency sheet with an offer', async () => {
  const harness = await renderApp(await startOnShift());
  await pressButton('Emergency');

  await runStep(harness.offerTrip);

  expect(screen.getByRole('button', { name: /Call 911/ })).toBeOnTheScreen();
});

test('opens that offer when the Emergency sheet closes', async () => {
  const harness = await renderApp(await startOnShift());
  await pressButton('Emergency');
  await runStep(harness.offerTrip);

  await pressButton('Close');

  expect(screen.getByText(OFFER_TITLE)).toBeOnTheScreen();
});
