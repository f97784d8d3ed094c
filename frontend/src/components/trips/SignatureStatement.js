import { useRegion } from '../../hooks/useRegion.js';
import { MAX_DISPLAY_FONT_SCALE } from '../../theme/index.js';
import { formatDay } from '../../utils/formatDate.js';
import { AppText, ScrollArea } from '../ui/index.js';

/** What the passenger of `trip` confirms by signing. It scrolls when the pad needs the height. */
export default function SignatureStatement({ trip }) {
  const { timeZone } = useRegion();
  const boardedAt = trip.events.find((event) => event.type === 'on_board')?.at;
  // The server can refuse a queued `on_board` event while this screen is open.
  const day = formatDay(boardedAt ?? trip.scheduledPickupAt, timeZone);

  return (
    <ScrollArea alwaysBounceVertical={false}>
      <AppText variant="bodyLarge" maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}>
        I, <AppText variant="row">{trip.passengerFirstName}</AppText>, confirm that on{' '}
        <AppText variant="row">{day}</AppText> I was driven to{' '}
        <AppText variant="row">{trip.dropoff.address}</AppText>.
      </AppText>
    </ScrollArea>
  );
}
