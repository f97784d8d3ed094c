import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/index.js';

/** Puts two children at the ends of one line, or on two lines when they do not fit. */
export default function SplitRow({ style, children }) {
  return <View style={[styles.row, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
});
