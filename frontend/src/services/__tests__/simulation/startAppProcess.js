import { createServices } from '../../createServices.js';
import { emitFaultyEvent, sendFaultyRequest } from './faultyTransports.js';

const STORAGE_METHODS = ['getItem', 'setItem', 'removeItem', 'getAllKeys', 'multiGet', 'multiRemove'];
const FILE_METHODS = ['saveFile', 'hasFile', 'getFormDataPart', 'deleteFile'];
const LOCATION_METHODS = ['startUpdates', 'stopUpdates'];
const NOTIFICATION_METHODS = [
  'showShiftNotification',
  'hideShiftNotification',
  'showNotification',
  'scheduleNotification',
  'cancelNotification',
];
const CLOSED_SOCKET = { io: { on() {} }, on() {}, off() {}, disconnect() {} };

const waitForever = () => new Promise(() => {});

function wrapMethods(adapter, methodNames, runCall) {
  const methods = methodNames.map((name) => [
    name,
    (...parameters) => runCall(() => adapter[name](...parameters)),
  ]);
  return { ...adapter, ...Object.fromEntries(methods) };
}

/**
 * Starts the real services as a process that a 'process' fault can kill before or after any call to the
 * phone or the network. From then on none of its calls runs or returns.
 */
export function startAppProcess({ device, server, faults }) {
  let isAlive = true;

  function killProcess() {
    isAlive = false;
    services.stop();
  }

  function checkAlive() {
    if (isAlive && faults.takeFault('process')) killProcess();
    return isAlive;
  }

  async function runCall(call) {
    if (!checkAlive()) await waitForever();
    try {
      return await call();
    } finally {
      if (!checkAlive()) await waitForever();
    }
  }

  function runStorageCall(call) {
    return runCall(() =>
      faults.takeFault('storage') ? Promise.reject(new Error('Injected storage error')) : call(),
    );
  }

  function createSocket(url, options) {
    if (!checkAlive()) return CLOSED_SOCKET;
    const socket = server.createSocket(url, options);
    const { emit } = socket;
    socket.emit = (...parameters) => emitFaultyEvent({ emit, faults, checkAlive }, ...parameters);
    return socket;
  }

  const services = createServices({
    apiUrl: 'http://localhost',
    device: {
      ...device,
      storage: wrapMethods(device.storage, STORAGE_METHODS, runStorageCall),
      secureStore: wrapMethods(device.secureStore, STORAGE_METHODS, runStorageCall),
      files: wrapMethods(device.files, FILE_METHODS, runCall),
      location: wrapMethods(device.location, LOCATION_METHODS, runCall),
      notifications: wrapMethods(device.notifications, NOTIFICATION_METHODS, runCall),
    },
    httpAdapter: (config) => runCall(() => sendFaultyRequest({ server, faults }, config)),
    createSocket,
  });
  device.location.defineTask(services.tracking.handleLocationSamples);
  services.start();

  return { services, killProcess, isAlive: () => isAlive };
}
