import { fetchShiftPage, fetchShiftTrips } from '../api/shiftsApi.js';
import { fetchTrip } from '../api/tripsApi.js';
import { createDerivedStore } from '../core/store.js';
import { getRecentTrips } from '../state/createDriverState.js';
import { QUERY_KEYS } from '../storage/queryKeys.js';

/** Query options for past shifts and trips. The queries are invalidated when a shift or a trip ends. */
export function createHistoryService({ sessionClient, queryClient, serverState }) {
  const historyVersion = createDerivedStore([serverState.document], ({ shift, lastEndedTrip }) => [
    shift?.id,
    lastEndedTrip?.offerId,
    lastEndedTrip?.events.length,
  ]);
  const openOfferId = createDerivedStore([serverState.document], ({ offer }) => offer?.offerId);

  historyVersion.subscribe(() => {
    for (const queryKey of [QUERY_KEYS.shifts, QUERY_KEYS.shiftTrips, QUERY_KEYS.trip]) {
      queryClient.invalidateQueries({ queryKey });
    }
  });
  // A shift's trip list includes declined and expired offers.
  openOfferId.subscribe(() => queryClient.invalidateQueries({ queryKey: QUERY_KEYS.shiftTrips }));

  function findLoadedTrip(offerId) {
    const listedTrips = queryClient
      .getQueriesData({ queryKey: QUERY_KEYS.shiftTrips })
      .flatMap(([, trips]) => trips ?? []);
    const recentTrips = getRecentTrips(serverState.document.getSnapshot());
    return [...recentTrips, ...listedTrips].find((trip) => trip.offerId === offerId);
  }

  return {
    shiftsQuery: {
      queryKey: QUERY_KEYS.shifts,
      queryFn: ({ pageParam }) => fetchShiftPage(sessionClient, pageParam),
      initialPageParam: null,
      getNextPageParam: (page) => page.nextCursor,
    },
    getShiftTripsQuery: (shiftId) => ({
      queryKey: [...QUERY_KEYS.shiftTrips, shiftId],
      queryFn: () => fetchShiftTrips(sessionClient, shiftId),
    }),
    getTripQuery: ({ tripId, offerId }) => ({
      queryKey: [...QUERY_KEYS.trip, offerId],
      queryFn: () => fetchTrip(sessionClient, { tripId, offerId }),
      // A trip from a loaded list opens offline, and is refetched when there is a network.
      initialData: () => findLoadedTrip(offerId),
      initialDataUpdatedAt: 0,
    }),
  };
}
