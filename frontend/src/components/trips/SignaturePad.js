import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { RADIUS, SPACING, useAppTheme } from '../../theme/index.js';
import { AppText } from '../ui/index.js';

const STROKE_WIDTH = 3;
const MIN_PAD_HEIGHT = 120;

/**
 * A surface to sign on. `path` is SVG path data, and `onDraw` gets each command to append to it. `ref` is
 * the view to capture, which leaves out the border and the `placeholder`.
 */
export default function SignaturePad({ ref, path, placeholder, onDraw }) {
  const { colors } = useAppTheme();
  const originRef = useRef(null);
  const [canvasHeight, setCanvasHeight] = useState(0);

  // A banner can shrink the pad at any time. The canvas never shrinks, so the captured image is not cropped.
  function handleLayout({ nativeEvent: { layout } }) {
    setCanvasHeight((height) => Math.max(height, layout.height));
  }

  // On Android, locationX and locationY refer to another view once the finger leaves the pad.
  function formatPoint({ pageX, pageY }) {
    return `${(pageX - originRef.current.x).toFixed(1)} ${(pageY - originRef.current.y).toFixed(1)}`;
  }

  function startStroke({ nativeEvent: touch }) {
    originRef.current = { x: touch.pageX - touch.locationX, y: touch.pageY - touch.locationY };
    // The short segment makes a tap visible as a dot.
    onDraw(`M${formatPoint(touch)}h0.1`);
  }

  return (
    <View
      accessible
      aria-label="Signature pad"
      onLayout={handleLayout}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={startStroke}
      onResponderMove={({ nativeEvent: touch }) => onDraw(`L${formatPoint(touch)}`)}
      style={[styles.pad, { borderColor: colors.outline }]}
    >
      <View
        ref={ref}
        collapsable={false}
        style={[
          StyleSheet.absoluteFill,
          { minHeight: canvasHeight, backgroundColor: colors.signatureBackground },
        ]}
      >
        <Svg width="100%" height="100%">
          <Path
            d={path}
            fill="none"
            stroke={colors.signatureStroke}
            strokeWidth={STROKE_WIDTH}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </View>
      <View style={[styles.baseline, { backgroundColor: colors.outline }]} />
      {!path && (
        <AppText variant="status" color="signatureStroke" align="center" style={styles.placeholder}>
          {placeholder}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pad: {
    flexGrow: 1,
    minHeight: MIN_PAD_HEIGHT,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    pointerEvents: 'box-only',
  },
  baseline: { position: 'absolute', left: SPACING.lg, right: SPACING.lg, bottom: '25%', height: 1 },
  placeholder: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.lg, opacity: 0.65 },
});
