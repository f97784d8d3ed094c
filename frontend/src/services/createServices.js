import { io } from 'socket.io-client';
import { createHttpClient } from './api/createHttpClient.js';
import { createAccountService } from './auth/createAccountService.js';
import { createAuthService } from './auth/createAuthService.js';
import { createSessionClient } from './auth/createSessionClient.js';
import { createSessionData } from './auth/createSessionData.js';
import { createTokenStore } from './auth/createTokenStore.js';
import { createLifecycle } from './createLifecycle.js';
import { createNotificationTaps } from './notifications/createNotificationTaps.js';
import { createNotifier } from './notifications/createNotifier.js';
import { createQueueRetention } from './queue/createQueueRetention.js';
import { createUploadQueue } from './queue/createUploadQueue.js';
import { createWriteQueue } from './queue/createWriteQueue.js';
import { createMessageService } from './realtime/createMessageService.js';
import { createRealtimeConnection } from './realtime/createRealtimeConnection.js';
import { createDriverState } from './state/createDriverState.js';
import { createOfferExpiry } from './state/createOfferExpiry.js';
import { createServerState } from './state/createServerState.js';
import { createQueryStorage } from './storage/createQueryStorage.js';
import { createStorage } from './storage/createStorage.js';
import { createClock } from './sync/createClock.js';
import { createConnectivity } from './sync/createConnectivity.js';
import { createPendingUpdates } from './sync/createPendingUpdates.js';
import { createSyncCycle } from './sync/createSyncCycle.js';
import { createFixRecorder } from './tracking/createFixRecorder.js';
import { createHeartbeat } from './tracking/createHeartbeat.js';
import { createPermissionService } from './tracking/createPermissionService.js';
import { createTrackingService } from './tracking/createTrackingService.js';
import { createHistoryService } from './trips/createHistoryService.js';
import { createLinkService } from './trips/createLinkService.js';
import { createShiftService } from './trips/createShiftService.js';
import { createTripService } from './trips/createTripService.js';

/**
 * Builds everything that the screens and the background location task share. Nothing is read or sent
 * before `start()`. `httpAdapter` (an axios adapter) and `createSocket` replace the network transports.
 */
export function createServices({ apiUrl, device, httpAdapter, createSocket = io }) {
  const { appState, createUuid, files } = device;
  // The only two calls from a service to one that is created after it.
  const onSessionRevoked = (reason) => auth.endSession(reason);
  const onIncomingMessage = (message) => notifier.announceMessage(message);

  // Storage and transport
  const storage = createStorage(device.storage);
  const queryStorage = createQueryStorage({ storage });
  const { queryClient } = queryStorage;
  const tokenStore = createTokenStore(device.secureStore);
  const clock = createClock({ deviceClock: device.clock, storage });
  const connectivity = createConnectivity({ clock });
  const httpClient = createHttpClient({ apiUrl, httpAdapter, clock, connectivity });
  const sessionClient = createSessionClient({ httpClient, tokenStore, onSessionRevoked });
  const realtime = createRealtimeConnection({ apiUrl, createSocket, clock, connectivity, sessionClient });

  // State and queues
  const serverState = createServerState({ storage, clock, sessionClient });
  const writeQueue = createWriteQueue({ storage, clock, sessionClient, serverState, queryStorage });
  const uploadQueue = createUploadQueue({ storage, clock, sessionClient, files });
  const offerExpiry = createOfferExpiry({ clock, serverState, writeQueue });
  const driverState = createDriverState({ serverState, writeQueue, offerExpiry });
  const messages = createMessageService({
    storage,
    clock,
    sessionClient,
    queryStorage,
    realtime,
    writeQueue,
    driverState,
    createUuid,
    onIncomingMessage,
    onSessionRevoked,
  });
  const queues = [writeQueue, messages.queue, uploadQueue];
  const queueRetention = createQueueRetention({ storage, clock, files });
  const pendingUpdates = createPendingUpdates({ queues, connectivity, storage });

  // Tracking
  const permissions = createPermissionService(device);
  const fixRecorder = createFixRecorder({ storage, clock, writeQueue, driverState, createUuid });
  const tracking = createTrackingService({ device, storage, clock, driverState, permissions, fixRecorder });
  const heartbeat = createHeartbeat({
    clock,
    sessionClient,
    serverState,
    driverState,
    permissions,
    tracking,
    realtime,
    createUuid,
  });

  // The driver's actions
  const trips = createTripService({
    device,
    clock,
    sessionClient,
    writeQueue,
    uploadQueue,
    serverState,
    driverState,
    offerExpiry,
    tracking,
  });
  const shifts = createShiftService({
    clock,
    writeQueue,
    serverState,
    driverState,
    permissions,
    tracking,
    trips,
    createUuid,
  });
  const history = createHistoryService({ sessionClient, queryClient, serverState });
  const links = createLinkService({ device, storage });
  const account = createAccountService({ sessionClient, queryStorage, writeQueue, createUuid });
  const sessionData = createSessionData({
    storage,
    queryStorage,
    queues,
    serverState,
    offerExpiry,
    account,
    messages,
    fixRecorder,
    tracking,
  });
  const auth = createAuthService({
    storage,
    tokenStore,
    httpClient,
    sessionClient,
    sessionData,
    tracking,
    shifts,
    queueRetention,
  });

  // Background work
  const notifier = createNotifier({
    device,
    clock,
    driverState,
    alerts: serverState.alerts,
    syncStatus: pendingUpdates.status,
    trackingStatus: tracking.store,
  });
  const notificationTaps = createNotificationTaps();
  const syncCycle = createSyncCycle({
    appState,
    httpClient,
    connectivity,
    queryClient,
    auth,
    writeQueue,
    uploadQueue,
    serverState,
    offerExpiry,
    heartbeat,
    realtime,
    messages,
  });
  const lifecycle = createLifecycle({
    device,
    clock,
    connectivity,
    sessionClient,
    auth,
    account,
    queueRetention,
    permissions,
    tracking,
    serverState,
    realtime,
    messages,
    links,
    notifier,
    notificationTaps,
    syncCycle,
  });

  return {
    start: lifecycle.startServices,
    stop: lifecycle.stopServices,
    platform: device.platform,
    haptics: device.haptics,
    queryClient,
    clock,
    connectivity,
    driverState,
    auth,
    account,
    permissions,
    shifts,
    trips,
    history,
    messages,
    links,
    notifications: { addOpenListener: notificationTaps.addOpenListener },
    sync: { ...pendingUpdates, refresh: syncCycle.refreshServerData, runSyncCycle: lifecycle.runSyncCycle },
    tracking: {
      store: tracking.store,
      lastPosition: tracking.lastPosition,
      dismissResumeNotice: tracking.dismissResumeNotice,
      handleLocationSamples: lifecycle.handleLocationSamples,
    },
  };
}
