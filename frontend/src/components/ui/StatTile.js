import { StyleSheet, View } from 'react-native';

import { MAX_CONTROL_FONT_SCALE } from '../../theme/index.js';
import AppText from './AppText.js';

/** A caption above a large value. */
export default function StatTile({ label, value, valueVariant = 'timer', valueColor, style }) {
  return (
    <View accessible style={[styles.tile, style]}>
      <AppText variant="caption" color="onSurfaceVariant" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
        {label}
      </AppText>
      <AppText variant={valueVariant} color={valueColor}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexShrink: 1, minWidth: '45%' },
});
