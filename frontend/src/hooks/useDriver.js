import { useQuery } from '@tanstack/react-query';
import { useServices } from './useServices.js';

/** Returns the query of the signed-in driver. Sign-in stores its data, so `data` exists offline too. */
export function useDriver() {
  const { account, queryClient } = useServices();
  return useQuery(account.driverQuery, queryClient);
}
