import { StyleSheet } from 'react-native';
import { IconButton as PaperIconButton } from 'react-native-paper';

import { RADIUS, SIZES, useAppTheme } from '../../theme/index.js';

const VARIANTS = {
  outlined: { foreground: 'onSurface', background: 'surface', border: 'outlineVariant' },
  primary: { foreground: 'onPrimary', background: 'primary', border: 'primaryOutline' },
};

/** A square button with an icon. `label` is what a screen reader says. */
export default function IconButton({
  icon,
  label,
  variant = 'outlined',
  isDisabled = false,
  onPress,
  style,
}) {
  const { colors } = useAppTheme();
  const { foreground, background, border } = VARIANTS[variant];

  return (
    <PaperIconButton
      mode="contained"
      icon={icon}
      accessibilityLabel={label}
      disabled={isDisabled}
      iconColor={colors[foreground]}
      containerColor={colors[background]}
      onPress={onPress}
      style={[styles.button, { borderColor: colors[border] }, style]}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    margin: 0,
    borderRadius: RADIUS.input,
    borderWidth: 1,
  },
});
