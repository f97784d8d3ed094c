import { StyleSheet, View } from 'react-native';

import { STAGE_COUNT, TRIP_STAGES } from '../../constants/tripStages.js';
import { RADIUS, useAppTheme } from '../../theme/index.js';

/** One segment for each stage of a trip, filled up to `status`. */
export default function StageProgress({ status }) {
  const { colors } = useAppTheme();
  const stageNumber = TRIP_STAGES[status].number;
  const segmentColors = Array.from({ length: STAGE_COUNT }, (_, index) =>
    index < stageNumber ? colors.primary : colors.outlineVariant,
  );

  return (
    <View
      accessible
      role="progressbar"
      aria-label={`Stage ${stageNumber} of ${STAGE_COUNT}`}
      style={styles.progress}
    >
      {segmentColors.map((backgroundColor, index) => (
        <View key={index} style={[styles.segment, { backgroundColor }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { flex: 1, flexDirection: 'row', gap: 6 },
  segment: { flex: 1, height: 6, borderRadius: RADIUS.pill },
});
