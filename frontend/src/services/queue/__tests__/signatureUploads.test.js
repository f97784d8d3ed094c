import { SAMPLE_PNG_URI } from '../../../../../dev/fakes/fakeFiles.js';
import { startWithPassengerOnBoard } from '../../__tests__/support/scenarios.js';

const SIGNATURE = { signatureStatus: 'signed', signatureUri: SAMPLE_PNG_URI };

async function startSignedOffline() {
  const harness = await startWithPassengerOnBoard({ requiresSignature: true });
  await harness.setNetworkConnected(false);
  await harness.recordEvent('completed', SIGNATURE);
  return harness;
}

test('uploads a signature taken offline after a restart', async () => {
  const harness = await startSignedOffline();
  await harness.startApp();

  await harness.setNetworkConnected(true);

  expect(harness.server.account.signatures).toMatchObject([{ offerId: 'offer-1' }]);
  expect(harness.server.account.trips[0].signatureStatus).toBe('signed');
});

test('keeps the file while the server has not confirmed the upload', async () => {
  const harness = await startSignedOffline();
  harness.server.dropNextResponse('POST /trips/{id}/signature');

  await harness.setNetworkConnected(true);

  expect(harness.device.files.entries.size).toBe(1);
});

test('deletes the file after the upload', async () => {
  const harness = await startSignedOffline();

  await harness.setNetworkConnected(true);

  expect(harness.device.files.entries.size).toBe(0);
});

test('a missing file fails that upload alone', async () => {
  const harness = await startSignedOffline();
  harness.device.files.entries.clear();

  await harness.setNetworkConnected(true);

  expect(harness.getPendingUpdates()).toMatchObject([{ type: 'signature', errorCode: 'file-missing' }]);
  expect(harness.server.account.trips[0].status).toBe('completed');
});

test('a slow upload does not delay the completed event', async () => {
  const harness = await startWithPassengerOnBoard({ requiresSignature: true });
  harness.server.holdNextResponse('POST /trips/{id}/signature');

  await harness.recordEvent('completed', SIGNATURE);

  expect(harness.server.account.trips[0].status).toBe('completed');
});

test('the trip stays open when the image cannot be saved', async () => {
  const harness = await startWithPassengerOnBoard({ requiresSignature: true });
  jest.spyOn(harness.device.files, 'saveFile').mockRejectedValue(new Error('No space left on device'));

  await expect(harness.recordEvent('completed', SIGNATURE)).rejects.toMatchObject({ code: 'storage-failed' });

  expect(harness.getState().activeTrip.status).toBe('on_board');
});

test('an image whose upload cannot be queued does not stay on the phone', async () => {
  const harness = await startWithPassengerOnBoard({ requiresSignature: true });
  harness.device.storage.failNextCall('setItem');

  await expect(harness.recordEvent('completed', SIGNATURE)).rejects.toMatchObject({ code: 'storage-failed' });

  expect(harness.device.files.entries.size).toBe(0);
});

test("a deactivated driver's unsent image is deleted at a start 31 days later", async () => {
  const harness = await startSignedOffline();
  harness.server.deactivateDriver();
  await harness.setNetworkConnected(true);
  harness.advanceClock(31 * 24 * 60 * 60_000);

  await harness.startApp();

  expect(harness.device.files.entries.size).toBe(0);
});
