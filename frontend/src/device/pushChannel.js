// The PushChannel has no vendor: an offer that arrives in the background is posted as a local notification.
import { ensureChannel } from './notificationChannels.js';
import { addOpenListener } from './notifications.js';

export async function register() {
  await ensureChannel('offer');
}

/** Calls `listener(data)` when the driver opens an offer notification. */
export function onOffer(listener) {
  return addOpenListener((data) => {
    if (data.type === 'offer') {
      listener(data);
    }
  });
}
