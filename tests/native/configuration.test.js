import { RELEASE_SETTINGS, runExpo } from './expoCli.js';

const DAY_OF_FIXES_BYTES = 30_000 * 274;

let android;
let ios;

function findAttributes(elements, name) {
  return elements.find((element) => element.$['android:name'] === name)?.$;
}

const getApplication = () => android.manifest.manifest.application[0];
const findMetadata = (name) => findAttributes(getApplication()['meta-data'], name);
const findPermission = (name) =>
  findAttributes(android.manifest.manifest['uses-permission'], `android.permission.${name}`);

beforeAll(async () => {
  const { stdout } = await runExpo(['config', '--type', 'introspect', '--json']);
  ({ android, ios } = JSON.parse(stdout)._internal.modResults);
});

describe('Android', () => {
  test.each([
    'ACCESS_FINE_LOCATION',
    'ACCESS_BACKGROUND_LOCATION',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
  ])('requests %s', (name) => {
    expect(findPermission(name)).toEqual({ 'android:name': `android.permission.${name}` });
  });

  test.each(['SYSTEM_ALERT_WINDOW', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE'])(
    'blocks %s',
    (name) => {
      expect(findPermission(name)).toMatchObject({ 'tools:node': 'remove' });
    },
  );

  test('keeps trip data out of backups', () => {
    expect(getApplication().$['android:allowBackup']).toBe('false');
  });

  test('blocks unencrypted traffic', () => {
    expect(getApplication().$['android:usesCleartextTraffic']).toBe('false');
  });

  test('passes GOOGLE_MAPS_API_KEY to the map', () => {
    expect(findMetadata('com.google.android.geo.API_KEY')['android:value']).toBe(
      RELEASE_SETTINGS.GOOGLE_MAPS_API_KEY,
    );
  });

  test('has the notification icon that the location service also uses', () => {
    expect(findMetadata('expo.modules.notifications.default_notification_icon')).toMatchObject({
      'android:resource': '@drawable/notification_icon',
    });
  });

  test('has storage for three days of fixes', () => {
    const sizeMb = android.gradleProperties.find(({ key }) => key === 'AsyncStorage_db_size_in_MB').value;

    expect(Number(sizeMb) * 2 ** 20).toBeGreaterThan(3 * DAY_OF_FIXES_BYTES);
  });
});

describe('iOS', () => {
  test('receives locations in the background', () => {
    expect(ios.infoPlist.UIBackgroundModes).toContain('location');
  });

  test.each(['NSLocationWhenInUseUsageDescription', 'NSLocationAlwaysAndWhenInUseUsageDescription'])(
    'says in %s who receives the location',
    (key) => {
      expect(ios.infoPlist[key]).toContain('your location with dispatch');
    },
  );

  test('blocks unencrypted traffic to the internet', () => {
    expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });

  test('is entitled to time-sensitive notifications, and not to remote ones', () => {
    expect(ios.entitlements).toEqual({ 'com.apple.developer.usernotifications.time-sensitive': true });
  });
});
