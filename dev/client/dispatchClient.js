import { create as createAxios } from 'axios';
import { randomUUID } from 'node:crypto';

import { fetchAllPages } from '../../frontend/src/services/api/pagination.js';
import { buildDriver, buildTrip, buildVehicle } from './builders.js';

function buildPath(...segments) {
  return segments.map(encodeURIComponent).join('/');
}

function rejectWithResponseBody(error) {
  if (error.response) {
    const { config, status, data } = error.response;
    error.message = `${config.method.toUpperCase()} ${config.url} returned ${status}: ${JSON.stringify(data)}`;
  }
  return Promise.reject(error);
}

/** Returns a dispatch API client for tests and scripts. Each function resolves with the response body. */
export function createDispatchClient({ apiUrl, apiKey }) {
  const http = createAxios({ baseURL: `${apiUrl}/dispatch`, headers: { 'X-API-Key': apiKey } });
  http.interceptors.response.use((response) => response.data, rejectWithResponseBody);

  const listAllItems = (path, query) => fetchAllPages({ sendRequest: http.request }, path, query);

  /** Creates a driver and a vehicle. The result also has the driver's `password`. */
  async function createDriver({ vehicle: vehicleFields, ...driverFields } = {}) {
    const vehicle = await http.post('vehicles', buildVehicle(vehicleFields));
    const account = buildDriver({ vehicleId: vehicle.id, ...driverFields });
    return { ...(await http.post('drivers', account)), password: account.password };
  }

  return {
    createDriver,
    getDriver: (driverId) => http.get(buildPath('drivers', driverId)),
    deactivateDriver: (driverId) => http.post(buildPath('drivers', driverId, 'deactivate')),
    reactivateDriver: (driverId) => http.post(buildPath('drivers', driverId, 'reactivate')),

    listShifts: (driverId) => listAllItems('shifts', { driverId }),
    listLocationFixes: (shiftId) => listAllItems(buildPath('shifts', shiftId, 'locations')),

    createTrip: (fields) => http.post('trips', buildTrip(fields)),
    getTrip: (tripId) => http.get(buildPath('trips', tripId)),
    offerTrip: (tripId, fields) =>
      http.post(buildPath('trips', tripId, 'offers'), { id: randomUUID(), ...fields }),
    cancelTrip: (tripId, reason) => http.post(buildPath('trips', tripId, 'cancel'), { reason }),

    listMessages: (tripId) => listAllItems(buildPath('trips', tripId, 'messages')),
    sendMessage: (tripId, { channel, body }) =>
      http.post(buildPath('trips', tripId, 'messages'), { id: randomUUID(), channel, body }),

    getSignature: (tripId) =>
      http.get(buildPath('trips', tripId, 'signature'), { responseType: 'arraybuffer' }),
    getTripLog: ({ startDate, endDate }) => http.get('trip-log.csv', { params: { startDate, endDate } }),
  };
}
