import { useEffect, useState } from 'react';
import { useServices } from './useServices.js';

/** Returns the corrected time and renders again every `intervalMs`: use it in leaf components. */
export function useNowMs(intervalMs = 1000) {
  const { clock } = useServices();
  const [nowMs, setNowMs] = useState(clock.getNowMs);

  useEffect(() => {
    const intervalId = setInterval(() => setNowMs(clock.getNowMs()), intervalMs);
    return () => clearInterval(intervalId);
  }, [clock, intervalMs]);

  return nowMs;
}
