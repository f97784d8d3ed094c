import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

let traceDirectory;

beforeAll(async () => {
  traceDirectory = await mkdtemp(path.join(tmpdir(), 'curbline-traces-'));
});

afterAll(() => rm(traceDirectory, { recursive: true }));

export function buildRow(cells) {
  return {
    timestamp: '2027-01-04T15:00:00Z',
    lat: 43,
    lng: -89,
    accuracy_m: 8,
    speed_mps: 20,
    heading_deg: 0,
    segment: 'drive',
    ...cells,
  };
}

/** Writes `rows` to a temporary file, with the keys of the first as the header, and returns its path. */
export async function writeTrace(rows) {
  const filePath = path.join(traceDirectory, `${randomUUID()}.csv`);
  const lines = [Object.keys(rows[0]), ...rows.map(Object.values)].map((cells) => cells.join(','));
  await writeFile(filePath, lines.join('\n'));
  return filePath;
}
