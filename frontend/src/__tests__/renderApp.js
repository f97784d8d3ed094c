import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions } from 'react-native';

import { SAMPLE_PNG_URI } from '../../../dev/fakes/fakeFiles.js';
import App from '../../App.js';
import { waitForIdle } from '../services/__tests__/support/createHarness.js';

const DEFAULT_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
const FAKE_DEVICE_VIEWS = {
  TripMap: () => null,
  KeepAwake: () => null,
  captureViewAsPng: async () => SAMPLE_PNG_URI,
};

/** Runs `step`, which changes the services or a fake, and resolves when the screen shows its result. */
export async function runStep(step) {
  await act(async () => {
    await step();
    await waitForIdle();
  });
  // React Query and React Navigation notify their observers from zero-delay timers.
  await act(async () => {
    await waitForIdle();
    await jest.advanceTimersByTimeAsync(0);
  });
}

export function changeWindow(dimensions) {
  return act(() => Dimensions.set({ window: { ...DEFAULT_WINDOW, ...dimensions } }));
}

/** Renders the whole app on the services of `harness`, which comes from one of the services' scenarios. */
export async function renderApp(harness, deviceViews = {}) {
  await changeWindow(DEFAULT_WINDOW);
  await render(<App services={harness.services} deviceViews={{ ...FAKE_DEVICE_VIEWS, ...deviceViews }} />);
  await runStep(waitForIdle);
  return harness;
}

export async function pressControl(role, name) {
  await fireEvent.press(screen.getByRole(role, { name }));
  await runStep(waitForIdle);
}

export function pressButton(name) {
  return pressControl('button', name);
}

export function pressTab(name) {
  return pressControl('tab', name);
}

export function pressHardwareBack() {
  return runStep(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

export function enterText(label, text) {
  return fireEvent.changeText(screen.getByLabelText(label), text);
}

/** Moves the phone's clock, the server's clock and the timers together. */
export function advanceTime(harness, durationMs) {
  return runStep(async () => {
    await harness.advanceTime(durationMs);
    await jest.advanceTimersByTimeAsync(durationMs);
  });
}
