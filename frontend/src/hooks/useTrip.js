import { useQuery } from '@tanstack/react-query';
import { getRecentTrips } from '../services/state/createDriverState.js';
import { isTripActive } from '../utils/tripRules.js';
import { useDriverState } from './useDriverState.js';
import { useServices } from './useServices.js';

/** Returns the query of one trip. Until the server has the trip's end, `data` includes queued events. */
export function useTrip({ tripId, offerId }) {
  const { history, queryClient } = useServices();
  const localTrip = getRecentTrips(useDriverState()).find((trip) => trip.offerId === offerId);
  const selectTrip = (serverTrip) => (localTrip && isTripActive(serverTrip) ? localTrip : serverTrip);
  return useQuery({ ...history.getTripQuery({ tripId, offerId }), select: selectTrip }, queryClient);
}
