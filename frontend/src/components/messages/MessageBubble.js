import { StyleSheet, View } from 'react-native';

import { useAction } from '../../hooks/useAction.js';
import { useRegion } from '../../hooks/useRegion.js';
import { useServices } from '../../hooks/useServices.js';
import { RADIUS, SPACING, useAppTheme } from '../../theme/index.js';
import { formatTime } from '../../utils/formatDate.js';
import { joinDetails } from '../../utils/tripText.js';
import { AppText, Button } from '../ui/index.js';

const SENDER_LABELS = { driver: 'You', dispatch: 'Dispatch', passenger: 'Passenger' };
const STATE_LABELS = { queued: 'Queued', sent: 'Sent', delivered: 'Delivered', failed: 'Not sent' };

const VARIANTS = {
  incoming: { text: 'onSurface', fill: 'surface', border: 'outlineVariant', alignItems: 'flex-start' },
  outgoing: { text: 'onPrimary', fill: 'primary', border: 'primary', alignItems: 'flex-end' },
};

function getStateLabel(message) {
  // The server sets `isRelayed`, so a queued message has no value for it.
  return message.isRelayed === false ? 'Not delivered, the trip had ended' : STATE_LABELS[message.state];
}

/** One message with its time. The driver's own also show their state, and Retry when they failed. */
export default function MessageBubble({ message }) {
  const { messages } = useServices();
  const { colors } = useAppTheme();
  const { timeZone } = useRegion();
  const retry = useAction(() => messages.retryMessage(message.id));
  const isOutgoing = message.sender === 'driver';
  const isFailed = message.state === 'failed';
  const { text, fill, border, alignItems } = VARIANTS[isOutgoing ? 'outgoing' : 'incoming'];

  return (
    <View style={[styles.message, { alignItems }]}>
      <View style={[styles.bubble, { backgroundColor: colors[fill], borderColor: colors[border] }]}>
        <AppText
          selectable
          aria-label={`${SENDER_LABELS[message.sender]}: ${message.body}`}
          variant="bodyLarge"
          color={text}
        >
          {message.body}
        </AppText>
      </View>
      <View style={styles.details}>
        <AppText variant="caption" color={isFailed ? 'error' : 'onSurfaceVariant'} style={styles.state}>
          {joinDetails(formatTime(message.sentAt, timeZone), isOutgoing && getStateLabel(message))}
        </AppText>
        {isFailed && (
          <Button variant="danger" size="small" icon="refresh" label="Retry" onPress={retry.runAction} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  message: { gap: SPACING.xs, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.gap },
  bubble: {
    maxWidth: '84%',
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
  details: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, maxWidth: '100%' },
  state: { flexShrink: 1 },
});
