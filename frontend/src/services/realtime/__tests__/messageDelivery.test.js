import { startOnTrip, startWithPassengerOnBoard } from '../../__tests__/support/scenarios.js';

const getUnsentMessages = ({ services }) => services.messages.unsentMessages.getSnapshot();
const getServerBodies = ({ server }) => server.account.messages.map((message) => message.body);

async function startWithUnacknowledgedMessage() {
  const harness = await startOnTrip();
  harness.server.interceptNextMessage(() => null);
  await harness.sendMessage('Running late');
  return harness;
}

test('sends a message without its surrounding spaces', async () => {
  const harness = await startOnTrip();

  await harness.sendMessage('  Arrived\n');

  expect(getServerBodies(harness)).toEqual(['Arrived']);
});

test('counts an emoji as one of the 500 characters', async () => {
  const harness = await startOnTrip();

  await harness.sendMessage('🚐'.repeat(500));

  expect(getServerBodies(harness)).toHaveLength(1);
});

test.each([
  ['only spaces', '  '],
  ['501 characters', 'a'.repeat(501)],
])('refuses a body of %s', async (_description, body) => {
  const harness = await startOnTrip();

  await expect(harness.sendMessage(body)).rejects.toMatchObject({ code: 'validation-failed' });
});

test('refuses a passenger message after the trip ends', async () => {
  const harness = await startWithPassengerOnBoard();
  await harness.recordEvent('completed');

  await expect(harness.sendMessage('Goodbye', 'passenger')).rejects.toMatchObject({
    code: 'thread-read-only',
  });
});

test('sends offline messages in order after a restart', async () => {
  const harness = await startOnTrip();
  await harness.setNetworkConnected(false);
  await harness.sendMessage('5 minutes away');
  await harness.sendMessage('Arrived');
  await harness.startApp();

  await harness.setNetworkConnected(true);

  expect(getServerBodies(harness)).toEqual(['5 minutes away', 'Arrived']);
});

test.each([
  [9_999, 'queued'],
  [10_000, 'failed'],
])('a message without an ack for %i ms is %s', async (elapsedMs, expectedState) => {
  const harness = await startWithUnacknowledgedMessage();

  await harness.advanceTime(elapsedMs);

  expect(getUnsentMessages(harness)).toMatchObject([{ state: expectedState }]);
});

test('a disconnect before the ack leaves the message queued', async () => {
  const harness = await startWithUnacknowledgedMessage();
  await harness.setNetworkConnected(false);

  await harness.advanceTime(60_000);

  expect(getUnsentMessages(harness)).toMatchObject([{ state: 'queued' }]);
});

test('retrying a failed message sends it with the same id', async () => {
  const harness = await startWithUnacknowledgedMessage();
  await harness.advanceTime(10_000);
  const [{ id }] = getUnsentMessages(harness);

  await harness.runAction(({ messages }) => messages.retryMessage(id));

  expect(harness.server.account.messages).toMatchObject([{ id }]);
});

test('a message whose ack alone was lost stops being failed after a refetch', async () => {
  const harness = await startOnTrip();
  harness.server.interceptNextMessage((getAck) => {
    getAck();
    return null;
  });
  await harness.sendMessage('Arrived');
  await harness.advanceTime(10_000);

  await harness.runAction(({ sync }) => sync.refresh());

  expect(getUnsentMessages(harness)).toEqual([]);
});

test.each([
  ['thread-read-only', 'failed'],
  ['service-unavailable', 'queued'],
  ['invalid-token', 'queued'],
])('an ack with code %s leaves the message %s', async (code, expectedState) => {
  const harness = await startOnTrip();
  harness.server.interceptNextMessage(() => ({ error: { code, message: code } }));

  await harness.sendMessage('Arrived');

  expect(getUnsentMessages(harness)).toMatchObject([{ state: expectedState }]);
});

test('an unacknowledged message does not delay a milestone', async () => {
  const harness = await startWithUnacknowledgedMessage();

  await harness.recordEvent('arrived');

  expect(harness.server.account.trips[0].status).toBe('arrived');
});

test('a message lost in a coverage gap is sent again without a tap on Retry', async () => {
  const harness = await startWithUnacknowledgedMessage();
  harness.server.dropNextRequest('POST /trips/{id}/events');
  await harness.recordEvent('arrived');

  await harness.advanceTime(10_000);

  expect(getServerBodies(harness)).toEqual(['Running late']);
});

test('a missing ack opens a new socket', async () => {
  const harness = await startWithUnacknowledgedMessage();
  const initialPresenceCount = harness.server.getSocketPayloads('presence').length;

  await harness.advanceTime(10_000);

  expect(harness.server.getSocketPayloads('presence')).toHaveLength(initialPresenceCount + 1);
});
