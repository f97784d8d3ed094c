import { useNavigation, useRoute } from '@react-navigation/native';

import { ROUTES } from '../../constants/routes.js';
import { useUnreadCounts } from '../../hooks/useUnreadCounts.js';
import { formatCount } from '../../utils/formatCount.js';
import Notice from './Notice.js';

// Messages has its own counts, and on Signature the passenger holds the phone.
const EXCLUDED_ROUTE_NAMES = [ROUTES.MESSAGES, ROUTES.SIGNATURE];

/** One banner for each channel of `trip` that has unread messages. It opens that channel. */
export default function UnreadMessageBanners({ trip }) {
  const navigation = useNavigation();
  const route = useRoute();
  const thread = { tripId: trip.id, offerId: trip.offerId };
  const unreadCounts = useUnreadCounts(thread);
  const senderNames = { dispatch: 'dispatch', passenger: trip.passengerFirstName };

  if (EXCLUDED_ROUTE_NAMES.includes(route.name)) return null;

  return Object.keys(senderNames)
    .filter((channel) => unreadCounts[channel] > 0)
    .map((channel) => (
      <Notice
        key={channel}
        isProminent
        tone="primary"
        icon="message-text"
        title={`${formatCount(unreadCounts[channel], 'message')} from ${senderNames[channel]}`}
        onPress={() => navigation.navigate(ROUTES.MESSAGES, { ...thread, channel })}
      />
    ));
}
