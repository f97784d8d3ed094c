import { useDriver } from './useDriver.js';

export function useRegion() {
  return useDriver().data?.region;
}
