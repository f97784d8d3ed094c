import { CancelledError } from '@tanstack/react-query';

/** An expected failure. Screens choose their text by `code`; a queue retries unless `isPermanent`. */
export class ServiceError extends Error {
  constructor(code, message, { isPermanent = false, status = null, cause } = {}) {
    super(message, { cause });
    this.name = 'ServiceError';
    this.code = code;
    this.isPermanent = isPermanent;
    this.status = status;
  }
}

/**
 * Handles the rejection of work that no caller awaits. A ServiceError is not logged, because the
 * connectivity, storage and auth stores already show it to the driver. Sign-out cancels running queries.
 */
export function logUnexpectedError(error) {
  if (!(error instanceof ServiceError || error instanceof CancelledError)) console.warn(error);
}
