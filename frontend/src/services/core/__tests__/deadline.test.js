import { createDeadline, getRetryDelayMs } from '../deadline.js';

afterEach(() => jest.restoreAllMocks());

test.each([
  [0, 0, 1_000],
  [0, 1, 2_000],
  [2, 1, 8_000],
  [5_000, 0, 15_000],
  [5_000, 1, 30_000],
])('failure count %i with random value %i waits %i ms', (failureCount, randomValue, expectedDelayMs) => {
  jest.spyOn(Math, 'random').mockReturnValue(randomValue);

  expect(getRetryDelayMs(failureCount)).toBe(expectedDelayMs);
});

test.each([
  [999, false],
  [1_000, true],
  [-1, true],
])('a 1 s deadline after a clock change of %i ms is due: %s', (elapsedMs, expected) => {
  const getDeviceNowMs = jest
    .fn()
    .mockReturnValueOnce(5_000)
    .mockReturnValue(5_000 + elapsedMs);
  const deadline = createDeadline({ getDeviceNowMs });

  deadline.setDelay(1_000);

  expect(deadline.isDue()).toBe(expected);
});
