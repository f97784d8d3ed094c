import { StyleSheet, View } from 'react-native';

import AppText from './AppText.js';

/** A caption above a large value. Tiles share a row equally, and wrap if the row has `flexWrap`. */
export default function StatTile({ label, value, valueVariant = 'timer', valueColor, style }) {
  return (
    <View accessible style={[styles.tile, style]}>
      <AppText variant="caption" color="onSurfaceVariant">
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
