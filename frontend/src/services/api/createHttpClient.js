import { create as createAxios } from 'axios';
import { ServiceError } from '../core/errors.js';
import { convertRequestError } from './requestErrors.js';

const REQUEST_TIMEOUT_MS = 15_000;

/** axios leaves a body that is not valid JSON as a string. */
function isApiResponse({ status, data }) {
  return status === 204 || (typeof data === 'object' && data !== null);
}

/** The app's one axios client. Each outcome also updates connectivity and the clock offset. */
export function createHttpClient({ apiUrl, httpAdapter, clock, connectivity }) {
  const axiosClient = createAxios({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS, adapter: httpAdapter });

  async function fetchResponseBody(config) {
    const response = await axiosClient.request(config).catch((axiosError) => {
      throw convertRequestError(axiosError, config);
    });
    // A captive portal or a maintenance page answers 200 to a write that the API never received.
    if (!isApiResponse(response)) {
      throw new ServiceError(
        'server-unavailable',
        `${config.method} ${config.url} received status ${response.status} without a JSON object`,
      );
    }
    return response.data;
  }

  /** Resolves with the response body, or rejects with a ServiceError. */
  async function sendRequest(config) {
    const requestedAtDeviceMs = clock.getDeviceNowMs();
    const data = await fetchResponseBody(config).catch((error) => {
      if (!config.signal?.aborted) connectivity.setServerReachable(error.status !== null);
      throw error;
    });
    connectivity.setServerReachable(true);
    if (data?.serverTime) clock.recordServerTime(data.serverTime, requestedAtDeviceMs);
    return data;
  }

  return { sendRequest };
}
