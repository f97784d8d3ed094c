import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { MAX_DISPLAY_FONT_SCALE, RADIUS, SIZES, SPACING, useAppTheme } from '../../theme/index.js';
import AppText from './AppText.js';

/** Switches between views. `tabs` is a list of `{ value, label }`. */
export default function SegmentedTabs({ tabs, value, onChange, style }) {
  const { colors } = useAppTheme();

  return (
    <View role="tablist" style={[styles.tabList, { backgroundColor: colors.surfaceVariant }, style]}>
      {tabs.map((tab) => {
        const isSelected = tab.value === value;
        return (
          <TouchableRipple
            key={tab.value}
            borderless
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(tab.value)}
            style={[
              styles.tab,
              isSelected && { backgroundColor: colors.surface, borderColor: colors.primary },
            ]}
          >
            <AppText
              variant="bodyStrong"
              color={isSelected ? 'primary' : 'onSurfaceVariant'}
              align="center"
              maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
            >
              {tab.label}
            </AppText>
          </TouchableRipple>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabList: { flexDirection: 'row', padding: SPACING.xs, borderRadius: RADIUS.button },
  tab: {
    flex: 1,
    justifyContent: 'center',
    minHeight: SIZES.touchTarget,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: RADIUS.button - SPACING.xs,
  },
});
