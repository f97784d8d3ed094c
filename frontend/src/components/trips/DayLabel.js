import { useNowMs } from '../../hooks/useNowMs.js';
import { useRegion } from '../../hooks/useRegion.js';
import { formatRelativeDay } from '../../utils/formatRelativeDay.js';
import { joinDetails } from '../../utils/tripText.js';
import { SectionLabel } from '../ui/index.js';

const REFRESH_INTERVAL_MS = 60_000;

/** A section label that names the day of `at` after an optional `prefix`, and follows midnight. */
export default function DayLabel({ at, prefix }) {
  const nowMs = useNowMs(REFRESH_INTERVAL_MS);
  const { timeZone } = useRegion();

  return <SectionLabel>{joinDetails(prefix, formatRelativeDay(at, nowMs, timeZone))}</SectionLabel>;
}
