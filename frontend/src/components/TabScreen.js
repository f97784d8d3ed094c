import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZES, SPACING, useAppTheme } from '../theme/index.js';
import EmergencyButton from './EmergencyButton.js';
import ScreenNotices from './notices/ScreenNotices.js';
import ScreenBody from './ScreenBody.js';
import SharingBadge from './SharingBadge.js';
import TabBar from './TabBar.js';
import { AppText } from './ui/index.js';

/** Home, History or Account: the app header, the app-wide notices, a ScreenBody and the floating bar. */
export default function TabScreen(bodyProps) {
  const insets = useSafeAreaInsets();
  const { colors } = useAppTheme();
  const headerStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.outlineVariant,
    paddingTop: insets.top + SPACING.sm,
  };

  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <View style={[styles.header, headerStyle]}>
        <AppText variant="title" color="primary" allowFontScaling={false} style={styles.logotype}>
          Curbline
        </AppText>
        <SharingBadge />
        <EmergencyButton />
      </View>
      <ScreenNotices />
      <ScreenBody contentStyle={styles.content} {...bodyProps} />
      <TabBar />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingBottom: SPACING.sm,
    borderBottomWidth: 1,
  },
  logotype: { flexGrow: 1, flexShrink: 0 },
  content: { paddingBottom: SIZES.tabBarOverlap + SPACING.gap },
});
