import { StyleSheet } from 'react-native';

import { useLatestShiftTrip } from '../../hooks/useLatestShiftTrip.js';
import { ScrollArea } from '../ui/index.js';
import LocationOffBanner from './LocationOffBanner.js';
import SyncBanners from './SyncBanners.js';
import TripAlerts from './TripAlerts.js';
import UnreadMessageBanners from './UnreadMessageBanners.js';

/** The banners of every signed-in screen. They scroll among themselves, so that they never fill the screen. */
export default function ScreenNotices() {
  const latestTrip = useLatestShiftTrip();

  return (
    <ScrollArea alwaysBounceVertical={false} style={styles.notices}>
      <LocationOffBanner />
      <TripAlerts />
      {latestTrip && <UnreadMessageBanners trip={latestTrip} />}
      <SyncBanners />
    </ScrollArea>
  );
}

const styles = StyleSheet.create({
  notices: { flexShrink: 0, maxHeight: '33%' },
});
