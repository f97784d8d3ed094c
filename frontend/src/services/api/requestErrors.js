import { ServiceError } from '../core/errors.js';

// 401 and 403 concern the auth session, and 408 and 429 are transient, so the request can succeed later.
const RETRYABLE_CLIENT_STATUSES = [401, 403, 408, 429];

/** Converts an axios error, which holds tokens and request bodies, to a ServiceError that holds neither. */
export function convertRequestError({ response }, { method, url }) {
  if (!response) return new ServiceError('network-unavailable', `${method} ${url} received no response`);
  const { status, data } = response;
  // A proxy's own error page, or a proxy that hides TLS from the API, says nothing about the request.
  const isProxyFault = typeof data?.code !== 'string' || data.code === 'https-required';
  if (status >= 500 || isProxyFault) {
    return new ServiceError('server-unavailable', `${method} ${url} failed with status ${status}`);
  }
  return new ServiceError(data.code, data.message, {
    status,
    isPermanent: !RETRYABLE_CLIENT_STATUSES.includes(status),
  });
}
