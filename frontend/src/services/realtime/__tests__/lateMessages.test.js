import { startWithPassengerOnBoard } from '../../__tests__/support/scenarios.js';
import { MAX_RETRY_DELAY_MS } from '../../core/deadline.js';

/** Queues one fix and one message on `channel` without a network. */
async function startWithQueuedMessage(channel) {
  const harness = await startWithPassengerOnBoard({ requiresWait: true });
  await harness.setNetworkConnected(false);
  await harness.emitSample();
  await harness.sendMessage('5 minutes away', channel);
  return harness;
}

async function reconnectWithSlowUpload(harness) {
  const releaseResponse = harness.server.holdNextResponse('POST /locations');
  await harness.setNetworkConnected(true);
  return releaseResponse;
}

test('a passenger message of a trip that ended offline is stored but not relayed', async () => {
  const harness = await startWithQueuedMessage('passenger');
  await harness.recordEvent('completed');
  const releaseResponse = await reconnectWithSlowUpload(harness);

  await harness.runAction(releaseResponse);

  expect(harness.server.account.messages).toMatchObject([{ isRelayed: false }]);
});

test("a passenger message follows its trip's end after a failed upload", async () => {
  const harness = await startWithQueuedMessage('passenger');
  await harness.recordEvent('completed');
  harness.server.dropNextRequest('POST /trips/{id}/events');
  await harness.runAction(await reconnectWithSlowUpload(harness));

  await harness.advanceTime(MAX_RETRY_DELAY_MS);

  expect(harness.server.account.messages).toMatchObject([{ isRelayed: false }]);
});

test('a passenger message of an active trip does not wait for its events', async () => {
  const harness = await startWithQueuedMessage('passenger');
  await harness.recordEvent('wait_start');

  await reconnectWithSlowUpload(harness);

  expect(harness.server.account.messages).toMatchObject([{ isRelayed: true }]);
});

test("a dispatch message does not wait for its trip's end", async () => {
  const harness = await startWithQueuedMessage('dispatch');
  await harness.recordEvent('completed');

  await reconnectWithSlowUpload(harness);

  expect(harness.server.account.messages).toHaveLength(1);
});
