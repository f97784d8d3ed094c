import { ServiceError } from '../core/errors.js';

// 401 and 403 concern the auth session and 408 and 429 the moment, so the same request can succeed later.
const RETRYABLE_CLIENT_STATUSES = [401, 403, 408, 429];

/** Converts an axios error, which holds tokens and request bodies, to a ServiceError that holds neither. */
export function convertRequestError({ response }, { method, url }) {
  if (!response) return new ServiceError('network-unavailable', `${method} ${url} received no response`);
  const { status, data } = response;
  // An error without a `code` comes from a proxy and says nothing about the request.
  if (status >= 500 || typeof data?.code !== 'string') {
    return new ServiceError('server-unavailable', `${method} ${url} failed with status ${status}`);
  }
  return new ServiceError(data.code, data.message, {
    status,
    isPermanent: !RETRYABLE_CLIENT_STATUSES.includes(status),
  });
}
