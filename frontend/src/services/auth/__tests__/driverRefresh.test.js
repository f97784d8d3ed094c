import { startSignedIn } from '../../__tests__/support/scenarios.js';

test.each([
  [59, 'Van 12'],
  [61, 'Van 7'],
])('foregrounding %i minutes after sign-in shows vehicle %s', async (elapsedMinutes, expectedLabel) => {
  const harness = await startSignedIn({ appState: 'background' });
  harness.server.account.driver.vehicle.label = 'Van 7';
  jest.setSystemTime(Date.now() + elapsedMinutes * 60_000);

  await harness.setAppState('active');

  expect(harness.getDriver().vehicle.label).toBe(expectedLabel);
});
