import { startSignedIn } from '../../services/__tests__/support/scenarios.js';
import { useDeletionRequest } from '../useDeletionRequest.js';
import { renderServiceHook } from './renderServiceHook.js';

test('is none before a request', async () => {
  const result = await renderServiceHook(await startSignedIn(), useDeletionRequest);

  expect(result.current).toBe('none');
});

test.each([
  [true, 'sent'],
  [false, 'queued'],
])('a request made with network %s is %s after a restart', async (isConnected, expectedState) => {
  const harness = await startSignedIn();
  await harness.setNetworkConnected(isConnected);
  await harness.runAction(({ account }) => account.requestDeletion());
  await harness.startApp();

  const result = await renderServiceHook(harness, useDeletionRequest);

  expect(result.current).toBe(expectedState);
});
