import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

// At a phone's own pixel ratio, a long signature can exceed the server's 512 KiB limit for the image.
const IMAGE_PIXELS_PER_POINT = 1.5;

/** Resolves to the URI of a temporary PNG file that shows the view. */
export function captureViewAsPng(viewRef) {
  const { width, height } = viewRef.current.getBoundingClientRect();
  // `width` and `height` are pixels on Android, and points of the screen on iOS.
  const scale = Platform.OS === 'ios' ? IMAGE_PIXELS_PER_POINT / PixelRatio.get() : IMAGE_PIXELS_PER_POINT;

  return captureRef(viewRef, {
    format: 'png',
    result: 'tmpfile',
    width: Math.round(width * scale),
    height: Math.round(height * scale),
  });
}
