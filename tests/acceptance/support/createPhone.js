import { getAdapter } from 'axios';
import { Platform } from 'react-native';
import { io } from 'socket.io-client';

import { createFakeDevice } from '../../../dev/fakes/createFakeDevice.js';
import { createServices } from '../../../frontend/src/services/createServices.js';
import { startTcpProxy } from './tcpProxy.js';
import { waitUntil } from './waitUntil.js';

/**
 * The app's services on a fake device. HTTP and the socket reach `apiUrl` through a proxy each, so that a
 * test can block either. `deviceOptions` are those of createFakeDevice.
 */
export async function createPhone(apiUrl, deviceOptions) {
  const httpProxy = await startTcpProxy(apiUrl);
  const socketProxy = await startTcpProxy(apiUrl);
  let pendingRequestCount = 0;
  let socket = null;
  let position = {};

  function httpAdapter(config) {
    pendingRequestCount += 1;
    const sendRequest = getAdapter('fetch', config);
    return sendRequest(config).finally(() => {
      pendingRequestCount -= 1;
    });
  }

  function createSocket(_url, options) {
    socket = io(socketProxy.url, options);
    return socket;
  }

  const device = createFakeDevice({ platform: Platform.OS, ...deviceOptions });
  const services = createServices({ apiUrl: httpProxy.url, device, httpAdapter, createSocket });
  device.location.defineTask(services.tracking.handleLocationSamples);

  function waitForNetworkIdle() {
    return waitUntil(() => {
      if (pendingRequestCount > 0) throw new Error(`pendingRequestCount is still ${pendingRequestCount}`);
      if (socket?.active && !socket.connected) throw new Error('The socket handshake has not finished');
    });
  }

  return {
    device,
    services,
    waitForNetworkIdle,
    getSyncStatus: services.sync.status.getSnapshot,

    setPosition({ lat, lng }) {
      position = { lat, lng };
    },
    emitSample: () => device.location.emitSample(position),

    async setAirplaneMode(isEnabled) {
      await waitForNetworkIdle();
      httpProxy.setBlocked(isEnabled);
      socketProxy.setBlocked(isEnabled);
      device.network.setConnected(!isEnabled);
    },

    async blockSocket() {
      await waitForNetworkIdle();
      socketProxy.setBlocked(true);
      await waitUntil(() => expect(socket.connected).toBe(false));
    },
    unblockSocket: () => socketProxy.setBlocked(false),

    async stop() {
      services.stop();
      await Promise.all([httpProxy.stop(), socketProxy.stop()]);
    },
  };
}
