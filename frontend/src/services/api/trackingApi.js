/** @typedef {import('./schema.d.ts').components['schemas']} Schemas */

/**
 * @param {Schemas['LocationBatch']['fixes']} fixes
 * @returns {Promise<Schemas['LocationBatchResult']>}
 */
export function postLocations(client, fixes) {
  return client.sendRequest({ method: 'POST', url: '/locations', data: { fixes } });
}

/**
 * @param {Schemas['Heartbeat']} heartbeat
 * @returns {Promise<Schemas['HeartbeatResult']>}
 */
export function postHeartbeat(client, heartbeat) {
  return client.sendRequest({ method: 'POST', url: '/heartbeat', data: heartbeat });
}
