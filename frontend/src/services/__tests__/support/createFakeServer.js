import { buildDriver, buildMessage, buildTrip, formatTimestamp } from './builders.js';
import { createFakeAccount } from './createFakeAccount.js';
import { createFakeApi } from './createFakeApi.js';
import { createFakeAuth } from './createFakeAuth.js';
import { createFakeHttp } from './createFakeHttp.js';
import { createFakeSockets } from './createFakeSockets.js';

const OFFER_TIMEOUT_MS = 60_000;

/**
 * An in-memory server for unit and screen tests, with the drivers 'maria' (`account`) and 'devon'
 * (`otherAccount`). Pass its `httpAdapter` and `createSocket` to createServices. It shows how the app
 * handles each answer; the acceptance tests show that the real server gives those answers.
 */
export function createFakeServer({ getNowMs = () => Date.now(), driver = buildDriver() } = {}) {
  const otherDriver = buildDriver({ id: 'D-2', username: 'devon', displayName: 'Devon Clarke' });
  const account = createFakeAccount({ driver, getNowMs });
  const otherAccount = createFakeAccount({ driver: otherDriver, getNowMs });
  const auth = createFakeAuth([account, otherAccount]);
  const handleRequest = createFakeApi(auth);
  let isServerReachable = true;
  const isReachable = () => isServerReachable;
  const sockets = createFakeSockets({ authenticateToken: auth.authenticateToken, isReachable });

  const getTimestamp = () => formatTimestamp(getNowMs());

  function offerTrip(fields = {}) {
    const tripNumber = account.trips.length + 1;
    const trip = buildTrip({
      id: `T-${tripNumber}`,
      offerId: `offer-${tripNumber}`,
      shiftId: account.getState().shift.id,
      offeredAt: getTimestamp(),
      offerExpiresAt: formatTimestamp(getNowMs() + OFFER_TIMEOUT_MS),
      ...fields,
    });
    account.applyChange(() => account.trips.push(trip));
    sockets.emitEvent(account, 'trip:offer', trip);
    return trip;
  }

  /** Changes the most recently offered trip, as dispatch would. */
  function updateTrip(fields) {
    account.applyChange(() => Object.assign(account.trips.at(-1), fields));
    sockets.emitEvent(account, 'trip:update', account.trips.at(-1));
  }

  function sendMessage(fields = {}) {
    const { id: tripId, offerId } = account.trips.at(-1);
    const message = buildMessage({ tripId, offerId, sentAt: getTimestamp(), ...fields });
    account.addRecord(account.messages, message);
    sockets.emitEvent(account, 'message:new', message);
    return message;
  }

  return {
    ...createFakeHttp({ handleRequest, isReachable }),
    ...sockets,
    account,
    otherAccount,
    expireAccessTokens: auth.expireAccessTokens,
    revokeSession: () => auth.revokeSession(account),
    hasSession: () => auth.hasSession(account),
    offerTrip,
    updateTrip,
    sendMessage,
    sendPing: () => sockets.emitEvent(account, 'manager:ping'),
    /** `status` is 'cancelled', 'unassigned', or 'expired' to withdraw an offer. */
    endTrip: (status, cancelReason = null) =>
      updateTrip({ status, cancelReason, endedBy: 'dispatch', endedAt: getTimestamp() }),
    deactivateDriver() {
      account.driver.status = 'deactivated';
      sockets.emitEvent(account, 'account:inactive');
    },
    setReachable(isNowReachable) {
      isServerReachable = isNowReachable;
      if (!isNowReachable) sockets.disconnectSockets();
    },
  };
}
