import Svg, { Path } from 'react-native-svg';

import { useAppTheme } from '../theme/index.js';

const CURB_PATH = 'M46 19H42a31 31 0 0 0 0 62H88';
const PIN_PATH =
  'M76 68C69 59 58 47 58 34a18 18 0 0 1 36 0c0 13-11 25-18 34ZM76 27a7 7 0 1 0 0 14a7 7 0 0 0 0-14Z';

/** Curbline's mark, a pin at a curb, as in assets/brand-mark.svg. `color` is the name of a theme color. */
export default function BrandMark({ size, color = 'primary' }) {
  const { colors } = useAppTheme();

  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Path d={CURB_PATH} fill="none" stroke={colors[color]} strokeWidth={13} strokeLinecap="round" />
      <Path d={PIN_PATH} fill={colors[color]} fillRule="evenodd" />
    </Svg>
  );
}
