import { useWindowDimensions } from 'react-native';

const MIN_FULL_LAYOUT_HEIGHT = 700;

/** Returns true on a small phone or with large text, where essential content needs the whole height. */
export function useIsShortWindow() {
  const { height, fontScale } = useWindowDimensions();

  return height / fontScale < MIN_FULL_LAYOUT_HEIGHT;
}
