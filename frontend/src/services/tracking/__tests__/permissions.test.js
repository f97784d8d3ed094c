import { FRESH_INSTALL_PERMISSIONS } from '../../../../../dev/fakes/fakePermissions.js';
import { startOnShift, startSignedIn } from '../../__tests__/support/scenarios.js';

const LOCATION_LOSSES = [
  ['foreground', { foreground: 'denied' }],
  ['precise', { isPrecise: false }],
  ['background', { background: 'denied' }],
  ['services', { areServicesEnabled: false }],
];

const getLastHeartbeatStatus = ({ server }) => server.account.heartbeats.at(-1).status;

async function changeSettings(harness, permissions) {
  await harness.setAppState('background');
  harness.device.permissions.setState(permissions);
  await harness.setAppState('active');
}

test('requests foreground location, background location and notifications in that order', async () => {
  const { services, device } = await startSignedIn({ permissions: FRESH_INSTALL_PERMISSIONS });

  const { blocker } = await services.permissions.requestPermissions();

  expect(device.permissions.requestedPermissions).toEqual(['foreground', 'background', 'notifications']);
  expect(blocker).toBeNull();
});

test('stops requesting at the first refusal', async () => {
  const { services, device } = await startSignedIn({ permissions: FRESH_INSTALL_PERMISSIONS });
  device.permissions.setPromptAnswers({ background: 'denied' });

  await services.permissions.requestPermissions();

  expect(device.permissions.requestedPermissions).toEqual(['foreground', 'background']);
});

test.each([...LOCATION_LOSSES, ['notifications', { notifications: 'denied' }]])(
  'blocker %s prevents going online',
  async (expectedBlocker, permissions) => {
    const harness = await startSignedIn({ permissions });

    await expect(harness.goOnline()).rejects.toMatchObject({ code: 'permission-required' });

    expect(harness.services.permissions.store.getSnapshot().blocker).toBe(expectedBlocker);
    expect(harness.getState().shift).toBeNull();
  },
);

test.each(LOCATION_LOSSES)('blocker %s mid-shift is reported as degraded', async (_blocker, permissions) => {
  const harness = await startOnShift();

  await changeSettings(harness, permissions);

  expect(harness.getTracking().isLocationOff).toBe(true);
  expect(getLastHeartbeatStatus(harness)).toBe('degraded');
});

test('a heartbeat notices a permission that was revoked without an event', async () => {
  const harness = await startOnShift();
  harness.device.permissions.setState({ background: 'denied' });

  await harness.advanceTime(60_000);

  expect(getLastHeartbeatStatus(harness)).toBe('degraded');
});

test('a task error reports a revoked permission at once', async () => {
  const harness = await startOnShift();
  harness.device.permissions.setState({ foreground: 'denied' });

  await harness.device.location.deliverSamples([]);

  expect(getLastHeartbeatStatus(harness)).toBe('degraded');
});

test('restoring location starts updates again', async () => {
  const harness = await startOnShift();
  await changeSettings(harness, { areServicesEnabled: false });

  await changeSettings(harness, { areServicesEnabled: true });

  expect(harness.device.location.getStartCount()).toBe(2);
});

test('restoring location is reported as ok', async () => {
  const harness = await startOnShift();
  await changeSettings(harness, { areServicesEnabled: false });

  await changeSettings(harness, { areServicesEnabled: true });

  expect(getLastHeartbeatStatus(harness)).toBe('ok');
});
