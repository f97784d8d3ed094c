import { View } from 'react-native';
import { Icon as PaperIcon } from 'react-native-paper';

import { useAppTheme } from '../../theme/index.js';

/** A decorative Material Design icon. `color` is the name of a theme color. */
export default function Icon({ name, size = 22, color = 'primary', style }) {
  const { colors } = useAppTheme();

  return (
    <View aria-hidden style={style}>
      <PaperIcon source={name} size={size} color={colors[color]} />
    </View>
  );
}
