import { defineTask } from 'expo-task-manager';

import { defineLocationTask } from '../locationTask.js';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

function runTask(handleSamples, delivery) {
  defineLocationTask(handleSamples);
  const [, executeTask] = defineTask.mock.lastCall;
  return executeTask(delivery);
}

test('passes native locations on as samples with unchanged values', async () => {
  const handleSamples = jest.fn();
  const coords = { latitude: 43.07, longitude: -89.38, accuracy: 4.5, speed: -1, heading: 90 };

  await runTask(handleSamples, { data: { locations: [{ timestamp: 1000.5, coords }] }, error: null });

  expect(handleSamples).toHaveBeenCalledWith([
    { timestampMs: 1000.5, lat: 43.07, lng: -89.38, accuracyM: 4.5, speedMps: -1, headingDeg: 90 },
  ]);
});

test('passes a native error on as an empty delivery', async () => {
  const handleSamples = jest.fn();

  await runTask(handleSamples, { data: null, error: { code: 1, message: 'kCLErrorDenied' } });

  expect(handleSamples).toHaveBeenCalledWith([]);
});

test('finishes only after the handler, because the system may then stop the app', async () => {
  const finishedSteps = [];
  async function handleSamples() {
    await new Promise(setImmediate);
    finishedSteps.push('handler');
  }

  await runTask(handleSamples, { data: { locations: [] }, error: null });
  finishedSteps.push('task');

  expect(finishedSteps).toEqual(['handler', 'task']);
});
