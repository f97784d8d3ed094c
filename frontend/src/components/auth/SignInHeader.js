import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsKeyboardOpen } from '../../hooks/useIsKeyboardOpen.js';
import { useIsShortWindow } from '../../hooks/useIsShortWindow.js';
import { RADIUS, SIZES, SPACING, useAppTheme } from '../../theme/index.js';
import BrandMark from '../BrandMark.js';
import { AppText } from '../ui/index.js';

/** The logo above the sign-in form. It shrinks to one line when the form needs the height. */
export default function SignInHeader() {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const isKeyboardOpen = useIsKeyboardOpen();
  const isShortWindow = useIsShortWindow();
  const isCompact = isKeyboardOpen || isShortWindow;

  return (
    <View style={[styles.header, isCompact ? styles.compact : styles.full, { marginTop: insets.top }]}>
      <View style={[styles.logo, { backgroundColor: colors.onBrand }]}>
        <BrandMark size={40} color="brand" />
      </View>
      <AppText role="heading" variant="headline" color="onBrand">
        Curbline
      </AppText>
      {!isCompact && (
        <AppText variant="bodyLarge" color="onBrand">
          Your shifts, trips and dispatch in one place.
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.gap, paddingHorizontal: SPACING.gutter },
  full: { paddingTop: SPACING.xl * 2, paddingBottom: SPACING.xl },
  compact: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.md },
  logo: {
    width: SIZES.button,
    height: SIZES.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.button,
  },
});
