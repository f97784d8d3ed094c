import { spawnSync } from 'node:child_process';
import process from 'node:process';

import { buildRow, writeTrace } from './traceFiles.js';

const START_TIME_MS = Date.parse('2019-06-19T21:00:00Z');
const METERS_PER_LATITUDE_DEGREE = 111_195;

function runReplay(...commandArguments) {
  return spawnSync(process.execPath, ['dev/replay/index.js', ...commandArguments], { encoding: 'utf8' });
}

/** Returns one row per second of a drive due north. */
function buildRoute({ speedMps, durationSeconds }) {
  return Array.from({ length: durationSeconds + 1 }, (_, elapsedSeconds) =>
    buildRow({
      timestamp: new Date(START_TIME_MS + elapsedSeconds * 1000).toISOString(),
      lat: 43 + (elapsedSeconds * speedMps) / METERS_PER_LATITUDE_DEGREE,
      speed_mps: speedMps,
    }),
  );
}

test('completes a 6 km route at 20 m/s with a fix every 60 m', async () => {
  const filePath = await writeTrace(buildRoute({ speedMps: 20, durationSeconds: 300 }));

  const result = runReplay(filePath);

  expect(result).toMatchObject({ status: 0, stderr: '' });
  const lastLine = result.stdout.trim().split('\n').at(-1);
  expect(JSON.parse(lastLine)).toEqual({ status: 'completed', fixCount: 101, distanceM: 6000 });
});

test.each([
  ['no argument', [], /^Usage: npm run replay:trace -- FILE\n$/],
  ['a missing file', ['missing.csv'], /^Cannot read the trace .*missing\.csv: .*no such file.*\n$/],
])('fails with one line for %s', (_description, commandArguments, expectedOutput) => {
  const result = runReplay(...commandArguments);

  expect(result).toMatchObject({ status: 1, stderr: expect.stringMatching(expectedOutput) });
});
