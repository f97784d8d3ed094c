import { Text } from 'react-native-paper';

import { MAX_DISPLAY_FONT_SCALE, TEXT_STYLES, useAppTheme } from '../../theme/index.js';

const DISPLAY_VARIANTS = ['headline', 'title', 'status', 'timer'];

/** Text in one of TEXT_STYLES. `color` is the name of a theme color. */
export default function AppText({ variant = 'body', color = 'onSurface', align, style, ...textProps }) {
  const { colors } = useAppTheme();

  return (
    <Text
      maxFontSizeMultiplier={DISPLAY_VARIANTS.includes(variant) ? MAX_DISPLAY_FONT_SCALE : undefined}
      style={[TEXT_STYLES[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
