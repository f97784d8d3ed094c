import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useServices } from './useServices.js';

/** Returns the paged query of the driver's shifts, plus `shifts`: all loaded pages, newest first. */
export function useShifts() {
  const { history, queryClient } = useServices();
  const query = useInfiniteQuery(history.shiftsQuery, queryClient);
  const shifts = useMemo(() => query.data?.pages.flatMap((page) => page.items) ?? [], [query.data]);
  return { ...query, shifts };
}
