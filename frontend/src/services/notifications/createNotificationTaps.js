/** Forwards notification taps. The tap that launches the app is held until the navigator listens. */
export function createNotificationTaps() {
  const listeners = new Set();
  let pendingTap = null;

  function handleTap(data) {
    if (listeners.size === 0) pendingTap = data;
    listeners.forEach((listener) => listener(data));
  }

  function addOpenListener(listener) {
    listeners.add(listener);
    const data = pendingTap;
    pendingTap = null;
    if (data) listener(data);
    return () => {
      listeners.delete(listener);
    };
  }

  return { handleTap, addOpenListener };
}
