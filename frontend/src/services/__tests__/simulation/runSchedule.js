import { createFakeDevice } from '../../../../../dev/fakes/createFakeDevice.js';
import { MAX_RETRY_DELAY_MS } from '../../core/deadline.js';
import { ServiceError } from '../../core/errors.js';
import { formatTimestamp, PASSWORD, START_TIME_MS } from '../support/builders.js';
import { createFakeServer } from '../support/createFakeServer.js';
import { getCachedDriver, waitForIdle } from '../support/createHarness.js';
import { createFaultInjector } from './createFaultInjector.js';
import { createScreenLog } from './createScreenLog.js';
import { createWriteLog } from './createWriteLog.js';
import { runDriverAction } from './driverActions.js';
import { EXTERNAL_EVENTS } from './externalEvents.js';
import { startAppProcess } from './startAppProcess.js';

async function waitForMicrotasks(count) {
  for (let index = 0; index < count; index += 1) await Promise.resolve();
}

function listReachedStates({ account }, faults) {
  const eventTypes = account.trips.flatMap((trip) => trip.events.map(({ type }) => type));
  return [...new Set([...faults.injectedTypes, ...eventTypes])];
}

/** Runs `steps` on the real services, lets them recover without faults, and returns what was observed. */
export async function runSchedule(steps) {
  let nowMs = START_TIME_MS;
  const getTimestamp = () => formatTimestamp(nowMs);
  const device = createFakeDevice({ getBaseTimeMs: () => nowMs });
  const server = createFakeServer({ getNowMs: () => nowMs });
  const faults = createFaultInjector();
  let appProcess = null;
  const isSignedIn = () => appProcess.services.auth.isSignedIn();
  const writeLog = createWriteLog({ device, server, getTimestamp, isSignedIn });
  const screenLog = createScreenLog({ device, getTimestamp });
  const unexpectedErrors = [];

  const getAuthStatus = () => appProcess.services.auth.store.getSnapshot().status;

  /** A fault can also hit the start-up that follows another. */
  async function waitUntilRunning() {
    await waitForIdle();
    while (!appProcess?.isAlive() || getAuthStatus() === 'loading') {
      if (!appProcess?.isAlive()) {
        appProcess = startAppProcess({ device, server, faults });
        screenLog.watchServices(appProcess.services);
      }
      appProcess.services.sync.runSyncCycle();
      await waitForIdle();
    }
    screenLog.recordIdleState(appProcess.services);
  }

  async function startDriverAction(actionName) {
    try {
      await runDriverAction(actionName, { services: appProcess.services, writeLog });
    } catch (error) {
      if (!(error instanceof ServiceError)) unexpectedErrors.push(error);
    }
  }

  async function runStep({ elapsedMs, fault, driverAction, eventDelayMicrotaskCount, externalEvent }) {
    nowMs += elapsedMs;
    if (fault) faults.armFault(fault);
    startDriverAction(driverAction);
    faults.advanceSteps(1);
    await waitForMicrotasks(eventDelayMicrotaskCount);
    EXTERNAL_EVENTS[externalEvent]({ appProcess, device, server, nowMs });
    await waitUntilRunning();
  }

  async function reconnectAfterBackoff() {
    await runStep({ elapsedMs: 0, driverAction: 'doNothing', externalEvent: 'connectNetwork' });
    await runStep({
      elapsedMs: MAX_RETRY_DELAY_MS,
      driverAction: 'doNothing',
      externalEvent: 'runSyncCycle',
    });
  }

  async function drainQueues() {
    faults.clearFaults();
    server.setReachable(true);
    await waitUntilRunning();
    const { auth, messages, sync } = appProcess.services;
    await sync.refresh();
    await waitForIdle();
    if (getCachedDriver(appProcess.services)?.username !== 'maria') {
      await auth.signOut();
      await auth.signIn({ username: 'maria', password: PASSWORD });
    }
    // The first cycle can end in an ack timeout or a token refresh.
    await reconnectAfterBackoff();
    await reconnectAfterBackoff();
    for (const message of messages.unsentMessages.getSnapshot().filter(({ state }) => state === 'failed')) {
      writeLog.trackMessageRetry(message);
      await messages.retryMessage(message.id);
    }
    await reconnectAfterBackoff();
  }

  await waitUntilRunning();
  for (const step of steps) await runStep(step);
  await drainQueues();
  appProcess.killProcess();
  if (unexpectedErrors.length > 0) throw unexpectedErrors[0];

  return {
    recordedWrites: writeLog.getRecordedWrites(),
    appliedWrites: await writeLog.getAppliedWrites(),
    unsentUpdates: appProcess.services.sync.pendingUpdates.getSnapshot(),
    stageRegressions: screenLog.stageRegressions,
    fixesOutsideShifts: writeLog.getStoredFixes().filter((fix) => !screenLog.isDuringShift(fix)),
    notificationMismatches: screenLog.getNotificationMismatches(),
    reachedStates: listReachedStates(server, faults),
  };
}
