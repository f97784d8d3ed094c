import { setImmediate } from 'node:timers';
import { createFakeDevice } from '../../../../../dev/fakes/createFakeDevice.js';
import { createServices } from '../../createServices.js';
import { QUERY_KEYS } from '../../storage/queryKeys.js';
import { PASSWORD, START_TIME_MS } from './builders.js';
import { createFakeServer } from './createFakeServer.js';

/** The fakes do no I/O, so all work that can finish has finished after one turn of the event loop. */
export const waitForIdle = () => new Promise((resolve) => setImmediate(resolve));

export const getCachedDriver = ({ queryClient }) => queryClient.getQueryData(QUERY_KEYS.driver);

/**
 * The real services on a fake phone and a fake server that share one manually advanced clock.
 * `deviceOptions` are those of createFakeDevice. Each method resolves when the services are idle.
 */
export function createHarness(deviceOptions = {}) {
  let nowMs = START_TIME_MS;
  const getNowMs = () => nowMs;
  const device = createFakeDevice({ ...deviceOptions, getBaseTimeMs: getNowMs });
  const server = createFakeServer({ getNowMs });
  let services = null;

  const getState = () => services.driverState.getSnapshot();

  async function runAction(action) {
    await action(services);
    await waitForIdle();
  }

  /** Starts the app, or starts it again on the same storage. */
  function startApp() {
    services?.stop();
    const { httpAdapter, createSocket } = server;
    services = createServices({ apiUrl: 'http://localhost', device, httpAdapter, createSocket });
    device.location.defineTask(services.tracking.handleLocationSamples);
    return runAction(services.start);
  }

  /** Moves the clock and fires no timer, as time passes for an Android app in the background. */
  function advanceClock(durationMs) {
    nowMs += durationMs;
  }

  /** Moves the clock, then runs the sync cycle that the interval would. */
  function advanceTime(durationMs) {
    advanceClock(durationMs);
    return runAction(services.sync.runSyncCycle);
  }

  const emitSamples = (samples) => runAction(() => device.location.emitSamples(samples));

  /** Delivers each sample on its own, at its timestamp. */
  async function emitSampleSequence(samples) {
    for (const sample of samples) {
      nowMs = sample.timestampMs;
      await emitSamples([sample]);
    }
  }

  function setNetworkConnected(isConnected) {
    server.setReachable(isConnected);
    return runAction(() => device.network.setConnected(isConnected));
  }

  function getThreadIds() {
    const { id: tripId, offerId } = server.account.trips.at(-1);
    return { tripId, offerId };
  }

  return {
    device,
    server,
    get services() {
      return services;
    },
    getNowMs,
    getState,
    getThreadIds,
    getDriver: () => getCachedDriver(services),
    getAuth: () => services.auth.store.getSnapshot(),
    getTracking: () => services.tracking.store.getSnapshot(),
    getSyncStatus: () => services.sync.status.getSnapshot(),
    getPendingUpdates: () => services.sync.pendingUpdates.getSnapshot(),
    getAlerts: () => services.trips.alerts.getSnapshot(),
    runAction,
    startApp,
    advanceClock,
    advanceTime,
    emitSamples,
    emitSample: (sample = {}) => emitSamples([sample]),
    emitSampleSequence,
    setNetworkConnected,
    setAppState: (appState) => runAction(() => device.appState.setState(appState)),
    offerTrip: (fields) => runAction(() => server.offerTrip(fields)),
    signIn: (username = 'maria') => runAction(({ auth }) => auth.signIn({ username, password: PASSWORD })),
    signOut: () => runAction(({ auth }) => auth.signOut()),
    goOnline: () => runAction(({ shifts }) => shifts.goOnline()),
    goOffline: () => runAction(({ shifts }) => shifts.goOffline()),
    acceptOffer: () => runAction(({ trips }) => trips.acceptOffer(getState().offer)),
    declineOffer: (reason) => runAction(({ trips }) => trips.declineOffer(getState().offer, reason)),
    recordEvent: (type, details) =>
      runAction(({ trips }) => trips.recordEvent(getState().activeTrip, type, details)),
    sendMessage: (body, channel = 'dispatch') =>
      runAction(({ messages }) => messages.sendMessage({ ...getThreadIds(), channel, body })),
  };
}
