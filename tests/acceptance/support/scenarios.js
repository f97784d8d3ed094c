/** Each scenario works through the screens as a new driver, and resolves with `{ driver, phone }`. */
import { renderApp } from '../../../frontend/src/__tests__/renderApp.js';
import { server, startPhone } from './environment.js';
import { findButton, findText, pressButton, signIn } from './screenSteps.js';

export async function startSignedOut(deviceOptions) {
  const driver = await server.dispatch.createDriver();
  const phone = await startPhone(deviceOptions);
  await renderApp(phone);
  return { driver, phone };
}

export async function startSignedIn() {
  const scenario = await startSignedOut();
  await signIn(scenario.driver);
  await findButton('GO ONLINE');
  return scenario;
}

export async function startOnShift() {
  const scenario = await startSignedIn();
  await pressButton('GO ONLINE');
  await findText('Online–Available');
  return scenario;
}

export async function offerNewTrip(driver, tripFields) {
  const trip = await server.dispatch.createTrip(tripFields);
  await server.dispatch.offerTrip(trip.id, { driverId: driver.id });
  return trip;
}

/** Ends on the Active trip screen. The result also has the `trip`. */
export async function startOnTrip(tripFields) {
  const scenario = await startOnShift();
  const trip = await offerNewTrip(scenario.driver, tripFields);
  await pressButton('Accept');
  await findButton('Arrived at pickup');
  return { ...scenario, trip };
}
