import { useNavigation } from '@react-navigation/native';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAuth } from '../hooks/useAuth.js';
import { SPACING, useAppTheme } from '../theme/index.js';
import ScreenNotices from './notices/ScreenNotices.js';
import ScreenBody from './ScreenBody.js';
import { AppText, IconButton } from './ui/index.js';

/** A pushed screen: back button and title, the app-wide notices, a ScreenBody and a fixed footer. */
export default function Screen({ title, trailing, footer, hasNotices = true, ...bodyProps }) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { colors } = useAppTheme();
  const { status } = useAuth();

  return (
    <View
      style={[
        styles.screen,
        { backgroundColor: colors.background, paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      {/* An edge-to-edge Android window is not resized for the keyboard, so both platforms need padding. */}
      <KeyboardAvoidingView behavior="padding" style={styles.screen}>
        <View style={styles.header}>
          <IconButton icon="chevron-left" label="Back" onPress={() => navigation.goBack()} />
          <View style={styles.title}>
            {title ? (
              <AppText role="heading" variant="title">
                {title}
              </AppText>
            ) : null}
          </View>
          {trailing}
        </View>
        {status === 'signedIn' && hasNotices && <ScreenNotices />}
        <ScreenBody hasEdgeShadows {...bodyProps} />
        {footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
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
    paddingTop: SPACING.gap,
    paddingBottom: SPACING.xs,
  },
  title: { flex: 1, marginLeft: SPACING.xs },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.gap,
  },
});
