import { useNavigation, useRoute } from '@react-navigation/native';

import { ROUTES } from '../../constants/routes.js';
import { usePermissions } from '../../hooks/usePermissions.js';
import { useTracking } from '../../hooks/useTracking.js';
import Notice from './Notice.js';

/** Warns that an open shift is not tracked, and leads to the screen that fixes it. */
export default function LocationOffBanner() {
  const navigation = useNavigation();
  const route = useRoute();
  const { isLocationOff } = useTracking();
  const { blocker } = usePermissions();

  if (!isLocationOff) {
    return null;
  }

  // Without a blocker, the shift began on another phone, and GO ONLINE on Home takes it over.
  const targetRouteName = blocker ? ROUTES.PERMISSIONS : ROUTES.HOME;
  const openTarget = () => navigation.navigate(targetRouteName, undefined, { pop: true });

  return (
    <Notice
      icon="map-marker-off"
      title="Location off – dispatch cannot see you"
      onPress={route.name === targetRouteName ? undefined : openTarget}
    />
  );
}
