import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/index.js';

/** Takes the free height and centers its children in it. */
export default function CenteredArea(viewProps) {
  return <View style={styles.area} {...viewProps} />;
}

const styles = StyleSheet.create({
  area: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.gap,
    padding: SPACING.md,
  },
});
