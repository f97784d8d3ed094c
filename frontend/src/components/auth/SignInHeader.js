import { useEffect, useState } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SIZES, SPACING, useAppTheme } from '../../theme/index.js';
import BrandMark from '../BrandMark.js';
import { AppText } from '../ui/index.js';

const MIN_FULL_HEADER_WINDOW_HEIGHT = 700;

function useIsKeyboardOpen() {
  const [isKeyboardOpen, setIsKeyboardOpen] = useState(false);

  useEffect(() => {
    const showSubscription = Keyboard.addListener('keyboardDidShow', () => setIsKeyboardOpen(true));
    const hideSubscription = Keyboard.addListener('keyboardDidHide', () => setIsKeyboardOpen(false));
    return () => {
      showSubscription.remove();
      hideSubscription.remove();
    };
  }, []);

  return isKeyboardOpen;
}

/** The logo above the sign-in form. It shrinks to one line when the form needs the height. */
export default function SignInHeader() {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  const isCompact = useIsKeyboardOpen() || height / fontScale < MIN_FULL_HEADER_WINDOW_HEIGHT;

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
