import { formatTimestamp, START_TIME_MS } from '../../__tests__/support/builders.js';
import { waitForIdle } from '../../__tests__/support/createHarness.js';
import { startSignedOut } from '../../__tests__/support/scenarios.js';

async function startWithPhoneClockOffset(offsetMs) {
  const harness = await startSignedOut();
  harness.device.clock.setOffsetMs(offsetMs);
  await harness.signIn();
  await harness.goOnline();
  return harness;
}

test.each([
  [5_000, 5_000],
  [5_001, 0],
  [-30_000, 0],
])('a phone clock that is off by %i ms gives times off by %i ms', async (offsetMs, expectedErrorMs) => {
  const { services } = await startWithPhoneClockOffset(offsetMs);

  expect(services.clock.getNowMs()).toBe(START_TIME_MS + expectedErrorMs);
});

test('the offset survives a restart without a network', async () => {
  const harness = await startWithPhoneClockOffset(-30_000);
  await harness.setNetworkConnected(false);

  await harness.startApp();

  expect(harness.services.clock.getNowMs()).toBe(START_TIME_MS);
});

test('a slow response does not change the offset', async () => {
  const harness = await startWithPhoneClockOffset(0);
  const releaseResponse = harness.server.holdNextResponse('GET /me/state');
  harness.services.sync.refresh();
  await waitForIdle();
  harness.advanceClock(14_000);

  await harness.runAction(releaseResponse);

  expect(harness.services.clock.getNowMs()).toBe(harness.getNowMs());
});

test('a fix from a slow phone has the corrected time', async () => {
  const harness = await startWithPhoneClockOffset(-30_000);

  await harness.emitSample();

  expect(harness.server.account.fixes).toMatchObject([{ at: formatTimestamp(START_TIME_MS) }]);
});

test.each([-600_000, 600_000])(
  'a sample dated by the satellites keeps its time on a phone that is off by %i ms',
  async (offsetMs) => {
    const harness = await startWithPhoneClockOffset(offsetMs);
    harness.advanceClock(2_000);

    await harness.emitSample({ timestampMs: START_TIME_MS });

    expect(harness.server.account.fixes).toMatchObject([{ at: formatTimestamp(START_TIME_MS) }]);
  },
);

test('a sample that is delivered 30 s late on a phone that is 30 s fast has the corrected time', async () => {
  const harness = await startWithPhoneClockOffset(30_000);
  const timestampMs = harness.device.clock.getNowMs();
  harness.advanceClock(30_000);

  await harness.emitSample({ timestampMs });

  expect(harness.server.account.fixes).toMatchObject([{ at: formatTimestamp(START_TIME_MS) }]);
});

test('the offer countdown starts at 60 s on a slow phone', async () => {
  const harness = await startWithPhoneClockOffset(-30_000);

  await harness.offerTrip();

  expect(Date.parse(harness.getState().offer.offerExpiresAt) - harness.services.clock.getNowMs()).toBe(
    60_000,
  );
});

test('an offline reply from a slow phone is dated after the message and keeps its time', async () => {
  const harness = await startWithPhoneClockOffset(-30_000);
  await harness.offerTrip();
  await harness.acceptOffer();
  harness.server.sendMessage();
  await harness.setNetworkConnected(false);
  harness.advanceClock(5_000);
  await harness.sendMessage('On my way');
  harness.advanceClock(60_000);

  await harness.setNetworkConnected(true);

  expect(harness.services.queryClient.getQueryData(['messages', 'offer-1'])).toMatchObject([
    { sender: 'dispatch' },
    { sender: 'driver', sentAt: formatTimestamp(START_TIME_MS + 5_000) },
  ]);
});

test.each([
  ['a correct clock is set back an hour', 0, -3_600_000],
  ['a clock that is an hour fast is corrected', 3_600_000, 0],
  ['a clock that is an hour slow is corrected', -3_600_000, 0],
])('a fix has the true time after %s without a network', async (_description, offsetMs, nextOffsetMs) => {
  const harness = await startWithPhoneClockOffset(offsetMs);
  await harness.setNetworkConnected(false);
  harness.device.clock.setOffsetMs(nextOffsetMs);
  await harness.emitSample();

  await harness.setNetworkConnected(true);

  expect(harness.server.account.fixes).toMatchObject([{ at: formatTimestamp(START_TIME_MS) }]);
});

test('fixes recorded after the clock was set forward are kept as failed', async () => {
  const harness = await startWithPhoneClockOffset(0);
  await harness.setNetworkConnected(false);
  harness.device.clock.setOffsetMs(3_600_000);
  await harness.emitSample();

  await harness.setNetworkConnected(true);

  expect(harness.getPendingUpdates()).toMatchObject([{ type: 'fixes', errorCode: 'future-dated' }]);
});
