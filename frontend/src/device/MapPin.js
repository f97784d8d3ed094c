import { StyleSheet, View } from 'react-native';
import { Icon } from 'react-native-paper';

import { RADIUS, useAppTheme } from '../theme/index.js';

export const PIN_SIZE = 40;

/** `anchor` is the point of the pin that marks the position, as fractions of its width and height. */
export const PINS = {
  pickup: { label: 'Pickup', icon: 'map-marker', iconSize: 40, color: 'success', anchor: { x: 0.5, y: 0.9 } },
  dropoff: {
    label: 'Drop-off',
    icon: 'flag-checkered',
    iconSize: 34,
    color: 'onSurface',
    anchor: { x: 0.3, y: 0.8 },
  },
  vehicle: {
    label: 'Your vehicle',
    icon: 'van-passenger',
    iconSize: 20,
    color: 'onPrimary',
    anchor: { x: 0.5, y: 0.5 },
  },
};

/** The image of one of PINS, in the theme's colors. */
export default function MapPin({ type }) {
  const { colors } = useAppTheme();
  const { icon, iconSize, color } = PINS[type];
  const discStyle = [styles.disc, { backgroundColor: colors.primary, borderColor: colors.surface }];

  return (
    <View collapsable={false} style={[styles.pin, type === 'vehicle' && discStyle]}>
      <Icon source={icon} size={iconSize} color={colors[color]} />
    </View>
  );
}

const styles = StyleSheet.create({
  pin: { width: PIN_SIZE, height: PIN_SIZE, alignItems: 'center', justifyContent: 'center' },
  disc: { borderRadius: RADIUS.pill, borderWidth: 3 },
});
