import { SAMPLE_PNG_URI } from '../../../../../dev/fakes/fakeFiles.js';
import { startOnShift, startOnTrip, startWithPassengerOnBoard } from '../../__tests__/support/scenarios.js';
import { MAX_RETRY_DELAY_MS } from '../../core/deadline.js';

describe.each([
  ['an HTML page', '<html><body>Sign in to the clinic Wi-Fi</body></html>'],
  ['truncated JSON', '{"stateVersion":7,"shift":{"id"'],
  ['an empty body', ''],
])('status 200 with %s', (_description, data) => {
  const replaceNextResponse = ({ server }, route) =>
    server.interceptNextRequest(route, () => ({ status: 200, data }));

  test('does not confirm a trip event', async () => {
    const harness = await startOnTrip();
    replaceNextResponse(harness, 'POST /trips/{id}/events');
    await harness.recordEvent('arrived');

    await harness.advanceTime(MAX_RETRY_DELAY_MS);

    expect(harness.server.account.trips[0].status).toBe('arrived');
  });

  test('does not confirm a signature', async () => {
    const harness = await startWithPassengerOnBoard({ requiresSignature: true });
    replaceNextResponse(harness, 'POST /trips/{id}/signature');
    await harness.recordEvent('completed', { signatureStatus: 'signed', signatureUri: SAMPLE_PNG_URI });

    await harness.advanceTime(MAX_RETRY_DELAY_MS);

    expect(harness.server.account.signatures).toHaveLength(1);
  });

  test('does not replace the stored state', async () => {
    const harness = await startOnTrip();
    replaceNextResponse(harness, 'GET /me/state');

    await harness.runAction(({ sync }) => sync.refresh());

    expect(harness.getState().activeTrip).toMatchObject({ id: 'T-1' });
  });

  test('does not replace the tokens', async () => {
    const harness = await startOnShift();
    harness.server.expireAccessTokens();
    replaceNextResponse(harness, 'POST /auth/refresh');

    await harness.emitSample();

    expect(harness.getAuth().status).toBe('signedIn');
  });
});
