import { fetchDriverState } from '../api/accountApi.js';
import { createRefresher } from '../core/createRefresher.js';
import { createDerivedStore } from '../core/store.js';
import { createPersistedStore } from '../storage/createPersistedStore.js';
import { STORAGE_KEYS } from '../storage/storageKeys.js';
import { addTripAlert, detectTripAlert } from './tripAlerts.js';

const EMPTY_DOCUMENT = {
  stateVersion: -1,
  serverTime: null,
  shift: null,
  offer: null,
  activeTrip: null,
  lastEndedTrip: null,
  scheduledTrips: [],
};

/**
 * The newest DriverState document from the server, without queued writes. Alerts share its storage
 * key, so a restart cannot keep a trip change and lose its alert.
 */
export function createServerState({ storage, clock, sessionClient }) {
  const record = createPersistedStore({
    storage,
    key: STORAGE_KEYS.serverState,
    initialValue: { document: EMPTY_DOCUMENT, alerts: [] },
  });
  const refresher = createRefresher({
    clock,
    fetchResource: async () => saveDocument(await fetchDriverState(sessionClient)),
  });

  function saveDocument(document) {
    return record.updateValue((current) => {
      // Responses arrive in any order, and an older one would undo a milestone on screen.
      if (document.stateVersion < current.document.stateVersion) return current;
      const alert = detectTripAlert(current.document, document);
      return { document, alerts: alert ? addTripAlert(current.alerts, alert) : current.alerts };
    });
  }

  /** Takes a location, heartbeat or presence response, whose version reveals a lost socket event. */
  async function refreshIfOutdated({ stateVersion }) {
    if (stateVersion > record.getSnapshot().document.stateVersion) await refresher.requestRefresh();
  }

  function dismissAlert(alertId) {
    return record.updateValue(({ document, alerts }) => ({
      document,
      alerts: alerts.filter((alert) => alert.id !== alertId),
    }));
  }

  return {
    document: createDerivedStore([record], ({ document }) => document),
    alerts: createDerivedStore([record], ({ alerts }) => alerts),
    hasOpenShift: (shiftId) => record.getSnapshot().document.shift?.id === shiftId,
    loadDocument: record.loadValue,
    clearDocument: record.clearValue,
    saveDocument,
    dismissAlert,
    refreshIfOutdated,
    requestRefresh: refresher.requestRefresh,
    refreshIfDue: refresher.refreshIfDue,
  };
}
