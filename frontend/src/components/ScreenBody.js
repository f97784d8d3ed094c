import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';

import { useAction } from '../hooks/useAction.js';
import { SPACING, useAppTheme } from '../theme/index.js';
import { ScrollArea } from './ui/index.js';

/** The padded scrolling area of a screen, or a bare container when the content is a list that scrolls itself. */
export default function ScreenBody({
  isScrollable = true,
  hasEdgeShadows = false,
  onRefresh,
  contentStyle,
  children,
}) {
  const { colors } = useAppTheme();
  const refresh = useAction(onRefresh);

  if (!isScrollable) {
    return <View style={styles.body}>{children}</View>;
  }

  const refreshControl = onRefresh && (
    <RefreshControl
      refreshing={refresh.isPending}
      onRefresh={refresh.runAction}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );

  const scrollProps = {
    keyboardShouldPersistTaps: 'handled',
    refreshControl,
    contentContainerStyle: [styles.content, contentStyle],
    children,
  };

  return hasEdgeShadows ? (
    <ScrollArea isFullHeight {...scrollProps} />
  ) : (
    <ScrollView style={styles.body} {...scrollProps} />
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.gap, paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.gap },
});
