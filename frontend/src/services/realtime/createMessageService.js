import { MAX_MESSAGE_LENGTH } from '../../constants/messages.js';
import { getUnreadMessages, isIncomingMessage, mergeMessages } from '../../utils/messageThread.js';
import { fetchTripMessages } from '../api/tripsApi.js';
import { createRefresher } from '../core/createRefresher.js';
import { logUnexpectedError, ServiceError } from '../core/errors.js';
import { createDerivedStore } from '../core/store.js';
import { createQueue } from '../queue/createQueue.js';
import { isWaiting } from '../queue/queueItems.js';
import { createPersistedStore } from '../storage/createPersistedStore.js';
import { QUERY_KEYS } from '../storage/queryKeys.js';
import { STORAGE_KEYS } from '../storage/storageKeys.js';

const RETRYABLE_ACK_CODES = ['service-unavailable', 'invalid-token', 'account-inactive'];
const MAX_READ_MESSAGE_ID_COUNT = 1_000;

const getThreadKey = (offerId) => [...QUERY_KEYS.messages, offerId];

function buildUnsentMessages(queueItems) {
  return queueItems
    .filter((item) => item.type === 'message')
    .map((item) => ({ ...item.payload, sender: 'driver', state: isWaiting(item) ? 'queued' : 'failed' }));
}

/** Trip threads. The query cache holds what the server has, and a queue of its own holds the rest. */
export function createMessageService({
  storage,
  clock,
  sessionClient,
  queryStorage,
  realtime,
  writeQueue,
  driverState,
  createUuid,
  onIncomingMessage,
  onSessionRevoked,
}) {
  const { queryClient } = queryStorage;
  const queue = createQueue({ name: 'messages', storage, clock, sendItem });
  const readMessageIds = createPersistedStore({
    storage,
    key: STORAGE_KEYS.readMessageIds,
    initialValue: [],
  });
  const refresher = createRefresher({ clock, fetchResource: refetchThreads });

  const getThread = (offerId) => queryClient.getQueryData(getThreadKey(offerId)) ?? [];
  const findQueueItem = (messageId) =>
    queue.items.getSnapshot().find((item) => item.payload?.id === messageId);

  /** Returns the cached thread with `serverMessages` merged in, after handling those that are new. */
  function mergeIntoThread(offerId, serverMessages) {
    const thread = getThread(offerId);
    for (const message of serverMessages) {
      if (isIncomingMessage(message) && !thread.some(({ id }) => id === message.id))
        onIncomingMessage(message);
      // The server has this message, so its failure was only a lost ack.
      const item = findQueueItem(message.id);
      if (item && !isWaiting(item)) queue.removeItem(item.key).catch(logUnexpectedError);
    }
    return mergeMessages(thread, serverMessages);
  }

  function receiveMessage(message) {
    return queryStorage.saveQueryData(
      getThreadKey(message.offerId),
      mergeIntoThread(message.offerId, [message]),
    );
  }

  function isChannelReadOnly({ channel, offerId }) {
    return channel === 'passenger' && driverState.getSnapshot().activeTrip?.offerId !== offerId;
  }

  async function sendItem({ payload }) {
    // Until the server has the trip's end, it would relay this message to a passenger who has left.
    if (isChannelReadOnly(payload)) {
      await writeQueue.flushRequiredItems((item) => item.payload?.offerId === payload.offerId);
    }
    const { message, error } = await realtime.emitWithAck('message:send', payload);
    if (!error) return receiveMessage(message);
    if (error.code === 'account-inactive') await onSessionRevoked('inactive');
    // The next handshake refreshes the token or ends the auth session.
    if (error.code === 'invalid-token') realtime.closeSocket();
    throw new ServiceError(error.code, error.message, {
      isPermanent: !RETRYABLE_ACK_CODES.includes(error.code),
    });
  }

  function getThreadQuery({ tripId, offerId }) {
    return {
      queryKey: getThreadKey(offerId),
      queryFn: async () =>
        mergeIntoThread(offerId, await fetchTripMessages(sessionClient, { tripId, offerId })),
      staleTime: 0,
    };
  }

  /** Fetches the active trip's thread even when no screen shows it, so that a missed message notifies. */
  async function refetchThreads() {
    const { activeTrip } = driverState.getSnapshot();
    queryClient.invalidateQueries({ queryKey: QUERY_KEYS.messages });
    if (activeTrip)
      await queryClient.fetchQuery(getThreadQuery({ tripId: activeTrip.id, offerId: activeTrip.offerId }));
  }

  async function sendMessage({ tripId, offerId, channel, body: typedBody }) {
    const body = typedBody.trim();
    const length = [...body].length;
    if (length === 0 || length > MAX_MESSAGE_LENGTH) {
      throw new ServiceError(
        'validation-failed',
        `body has ${length} characters; expected 1 to ${MAX_MESSAGE_LENGTH}`,
      );
    }
    if (isChannelReadOnly({ channel, offerId })) {
      throw new ServiceError('thread-read-only', `The trip of offerId '${offerId}' is not active`);
    }
    await queue.enqueueItem('message', {
      id: createUuid(),
      tripId,
      offerId,
      channel,
      body,
      sentAt: clock.getTimestamp(),
    });
  }

  async function retryMessage(messageId) {
    const item = findQueueItem(messageId);
    if (item) await queue.retryItem(item.key);
  }

  /** Never rejects: after a storage failure the messages just stay unread. */
  function markRead({ offerId, channel }) {
    return readMessageIds
      .updateValue((readIds) => {
        const unreadIds = getUnreadMessages(getThread(offerId), readIds, channel).map(({ id }) => id);
        return unreadIds.length > 0 ? [...readIds, ...unreadIds].slice(-MAX_READ_MESSAGE_ID_COUNT) : readIds;
      })
      .catch(logUnexpectedError);
  }

  return {
    queue,
    readMessageIds,
    unsentMessages: createDerivedStore([queue.items], buildUnsentMessages),
    getThreadQuery,
    receiveMessage,
    sendMessage,
    retryMessage,
    markRead,
    requestRefresh: refresher.requestRefresh,
    refreshIfDue: refresher.refreshIfDue,
  };
}
