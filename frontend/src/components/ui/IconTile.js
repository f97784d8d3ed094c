import { StyleSheet, View } from 'react-native';

import { TONES, useAppTheme } from '../../theme/index.js';
import Icon from './Icon.js';

const ICON_SIZE_RATIO = 0.55;
const CORNER_RADIUS_RATIO = 0.3;

/** An icon on a rounded square in one of TONES. */
export default function IconTile({ icon, tone = 'primary', size = 40 }) {
  const { colors } = useAppTheme();
  const { foreground, background } = TONES[tone];
  const shape = { width: size, height: size, borderRadius: size * CORNER_RADIUS_RATIO };

  return (
    <View style={[styles.tile, shape, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={Math.round(size * ICON_SIZE_RATIO)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
