import { ScrollView, StyleSheet, View } from 'react-native';

import { useDriverState } from '../../hooks/useDriverState.js';
import { SPACING } from '../../theme/index.js';
import LocationOffBanner from './LocationOffBanner.js';
import SyncBanners from './SyncBanners.js';
import TripAlerts from './TripAlerts.js';
import UnreadMessageBanners from './UnreadMessageBanners.js';

/** The banners of every signed-in screen. They scroll among themselves, so that they never fill the screen. */
export default function ScreenNotices() {
  const { activeTrip } = useDriverState();

  return (
    <ScrollView alwaysBounceVertical={false} style={styles.notices} contentContainerStyle={styles.content}>
      {/* This empty view puts a gap above the first banner, and takes no space when there is none. */}
      <View />
      <LocationOffBanner />
      <TripAlerts />
      {activeTrip && <UnreadMessageBanners trip={activeTrip} />}
      <SyncBanners />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  notices: { flexGrow: 0, flexShrink: 0, maxHeight: '33%' },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.gutter },
});
