import { useTheme } from 'react-native-paper';

// A re-export would bypass Paper's Babel plugin and put the whole library in the bundle.
export const useAppTheme = useTheme;

export {
  FONT_FAMILIES,
  MAX_CONTROL_FONT_SCALE,
  MAX_DISPLAY_FONT_SCALE,
  PROMINENT_TONES,
  RADIUS,
  SIZES,
  SPACING,
  TEXT_STYLES,
  TONES,
} from './tokens.js';
