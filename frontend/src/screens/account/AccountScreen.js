import { StyleSheet, View } from 'react-native';

import DriverCard from '../../components/account/DriverCard.js';
import SettingsCard from '../../components/account/SettingsCard.js';
import TabScreen from '../../components/TabScreen.js';
import { AppText, Banner, Button, SectionLabel } from '../../components/ui/index.js';
import VehicleCard from '../../components/VehicleCard.js';
import { ROUTES } from '../../constants/routes.js';
import { useDeletionRequest } from '../../hooks/useDeletionRequest.js';
import { useDriver } from '../../hooks/useDriver.js';
import { useDriverState } from '../../hooks/useDriverState.js';
import { useServices } from '../../hooks/useServices.js';
import { SPACING } from '../../theme/index.js';

const DELETION_BANNERS = {
  queued: {
    tone: 'warning',
    icon: 'clock-outline',
    title: 'Deletion request saved. It is waiting to be sent.',
  },
  sent: {
    tone: 'success',
    title: 'Request sent. Dispatch will confirm.',
    message: 'You asked to delete your account.',
  },
};

export default function AccountScreen({ navigation }) {
  const { sync } = useServices();
  const { data: driver } = useDriver();
  const { shift } = useDriverState();
  const deletionRequest = useDeletionRequest();

  return (
    <TabScreen onRefresh={sync.refresh}>
      <DriverCard driver={driver} />
      <VehicleCard vehicle={driver.vehicle} />
      <SectionLabel>Settings</SectionLabel>
      <SettingsCard />
      <View style={styles.actions}>
        <Button
          variant="tonal"
          label="Sign out"
          isDisabled={Boolean(shift)}
          onPress={() => navigation.navigate(ROUTES.SIGN_OUT)}
        />
        {shift && (
          <AppText variant="caption" color="onSurfaceVariant" align="center">
            Go offline before you sign out.
          </AppText>
        )}
        {deletionRequest === 'none' ? (
          <Button
            variant="dangerText"
            size="small"
            label="Request account deletion"
            onPress={() => navigation.navigate(ROUTES.DELETION_REQUEST)}
          />
        ) : (
          <Banner {...DELETION_BANNERS[deletionRequest]} />
        )}
      </View>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACING.sm, marginTop: 'auto', paddingTop: SPACING.sm },
});
