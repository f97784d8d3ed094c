export function fetchHealth(client) {
  return client.sendRequest({ method: 'GET', url: '/health' });
}
