import { StyleSheet, View } from 'react-native';

import { MAX_DISPLAY_FONT_SCALE, RADIUS, SPACING, TONES, useAppTheme } from '../../theme/index.js';
import AppText from './AppText.js';
import Icon from './Icon.js';

/** A status pill in one of TONES, with an icon or a dot before its label. */
export default function Badge({ label, tone = 'primary', icon, hasDot = false, isLarge = false, style }) {
  const { colors } = useAppTheme();
  const { foreground, background } = TONES[tone];

  return (
    <View style={[styles.badge, isLarge && styles.large, { backgroundColor: colors[background] }, style]}>
      {icon && <Icon name={icon} size={16} color={foreground} />}
      {hasDot && <View style={[styles.dot, { backgroundColor: colors[foreground] }]} />}
      <AppText
        variant={isLarge ? 'status' : 'label'}
        color={foreground}
        maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: SPACING.gap,
    paddingVertical: 6,
    borderRadius: RADIUS.sheet,
  },
  large: { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingVertical: SPACING.gap },
  dot: { width: 10, height: 10, borderRadius: RADIUS.pill },
  label: { flexShrink: 1 },
});
