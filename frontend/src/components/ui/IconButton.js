import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { RADIUS, SIZES, TONES, useAppTheme } from '../../theme/index.js';
import Icon from './Icon.js';

const VARIANTS = {
  outlined: { foreground: 'onSurface', background: 'surface', border: 'outlineVariant' },
  primary: { foreground: 'onPrimary', background: 'primary' },
  plain: { foreground: 'onSurface' },
};

/** A square button with an icon. `label` is what a screen reader says, and `color` overrides the icon's. */
export default function IconButton({
  icon,
  label,
  color,
  variant = 'outlined',
  isDisabled = false,
  onPress,
  style,
}) {
  const { colors } = useAppTheme();
  const { foreground, background, border } = isDisabled ? TONES.neutral : VARIANTS[variant];

  return (
    <TouchableRipple
      borderless
      role="button"
      accessibilityLabel={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        { backgroundColor: colors[background] },
        border && { borderWidth: 1, borderColor: colors[border] },
        style,
      ]}
    >
      <Icon name={icon} size={24} color={color ?? foreground} />
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.input,
  },
});
