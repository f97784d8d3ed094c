import { PASSWORD } from './builders.js';
import { FakeApiError } from './createFakeAccount.js';

/** One auth session per driver. A token is `<driverId>:<session number>:<generation>`. */
export function createFakeAuth(accounts) {
  const sessionsByAccount = new Map();
  let sessionCount = 0;
  let accessGeneration = 0;

  const revokeSession = (account) => sessionsByAccount.delete(account);

  function assertActive({ driver }) {
    if (driver.status !== 'active') throw new FakeApiError(403, 'account-inactive');
  }

  function issueTokens(account) {
    const { sessionNumber, refreshGeneration } = sessionsByAccount.get(account);
    const driverId = account.driver.id;
    return {
      accessToken: `${driverId}:${sessionNumber}:${accessGeneration}`,
      refreshToken: `${driverId}:${sessionNumber}:${refreshGeneration}:refresh`,
      driverId,
    };
  }

  function verifyToken(token) {
    const [driverId, sessionNumber, generation] = token.split(':');
    const account = accounts.find(({ driver }) => driver.id === driverId);
    assertActive(account);
    const session = sessionsByAccount.get(account);
    if (session?.sessionNumber !== Number(sessionNumber)) throw new FakeApiError(401, 'invalid-token');
    return { account, session, generation: Number(generation) };
  }

  function authenticateToken(accessToken) {
    const { account, generation } = verifyToken(accessToken);
    if (generation !== accessGeneration) throw new FakeApiError(401, 'invalid-token');
    return account;
  }

  function logIn({ username, password }) {
    const account = accounts.find(({ driver }) => driver.username === username.toLowerCase());
    if (!account || password !== PASSWORD) throw new FakeApiError(401, 'invalid-credentials');
    assertActive(account);
    sessionCount += 1;
    sessionsByAccount.set(account, { sessionNumber: sessionCount, refreshGeneration: 0 });
    return issueTokens(account);
  }

  /** The previous generation returns the current one. An older one revokes the session. */
  function refreshTokens({ refreshToken }) {
    const { account, session, generation } = verifyToken(refreshToken);
    if (generation < session.refreshGeneration - 1) {
      revokeSession(account);
      throw new FakeApiError(401, 'invalid-token');
    }
    session.refreshGeneration = generation + 1;
    return issueTokens(account);
  }

  return {
    authenticateToken,
    logIn,
    refreshTokens,
    revokeSession,
    hasSession: (account) => sessionsByAccount.has(account),
    expireAccessTokens() {
      accessGeneration += 1;
    },
  };
}
