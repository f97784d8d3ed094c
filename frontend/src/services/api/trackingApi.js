/** @typedef {import('./schema.d.ts').components['schemas']} Schemas */

/**
 * @param {Schemas['LocationBatchRequest']['fixes']} fixes
 * @returns {Promise<Schemas['LocationBatchResponse']>}
 */
export function postLocations(client, fixes) {
  return client.sendRequest({ method: 'POST', url: '/locations', data: { fixes } });
}

/**
 * @param {Schemas['HeartbeatRequest']} heartbeat
 * @returns {Promise<Schemas['HeartbeatResponse']>}
 */
export function postHeartbeat(client, heartbeat) {
  return client.sendRequest({ method: 'POST', url: '/heartbeat', data: heartbeat });
}
