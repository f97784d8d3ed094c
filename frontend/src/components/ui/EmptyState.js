import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/index.js';
import AppText from './AppText.js';
import IconTile from './IconTile.js';

/** Fills an area that has no content. `children` is an optional action. */
export default function EmptyState({ icon, tone, title, message, children }) {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size={64} />
      <AppText variant="button" align="center">
        {title}
      </AppText>
      {message ? (
        <AppText color="onSurfaceVariant" align="center">
          {message}
        </AppText>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.gap,
    padding: SPACING.md,
  },
});
