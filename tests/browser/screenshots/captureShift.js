import { FLEET } from '../../../dev/seed/fleet.js';
import { drawSignature } from '../support/drawSignature.js';
import {
  getVisibleText,
  pressButton,
  pressStageButtons,
  signIn,
  startShift,
  waitForButton,
} from '../support/steps.js';

const OUTPUT_DIRECTORY = 'docs/screenshots';
const [DRIVER] = FLEET.drivers;

// 13:00 UTC is a morning in the driver's region. After this many days every seeded pickup time has passed.
const SHIFT_START_HOUR_UTC = 13;
const SHIFT_DELAY_DAYS = 2;
const SHIFT_START_MS = new Date().setUTCHours(SHIFT_DELAY_DAYS * 24 + SHIFT_START_HOUR_UTC, 0, 0, 0);

const getShiftTime = (elapsedMinutes) => new Date(SHIFT_START_MS + elapsedMinutes * 60_000);

const TRIP_FIELDS = {
  scheduledDriverId: DRIVER.id,
  pickup: { address: '1130 Jenifer St, Madison', lat: 43.0803, lng: -89.3655 },
  dropoff: { address: 'Lakeside Dialysis, 202 S Park St', lat: 43.0655, lng: -89.401 },
  scheduledPickupAt: getShiftTime(160),
  appointmentAt: getShiftTime(195),
  mobilityType: 'wheelchair',
  requiresSignature: true,
  notes: 'Side entrance, ramp on the left.',
};

/** Works one shift with one trip on `phone`, and saves a screenshot of each main screen. */
export async function captureShift({ phone, server, previewUrl }) {
  async function setClocks(elapsedMinutes) {
    await server.setClock(getShiftTime(elapsedMinutes));
    await phone.clock.setFixedTime(getShiftTime(elapsedMinutes));
  }

  async function saveScreenshot(name, expectedText) {
    await getVisibleText(phone, expectedText).waitFor();
    // A control under the pointer would show its hover color.
    await phone.mouse.move(0, 0);
    await phone.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.png`, animations: 'disabled' });
  }

  await setClocks(0);
  const trip = await server.dispatch.createTrip(TRIP_FIELDS);
  await phone.goto(previewUrl);
  await signIn(phone, { username: DRIVER.username, password: FLEET.password });
  await startShift(phone);
  await waitForButton(phone, 'GO OFFLINE');

  await setClocks(134);
  await getVisibleText(phone, '2:14:00').waitFor();
  await saveScreenshot('home', '0 s ago');

  await server.dispatch.offerTrip(trip.id, { driverId: DRIVER.id });
  await waitForButton(phone, 'Accept');
  await setClocks(134.25);
  await saveScreenshot('offer', /^45$/);

  await pressButton(phone, 'Accept');
  await saveScreenshot('active-trip', 'Arrived at pickup');

  await pressButton(phone, 'Messages');
  await server.dispatch.sendMessage(trip.id, {
    channel: 'dispatch',
    body: 'The clinic moved drop-off to the east door. How far are you from Ruth?',
  });
  await getVisibleText(phone, /east door/).waitFor();
  await setClocks(153);
  await pressButton(phone, '5 minutes away');
  await getVisibleText(phone, /· Sent/).waitFor();
  await setClocks(154);
  await server.dispatch.sendMessage(trip.id, { channel: 'dispatch', body: 'Thanks. I will let her know.' });
  await waitForButton(phone, 'Running late');
  await saveScreenshot('messages', /^Thanks/);

  await pressButton(phone, 'Back');
  await pressStageButtons(phone);
  await drawSignature(phone);
  await saveScreenshot('signature', 'Save and complete');

  await pressButton(phone, 'Save and complete');
  await phone.emulateMedia({ colorScheme: 'dark' });
  await phone.getByRole('tab', { name: 'History' }).click();
  await saveScreenshot('history-dark', /^Since/);
}
