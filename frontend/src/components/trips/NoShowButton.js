import { useNavigation } from '@react-navigation/native';

import { ROUTES } from '../../constants/routes.js';
import { EVENT_LABELS } from '../../constants/tripLabels.js';
import { useNowMs } from '../../hooks/useNowMs.js';
import { formatTimer } from '../../utils/formatDuration.js';
import { getNoShowRemainingMs } from '../../utils/tripRules.js';
import { joinDetails } from '../../utils/tripText.js';
import { Button } from '../ui/index.js';

/** Counts down the minimum wait at the pickup, and then opens the no-show confirmation. */
export default function NoShowButton({ trip }) {
  const navigation = useNavigation();
  const remainingMs = getNoShowRemainingMs(trip, useNowMs());
  const isTooEarly = remainingMs > 0;

  return (
    <Button
      variant="danger"
      size="small"
      label={joinDetails(EVENT_LABELS.no_show, isTooEarly && `in ${formatTimer(remainingMs)}`)}
      isDisabled={isTooEarly}
      onPress={() => navigation.navigate(ROUTES.NO_SHOW)}
    />
  );
}
