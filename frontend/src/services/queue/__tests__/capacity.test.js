import { DATABASE_SIZE_MB } from '../../../../plugins/withAsyncStorageSize.js';
import { DAY_FIX_COUNT, recordFixes } from '../../__tests__/support/backlog.js';
import { startOnTrip } from '../../__tests__/support/scenarios.js';

const TIMEOUT_MS = 180_000;
// SQLite's index and partly filled pages take less than the data itself.
const DATABASE_OVERHEAD_FACTOR = 2;
const CAPACITY_BYTES = (DATABASE_SIZE_MB * 2 ** 20) / DATABASE_OVERHEAD_FACTOR;

jest.setTimeout(TIMEOUT_MS);

async function startWithDayOfFixes() {
  const harness = await startOnTrip({ id: crypto.randomUUID() });
  await harness.setNetworkConnected(false);
  await recordFixes(harness, DAY_FIX_COUNT);
  return harness;
}

test("24 hours of fixes fit Android's storage", async () => {
  const { device } = await startWithDayOfFixes();

  const storedByteCount = [...device.storage.entries].flat().join('').length;

  expect(storedByteCount).toBeLessThan(CAPACITY_BYTES);
});

test('24 hours of fixes all upload after a restart', async () => {
  const harness = await startWithDayOfFixes();
  await harness.startApp();

  await harness.setNetworkConnected(true);

  expect(harness.server.account.fixes.length).toBe(DAY_FIX_COUNT);
  expect(harness.getPendingUpdates()).toEqual([]);
});
