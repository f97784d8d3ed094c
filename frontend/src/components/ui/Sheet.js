import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_DISPLAY_FONT_SCALE, RADIUS, SPACING, useAppTheme } from '../../theme/index.js';
import AppText from './AppText.js';
import IconButton from './IconButton.js';
import ScrollArea from './ScrollArea.js';

/**
 * The content of a transparent modal: a scrolling body above a fixed footer. `onClose` adds a close button and
 * makes the backdrop pressable; without it, only the sheet's own actions close it.
 */
export default function Sheet({ title, subtitle, trailing, onClose, footer, children }) {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();

  return (
    <View
      style={[styles.backdrop, { backgroundColor: colors.backdrop, paddingTop: insets.top + SPACING.md }]}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      <View
        onAccessibilityEscape={onClose}
        style={[styles.sheet, { backgroundColor: colors.surface, paddingBottom: insets.bottom + SPACING.md }]}
      >
        <View style={styles.header}>
          <View style={styles.heading}>
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            {subtitle ? (
              <AppText
                variant="caption"
                color="onSurfaceVariant"
                maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
              >
                {subtitle}
              </AppText>
            ) : null}
          </View>
          {trailing}
          {onClose && <IconButton icon="close" label="Close" onPress={onClose} />}
        </View>
        <ScrollArea alwaysBounceVertical={false} contentContainerStyle={styles.section}>
          {children}
        </ScrollArea>
        {footer && <View style={styles.section}>{footer}</View>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    gap: SPACING.md,
    paddingTop: SPACING.md,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap, paddingHorizontal: SPACING.gutter },
  heading: { flex: 1 },
  section: { gap: SPACING.gap, paddingHorizontal: SPACING.gutter },
});
