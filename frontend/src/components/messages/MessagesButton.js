import { useNavigation } from '@react-navigation/native';

import { ROUTES } from '../../constants/routes.js';
import { useUnreadCounts } from '../../hooks/useUnreadCounts.js';
import { joinDetails } from '../../utils/tripText.js';
import { Button } from '../ui/index.js';

/** Shows the unread count of `trip`, and opens its thread on the tab that has unread messages. */
export default function MessagesButton({ trip, ...buttonProps }) {
  const navigation = useNavigation();
  const thread = { tripId: trip.id, offerId: trip.offerId };
  const unreadCounts = useUnreadCounts(thread);
  const hasUnread = unreadCounts.total > 0;
  const channel = hasUnread && unreadCounts.dispatch === 0 ? 'passenger' : 'dispatch';

  return (
    <Button
      variant="tonal"
      icon={hasUnread ? 'message-badge' : 'message-text-outline'}
      label={joinDetails('Messages', unreadCounts.total)}
      accessibilityLabel={hasUnread ? `Messages, ${unreadCounts.total} unread` : 'Messages'}
      onPress={() => navigation.navigate(ROUTES.MESSAGES, { ...thread, channel })}
      {...buttonProps}
    />
  );
}
