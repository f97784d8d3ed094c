import { useRef, useState } from 'react';

/**
 * Tracks an async `action` for a control. `runAction` never rejects: it resolves to true on success, and to false
 * on failure or while an earlier call is still running, so a double tap runs `action` once.
 */
export function useAction(action) {
  const isRunningRef = useRef(false);
  const [isPending, setIsPending] = useState(false);
  const [errorCode, setErrorCode] = useState(null);

  async function runAction(...actionArguments) {
    if (isRunningRef.current) {
      return false;
    }
    isRunningRef.current = true;
    setIsPending(true);
    setErrorCode(null);
    try {
      await action(...actionArguments);
      return true;
    } catch (error) {
      setErrorCode(error.code ?? 'unexpected-error');
      return false;
    } finally {
      isRunningRef.current = false;
      setIsPending(false);
    }
  }

  return { runAction, isPending, errorCode, clearError: () => setErrorCode(null) };
}
