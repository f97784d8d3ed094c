import { shareConcurrentCalls } from '../core/concurrency.js';
import { createDeadline } from '../core/deadline.js';
import { logUnexpectedError, ServiceError } from '../core/errors.js';

const CONNECT_TIMEOUT_MS = 15_000;
const ACK_TIMEOUT_MS = 10_000;

/**
 * The Socket.IO connection. Each attempt uses a new socket and the sync cycle drives every timeout,
 * because the library's own reconnection needs timers and replays buffered emits under a later token.
 */
export function createRealtimeConnection({ apiUrl, createSocket, clock, connectivity, sessionClient }) {
  const listenersByEvent = new Map();
  const connectDeadline = createDeadline(clock);
  const ackDeadline = createDeadline(clock);
  let socket = null;
  let rejectPendingAck = null;

  const isConnected = () => socket?.connected === true;

  async function notifyListener(event, payload) {
    await listenersByEvent.get(event)(payload);
  }

  function closeSocket() {
    socket?.off();
    socket?.disconnect();
    socket = null;
    rejectPendingAck?.(new ServiceError('network-unavailable', 'The socket disconnected before the ack'));
  }

  function scheduleReconnect() {
    closeSocket();
    connectDeadline.scheduleRetry();
  }

  async function handleConnectError(error, token) {
    scheduleReconnect();
    if (error.data?.code === 'account-inactive') await notifyListener('account:inactive');
    if (error.data?.code === 'invalid-token') await sessionClient.replaceAccessToken(token);
  }

  const connectIfDue = shareConcurrentCalls(async () => {
    if (isConnected() || !connectDeadline.isDue()) return;
    closeSocket();
    connectDeadline.setDelay(CONNECT_TIMEOUT_MS);
    const token = await sessionClient.getAccessToken();
    socket = createSocket(apiUrl, {
      auth: { token },
      transports: ['websocket'],
      forceNew: true,
      reconnection: false,
    });
    socket.on('connect', connectDeadline.resetBackoff);
    socket.on('connect_error', (error) => handleConnectError(error, token).catch(logUnexpectedError));
    socket.on('disconnect', scheduleReconnect);
    for (const event of listenersByEvent.keys()) {
      const emitter = event === 'ping' ? socket.io : socket;
      emitter.on(event, (payload) => notifyListener(event, payload).catch(logUnexpectedError));
    }
  });

  /** Resolves with the server's ack. The one caller, the message queue, sends one event at a time. */
  async function emitWithAck(event, payload) {
    if (!isConnected())
      throw new ServiceError('network-unavailable', `No socket is connected for '${event}'`);
    ackDeadline.setDelay(ACK_TIMEOUT_MS);
    try {
      return await new Promise((resolve, reject) => {
        rejectPendingAck = reject;
        socket.emit(event, payload, resolve);
      });
    } finally {
      rejectPendingAck = null;
    }
  }

  /**
   * A socket stays `connected` in a coverage gap until its next ping, so a missing ack replaces it. When
   * requests fail as well, the timeout is that disconnect and the message stays queued.
   */
  function expireOverdueAck() {
    if (rejectPendingAck === null || !ackDeadline.isDue()) return;
    const isPermanent = !connectivity.store.getSnapshot().isOffline;
    rejectPendingAck(new ServiceError('ack-timeout', `No ack within ${ACK_TIMEOUT_MS} ms`, { isPermanent }));
    closeSocket();
    connectDeadline.setDelay(0);
  }

  return {
    isConnected,
    setListener: (event, listener) => listenersByEvent.set(event, listener),
    connectIfDue,
    /** Ends the wait between attempts. An attempt in progress keeps its timeout. */
    skipBackoff() {
      if (socket === null) connectDeadline.setDelay(0);
    },
    closeSocket,
    emitIfConnected(event, payload, handleAck) {
      if (isConnected()) socket.emit(event, payload, handleAck);
    },
    emitWithAck,
    expireOverdueAck,
  };
}
