import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { ROUTES } from '../../constants/routes.js';
import { SPACING } from '../../theme/index.js';
import { Button } from '../ui/index.js';
import StageProgress from './StageProgress.js';

/** The progress of `trip`, and the button of the menu that holds its details, Hand back and Cancel. */
export default function TripToolbar({ trip }) {
  const navigation = useNavigation();

  return (
    <View style={styles.toolbar}>
      <StageProgress status={trip.status} />
      <Button
        variant="text"
        size="small"
        icon="dots-horizontal-circle-outline"
        label="Trip options"
        onPress={() => navigation.navigate(ROUTES.TRIP_MENU)}
        style={styles.menuButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The button has no fill, so its touch target also serves as the gaps above and below the row.
  toolbar: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap, marginVertical: -SPACING.gap },
  menuButton: { paddingHorizontal: SPACING.xs },
});
