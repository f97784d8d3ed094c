import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ROUTES } from '../../constants/routes.js';
import { useRegion } from '../../hooks/useRegion.js';
import { SPACING } from '../../theme/index.js';
import { formatCount } from '../../utils/formatCount.js';
import { formatDay, formatMonth } from '../../utils/formatDate.js';
import { formatShiftDuration, formatShiftHours } from '../../utils/formatShift.js';
import { joinDetails } from '../../utils/tripText.js';
import { Badge, Card, ListRow, SectionLabel } from '../ui/index.js';

// In a narrower window, or with large text, a badge would make the hours beside it wrap.
const MIN_BADGE_WINDOW_WIDTH = 380;

/** One shift. Consecutive rows of a month join into one card, and the first carries the month's label. */
export default function ShiftRow({ shift, isFirst, isLast }) {
  const navigation = useNavigation();
  const { timeZone } = useRegion();
  const { width, fontScale } = useWindowDimensions();
  const countLabel = formatCount(shift.tripCount, 'trip');
  const badge = width / fontScale >= MIN_BADGE_WINDOW_WIDTH && (
    <Badge label={countLabel} tone={shift.tripCount > 0 ? 'primary' : 'neutral'} style={styles.badge} />
  );

  return (
    <View>
      {isFirst && <SectionLabel style={styles.month}>{formatMonth(shift.startedAt, timeZone)}</SectionLabel>}
      <Card isPadded={false} style={[!isFirst && styles.joinedAbove, !isLast && styles.joinedBelow]}>
        <ListRow
          hasDivider={!isFirst}
          title={formatDay(shift.startedAt, timeZone)}
          subtitle={joinDetails(formatShiftHours(shift, timeZone), formatShiftDuration(shift))}
          value={!badge && countLabel}
          trailing={badge}
          onPress={() => navigation.navigate(ROUTES.SHIFT_TRIPS, { shift })}
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  month: { marginTop: SPACING.md, marginBottom: SPACING.gap },
  joinedAbove: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  joinedBelow: { borderBottomWidth: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  badge: { marginHorizontal: -SPACING.sm, paddingHorizontal: 10 },
});
