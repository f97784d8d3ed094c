import { useNavigation, useRoute } from '@react-navigation/native';

import { ROUTES } from '../../constants/routes.js';
import { useSyncStatus } from '../../hooks/useSyncStatus.js';
import { formatCount } from '../../utils/formatCount.js';
import Notice from './Notice.js';

/** The storage, failed-update and offline bars. */
export default function SyncBanners() {
  const navigation = useNavigation();
  const route = useRoute();
  const { isOffline, waitingCount, failedCount, hasStorageError } = useSyncStatus();
  const isUpdatesScreen = route.name === ROUTES.PENDING_UPDATES;
  const openUpdates = () => navigation.navigate(ROUTES.PENDING_UPDATES);

  return (
    <>
      {hasStorageError && (
        <Notice
          icon="content-save-alert-outline"
          title="This phone cannot save updates"
          message="Free up storage space. If that does not help, call dispatch."
        />
      )}
      {failedCount > 0 && !isUpdatesScreen && (
        <Notice title={`${formatCount(failedCount, 'update')} could not be sent`} onPress={openUpdates} />
      )}
      {isOffline && (
        <Notice
          tone="warning"
          icon="cloud-off-outline"
          title={`Offline – ${waitingCount} updates waiting`}
          announcement="Offline"
          onPress={isUpdatesScreen ? undefined : openUpdates}
        />
      )}
    </>
  );
}
