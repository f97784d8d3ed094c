/** Every key with this prefix is removed at sign-out, and again before the next sign-in. */
export const SESSION_KEY_PREFIX = 'session/';
export const QUERY_KEY_PREFIX = `${SESSION_KEY_PREFIX}query/`;
export const QUEUE_KEY_PREFIX = 'queue/';

export const STORAGE_KEYS = {
  auth: 'auth',
  clockOffsetMs: 'clockOffsetMs',
  deactivations: 'deactivations',
  navigationApp: 'navigationApp',
  serverState: `${SESSION_KEY_PREFIX}serverState`,
  trackingShiftId: `${SESSION_KEY_PREFIX}trackingShiftId`,
  lastFix: `${SESSION_KEY_PREFIX}lastFix`,
  inaccurateFixes: `${SESSION_KEY_PREFIX}inaccurateFixes`,
  readMessageIds: `${SESSION_KEY_PREFIX}readMessageIds`,
};

/** Queue items outlive a sign-out, so their keys name the driver. */
export function getQueueKeyPrefix(driverId) {
  return `${QUEUE_KEY_PREFIX}${encodeURIComponent(driverId)}/`;
}
