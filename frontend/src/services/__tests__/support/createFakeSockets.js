import { buildMessage } from './builders.js';
import { cloneJson } from './createFakeHttp.js';

/** Fakes the part of socket.io-client that the app uses, and the server's end of each connection. */
export function createFakeSockets({ authenticateToken, isReachable }) {
  const connections = new Set();
  const receivedEvents = [];
  const ackInterceptorsByEvent = { 'message:send': [], presence: [] };
  let areSocketsEnabled = true;

  function storeMessage(account, payload) {
    const isRelayed = payload.channel === 'dispatch' || account.findTrip(payload.offerId).endedAt === null;
    account.addRecord(account.messages, buildMessage({ ...payload, sender: 'driver', isRelayed }));
    return cloneJson({ message: account.messages.find(({ id }) => id === payload.id) });
  }

  const handlersByEvent = {
    'message:send': storeMessage,
    presence: (account) => ({ stateVersion: account.getState().stateVersion }),
  };

  function createSocket(_url, { auth }) {
    let listeners = [];
    const notifyListeners = (event, payload) =>
      listeners.filter((entry) => entry.event === event).forEach(({ listener }) => listener(payload));

    const addListener = (event, listener) => listeners.push({ event, listener });

    const socket = {
      connected: false,
      io: { on: (event, listener) => addListener(`manager:${event}`, listener) },
      on: addListener,
      off() {
        listeners = [];
      },
      disconnect() {
        socket.connected = false;
        connections.delete(connection);
        notifyListeners('disconnect');
      },
      emit(event, payload, acknowledge) {
        receivedEvents.push({ event, payload });
        const getAck = () => handlersByEvent[event](connection.account, payload);
        const intercept = ackInterceptorsByEvent[event].shift();
        const ack = intercept ? intercept(getAck) : getAck();
        if (ack) acknowledge(ack);
      },
    };
    const connection = { socket, account: null, notifyListeners };

    function completeHandshake() {
      if (!connections.has(connection)) return;
      try {
        if (!isReachable() || !areSocketsEnabled) throw new Error('websocket error');
        connection.account = authenticateToken(auth.token);
      } catch (error) {
        notifyListeners('connect_error', { data: error.code && { code: error.code } });
        return;
      }
      socket.connected = true;
      notifyListeners('connect');
    }

    connections.add(connection);
    Promise.resolve().then(completeHandshake);
    return socket;
  }

  const disconnectSockets = () => [...connections].forEach(({ socket }) => socket.disconnect());

  return {
    createSocket,
    disconnectSockets,
    getSocketCount: () => connections.size,
    getSocketPayloads: (event) =>
      receivedEvents.filter((entry) => entry.event === event).map(({ payload }) => payload),
    /** `intercept(getAck)` returns the ack of the next message, or null for none. `getAck` stores it. */
    interceptNextMessage: (intercept) => ackInterceptorsByEvent['message:send'].push(intercept),
    interceptNextPresence: (intercept) => ackInterceptorsByEvent.presence.push(intercept),
    emitEvent(account, event, payload = null) {
      [...connections]
        .filter((connection) => connection.account === account)
        .forEach((connection) => connection.notifyListeners(event, cloneJson(payload)));
    },
    setSocketsEnabled(isEnabled) {
      areSocketsEnabled = isEnabled;
      if (!isEnabled) disconnectSockets();
    },
  };
}
