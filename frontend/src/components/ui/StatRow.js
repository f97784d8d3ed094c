import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/index.js';

/** Puts StatTiles side by side, or one per line when their values do not fit. */
export default function StatRow({ children }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
