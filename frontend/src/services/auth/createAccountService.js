import { fetchDriver } from '../api/accountApi.js';
import { shareConcurrentCalls } from '../core/concurrency.js';
import { createDerivedStore } from '../core/store.js';
import { isWaiting } from '../queue/queueItems.js';
import { QUERY_KEYS } from '../storage/queryKeys.js';

// Most screens read the driver's region, and each mount would otherwise refetch it.
const DRIVER_STALE_TIME_MS = 60 * 60_000;

export function createAccountService({ sessionClient, queryStorage, writeQueue, createUuid }) {
  const isDeletionQueued = createDerivedStore([writeQueue.items], (items) =>
    items.some((item) => item.type === 'deletion_request' && isWaiting(item)),
  );

  async function requestDeletion() {
    if (!isDeletionQueued.getSnapshot())
      await writeQueue.enqueueItem('deletion_request', { id: createUuid() });
  }

  const driverQuery = {
    queryKey: QUERY_KEYS.driver,
    queryFn: () => fetchDriver(sessionClient),
    staleTime: DRIVER_STALE_TIME_MS,
  };

  return {
    driverQuery,
    refreshDriverIfStale: () => queryStorage.queryClient.prefetchQuery(driverQuery),
    isDeletionQueued,
    saveDriver: (driver) => queryStorage.saveQueryData(QUERY_KEYS.driver, driver),
    requestDeletion: shareConcurrentCalls(requestDeletion),
  };
}
