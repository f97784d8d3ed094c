import { FakeApiError } from './createFakeAccount.js';
import { getFixRejectionCode } from './fakeFixRules.js';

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
    const nowMs = Date.parse(account.getState().serverTime);
    const getCode = (fix) => getFixRejectionCode(fix, account, nowMs);
    const acceptedFixes = body.fixes.filter((fix) => getCode(fix) === null);
    const rejectedFixes = body.fixes.filter(getCode).map((fix) => ({ id: fix.id, code: getCode(fix) }));
    acceptedFixes.forEach((fix) => account.addRecord(account.fixes, fix));
    return { acceptedCount: acceptedFixes.length, rejectedFixes, ...getVersionFields(account) };
  },
  'POST /heartbeat': (account, { body }) => {
    account.addRecord(account.heartbeats, body);
    return getVersionFields(account);
  },
};

/** Returns the function that answers each request to the fake server. */
export function createFakeApi({ authenticateToken, logIn, refreshTokens, revokeSession }) {
  const driverRoutes = {
    ...DRIVER_ROUTES,
    'POST /auth/logout': (account) => {
      revokeSession(account);
      return '';
    },
  };
  const publicRoutes = {
    'GET /health': () => ({ status: 'ok' }),
    'POST /auth/login': logIn,
    'POST /auth/refresh': refreshTokens,
    'POST /auth/password-reset': () => '',
    'POST /auth/password-reset/confirm': () => '',
  };

  return function handleRequest(request) {
    const { route, body, accessToken } = request;
    try {
      const data =
        route in publicRoutes
          ? publicRoutes[route](body)
          : driverRoutes[route](authenticateToken(accessToken), request);
      return { status: data === '' ? 204 : 200, data };
    } catch (error) {
      if (!(error instanceof FakeApiError)) throw error;
      return { status: error.status, data: { code: error.code, message: error.message } };
    }
  };
}
