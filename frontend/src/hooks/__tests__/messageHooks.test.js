import { startOnTrip } from '../../services/__tests__/support/scenarios.js';
import { useMessages } from '../useMessages.js';
import { useUnreadCounts } from '../useUnreadCounts.js';
import { renderServiceHook, runAndRender } from './renderServiceHook.js';

const renderMessages = (harness) =>
  renderServiceHook(harness, () => useMessages(harness.getThreadIds()).messages);
const renderUnreadCounts = (harness) =>
  renderServiceHook(harness, () => useUnreadCounts(harness.getThreadIds()));

test.each([
  [true, 'sent'],
  [false, 'queued'],
])('a message written with network %s appears once as %s', async (isConnected, expectedState) => {
  const harness = await startOnTrip();
  await harness.setNetworkConnected(isConnected);
  const result = await renderMessages(harness);

  await runAndRender(() => harness.sendMessage('Arrived', 'passenger'));

  expect(result.current).toMatchObject([{ body: 'Arrived', state: expectedState }]);
});

test('a delivery receipt marks the message delivered', async () => {
  const harness = await startOnTrip();
  const { account, emitEvent } = harness.server;
  await harness.sendMessage('Arrived');
  const result = await renderMessages(harness);

  await runAndRender(() => emitEvent(account, 'message:new', { ...account.messages[0], state: 'delivered' }));

  expect(result.current).toMatchObject([{ state: 'delivered' }]);
});

test('a slow thread response does not remove a message that arrived after it', async () => {
  const harness = await startOnTrip();
  const releaseResponse = harness.server.holdNextResponse('GET /trips/{id}/messages');
  const result = await renderMessages(harness);
  await runAndRender(harness.server.sendMessage);

  await runAndRender(releaseResponse);

  expect(result.current).toHaveLength(1);
});

test('counts only incoming messages as unread, by channel', async () => {
  const harness = await startOnTrip();
  await harness.sendMessage('Arrived', 'dispatch');
  const result = await renderUnreadCounts(harness);

  await runAndRender(() => harness.server.sendMessage({ channel: 'passenger' }));

  expect(result.current).toEqual({ dispatch: 0, passenger: 1, total: 1 });
});

test('a channel that was read stays read after a restart', async () => {
  const harness = await startOnTrip();
  harness.server.sendMessage({ channel: 'dispatch' });
  harness.server.sendMessage({ channel: 'passenger' });
  await harness.services.messages.markRead({ ...harness.getThreadIds(), channel: 'passenger' });
  await harness.startApp();

  const result = await renderUnreadCounts(harness);

  expect(result.current).toEqual({ dispatch: 1, passenger: 0, total: 1 });
});
