/** @typedef {import('./schema.d.ts').components['schemas']} Schemas */

/** @returns {Promise<Schemas['DriverResponse']>} */
export function fetchDriver(client) {
  return client.sendRequest({ method: 'GET', url: '/me' });
}

/** @returns {Promise<Schemas['DriverState']>} */
export function fetchDriverState(client) {
  return client.sendRequest({ method: 'GET', url: '/me/state' });
}

/**
 * @param {Schemas['PasswordChangeRequest']} change
 * @returns {Promise<void>}
 */
export function postPasswordChange(client, change) {
  return client.sendRequest({ method: 'POST', url: '/me/password', data: change });
}

/**
 * @param {Schemas['DeletionRequest']} request
 * @returns {Promise<Schemas['DriverResponse']>}
 */
export function postDeletionRequest(client, request) {
  return client.sendRequest({ method: 'POST', url: '/me/deletion-request', data: request });
}
