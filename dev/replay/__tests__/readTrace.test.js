import { readTrace } from '../readTrace.js';
import { buildRow, writeTrace } from './traceFiles.js';

const TIMESTAMP = '2027-01-04T09:00:00-06:00';

test('converts a row to a location sample', async () => {
  const filePath = await writeTrace([buildRow({ timestamp: TIMESTAMP, speed_mps: -1 })]);

  expect(await readTrace(filePath)).toEqual([
    { timestampMs: Date.parse(TIMESTAMP), lat: 43, lng: -89, accuracyM: 8, speedMps: -1, headingDeg: 0 },
  ]);
});

test('reads an empty accuracy as 5 m', async () => {
  const filePath = await writeTrace([buildRow({ accuracy_m: '' })]);

  expect(await readTrace(filePath)).toMatchObject([{ accuracyM: 5 }]);
});

test('needs only the required columns, in any letter case and with stray spaces', async () => {
  const filePath = await writeTrace([{ Timestamp: TIMESTAMP, ' LAT': ' 43 ', lng: -89 }]);

  expect(await readTrace(filePath)).toMatchObject([{ lat: 43, lng: -89, speedMps: null }]);
});

test.each(['walk', 'dwell'])('omits a row of the %s segment', async (segment) => {
  const filePath = await writeTrace([buildRow({ lat: 43 }), buildRow({ lat: 44, segment })]);

  expect(await readTrace(filePath)).toMatchObject([{ lat: 43 }]);
});

test.each([
  [{ timestamp: '2027-01-04 15:00:00' }, "timestamp is '2027-01-04 15:00:00'; expected ISO 8601"],
  [{ timestamp: '2027-13-04T15:00:00Z' }, "timestamp is '2027-13-04T15:00:00Z'; expected ISO 8601"],
  [{ lat: '' }, "lat is ''; expected -90 to 90"],
  [{ lng: 181 }, "lng is '181'; expected -180 to 180"],
  [{ speed_mps: 'fast' }, "speed_mps is 'fast'; expected a number"],
  [{ segment: 'drvie' }, "segment is 'drvie'; expected one of drive, walk, dwell"],
])('names the line and the column of the invalid cell %j', async (cells, expectedMessage) => {
  const filePath = await writeTrace([buildRow(), buildRow(cells)]);

  await expect(readTrace(filePath)).rejects.toThrow(`line 3: ${expectedMessage}`);
});

test.each([
  ['a missing column', [{ timestamp: TIMESTAMP, lat: 43 }], 'the header lacks lng'],
  ['a truncated row', [buildRow(), { timestamp: TIMESTAMP }], 'got 1 on line 3'],
  ['no drive rows', [buildRow({ segment: 'walk' })], 'the file has no drive rows'],
])('rejects a file with %s', async (_description, rows, expectedMessage) => {
  const filePath = await writeTrace(rows);

  await expect(readTrace(filePath)).rejects.toThrow(expectedMessage);
});
