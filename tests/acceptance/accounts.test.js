import { advanceTime, MINUTE_MS, server, startPhone } from './support/environment.js';
import { startOnShift, startSignedIn } from './support/scenarios.js';
import { findButton, findText, moveAppToBackground, pressButton, pressTab } from './support/screenSteps.js';
import { listFixTimesMs } from './support/serverRecords.js';

test('check 11: deactivation stops tracking, removes the notification and shows Sign-in', async () => {
  const { driver, phone } = await startOnShift();

  await server.dispatch.deactivateDriver(driver.id);

  expect(await findText('Your account is inactive. Contact dispatch.')).toBeOnTheScreen();
  expect(await findButton('Sign in')).toBeOnTheScreen();
  expect(phone.device.location.isStarted()).toBe(false);
  expect(phone.device.notifications.getShownNotifications()).toEqual([]);
});

test('check 12: a confirmed deletion request is recorded and acknowledged', async () => {
  const { driver } = await startSignedIn();
  await pressTab('Account');

  await pressButton('Request account deletion');
  await pressButton('Send request');

  expect(await findText('Request sent. Dispatch will confirm.')).toBeOnTheScreen();
  const { deletionRequestedAt } = await server.dispatch.getDriver(driver.id);
  expect(Date.parse(deletionRequestedAt)).toBe(Date.now());
});

test('an account-inactive response stops the background task while the socket is down', async () => {
  const { driver, phone } = await startOnShift();
  await phone.blockSocket();
  await moveAppToBackground(phone);

  await server.dispatch.deactivateDriver(driver.id);
  await advanceTime(MINUTE_MS, { areTimersFrozen: true });

  expect(phone.device.location.isStarted()).toBe(false);
  expect(phone.device.notifications.isShiftNotificationShown()).toBe(false);
});

test('a sign-in on a second phone stops tracking on the first and signs it out', async () => {
  const { driver, phone: firstPhone } = await startOnShift();
  const secondPhone = await startPhone();

  await secondPhone.services.auth.signIn({ username: driver.username, password: driver.password });
  await advanceTime(MINUTE_MS);

  expect(await findButton('Sign in')).toBeOnTheScreen();
  expect(firstPhone.device.location.isStarted()).toBe(false);
  expect(firstPhone.device.notifications.isShiftNotificationShown()).toBe(false);
  expect(await listFixTimesMs(driver)).toEqual([]);
});
