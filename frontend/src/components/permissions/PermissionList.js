import { BACKGROUND_OPTION_LABELS } from '../../constants/permissionTexts.js';
import { usePermissions } from '../../hooks/usePermissions.js';
import { useServices } from '../../hooks/useServices.js';
import { Card, IconTile, ListRow } from '../ui/index.js';

function PermissionRow({ icon, hint, isGranted, ...rowProps }) {
  return (
    <ListRow
      accessible
      subtitle={isGranted ? 'Allowed' : hint}
      leading={isGranted ? <IconTile icon="check" tone="success" /> : <IconTile icon={icon} />}
      {...rowProps}
    />
  );
}

/** The permissions in the order of their system prompts, each with the answer to choose. */
export default function PermissionList() {
  const { platform } = useServices();
  const { foreground, background, notifications, isPrecise, areServicesEnabled } = usePermissions();

  return (
    <Card isPadded={false}>
      <PermissionRow
        icon="crosshairs-gps"
        title="Location"
        hint={areServicesEnabled ? 'Choose “Precise”' : 'Switched off on this phone'}
        isGranted={foreground === 'granted' && isPrecise && areServicesEnabled}
      />
      <PermissionRow
        hasDivider
        icon="map-marker-path"
        title="Background location"
        hint={`Choose “${BACKGROUND_OPTION_LABELS[platform]}”`}
        isGranted={background === 'granted'}
      />
      <PermissionRow
        hasDivider
        icon="bell-outline"
        title="Notifications"
        hint="So you hear new trip offers"
        isGranted={notifications === 'granted'}
      />
    </Card>
  );
}
