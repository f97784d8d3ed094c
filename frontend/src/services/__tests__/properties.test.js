import { hash } from 'node:crypto';
import { env } from 'node:process';
import * as fc from 'fast-check';
import { runSchedule } from './simulation/runSchedule.js';
import { scheduleArbitrary } from './simulation/scheduleArbitrary.js';

const DEFAULT_RUN_COUNT = 60;
const RUN_COUNT = Number(env.PROPERTY_RUN_COUNT ?? DEFAULT_RUN_COUNT);
const SEED = Number(env.PROPERTY_SEED ?? 1);
const SAMPLE_SCHEDULES = fc.sample(scheduleArbitrary, { seed: SEED, numRuns: DEFAULT_RUN_COUNT });
const TIMEOUT_PER_RUN_MS = 2_000;

jest.setTimeout(Math.max(RUN_COUNT, DEFAULT_RUN_COUNT) * TIMEOUT_PER_RUN_MS);

// One seed gives every property the same schedules, so each schedule needs to run only once.
const resultsByHash = new Map();

async function getResult(schedule) {
  const scheduleHash = hash('sha256', JSON.stringify(schedule));
  if (!resultsByHash.has(scheduleHash)) resultsByHash.set(scheduleHash, await runSchedule(schedule));
  jest.clearAllTimers();
  jest.clearAllMocks();
  return resultsByHash.get(scheduleHash);
}

function checkEverySchedule(checkResult) {
  const property = fc.asyncProperty(scheduleArbitrary, async (schedule) =>
    checkResult(await getResult(schedule)),
  );
  return fc.assert(property, { seed: SEED, numRuns: RUN_COUNT, includeErrorInReport: true });
}

async function getSampleResults() {
  const results = [];
  for (const schedule of SAMPLE_SCHEDULES) results.push(await getResult(schedule));
  return results;
}

// Without timers and retry jitter, a schedule alone determines its result.
beforeAll(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  jest.spyOn(Math, 'random').mockReturnValue(0.5);
  // Stack traces of the injected errors would take most of the run time.
  jest.replaceProperty(Error, 'stackTraceLimit', 0);
});

afterAll(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('every recorded write takes effect exactly once, in order, with its timestamp', () =>
  checkEverySchedule(({ appliedWrites, recordedWrites }) => expect(appliedWrites).toEqual(recordedWrites)));

test('no update stays waiting or failed after the faults end', () =>
  checkEverySchedule(({ unsentUpdates }) => expect(unsentUpdates).toEqual([])));

test('a stage never goes backward on screen', () =>
  checkEverySchedule(({ stageRegressions }) => expect(stageRegressions).toEqual([])));

test('no fix exists outside a shift', () =>
  checkEverySchedule(({ fixesOutsideShifts }) => expect(fixesOutsideShifts).toEqual([])));

test('the notification exists exactly while tracking runs', () =>
  checkEverySchedule(({ notificationMismatches }) => expect(notificationMismatches).toEqual([])));

test.each([
  'wait_stop',
  'completed',
  'unassigned',
  'restart',
  'storage-error',
  'lost-request',
  'lost-response',
  'delayed-request',
  'delayed-response',
  'server-error',
  'lost-ack',
  'lost-coverage',
])("at least 1 schedule in 20 reaches '%s'", async (state) => {
  const results = await getSampleResults();

  const matchingResults = results.filter(({ reachedStates }) => reachedStates.includes(state));

  expect(matchingResults.length).toBeGreaterThanOrEqual(results.length / 20);
});
