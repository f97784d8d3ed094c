import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import {
  MAX_CONTROL_FONT_SCALE,
  MAX_DISPLAY_FONT_SCALE,
  RADIUS,
  SIZES,
  SPACING,
  TONES,
  useAppTheme,
} from '../../theme/index.js';
import AppText from './AppText.js';
import Icon from './Icon.js';

const VARIANTS = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  tonal: { ...TONES.primary, border: 'primaryOutline' },
  danger: TONES.error,
  dangerFilled: { foreground: 'onError', background: 'error' },
  text: { foreground: 'primary' },
  dangerText: { foreground: 'error' },
};

const BUTTON_SIZES = {
  small: {
    minHeight: SIZES.touchTarget,
    textVariant: 'bodyStrong',
    iconSize: 20,
    maxFontScale: MAX_CONTROL_FONT_SCALE,
  },
  medium: {
    minHeight: SIZES.button,
    textVariant: 'button',
    iconSize: 22,
    maxFontScale: MAX_CONTROL_FONT_SCALE,
  },
  large: {
    minHeight: SIZES.largeButton,
    textVariant: 'status',
    iconSize: 24,
    maxFontScale: MAX_DISPLAY_FONT_SCALE,
  },
};

function getColorNames(variant, isDisabled) {
  if (!isDisabled) {
    return VARIANTS[variant];
  }
  return VARIANTS[variant].background ? TONES.neutral : { foreground: TONES.neutral.foreground };
}

/** A button whose label wraps. Paper's Button truncates its label to one line at large font scales. */
export default function Button({
  label,
  caption,
  icon,
  variant = 'primary',
  size = 'medium',
  isDisabled = false,
  isLoading = false,
  style,
  ...touchableProps
}) {
  const { colors } = useAppTheme();
  const { foreground, background, border } = getColorNames(variant, isDisabled);
  const { minHeight, textVariant, iconSize, maxFontScale } = BUTTON_SIZES[size];
  const textProps = { color: foreground, align: 'center', maxFontSizeMultiplier: maxFontScale };

  return (
    <TouchableRipple
      borderless
      role="button"
      accessibilityLabel={caption ? `${label}, ${caption}` : label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      style={[
        styles.button,
        { minHeight, backgroundColor: colors[background] },
        border && { borderWidth: 1, borderColor: colors[border] },
        style,
      ]}
      {...touchableProps}
    >
      <>
        <View style={styles.content}>
          {isLoading && <ActivityIndicator color={colors[foreground]} />}
          {icon && !isLoading && <Icon name={icon} size={iconSize} color={foreground} />}
          <AppText variant={textVariant} style={styles.label} {...textProps}>
            {label}
          </AppText>
        </View>
        {caption ? (
          <AppText variant="label" {...textProps}>
            {caption}
          </AppText>
        ) : null}
      </>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    borderRadius: RADIUS.button,
    justifyContent: 'center',
    paddingHorizontal: SPACING.gap,
    paddingVertical: SPACING.sm,
  },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
  label: { flexShrink: 1 },
});
