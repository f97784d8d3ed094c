import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import DiscardGuard from '../../components/DiscardGuard.js';
import MessageComposer from '../../components/messages/MessageComposer.js';
import MessageList from '../../components/messages/MessageList.js';
import Screen from '../../components/Screen.js';
import { Banner, SegmentedTabs } from '../../components/ui/index.js';
import { useDriverState } from '../../hooks/useDriverState.js';
import { useIsKeyboardOpen } from '../../hooks/useIsKeyboardOpen.js';
import { useIsShortWindow } from '../../hooks/useIsShortWindow.js';
import { useServices } from '../../hooks/useServices.js';
import { useUnreadCounts } from '../../hooks/useUnreadCounts.js';
import { SPACING } from '../../theme/index.js';
import { joinDetails } from '../../utils/tripText.js';

const CHANNELS = {
  dispatch: {
    label: 'Dispatch',
    inputLabel: 'Message dispatch',
    emptyState: { icon: 'headset', title: 'No messages with dispatch' },
  },
  passenger: {
    label: 'Passenger',
    inputLabel: 'Message the passenger',
    emptyState: { icon: 'account-outline', title: 'No messages with the passenger' },
  },
};

export default function MessagesScreen({ navigation, route }) {
  const { tripId, offerId, channel = 'dispatch' } = route.params;
  const { messages } = useServices();
  const { activeTrip } = useDriverState();
  const unreadCounts = useUnreadCounts({ tripId, offerId });
  const visibleUnreadCount = useIsFocused() ? unreadCounts[channel] : 0;
  const [drafts, setDrafts] = useState({});
  const isKeyboardOpen = useIsKeyboardOpen();
  // The keyboard leaves no height for the notices and tabs, so the title names the channel.
  const isCompact = useIsShortWindow() && isKeyboardOpen;

  useEffect(() => {
    if (visibleUnreadCount > 0) messages.markRead({ tripId, offerId, channel });
  }, [messages, tripId, offerId, channel, visibleUnreadCount]);

  // A notification can switch this screen to another trip, whose passenger must not get this draft.
  const draftKey = `${offerId} ${channel}`;
  const draft = drafts[draftKey] ?? '';
  const isReadOnly = channel === 'passenger' && activeTrip?.offerId !== offerId;
  const { inputLabel, emptyState } = CHANNELS[channel];
  const tabs = Object.entries(CHANNELS).map(([value, { label }]) => ({
    value,
    label: joinDetails(label, unreadCounts[value]),
  }));

  const footer = isReadOnly ? (
    <Banner
      tone="neutral"
      icon="lock-outline"
      title="Trip ended. This tab is read-only."
      message={draft && 'What you were typing was not sent.'}
    />
  ) : (
    <MessageComposer
      label={inputLabel}
      draft={draft}
      onChangeDraft={(text) => setDrafts((current) => ({ ...current, [draftKey]: text }))}
      onSend={(body) => messages.sendMessage({ tripId, offerId, channel, body })}
    />
  );

  return (
    <Screen
      title={isCompact ? CHANNELS[channel].label : 'Messages'}
      hasNotices={!isCompact}
      footer={footer}
      isScrollable={false}
    >
      {!isCompact && (
        <SegmentedTabs
          tabs={tabs}
          value={channel}
          onChange={(value) => navigation.setParams({ channel: value })}
          style={styles.tabs}
        />
      )}
      <MessageList
        key={draftKey}
        tripId={tripId}
        offerId={offerId}
        channel={channel}
        emptyState={{ ...emptyState, message: !isReadOnly && 'Tap a quick reply, or write your own.' }}
      />
      <DiscardGuard
        hasUnsavedInput={Object.values(drafts).some((text) => text.trim())}
        message="You have a message that is not sent. It will be lost."
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { marginHorizontal: SPACING.gutter, marginTop: SPACING.gap, marginBottom: SPACING.sm },
});
