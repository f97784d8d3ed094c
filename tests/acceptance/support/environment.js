/** Gives the importing test file a real server, and each of its tests a clock that starts at START_TIME_MS. */
import { act, cleanup } from '@testing-library/react-native';

import { startTestServer } from '../../../dev/server/testServer.js';
import { createPhone } from './createPhone.js';

/** 9:00 AM in the region of the test drivers. */
export const START_TIME_MS = Date.parse('2027-01-04T15:00:00Z');
export const SECOND_MS = 1_000;
export const MINUTE_MS = 60 * SECOND_MS;

const SAMPLE_INTERVAL_MS = 5 * SECOND_MS;

export let server;
const phones = [];

// Without Jest's cache, the first render in a file transpiles React Native.
jest.setTimeout(10 * MINUTE_MS);

beforeAll(async () => {
  server = await startTestServer();
});

afterAll(() => server?.stop());

beforeEach(async () => {
  // Responses and socket events update the screen at any moment, so React schedules its own renders.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  jest.spyOn(console, 'error');
  jest.spyOn(console, 'warn');
  jest.useFakeTimers({ now: START_TIME_MS, doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  await server.setClock(START_TIME_MS);
});

afterEach(async () => {
  await cleanup();
  await waitForNetworkIdle();
  await Promise.all(phones.splice(0).map((phone) => phone.stop()));
  const consoleCalls = [...console.error.mock.calls, ...console.warn.mock.calls];
  jest.useRealTimers();
  jest.restoreAllMocks();
  expect(consoleCalls).toEqual([]);
});

export async function startPhone(deviceOptions) {
  const phone = await createPhone(server.apiUrl, deviceOptions);
  phones.push(phone);
  await phone.services.start();
  return phone;
}

export function waitForNetworkIdle() {
  return Promise.all(phones.map((phone) => phone.waitForNetworkIdle()));
}

/**
 * Advances the app's and the server's clocks together. It waits for pending requests first, from which the
 * app would measure a clock offset. With `areTimersFrozen` no timer fires, as on Android in the background.
 */
export async function advanceClocks(durationMs, { areTimersFrozen = false } = {}) {
  await waitForNetworkIdle();
  await server.setClock(Date.now() + durationMs);
  if (areTimersFrozen) jest.setSystemTime(Date.now() + durationMs);
  else await act(() => jest.advanceTimersByTime(durationMs));
}

/** Calls advanceClocks in steps, after each of which a phone that is tracking gets a location sample. */
export async function advanceTime(durationMs, clockOptions) {
  const endTimeMs = Date.now() + durationMs;
  while (Date.now() < endTimeMs) {
    await advanceClocks(Math.min(SAMPLE_INTERVAL_MS, endTimeMs - Date.now()), clockOptions);
    await Promise.all(phones.map((phone) => phone.emitSample()));
  }
  await waitForNetworkIdle();
}
