import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { ROUTES } from '../constants/routes.js';
import { RADIUS, SIZES, useAppTheme } from '../theme/index.js';
import { AppText } from './ui/index.js';

/** The header button that opens the Emergency sheet. It has a fixed size, like an icon button. */
export default function EmergencyButton() {
  const navigation = useNavigation();
  const { colors } = useAppTheme();

  return (
    <TouchableRipple
      borderless
      role="button"
      accessibilityLabel="Emergency"
      onPress={() => navigation.navigate(ROUTES.EMERGENCY)}
      style={[styles.button, { backgroundColor: colors.error }]}
    >
      <AppText variant="bodyStrong" color="onError" allowFontScaling={false}>
        SOS
      </AppText>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.input,
  },
});
