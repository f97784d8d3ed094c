import { waitForIdle } from './support/createHarness.js';
import { startOnShift, startOnTrip } from './support/scenarios.js';

const waitForever = () => new Promise(() => {});

test('a cold start shows the stored trip while every request hangs', async () => {
  const harness = await startOnTrip();
  jest.spyOn(harness.server, 'httpAdapter').mockImplementation(waitForever);

  await harness.startApp();

  expect(harness.getState().activeTrip).toMatchObject({ id: 'T-1' });
});

test('a stage tap is recorded while a location upload hangs', async () => {
  const harness = await startOnTrip();
  harness.server.holdNextResponse('POST /locations');
  harness.emitSample();
  await waitForIdle();

  await harness.recordEvent('arrived');

  expect(harness.getState().activeTrip.status).toBe('arrived');
});

test('signing in finishes while the upload of unsent items hangs', async () => {
  const harness = await startOnTrip();
  harness.server.dropNextRequest('POST /trips/{id}/events');
  await harness.recordEvent('arrived');
  await harness.signOut();
  harness.server.holdNextResponse('POST /trips/{id}/events');

  await harness.signIn();

  expect(harness.getAuth().status).toBe('signedIn');
});

test('the next driver can sign in while stopping the location task hangs', async () => {
  const harness = await startOnShift();
  jest.spyOn(harness.device.location, 'stopUpdates').mockImplementation(waitForever);
  await harness.signOut();

  await harness.signIn('devon');

  expect(harness.getDriver().username).toBe('devon');
});

test('the shift ends while stopping the location task hangs', async () => {
  const harness = await startOnShift();
  jest.spyOn(harness.device.location, 'stopUpdates').mockImplementation(waitForever);

  await harness.goOffline();

  expect(harness.server.account.getState().shift).toBeNull();
});

test('samples are recorded while resuming the location task hangs', async () => {
  const harness = await startOnShift();
  jest.spyOn(harness.device.location, 'startUpdates').mockImplementation(waitForever);
  await harness.startApp();

  harness.emitSample();
  await waitForIdle();

  expect(harness.server.account.fixes).toHaveLength(1);
});

describe('a background delivery whose upload hangs', () => {
  /** Returns a mock that is called when the handler returns. Android runs timers until then. */
  async function deliverSample(harness) {
    const handleReturn = jest.fn();
    harness.server.holdNextResponse('POST /locations');
    harness.device.location.emitSample().then(handleReturn);
    await waitForIdle();
    await harness.runAction(() => jest.advanceTimersByTime(250));
    return handleReturn;
  }

  test('returns within 250 ms in a runtime that has shown a screen', async () => {
    const harness = await startOnShift();
    await harness.setAppState('background');

    expect(await deliverSample(harness)).toHaveBeenCalled();
  });

  test('waits for the response in a runtime that started in the background', async () => {
    const harness = await startOnShift();
    await harness.setAppState('background');
    await harness.startApp();

    expect(await deliverSample(harness)).not.toHaveBeenCalled();
  });
});
