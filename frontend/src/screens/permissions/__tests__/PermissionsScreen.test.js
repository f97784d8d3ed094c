import { screen } from '@testing-library/react-native';

import { FRESH_INSTALL_PERMISSIONS } from '../../../../../dev/fakes/fakePermissions.js';
import { pressButton, pressTab, renderApp, runStep } from '../../../__tests__/renderApp.js';
import { startOnShift, startSignedIn } from '../../../services/__tests__/support/scenarios.js';

const LOCATION_OFF_TEXT = 'Location off – dispatch cannot see you';

async function openPrimer(permissions = FRESH_INSTALL_PERMISSIONS) {
  const harness = await renderApp(await startSignedIn({ permissions }));
  await pressButton('GO ONLINE');
  return harness;
}

function changePermissionsInSettings(harness, changes) {
  return runStep(async () => {
    await harness.setAppState('background');
    harness.device.permissions.setState(changes);
    await harness.setAppState('active');
  });
}

test('shows the disclosure before any system prompt', async () => {
  const { device } = await openPrimer();

  expect(screen.getByText(/even when the app is closed or not in use/)).toBeOnTheScreen();
  expect(device.permissions.requestedPermissions).toEqual([]);
});

test('goes online once every prompt is granted', async () => {
  await openPrimer();

  await pressButton('Continue');

  expect(screen.getByText('Online–Available')).toBeOnTheScreen();
});

test('stays offline after Not now', async () => {
  await openPrimer();

  await pressButton('Not now');

  expect(screen.getByText('Offline')).toBeOnTheScreen();
});

test.each([
  [{ foreground: 'denied' }, 'Location is required to go online'],
  [{ isPrecise: false }, 'Precise location is required to go online'],
  [{ background: 'denied' }, 'Background location is required to go online'],
  [{ notifications: 'denied' }, 'Notifications are required to go online'],
  [{ areServicesEnabled: false }, 'Turn on this phone’s location to go online'],
])('blocks the shift on %j with "%s"', async (permissions, expectedText) => {
  const harness = await openPrimer(permissions);

  await pressButton('Continue');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(harness.getState().shift).toBeNull();
});

test('does not list location as allowed while it is switched off', async () => {
  await openPrimer({ areServicesEnabled: false });

  expect(screen.getByText('Switched off on this phone')).toBeOnTheScreen();
});

test("opens the phone's settings after a refusal", async () => {
  const { device } = await openPrimer({ background: 'denied' });
  await pressButton('Continue');

  await pressButton('Open Settings');

  expect(device.linking.getSettingsOpenCount()).toBe(1);
});

test('waits for GO ONLINE after the permission is granted in Settings', async () => {
  const harness = await openPrimer({ background: 'denied' });
  await pressButton('Continue');

  await changePermissionsInSettings(harness, { background: 'granted' });

  expect(screen.getByRole('button', { name: 'GO ONLINE' })).toBeEnabled();
  expect(harness.getState().shift).toBeNull();
});

test('starts no shift when it was opened from Account', async () => {
  const harness = await renderApp(await startSignedIn({ permissions: FRESH_INSTALL_PERMISSIONS }));
  await pressTab('Account');
  await pressButton(/Permissions/);

  await pressButton('Continue');

  expect(screen.getByRole('button', { name: 'Done' })).toBeOnTheScreen();
  expect(harness.getState().shift).toBeNull();
});

test('leads from the location-off banner to Open Settings', async () => {
  const harness = await renderApp(await startOnShift());
  await changePermissionsInSettings(harness, { background: 'denied' });

  await pressButton(LOCATION_OFF_TEXT);

  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});

test('removes the location-off banner when the permission is restored', async () => {
  const harness = await renderApp(await startOnShift());
  await changePermissionsInSettings(harness, { background: 'denied' });

  await changePermissionsInSettings(harness, { background: 'granted' });

  expect(screen.queryByText(LOCATION_OFF_TEXT)).not.toBeOnTheScreen();
});
