import { create as createAxios } from 'axios';
import { convertRequestError } from './requestErrors.js';

const REQUEST_TIMEOUT_MS = 15_000;

/** The app's one axios client. Each outcome also updates connectivity and the clock offset. */
export function createHttpClient({ apiUrl, httpAdapter, clock, connectivity }) {
  const axiosClient = createAxios({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS, adapter: httpAdapter });

  /** Resolves with the response body, or rejects with a ServiceError. */
  async function sendRequest(config) {
    const requestedAtDeviceMs = clock.getDeviceNowMs();
    const { data } = await axiosClient.request(config).catch((axiosError) => {
      const error = convertRequestError(axiosError, config);
      if (!config.signal?.aborted) connectivity.setServerReachable(error.status !== null);
      throw error;
    });
    connectivity.setServerReachable(true);
    if (data?.serverTime) clock.recordServerTime(data.serverTime, requestedAtDeviceMs);
    return data;
  }

  return { sendRequest };
}
