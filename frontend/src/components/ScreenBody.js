import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';

import { useAction } from '../hooks/useAction.js';
import { SPACING, useAppTheme } from '../theme/index.js';

/** The padded scrolling area of a screen, or a bare container when the content is a list that scrolls itself. */
export default function ScreenBody({ isScrollable = true, onRefresh, contentStyle, children }) {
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

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      style={styles.body}
      contentContainerStyle={[styles.content, contentStyle]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.gap, paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.gap },
});
