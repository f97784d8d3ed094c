import { PASSWORD } from './builders.js';
import { FakeApiError } from './createFakeAccount.js';

const DEFAULT_PAGE_SIZE = 50;

function buildPage(items, { cursor, limit = DEFAULT_PAGE_SIZE }) {
  const endIndex = Number(cursor ?? 0) + limit;
  return {
    items: items.slice(endIndex - limit, endIndex),
    nextCursor: endIndex < items.length ? String(endIndex) : null,
  };
}

function getVersionFields(account) {
  const { stateVersion, serverTime } = account.getState();
  return { stateVersion, serverTime };
}

const DRIVER_ROUTES = {
  'POST /auth/logout': () => '',
  'POST /me/password': () => '',
  'GET /me': (account) => account.driver,
  'GET /me/state': (account) => account.getState(),
  'POST /me/deletion-request': (account) =>
    Object.assign(account.driver, { deletionRequestedAt: account.getState().serverTime }),
  'POST /shifts': (account, { body }) => account.startShift(body),
  'POST /shifts/{id}/end': (account, { body, resourceId }) => account.endShift(body, resourceId),
  'GET /shifts': (account, { params }) =>
    buildPage(account.shifts.map(account.describeShift).reverse(), params),
  'GET /shifts/{id}/trips': (account, { resourceId, params }) =>
    buildPage(
      account.trips.filter((trip) => trip.shiftId === resourceId),
      params,
    ),
  'GET /trips/{id}': (account, { params }) => account.findTrip(params.offerId),
  'GET /trips/{id}/messages': (account, { params }) =>
    buildPage(
      account.messages.filter((message) => message.offerId === params.offerId),
      params,
    ),
  'POST /trips/{id}/accept': (account, { body }) => account.acceptOffer(body),
  'POST /trips/{id}/decline': (account, { body }) => account.declineOffer(body),
  'POST /trips/{id}/events': (account, { body }) => account.recordEvent(body),
  'POST /trips/{id}/signature': (account, { body }) => {
    account.addRecord(account.signatures, body);
    return '';
  },
  'POST /locations': (account, { body }) => {
    const hasShift = (fix) => account.shifts.some(({ id }) => id === fix.shiftId);
    const acceptedFixes = body.fixes.filter(hasShift);
    const rejectedFixes = body.fixes
      .filter((fix) => !hasShift(fix))
      .map(({ id }) => ({ id, code: 'unknown-shift' }));
    acceptedFixes.forEach((fix) => account.addRecord(account.fixes, fix));
    return { acceptedCount: acceptedFixes.length, rejectedFixes, ...getVersionFields(account) };
  },
  'POST /heartbeat': (account, { body }) => {
    account.addRecord(account.heartbeats, body);
    return getVersionFields(account);
  },
};

/** The fake server's routes and tokens. A token is `<driverId>:<generation>`. */
export function createFakeApi(accounts) {
  let tokenGeneration = 0;

  function issueTokens({ driver }) {
    if (driver.status !== 'active') throw new FakeApiError(403, 'account-inactive');
    const accessToken = `${driver.id}:${tokenGeneration}`;
    return { accessToken, refreshToken: `${accessToken}:refresh`, driverId: driver.id };
  }

  const findAccount = (token) => accounts.find(({ driver }) => token.startsWith(`${driver.id}:`));

  function authenticateToken(accessToken) {
    const account = findAccount(accessToken);
    if (issueTokens(account).accessToken !== accessToken) throw new FakeApiError(401, 'invalid-token');
    return account;
  }

  function logIn({ username, password }) {
    const account = accounts.find(({ driver }) => driver.username === username.toLowerCase());
    if (!account || password !== PASSWORD) throw new FakeApiError(401, 'invalid-credentials');
    return issueTokens(account);
  }

  const publicRoutes = {
    'GET /health': () => ({ status: 'ok' }),
    'POST /auth/login': logIn,
    'POST /auth/refresh': ({ refreshToken }) => issueTokens(findAccount(refreshToken)),
    'POST /auth/password-reset': () => '',
    'POST /auth/password-reset/confirm': () => '',
  };

  function handleRequest(request) {
    const { route, body, accessToken } = request;
    try {
      const data =
        route in publicRoutes
          ? publicRoutes[route](body)
          : DRIVER_ROUTES[route](authenticateToken(accessToken), request);
      return { status: 200, data };
    } catch (error) {
      if (!(error instanceof FakeApiError)) throw error;
      return { status: error.status, data: { code: error.code, message: error.message } };
    }
  }

  return {
    handleRequest,
    authenticateToken,
    expireAccessTokens() {
      tokenGeneration += 1;
    },
  };
}
