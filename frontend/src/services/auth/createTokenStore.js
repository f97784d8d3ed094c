import { createSerialExecutor } from '../core/concurrency.js';
import { ServiceError } from '../core/errors.js';

// One value holds both tokens, so a restart cannot leave a mismatched pair.
const TOKENS_KEY = 'tokens';

/** The tokens in the secure store, cached in memory after the first successful read. */
export function createTokenStore(secureStore) {
  const runSerially = createSerialExecutor();
  let cachedTokens = null;

  function runOperation(operation) {
    return runSerially(operation).catch((cause) => {
      throw new ServiceError('storage-failed', `Secure store access failed for key '${TOKENS_KEY}'`, {
        cause,
      });
    });
  }

  function readTokens() {
    return runOperation(async () => {
      cachedTokens ??= JSON.parse(await secureStore.getItem(TOKENS_KEY));
      return cachedTokens;
    });
  }

  /** Stores before it caches: the server revokes a session whose stored refresh token falls behind. */
  function saveTokens(tokens) {
    return runOperation(async () => {
      await secureStore.setItem(TOKENS_KEY, JSON.stringify(tokens));
      cachedTokens = tokens;
    });
  }

  function clearTokens() {
    return runOperation(() => {
      cachedTokens = null;
      return secureStore.removeItem(TOKENS_KEY);
    });
  }

  return { readTokens, saveTokens, clearTokens };
}
