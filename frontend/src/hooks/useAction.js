import { useRef, useState } from 'react';

const IDLE_STATE = { isPending: false, isSuccess: false, errorCode: null };

/**
 * Tracks an async `action` for a control. `runAction` never rejects: it resolves to true on success, and to false
 * on failure or while an earlier call is still running, so a double tap runs `action` once. `onError` gets the
 * code of each failure.
 */
export function useAction(action, { onError } = {}) {
  const isRunningRef = useRef(false);
  const [state, setState] = useState(IDLE_STATE);

  async function runAction(...actionArguments) {
    if (isRunningRef.current) {
      return false;
    }
    isRunningRef.current = true;
    setState({ ...IDLE_STATE, isPending: true });
    try {
      await action(...actionArguments);
      setState({ ...IDLE_STATE, isSuccess: true });
      return true;
    } catch (error) {
      const errorCode = error.code ?? 'unexpected-error';
      setState({ ...IDLE_STATE, errorCode });
      onError?.(errorCode);
      return false;
    } finally {
      isRunningRef.current = false;
    }
  }

  function clearError() {
    setState((currentState) => ({ ...currentState, errorCode: null }));
  }

  return { ...state, runAction, clearError };
}
