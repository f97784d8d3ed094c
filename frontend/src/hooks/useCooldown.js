import { useEffect, useState } from 'react';

export const COOLDOWN_MS = 700;

/**
 * `isCoolingDown` is true for COOLDOWN_MS after `startCooldown`. A control that changes its meaning after a tap is
 * disabled for that time, so that the second half of a double tap does nothing.
 */
export function useCooldown() {
  const [isCoolingDown, setIsCoolingDown] = useState(false);

  useEffect(() => {
    if (!isCoolingDown) {
      return undefined;
    }
    const timerId = setTimeout(() => setIsCoolingDown(false), COOLDOWN_MS);
    return () => clearTimeout(timerId);
  }, [isCoolingDown]);

  return { isCoolingDown, startCooldown: () => setIsCoolingDown(true) };
}
