import { createSerialExecutor } from '../core/concurrency.js';
import { logUnexpectedError } from '../core/errors.js';
import { createDerivedStore, createStore } from '../core/store.js';
import {
  buildMessageNotification,
  buildOfferNotification,
  buildTripAlertNotification,
  LOCATION_OFF_NOTIFICATION,
  OFFER_NOTIFICATION_ID,
  SHIFT_REMINDER_NOTIFICATION,
  STORAGE_ERROR_NOTIFICATION,
  TRIP_ALERT_NOTIFICATION_ID,
  UNSENT_UPDATES_NOTIFICATION,
} from './notificationContent.js';

const SHIFT_REMINDER_DELAY_MS = 12 * 60 * 60_000;

/** Posts and removes local notifications as the state changes. Tracking owns the persistent one. */
export function createNotifier({
  device: { notifications, appState },
  clock,
  driverState,
  alerts,
  syncStatus,
  trackingStatus,
}) {
  const runSerially = createSerialExecutor();
  const openOfferId = createDerivedStore([driverState], ({ offer }) =>
    offer?.status === 'offered' ? offer.offerId : null,
  );
  const activeOfferId = createDerivedStore([driverState], ({ activeTrip }) => activeTrip?.offerId);
  const latestAlert = createDerivedStore([alerts], (tripAlerts) => tripAlerts.at(-1));
  const shiftStartedAt = createDerivedStore([driverState], ({ shift }) => shift?.startedAt);
  const hasStorageError = createDerivedStore([syncStatus], (status) => status.hasStorageError);
  const isSharingLocation = createDerivedStore(
    [trackingStatus],
    ({ isTracking, isLocationOff }) => isTracking && !isLocationOff,
  );
  const lastAppState = createStore(appState.getState());
  const backlog = createDerivedStore(
    [driverState, syncStatus, lastAppState],
    ({ shift }, { isOffline, waitingCount }, state) => ({
      isEmpty: waitingCount === 0,
      // Off shift no background task runs, so only opening the app sends the rest.
      isStalled: shift === null && (isOffline || state === 'background'),
    }),
  );

  /** Native calls can finish out of order, and a cancellation must not overtake the post before it. */
  const runInOrder = (operation) => runSerially(operation).catch(logUnexpectedError);
  const showNotification = (notification) => runInOrder(() => notifications.showNotification(notification));
  const cancelNotification = (id) => runInOrder(() => notifications.cancelNotification(id));

  function showIfInBackground(notification) {
    if (appState.getState() !== 'active') showNotification(notification);
  }

  function updateOfferNotification() {
    if (openOfferId.getSnapshot())
      showIfInBackground(buildOfferNotification(driverState.getSnapshot().offer));
    else cancelNotification(OFFER_NOTIFICATION_ID);
  }

  function updateTripAlertNotification() {
    const alert = latestAlert.getSnapshot();
    if (alert) showIfInBackground(buildTripAlertNotification(alert));
    else cancelNotification(TRIP_ALERT_NOTIFICATION_ID);
  }

  /** After a lost response to Accept, the driver believes that the offer expired. */
  function announceActiveTrip() {
    const { activeTrip } = driverState.getSnapshot();
    if (!activeTrip) return;
    const { id: tripId, offerId } = activeTrip;
    showIfInBackground(buildTripAlertNotification({ type: 'confirmed', tripId, offerId }));
  }

  function updateUnsentNotification() {
    const { isEmpty, isStalled } = backlog.getSnapshot();
    if (isEmpty) cancelNotification(UNSENT_UPDATES_NOTIFICATION.id);
    else if (isStalled) showNotification(UNSENT_UPDATES_NOTIFICATION);
  }

  /** It stays after storage recovers, because the update that failed is still missing. */
  function announceStorageError() {
    if (hasStorageError.getSnapshot()) showIfInBackground(STORAGE_ERROR_NOTIFICATION);
  }

  /** GO OFFLINE is tapped in the foreground, so a stop in the background is never the driver's own. */
  function updateLocationOffNotification() {
    if (isSharingLocation.getSnapshot()) cancelNotification(LOCATION_OFF_NOTIFICATION.id);
    else showIfInBackground(LOCATION_OFF_NOTIFICATION);
  }

  function updateShiftReminder() {
    const startedAt = shiftStartedAt.getSnapshot();
    if (!startedAt) {
      cancelNotification(SHIFT_REMINDER_NOTIFICATION.id);
      return;
    }
    const delayMs = Date.parse(startedAt) + SHIFT_REMINDER_DELAY_MS - clock.getNowMs();
    if (delayMs > 0)
      runInOrder(() => notifications.scheduleNotification({ ...SHIFT_REMINDER_NOTIFICATION, delayMs }));
  }

  /** Called once storage is loaded, so that a restart does not announce a stored offer or alert again. */
  function watchState() {
    openOfferId.subscribe(updateOfferNotification);
    activeOfferId.subscribe(announceActiveTrip);
    latestAlert.subscribe(updateTripAlertNotification);
    backlog.subscribe(updateUnsentNotification);
    hasStorageError.subscribe(announceStorageError);
    isSharingLocation.subscribe(updateLocationOffNotification);
    shiftStartedAt.subscribe(updateShiftReminder);
    updateUnsentNotification();
    updateShiftReminder();
  }

  return {
    watchState,
    setAppState: lastAppState.setSnapshot,
    announceMessage: (message) => showIfInBackground(buildMessageNotification(message)),
  };
}
