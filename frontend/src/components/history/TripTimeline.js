import { View } from 'react-native';

import { useRegion } from '../../hooks/useRegion.js';
import { formatTime } from '../../utils/formatDate.js';
import { buildTimeline } from '../../utils/tripTimeline.js';
import { AppText, Card, SplitRow, StepRow } from '../ui/index.js';

/** The milestones of `trip` with their times. */
export default function TripTimeline({ trip }) {
  const { timeZone } = useRegion();
  const entries = buildTimeline(trip);

  return (
    <Card>
      <View>
        {entries.map(({ key, label, at }, index) => (
          <StepRow key={key} isLast={index === entries.length - 1}>
            <SplitRow>
              <AppText variant="row">{label}</AppText>
              <AppText variant="mono" color="onSurfaceVariant">
                {formatTime(at, timeZone)}
              </AppText>
            </SplitRow>
          </StepRow>
        ))}
      </View>
    </Card>
  );
}
