import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';

const MAX_PORT = 65_535;
const POLL_INTERVAL_MS = 250;
const START_TIMEOUT_MS = 180_000;
const VIRTUAL_INTERFACE_PATTERN = /^(br-|bridge|docker|tailscale|tun|utun|vbox|veth|virbr|vmnet|wg)/;

export async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

export function isValidPort(port) {
  return /^\d+$/.test(port) && port > 0 && port <= MAX_PORT;
}

export async function isPortInUse(port) {
  const socket = connect(port, 'localhost');
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

export async function waitForPort(port) {
  const deadlineMs = Date.now() + START_TIMEOUT_MS;
  while (!(await isPortInUse(port))) {
    if (Date.now() > deadlineMs) {
      throw new Error(`No server listens on port ${port} after ${START_TIMEOUT_MS} ms`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
}

/** Returns this computer's IPv4 address on the local network, or undefined without a network. */
export function findLanAddress() {
  return Object.entries(networkInterfaces())
    .filter(([name]) => !VIRTUAL_INTERFACE_PATTERN.test(name))
    .flatMap(([, addresses]) => addresses)
    .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
}
