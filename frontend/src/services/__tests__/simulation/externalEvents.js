import { buildPosition, START_TIME_MS } from '../support/builders.js';

const SPEED_MPS = 60;

/** Delivers also while the task is stopped, as the platforms do with deferred samples. */
function deliverSamples({ device, nowMs }, agesMs) {
  const samples = agesMs.map((ageMs) => {
    const timestampMs = nowMs - ageMs;
    return { timestampMs, ...buildPosition(((timestampMs - START_TIME_MS) / 1_000) * SPEED_MPS) };
  });
  device.location.deliverSamples(samples);
}

function setNetworkConnected({ device, server }, isConnected) {
  server.setReachable(isConnected);
  device.network.setConnected(isConnected);
}

/** What dispatch, the server, the network and the operating system do while the driver acts. */
export const EXTERNAL_EVENTS = {
  runSyncCycle: ({ appProcess }) => appProcess.services.sync.runSyncCycle(),
  deliverSample: (context) => deliverSamples(context, [0]),
  deliverDeferredSamples: (context) => deliverSamples(context, [500, 9_500, 40_500]),
  offerTrip({ server }) {
    const { shift, offer, activeTrip } = server.account.getState();
    if (shift && !offer && !activeTrip) {
      server.offerTrip({ requiresWait: true, requiresSignature: true, noShowWaitMinutes: 0 });
    }
  },
  changeTrip({ server, nowMs }) {
    if (server.account.getState().activeTrip) server.updateTrip({ notes: `Changed at ${nowMs}` });
  },
  withdrawTrip({ server }) {
    const { offer, activeTrip } = server.account.getState();
    if (offer || activeTrip) server.endTrip(offer ? 'expired' : 'cancelled');
  },
  endShift({ server: { account } }) {
    const { shift, activeTrip, serverTime } = account.getState();
    if (shift && !activeTrip) {
      account.endShift({ id: crypto.randomUUID(), endedAt: serverTime, dispatchShiftId: shift.id }, shift.id);
    }
  },
  sendMessage({ server }) {
    if (server.account.getState().activeTrip) server.sendMessage();
  },
  expireAccessTokens: ({ server }) => server.expireAccessTokens(),
  revokeSession: ({ server }) => server.revokeSession(),
  disconnectSockets: ({ server }) => server.disconnectSockets(),
  disconnectNetwork: (context) => setNetworkConnected(context, false),
  /** The phone still reports a connection. */
  dropAllTraffic: ({ server }) => server.setReachable(false),
  connectNetwork: (context) => setNetworkConnected(context, true),
  toggleAppState: ({ device: { appState } }) =>
    appState.setState(appState.getState() === 'active' ? 'background' : 'active'),
  forceStopApp({ appProcess, device }) {
    appProcess.killProcess();
    device.location.stopUpdates();
    device.notifications.hideShiftNotification();
  },
};
