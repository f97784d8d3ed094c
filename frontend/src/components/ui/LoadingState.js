import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { SPACING, useAppTheme } from '../../theme/index.js';
import AppText from './AppText.js';

/** Fills an area while its content loads. */
export default function LoadingState({ label = 'Loading…' }) {
  const { colors } = useAppTheme();

  return (
    <View aria-busy style={styles.container}>
      <ActivityIndicator size="large" color={colors.primary} />
      <AppText color="onSurfaceVariant">{label}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.gap,
    padding: SPACING.lg,
  },
});
