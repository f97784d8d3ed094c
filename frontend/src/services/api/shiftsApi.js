import { fetchAllPages } from './pagination.js';

/** @typedef {import('./schema.d.ts').components['schemas']} Schemas */

/**
 * @param {Schemas['ShiftStartRequest']} shiftStart
 * @returns {Promise<Schemas['DriverState']>}
 */
export function postShiftStart(client, shiftStart) {
  return client.sendRequest({ method: 'POST', url: '/shifts', data: shiftStart });
}

/**
 * @param {Schemas['ShiftEndRequest'] & { shiftId: string }} shiftEnd
 * @returns {Promise<Schemas['DriverState']>}
 */
export function postShiftEnd(client, { shiftId, ...data }) {
  return client.sendRequest({ method: 'POST', url: `/shifts/${shiftId}/end`, data });
}

/** @returns {Promise<Schemas['Page_ShiftResponse_']>} */
export function fetchShiftPage(client, cursor) {
  return client.sendRequest({ method: 'GET', url: '/shifts', params: { cursor } });
}

/** @returns {Promise<Schemas['TripResponse'][]>} */
export function fetchShiftTrips(client, shiftId) {
  return fetchAllPages(client, `/shifts/${shiftId}/trips`);
}
