const STATE_ORDER = ['failed', 'queued', 'sent', 'delivered'];

/** Returns both lists as one, oldest first. Of two copies of a message, the later in STATE_ORDER is kept. */
export function mergeMessages(messages, otherMessages) {
  const messagesById = new Map();
  for (const message of [...messages, ...otherMessages]) {
    const existing = messagesById.get(message.id);
    if (!existing || STATE_ORDER.indexOf(message.state) >= STATE_ORDER.indexOf(existing.state)) {
      messagesById.set(message.id, message);
    }
  }
  return [...messagesById.values()].sort(
    (first, second) => Date.parse(first.sentAt) - Date.parse(second.sentAt),
  );
}

export function isIncomingMessage(message) {
  return message.sender !== 'driver';
}

export function getUnreadMessages(messages, readMessageIds, channel) {
  return messages.filter(
    (message) =>
      message.channel === channel && isIncomingMessage(message) && !readMessageIds.includes(message.id),
  );
}
