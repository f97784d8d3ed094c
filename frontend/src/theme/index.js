export { useTheme as useAppTheme } from 'react-native-paper';

export {
  FONT_FAMILIES,
  MAX_DISPLAY_FONT_SCALE,
  RADIUS,
  SIZES,
  SPACING,
  TEXT_STYLES,
  TONES,
} from './tokens.js';
