import { fetchAllPages } from './pagination.js';

/** @typedef {import('./schema.d.ts').components['schemas']} Schemas */

// Dispatch chooses trip ids, so they can hold any character.
const getTripUrl = (tripId) => `/trips/${encodeURIComponent(tripId)}`;

/** @returns {Promise<Schemas['TripResponse']>} */
export function fetchTrip(client, { tripId, offerId }) {
  return client.sendRequest({ method: 'GET', url: getTripUrl(tripId), params: { offerId } });
}

/** @returns {Promise<Schemas['MessageResponse'][]>} */
export function fetchTripMessages(client, { tripId, offerId }) {
  return fetchAllPages(client, `${getTripUrl(tripId)}/messages`, { offerId });
}

/**
 * @param {Schemas['AcceptRequest'] & { tripId: string }} acceptance
 * @returns {Promise<Schemas['DriverState']>}
 */
export function postAcceptance(client, { tripId, ...data }) {
  return client.sendRequest({ method: 'POST', url: `${getTripUrl(tripId)}/accept`, data });
}

/**
 * @param {Schemas['DeclineRequest'] & { tripId: string }} decline
 * @returns {Promise<Schemas['DriverState']>}
 */
export function postDecline(client, { tripId, ...data }) {
  return client.sendRequest({ method: 'POST', url: `${getTripUrl(tripId)}/decline`, data });
}

/**
 * @param {Schemas['TripEventRequest'] & { tripId: string }} event
 * @returns {Promise<Schemas['DriverState']>}
 */
export function postTripEvent(client, { tripId, ...data }) {
  return client.sendRequest({ method: 'POST', url: `${getTripUrl(tripId)}/events`, data });
}

/** @returns {Promise<void>} */
export function postSignature(client, { id, tripId, offerId, file }) {
  const data = new FormData();
  data.append('id', id);
  data.append('offerId', offerId);
  data.append('file', file);
  return client.sendRequest({ method: 'POST', url: `${getTripUrl(tripId)}/signature`, data });
}
