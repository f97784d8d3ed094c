import { startOnShift, startSignedIn } from '../../__tests__/support/scenarios.js';

const fetchDriver = ({ services }) => services.account.driverQuery.queryFn();

async function startWithExpiredToken() {
  const harness = await startOnShift();
  harness.server.expireAccessTokens();
  return harness;
}

test('requests time out after 15 s', async () => {
  const { server } = await startSignedIn();

  expect(server.requests.at(-1).timeoutMs).toBe(15_000);
});

test('concurrent requests with an expired token share one refresh', async () => {
  const harness = await startWithExpiredToken();

  await Promise.all([fetchDriver(harness), fetchDriver(harness), fetchDriver(harness)]);

  expect(harness.server.getRequests('POST /auth/refresh')).toHaveLength(1);
});

test('a 401 that arrives after the refresh causes no second one', async () => {
  const harness = await startWithExpiredToken();
  const releaseResponse = harness.server.holdNextResponse('GET /me');
  const slowRequest = fetchDriver(harness);
  await fetchDriver(harness);

  releaseResponse();
  await slowRequest;

  expect(harness.server.getRequests('POST /auth/refresh')).toHaveLength(1);
});

test('a refresh whose response was lost succeeds with the same token', async () => {
  const harness = await startWithExpiredToken();
  harness.server.dropNextResponse('POST /auth/refresh');
  await expect(fetchDriver(harness)).rejects.toMatchObject({ code: 'network-unavailable' });

  await expect(fetchDriver(harness)).resolves.toMatchObject({ id: 'D-1' });
});

test('does not use new tokens that could not be stored', async () => {
  const harness = await startWithExpiredToken();
  harness.device.secureStore.failNextCall('setItem');

  await expect(fetchDriver(harness)).rejects.toMatchObject({ code: 'storage-failed' });

  expect(harness.server.requests.map((request) => request.accessToken)).not.toContain('D-1:1:1');
});

test('a 401 from the refresh signs the driver out and stops tracking', async () => {
  const harness = await startWithExpiredToken();
  harness.server.refuseNextRequest('POST /auth/refresh', 401, 'invalid-token');

  await harness.emitSample();

  expect(harness.getAuth()).toEqual({ status: 'signedOut', signOutReason: 'expired' });
  expect(harness.device.location.isStarted()).toBe(false);
});

test.each([
  ['no response', null],
  ['a 503', { status: 503, data: { code: 'service-unavailable' } }],
  ["a proxy's 401", { status: 401, data: '<html></html>' }],
])('%s from the refresh keeps the driver signed in', async (_description, response) => {
  const harness = await startWithExpiredToken();
  harness.server.interceptNextRequest('POST /auth/refresh', () => response);

  await expect(fetchDriver(harness)).rejects.toThrow('POST /auth/refresh');

  expect(harness.getAuth().status).toBe('signedIn');
});
