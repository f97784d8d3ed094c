import { createFakeStorage } from '../../../../../dev/fakes/fakeStorage.js';
import { createQueryStorage, MAX_QUERIES_PER_GROUP } from '../createQueryStorage.js';
import { createStorage } from '../createStorage.js';

/** Stores the driver and one trip more than a group holds, and returns the cache after a restart. */
async function restoreFullCache() {
  const storage = createStorage(createFakeStorage());
  const { saveQueryData } = createQueryStorage({ storage });
  await saveQueryData(['driver'], { id: 'D-1' });
  await Promise.all(
    Array.from({ length: MAX_QUERIES_PER_GROUP + 1 }, (_, index) =>
      saveQueryData(['trip', index], { index }),
    ),
  );
  const restartedStorage = createQueryStorage({ storage });
  await restartedStorage.loadQueries();
  return restartedStorage.queryClient;
}

test('a full group drops its oldest query', async () => {
  const queryClient = await restoreFullCache();

  expect(queryClient.getQueriesData({ queryKey: ['trip'] })).toHaveLength(MAX_QUERIES_PER_GROUP);
  expect(queryClient.getQueryData(['trip', 0])).toBeUndefined();
});

test('a full group does not evict from another group', async () => {
  const queryClient = await restoreFullCache();

  expect(queryClient.getQueryData(['driver'])).toEqual({ id: 'D-1' });
});
