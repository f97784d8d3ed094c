import { createHarness } from './createHarness.js';

const harnesses = [];

// Frozen timers leave each test in control of when a sync cycle runs.
beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
});

afterEach(() => {
  harnesses.splice(0).forEach((harness) => harness.services.stop());
  jest.useRealTimers();
  jest.restoreAllMocks();
});

export async function startSignedOut(deviceOptions) {
  const harness = createHarness(deviceOptions);
  harnesses.push(harness);
  await harness.startApp();
  return harness;
}

export async function startSignedIn(deviceOptions) {
  const harness = await startSignedOut(deviceOptions);
  await harness.signIn();
  return harness;
}

export async function startOnShift() {
  const harness = await startSignedIn();
  await harness.goOnline();
  // Sends the shift's first heartbeat.
  await harness.advanceTime(0);
  return harness;
}

export async function startWithOffer(tripFields) {
  const harness = await startOnShift();
  await harness.offerTrip(tripFields);
  return harness;
}

export async function startOnTrip(tripFields) {
  const harness = await startWithOffer(tripFields);
  await harness.acceptOffer();
  return harness;
}

export async function startWithPassengerOnBoard(tripFields) {
  const harness = await startOnTrip(tripFields);
  await harness.recordEvent('arrived');
  await harness.recordEvent('on_board');
  return harness;
}
