import { formatTimestamp, START_TIME_MS } from '../../__tests__/support/builders.js';
import { startOnShift, startSignedIn } from '../../__tests__/support/scenarios.js';

const HOUR_MS = 60 * 60_000;
const WEEK_MS = 7 * 24 * HOUR_MS;

test.each([
  ['a deactivation', (server) => server.deactivateDriver()],
  ['an expired auth session', (server) => server.revokeSession()],
])('%s ends a shift that the server does not have yet', async (_description, endAuthSession) => {
  const harness = await startSignedIn();
  await harness.setNetworkConnected(false);
  await harness.goOnline();
  harness.advanceClock(HOUR_MS);
  endAuthSession(harness.server);
  await harness.setNetworkConnected(true);
  harness.advanceClock(WEEK_MS);
  harness.server.account.driver.status = 'active';

  await harness.signIn();

  expect(harness.server.account.shifts).toMatchObject([
    { endedAt: formatTimestamp(START_TIME_MS + HOUR_MS) },
  ]);
});

test('an expired auth session leaves a shift open that another phone can continue', async () => {
  const harness = await startOnShift();
  harness.server.revokeSession();
  await harness.emitSample();

  await harness.signIn();

  expect(harness.server.account.shifts).toMatchObject([{ endedAt: null }]);
});
