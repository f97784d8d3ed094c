import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useNowMs } from '../../hooks/useNowMs.js';
import { useAppTheme } from '../../theme/index.js';
import { formatCount } from '../../utils/formatCount.js';
import { AppText } from '../ui/index.js';

const TICK_INTERVAL_MS = 250;
const URGENT_SECONDS = 10;
const SIZE = 72;
const STROKE_WIDTH = 6;
const CIRCLE = { cx: SIZE / 2, cy: SIZE / 2, r: (SIZE - STROKE_WIDTH) / 2, strokeWidth: STROKE_WIDTH };
const CIRCUMFERENCE = 2 * Math.PI * CIRCLE.r;

/** A ring that empties as `offer` nears its expiry, around the seconds that are left. */
export default function OfferCountdown({ offer }) {
  const { colors } = useAppTheme();
  const nowMs = useNowMs(TICK_INTERVAL_MS);

  const expiresAtMs = Date.parse(offer.offerExpiresAt);
  const timeoutMs = expiresAtMs - Date.parse(offer.offeredAt);
  // A small clock offset is not corrected, so the remaining time can exceed `timeoutMs`.
  const remainingMs = Math.min(Math.max(expiresAtMs - nowMs, 0), timeoutMs);
  const remainingSeconds = Math.ceil(remainingMs / 1000);
  const color = remainingSeconds <= URGENT_SECONDS ? 'error' : 'primary';

  return (
    <View
      accessible
      role="timer"
      aria-label={`${formatCount(remainingSeconds, 'second')} left to accept`}
      style={styles.countdown}
    >
      <Svg width={SIZE} height={SIZE} fill="none" style={styles.ring}>
        <Circle {...CIRCLE} stroke={colors.outlineVariant} />
        <Circle
          {...CIRCLE}
          stroke={colors[color]}
          strokeDasharray={CIRCUMFERENCE}
          strokeDashoffset={CIRCUMFERENCE * (1 - remainingMs / timeoutMs)}
          strokeLinecap="round"
          transform={`rotate(-90 ${CIRCLE.cx} ${CIRCLE.cy})`}
        />
      </Svg>
      <AppText variant="timer" allowFontScaling={false}>
        {remainingSeconds}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute' },
});
