import { StyleSheet } from 'react-native';

import { useDriverState } from '../../hooks/useDriverState.js';
import { ScrollArea } from '../ui/index.js';
import LocationOffBanner from './LocationOffBanner.js';
import SyncBanners from './SyncBanners.js';
import TripAlerts from './TripAlerts.js';
import UnreadMessageBanners from './UnreadMessageBanners.js';

/** The banners of every signed-in screen. They scroll among themselves, so that they never fill the screen. */
export default function ScreenNotices() {
  const { activeTrip } = useDriverState();

  return (
    <ScrollArea alwaysBounceVertical={false} style={styles.notices}>
      <LocationOffBanner />
      <TripAlerts />
      {activeTrip && <UnreadMessageBanners trip={activeTrip} />}
      <SyncBanners />
    </ScrollArea>
  );
}

const styles = StyleSheet.create({
  notices: { flexShrink: 0, maxHeight: '33%' },
});
