import { FlashList } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useConnectivity } from '../../hooks/useConnectivity.js';
import { useMessages } from '../../hooks/useMessages.js';
import { SPACING } from '../../theme/index.js';
import QueryStatus from '../QueryStatus.js';
import { Banner, EmptyState } from '../ui/index.js';
import MessageBubble from './MessageBubble.js';

const CHAT_SCROLL_OPTIONS = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.2 };

const renderMessage = ({ item }) => <MessageBubble message={item} />;

/** The messages of one `channel`, with the newest in view. `emptyState` holds the props of an EmptyState. */
export default function MessageList({ tripId, offerId, channel, emptyState }) {
  const listRef = useRef(null);
  const query = useMessages({ tripId, offerId });
  const { isOffline } = useConnectivity();
  const messages = query.messages.filter((message) => message.channel === channel);

  useEffect(() => {
    listRef.current?.scrollToEnd({ animated: true });
  }, [messages.length]);

  if (messages.length === 0) {
    const isLoaded = !query.isLoading && !query.isError;
    return (
      <ScrollView contentContainerStyle={styles.placeholder}>
        {isLoaded ? <EmptyState {...emptyState} /> : <QueryStatus query={query} subject="messages" />}
      </ScrollView>
    );
  }

  // The keyboard and a growing text box shrink the list, which would hide its newest message.
  return (
    <View style={styles.list} onLayout={() => listRef.current?.scrollToEnd({ animated: false })}>
      {query.isError && !isOffline && (
        <View style={styles.error}>
          <Banner title="Some messages may be missing. Tap to reload." onPress={() => query.refetch()} />
        </View>
      )}
      <FlashList
        ref={listRef}
        data={messages}
        renderItem={renderMessage}
        keyExtractor={(message) => message.id}
        maintainVisibleContentPosition={CHAT_SCROLL_OPTIONS}
        keyboardShouldPersistTaps="handled"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  placeholder: { flexGrow: 1 },
  error: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.sm },
});
