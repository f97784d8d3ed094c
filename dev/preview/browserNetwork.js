import { createFakeNetwork } from '../fakes/fakeNetwork.js';

const CONNECTION_KEY = 'curbline-preview/is-connected';

// The app retries whatever the system reports, so a simulated outage must also fail its traffic.
function failRequestsWhileDisconnected(network) {
  const sendRequest = XMLHttpRequest.prototype.send;

  XMLHttpRequest.prototype.send = function sendUnlessDisconnected(body) {
    if (network.isConnected()) {
      sendRequest.call(this, body);
    } else {
      queueMicrotask(() => this.dispatchEvent(new ProgressEvent('error')));
    }
  };
}

function closeSocketsWhileDisconnected(network, apiHost) {
  const sendFrame = WebSocket.prototype.send;
  let apiSocket = null;

  // A Socket.IO client sends a handshake frame before it receives any event. Metro's sockets stay open.
  WebSocket.prototype.send = function sendUnlessDisconnected(frame) {
    if (new URL(this.url).host === apiHost) {
      apiSocket = this;
    }
    if (this === apiSocket && !network.isConnected()) {
      this.close();
    } else {
      sendFrame.call(this, frame);
    }
  };

  network.addListener((isConnected) => {
    if (!isConnected) {
      apiSocket?.close();
    }
  });
}

/** Returns a fake network that follows the browser's state, and cuts off `apiUrl` while disconnected. */
export function createBrowserNetwork(apiUrl) {
  const network = createFakeNetwork(navigator.onLine && sessionStorage.getItem(CONNECTION_KEY) !== 'false');
  // The state survives a reload, which then simulates a cold start without a network.
  network.addListener((isConnected) => sessionStorage.setItem(CONNECTION_KEY, isConnected));
  window.addEventListener('online', () => network.setConnected(true));
  window.addEventListener('offline', () => network.setConnected(false));
  failRequestsWhileDisconnected(network);
  closeSocketsWhileDisconnected(network, new URL(apiUrl).host);
  return network;
}
