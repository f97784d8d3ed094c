import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/index.js';
import TripAlerts from '../trips/TripAlerts.js';
import LocationOffBanner from './LocationOffBanner.js';
import SyncBanners from './SyncBanners.js';

/** The banners of every signed-in screen. They scroll among themselves, so that they never fill the screen. */
export default function ScreenNotices() {
  return (
    <ScrollView alwaysBounceVertical={false} style={styles.notices} contentContainerStyle={styles.content}>
      {/* This empty view puts a gap above the first banner, and takes no space when there is none. */}
      <View />
      <LocationOffBanner />
      <TripAlerts />
      <SyncBanners />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  notices: { flexGrow: 0, flexShrink: 0, maxHeight: '33%' },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.gutter },
});
