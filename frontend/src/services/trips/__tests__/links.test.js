import { PICKUP } from '../../__tests__/support/builders.js';
import { startSignedIn } from '../../__tests__/support/scenarios.js';

test.each([
  ['google_maps', 'android', 'google.navigation:q=43.0747,-89.3841'],
  ['google_maps', 'ios', 'comgooglemaps://?daddr=43.0747,-89.3841&directionsmode=driving'],
  ['waze', 'android', 'waze://?ll=43.0747,-89.3841&navigate=yes'],
  ['apple_maps', 'ios', 'maps://?daddr=43.0747,-89.3841&dirflg=d'],
])('opens %s on %s with coordinates only', async (navigationApp, platform, expectedUrl) => {
  const { services, device } = await startSignedIn({ platform });
  await services.links.setNavigationApp(navigationApp);

  await services.links.openNavigation(PICKUP);

  expect(device.linking.openedUrls).toEqual([expectedUrl]);
});

test('opens the HTTPS link when the chosen app is not installed', async () => {
  const { services, device } = await startSignedIn();
  await services.links.setNavigationApp('waze');
  device.linking.setUnhandledUrlPrefixes(['waze:']);

  await services.links.openNavigation(PICKUP);

  expect(device.linking.openedUrls).toEqual(['https://waze.com/ul?ll=43.0747,-89.3841&navigate=yes']);
});

test('the chosen navigation app survives a restart', async () => {
  const harness = await startSignedIn();
  await harness.services.links.setNavigationApp('waze');

  await harness.startApp();

  expect(harness.services.links.navigationApp.getSnapshot()).toBe('waze');
});

test('dials a formatted phone number', async () => {
  const { services, device } = await startSignedIn();

  await services.links.dialPhone('+1 (608) 555-0100');

  expect(device.linking.openedUrls).toEqual(['tel:+16085550100']);
});

test('rejects with link-failed on a device without a dialer', async () => {
  const { services, device } = await startSignedIn();
  device.linking.setUnhandledUrlPrefixes(['tel:']);

  await expect(services.links.dialPhone('911')).rejects.toMatchObject({ code: 'link-failed' });
});
