import { useNavigation, useRoute } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ROUTES } from '../constants/routes.js';
import { MAX_DISPLAY_FONT_SCALE, RADIUS, SIZES, SPACING, useAppTheme } from '../theme/index.js';
import { AppText, Icon } from './ui/index.js';

const BAR_PADDING = 6;

const TABS = [
  { routeName: ROUTES.HOME, label: 'Home', icon: 'home-outline' },
  { routeName: ROUTES.HISTORY, label: 'History', icon: 'history' },
  { routeName: ROUTES.ACCOUNT, label: 'Account', icon: 'account-outline' },
];

/** The floating bar. The stack holds Home and at most one other tab, so Android's back button leads to Home. */
export default function TabBar() {
  const navigation = useNavigation();
  const route = useRoute();
  const insets = useSafeAreaInsets();
  const { colors } = useAppTheme();

  function openTab(routeName) {
    if (routeName === route.name) {
      return;
    }
    if (route.name === ROUTES.HOME) {
      navigation.navigate(routeName);
    } else {
      // popTo replaces the current screen when `routeName` is not in the stack.
      navigation.popTo(routeName);
    }
  }

  const barStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.outlineVariant,
    boxShadow: `0 4px 16px ${colors.floatingShadow}`,
    marginBottom: Math.max(insets.bottom + SPACING.xs, SPACING.gap),
  };

  return (
    <View role="tablist" style={[styles.bar, barStyle]}>
      {TABS.map(({ routeName, label, icon }) => {
        const isSelected = routeName === route.name;
        const color = isSelected ? 'primary' : 'onSurfaceVariant';
        return (
          <TouchableRipple
            key={routeName}
            borderless
            role="tab"
            accessibilityLabel={label}
            aria-selected={isSelected}
            onPress={() => openTab(routeName)}
            style={[styles.tab, isSelected && { backgroundColor: colors.primaryContainer }]}
          >
            <>
              <Icon name={icon} size={26} color={color} />
              <AppText variant="small" color={color} maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}>
                {label}
              </AppText>
            </>
          </TouchableRipple>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    marginHorizontal: SPACING.gap,
    marginTop: -SIZES.tabBarOverlap,
    padding: BAR_PADDING,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: SIZES.button,
    borderRadius: RADIUS.sheet - BAR_PADDING,
  },
});
