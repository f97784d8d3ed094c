import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { RADIUS, SPACING, useAppTheme } from '../../theme/index.js';

const DOT_SIZE = 14;
const FIRST_LINE_HEIGHT = 20;

/** One entry of a route or a timeline: a dot, a line down to the next entry, and `children` beside them. */
export default function StepRow({ isHollow = false, isLast = false, children }) {
  const { colors } = useAppTheme();
  const { fontScale } = useWindowDimensions();
  const dotStyle = {
    marginTop: (FIRST_LINE_HEIGHT * fontScale - DOT_SIZE) / 2,
    borderColor: colors.primary,
    backgroundColor: isHollow ? undefined : colors.primary,
  };

  return (
    <View accessible style={styles.row}>
      <View style={styles.marker}>
        <View style={[styles.dot, dotStyle]} />
        {!isLast && <View style={[styles.line, { backgroundColor: colors.primaryOutline }]} />}
      </View>
      <View style={[styles.content, !isLast && styles.spaced]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.gap },
  marker: { alignItems: 'center', gap: 3 },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: RADIUS.pill, borderWidth: 3 },
  line: { flex: 1, width: 2 },
  content: { flex: 1 },
  spaced: { paddingBottom: 14 },
});
