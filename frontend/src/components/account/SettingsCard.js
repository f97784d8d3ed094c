import { useNavigation } from '@react-navigation/native';

import { NAVIGATION_APP_LABELS } from '../../constants/navigationAppLabels.js';
import { ROUTES } from '../../constants/routes.js';
import { useNavigationApp } from '../../hooks/useNavigationApp.js';
import { usePermissions } from '../../hooks/usePermissions.js';
import { Card, ListRow } from '../ui/index.js';

/** The settings rows of Account, with their current values. */
export default function SettingsCard() {
  const navigation = useNavigation();
  const navigationAppId = useNavigationApp();
  const { blocker } = usePermissions();

  return (
    <Card isPadded={false}>
      <ListRow
        icon="navigation-variant-outline"
        title="Navigation app"
        value={NAVIGATION_APP_LABELS[navigationAppId] ?? 'Not chosen'}
        onPress={() => navigation.navigate(ROUTES.NAVIGATION_APP)}
      />
      <ListRow
        hasDivider
        icon="map-marker-outline"
        title="Permissions"
        value={blocker ? 'Action needed' : 'All allowed'}
        onPress={() => navigation.navigate(ROUTES.PERMISSIONS)}
      />
      <ListRow
        hasDivider
        icon="lock-outline"
        title="Change password"
        onPress={() => navigation.navigate(ROUTES.CHANGE_PASSWORD)}
      />
    </Card>
  );
}
