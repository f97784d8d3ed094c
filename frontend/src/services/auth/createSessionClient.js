import { postLogout, postRefresh } from '../api/authApi.js';
import { shareConcurrentCalls } from '../core/concurrency.js';
import { ServiceError } from '../core/errors.js';

function assertSessionOpen(session) {
  if (session === null || session.abortController.signal.aborted) {
    throw new ServiceError('session-ended', 'The auth session of this request has ended');
  }
}

/**
 * Sends requests as the signed-in driver. A request belongs to the session in which it started and
 * rejects once that session is closed, so a late response cannot reach the next driver's data.
 */
export function createSessionClient({ httpClient, tokenStore, onSessionRevoked }) {
  let currentSession = null;

  function createTokenClient(accessToken, signal) {
    const headers = { Authorization: `Bearer ${accessToken}` };
    return {
      sendRequest: (config) =>
        httpClient.sendRequest({ ...config, signal, headers: { ...config.headers, ...headers } }),
    };
  }

  async function runInSession(session, operation) {
    assertSessionOpen(session);
    try {
      return await operation().finally(() => assertSessionOpen(session));
    } catch (error) {
      if (error.code === 'account-inactive') await onSessionRevoked('inactive');
      throw error;
    }
  }

  async function readTokens(session) {
    const tokens = await runInSession(session, tokenStore.readTokens);
    if (tokens?.driverId === session.driverId) return tokens;
    await onSessionRevoked('expired');
    throw new ServiceError('session-ended', `No tokens are stored for driverId '${session.driverId}'`);
  }

  async function rotateTokens(session, refreshToken) {
    try {
      const tokens = await runInSession(session, () => postRefresh(httpClient, refreshToken));
      await runInSession(session, () => tokenStore.saveTokens(tokens));
    } catch (error) {
      if (error.status === 401) await onSessionRevoked('expired');
      throw error;
    }
  }

  async function replaceAccessToken(session, rejectedAccessToken) {
    const { accessToken, refreshToken } = await readTokens(session);
    if (accessToken === rejectedAccessToken) await session.rotateTokens(session, refreshToken);
  }

  function sendWithToken(session, accessToken, config) {
    const client = createTokenClient(accessToken, session.abortController.signal);
    return runInSession(session, () => client.sendRequest(config));
  }

  async function sendRequest(config) {
    const session = currentSession;
    const { accessToken } = await readTokens(session);
    try {
      return await sendWithToken(session, accessToken, config);
    } catch (error) {
      if (error.status !== 401) throw error;
    }
    await replaceAccessToken(session, accessToken);
    return sendWithToken(session, (await readTokens(session)).accessToken, config);
  }

  /** Revokes the auth session on the server. It outlives the closed session, so it stores no tokens. */
  async function revokeSession() {
    const tokens = await tokenStore.readTokens();
    if (!tokens) return;
    try {
      await postLogout(createTokenClient(tokens.accessToken));
    } catch (error) {
      if (error.status !== 401) throw error;
      const { accessToken } = await postRefresh(httpClient, tokens.refreshToken);
      await postLogout(createTokenClient(accessToken));
    }
  }

  return {
    sendRequest,
    getAccessToken: async () => (await readTokens(currentSession)).accessToken,
    replaceAccessToken: (rejectedAccessToken) => replaceAccessToken(currentSession, rejectedAccessToken),
    openSession(driverId) {
      currentSession = {
        driverId,
        abortController: new AbortController(),
        rotateTokens: shareConcurrentCalls(rotateTokens),
      };
    },
    closeSession: () => currentSession?.abortController.abort(),
    revokeSession,
  };
}
