import { useState } from 'react';

/** Returns `value`, or its last non-null value, so that a closing screen keeps its content. */
export function useLastDefinedValue(value) {
  const [lastValue, setLastValue] = useState(value);

  if (value && value !== lastValue) setLastValue(value);
  return value ?? lastValue;
}
