/** @typedef {import('./schema.d.ts').components['schemas']} Schemas */

/**
 * @param {Schemas['LoginRequest']} credentials
 * @returns {Promise<Schemas['TokenResponse']>}
 */
export function postLogin(client, credentials) {
  return client.sendRequest({ method: 'POST', url: '/auth/login', data: credentials });
}

/**
 * @param {Schemas['TokenResponse']['refreshToken']} refreshToken
 * @returns {Promise<Schemas['TokenResponse']>}
 */
export function postRefresh(client, refreshToken) {
  return client.sendRequest({ method: 'POST', url: '/auth/refresh', data: { refreshToken } });
}

/** @returns {Promise<void>} */
export function postLogout(client) {
  return client.sendRequest({ method: 'POST', url: '/auth/logout' });
}

/**
 * @param {Schemas['PasswordResetRequest']} request
 * @returns {Promise<void>}
 */
export function postPasswordReset(client, request) {
  return client.sendRequest({ method: 'POST', url: '/auth/password-reset', data: request });
}

/**
 * @param {Schemas['PasswordResetConfirmation']} confirmation
 * @returns {Promise<void>}
 */
export function postPasswordResetConfirmation(client, confirmation) {
  return client.sendRequest({ method: 'POST', url: '/auth/password-reset/confirm', data: confirmation });
}
