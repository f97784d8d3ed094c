import { useQuery } from '@tanstack/react-query';
import { useServices } from './useServices.js';

export function useShiftTrips(shiftId) {
  const { history, queryClient } = useServices();
  return useQuery(history.getShiftTripsQuery(shiftId), queryClient);
}
