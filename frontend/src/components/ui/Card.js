import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { RADIUS, SPACING, useAppTheme } from '../../theme/index.js';

const VARIANTS = {
  plain: { background: 'surface', border: 'outlineVariant' },
  tinted: { background: 'primaryContainer', border: 'primaryOutline' },
};

/** A flat bordered card, which is a button when it has `onPress`. A card of ListRows sets `isPadded` to false. */
export default function Card({ variant = 'plain', isPadded = true, onPress, style, children, ...viewProps }) {
  const { colors } = useAppTheme();
  const { background, border } = VARIANTS[variant];
  const cardStyle = [
    styles.card,
    isPadded && styles.padded,
    { backgroundColor: colors[background], borderColor: colors[border] },
    style,
  ];

  if (onPress) {
    return (
      <TouchableRipple borderless role="button" onPress={onPress} style={cardStyle} {...viewProps}>
        <>{children}</>
      </TouchableRipple>
    );
  }
  return (
    <View style={cardStyle} {...viewProps}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, borderWidth: 1, overflow: 'hidden' },
  padded: { padding: SPACING.md, gap: SPACING.gap },
});
