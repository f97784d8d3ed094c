import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

/** Forwards connections to `targetUrl`. While blocked, it closes the open ones and each new one. */
export async function startTcpProxy(targetUrl) {
  const { hostname, port } = new URL(targetUrl);
  const connections = new Set();
  let isBlocked = false;

  const proxyServer = createServer({ noDelay: true }, (connection) => {
    if (isBlocked) {
      connection.resetAndDestroy();
      return;
    }
    connections.add(connection);
    const upstream = connect({ host: hostname, port, noDelay: true });
    pipeline(connection, upstream, connection, () => connections.delete(connection));
  });
  await once(proxyServer.listen(0, hostname), 'listening');

  function setBlocked(nextIsBlocked) {
    isBlocked = nextIsBlocked;
    if (isBlocked) connections.forEach((connection) => connection.destroy());
  }

  return {
    url: `http://${hostname}:${proxyServer.address().port}`,
    setBlocked,
    async stop() {
      setBlocked(true);
      await once(proxyServer.close(), 'close');
    },
  };
}
