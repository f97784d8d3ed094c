import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACING, useAppTheme } from '../../theme/index.js';

// A smaller overflow hides only the content's padding.
const MIN_OVERFLOW = SPACING.gap;

/**
 * A ScrollView with a shadow on each edge that has more content beyond it. It is at most as high as its
 * content, unless `isFullHeight` is set.
 */
export default function ScrollArea({ isFullHeight = false, style, ...scrollViewProps }) {
  const { colors } = useAppTheme();
  const metricsRef = useRef({ offset: 0, viewportHeight: Infinity, contentHeight: 0 });
  const [hasContentAbove, setHasContentAbove] = useState(false);
  const [hasContentBelow, setHasContentBelow] = useState(false);

  function updateMetrics(changes) {
    const { offset, viewportHeight, contentHeight } = Object.assign(metricsRef.current, changes);
    setHasContentAbove(offset > MIN_OVERFLOW);
    setHasContentBelow(contentHeight - viewportHeight - offset > MIN_OVERFLOW);
  }

  const heightStyle = isFullHeight ? styles.fullHeight : styles.contentHeight;
  const edgeStyle = [
    styles.edge,
    { backgroundColor: colors.outlineVariant, boxShadow: `0 0 12px 4px ${colors.floatingShadow}` },
  ];

  return (
    <View style={[styles.area, heightStyle, style]}>
      <ScrollView
        persistentScrollbar
        scrollEventThrottle={16}
        onLayout={({ nativeEvent }) => updateMetrics({ viewportHeight: nativeEvent.layout.height })}
        onContentSizeChange={(_width, contentHeight) => updateMetrics({ contentHeight })}
        onScroll={({ nativeEvent }) => updateMetrics({ offset: nativeEvent.contentOffset.y })}
        style={heightStyle}
        {...scrollViewProps}
      />
      {hasContentAbove && <View testID="top-edge" style={[edgeStyle, styles.top]} />}
      {hasContentBelow && <View testID="bottom-edge" style={[edgeStyle, styles.bottom]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { overflow: 'hidden' },
  fullHeight: { flex: 1 },
  contentHeight: { flexGrow: 0, flexShrink: 1 },
  edge: { position: 'absolute', left: 0, right: 0, height: 1, pointerEvents: 'none' },
  top: { top: 0 },
  bottom: { bottom: 0 },
});
