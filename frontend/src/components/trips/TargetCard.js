import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ROUTES } from '../../constants/routes.js';
import { useAction } from '../../hooks/useAction.js';
import { useNavigationApp } from '../../hooks/useNavigationApp.js';
import { useRegion } from '../../hooks/useRegion.js';
import { useServices } from '../../hooks/useServices.js';
import { MAX_CONTROL_FONT_SCALE, SPACING } from '../../theme/index.js';
import { formatTime } from '../../utils/formatDate.js';
import { getTripTarget } from '../../utils/tripRules.js';
import { formatAppointment, joinDetails } from '../../utils/tripText.js';
import ErrorBanner from '../ErrorBanner.js';
import { AppText, Button, Card, SplitRow } from '../ui/index.js';
import TripBadges from './TripBadges.js';
import TripNotes from './TripNotes.js';

const MIN_ADDRESS_WIDTH = 190;
// A longer address uses smaller type and the card's whole width, which keeps Navigate in view.
const MAX_SHORT_ADDRESS_LENGTH = 60;
const BADGE_KINDS = { pickup: ['mobility', 'passengers'], dropoff: ['mobility', 'signature'] };

function formatCaption(trip, timeZone) {
  return getTripTarget(trip) === 'pickup'
    ? joinDetails('Pickup', formatTime(trip.scheduledPickupAt, timeZone), trip.passengerFirstName)
    : joinDetails('Drop-off', trip.passengerFirstName, formatAppointment(trip, timeZone));
}

/** Where to drive now, with Navigate. It is compact at the pickup, where the wait controls need the room. */
export default function TargetCard({ trip }) {
  const navigation = useNavigation();
  const { links } = useServices();
  const { timeZone } = useRegion();
  const { fontScale } = useWindowDimensions();
  const navigationApp = useNavigationApp();
  const target = getTripTarget(trip);
  const { address, lat, lng } = trip[target];
  const isLongAddress = address.length > MAX_SHORT_ADDRESS_LENGTH;
  const isCompact = trip.status === 'arrived' && !isLongAddress;

  const directions = useAction(() =>
    navigationApp
      ? links.openNavigation({ lat, lng })
      : navigation.navigate(ROUTES.NAVIGATION_APP, { destination: { lat, lng } }),
  );

  return (
    <Card>
      <SplitRow style={styles.row}>
        <View style={[styles.flexible, { flexBasis: isCompact ? MIN_ADDRESS_WIDTH * fontScale : '100%' }]}>
          <AppText variant="caption" color="onSurfaceVariant" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
            {formatCaption(trip, timeZone)}
          </AppText>
          <AppText
            variant={isCompact || isLongAddress ? 'button' : 'title'}
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          >
            {address}
          </AppText>
        </View>
        <Button
          variant="tonal"
          size={isCompact ? 'small' : 'medium'}
          icon="navigation-variant"
          label="Navigate"
          onPress={directions.runAction}
          style={styles.flexible}
        />
      </SplitRow>
      <ErrorBanner errorCode={directions.errorCode} />
      <TripBadges trip={trip} kinds={BADGE_KINDS[target]} />
      <TripNotes notes={trip.notes} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: SPACING.gap },
  flexible: { flexGrow: 1, flexShrink: 1 },
});
