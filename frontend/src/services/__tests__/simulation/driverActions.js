import { isWaitOpen } from '../../../utils/tripRules.js';
import { PASSWORD } from '../support/builders.js';
import { getCachedDriver } from '../support/createHarness.js';

const NEXT_EVENT_TYPES = { en_route_pickup: 'arrived', arrived: 'on_board', on_board: 'completed' };

function recordEvent({ services, state, writeLog }, type, details) {
  if (!state.activeTrip) return undefined;
  const result = services.trips.recordEvent(state.activeTrip, type, details);
  return writeLog.trackWrite('milestones', details?.reason ?? type, result);
}

function advanceStage(context) {
  const type = NEXT_EVENT_TYPES[context.state.activeTrip.status];
  if (type !== 'completed') return recordEvent(context, type);
  const fileContent = `signed at ${context.services.clock.getTimestamp()}`;
  const signatureUri = `data:image/png;base64,${btoa(fileContent)}`;
  const result = recordEvent(context, type, { signatureStatus: 'signed', signatureUri });
  return context.writeLog.trackSignature(fileContent, result);
}

function goOnline({ services, state, writeLog }) {
  const result = services.shifts.goOnline();
  return state.shift ? result : writeLog.trackWrite('milestones', 'shift_start', result);
}

/** What the signed-in driver can do. An action whose control is not on screen does nothing. */
const DRIVER_ACTIONS = {
  doNothing() {},
  /** The most frequent action, so that schedules get through whole trips. */
  pressMainButton(context) {
    const { services, state } = context;
    if (!services.tracking.store.getSnapshot().isTracking) return goOnline(context);
    if (state.activeTrip) return advanceStage(context);
    return state.offer?.status === 'offered' && services.trips.acceptOffer(state.offer);
  },
  goOffline: ({ services, state, writeLog }) =>
    state.shift && writeLog.trackWrite('milestones', 'shift_end', services.shifts.goOffline()),
  declineOffer({ services, state: { offer }, writeLog }) {
    if (offer?.status !== 'offered') return offer && services.trips.dismissOffer(offer);
    return writeLog.trackWrite(
      'milestones',
      'pickup_too_far',
      services.trips.declineOffer(offer, 'pickup_too_far'),
    );
  },
  toggleWait: (context) =>
    recordEvent(context, isWaitOpen(context.state.activeTrip?.events ?? []) ? 'wait_stop' : 'wait_start'),
  recordNoShow: (context) => recordEvent(context, 'no_show'),
  handBackTrip: (context) => recordEvent(context, 'unassigned', { reason: 'vehicle_fault' }),
  cancelTrip: (context) => recordEvent(context, 'cancelled', { reason: 'passenger_unwell' }),
  sendMessage({ services, state, writeLog }) {
    const trip = state.activeTrip ?? state.lastEndedTrip;
    if (!trip) return undefined;
    const message = { tripId: trip.id, offerId: trip.offerId, channel: 'dispatch', body: 'Running late' };
    return writeLog.trackWrite('messages', message.body, services.messages.sendMessage(message));
  },
  signOut: ({ services }) => services.auth.signOut(),
};

/** While signed out, two of the actions sign in a second driver, who does nothing but sign out again. */
export function runDriverAction(actionName, { services, writeLog }) {
  if (services.auth.store.getSnapshot().status === 'signedOut') {
    const username = ['signOut', 'doNothing'].includes(actionName) ? 'devon' : 'maria';
    return services.auth.signIn({ username, password: PASSWORD });
  }
  if (getCachedDriver(services).username === 'devon') return services.auth.signOut();
  return DRIVER_ACTIONS[actionName]({ services, writeLog, state: services.driverState.getSnapshot() });
}
