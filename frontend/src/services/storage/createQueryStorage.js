import { hashKey, QueryClient } from '@tanstack/react-query';
import { logUnexpectedError } from '../core/errors.js';
import { QUERY_KEY_PREFIX } from './storageKeys.js';

export const MAX_QUERIES_PER_GROUP = 40;
const STALE_TIME_MS = 60_000;

const getStorageKey = (queryKey) => QUERY_KEY_PREFIX + hashKey(queryKey);

/**
 * The QueryClient and its copy in storage, one key per query. The first element of a query key names
 * its group, and each group keeps its most recently updated queries.
 */
export function createQueryStorage({ storage }) {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, gcTime: Infinity, staleTime: STALE_TIME_MS },
    },
  });
  const queryCache = queryClient.getQueryCache();

  async function evictOldQueries(group) {
    const oldQueries = queryCache
      .findAll({ queryKey: [group], type: 'inactive' })
      .sort((first, second) => first.state.dataUpdatedAt - second.state.dataUpdatedAt)
      .slice(0, -MAX_QUERIES_PER_GROUP);
    for (const query of oldQueries) {
      queryCache.remove(query);
      await storage.removeValue(getStorageKey(query.queryKey));
    }
  }

  async function persistQuery(queryKey) {
    const { data, dataUpdatedAt } = queryClient.getQueryState(queryKey);
    await storage.writeValue(getStorageKey(queryKey), { queryKey, data, updatedAt: dataUpdatedAt });
    await evictOldQueries(queryKey[0]);
  }

  /** Caches data that arrived outside a query, and resolves when it is stored. */
  function saveQueryData(queryKey, data) {
    queryClient.setQueryData(queryKey, data);
    return persistQuery(queryKey);
  }

  async function loadQueries() {
    const entries = await storage.readValues(await storage.listKeys(QUERY_KEY_PREFIX));
    for (const entry of entries.values()) {
      if (entry) queryClient.setQueryData(entry.queryKey, entry.data, { updatedAt: entry.updatedAt });
    }
  }

  queryCache.subscribe(({ action, query }) => {
    const isFetchResult = action?.type === 'success' && !action.manual;
    if (isFetchResult) persistQuery(query.queryKey).catch(logUnexpectedError);
  });

  const isQueryStored = async (queryKey) => (await storage.readValue(getStorageKey(queryKey))) !== null;

  return { queryClient, saveQueryData, isQueryStored, loadQueries };
}
