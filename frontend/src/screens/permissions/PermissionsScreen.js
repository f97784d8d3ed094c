import ErrorBanner from '../../components/ErrorBanner.js';
import PermissionExplanation from '../../components/permissions/PermissionExplanation.js';
import PermissionList from '../../components/permissions/PermissionList.js';
import Screen from '../../components/Screen.js';
import { Button } from '../../components/ui/index.js';
import { PERMISSION_DISCLOSURE, PERMISSION_REFUSALS } from '../../constants/permissionTexts.js';
import { useAction } from '../../hooks/useAction.js';
import { useCloseScreenWhen } from '../../hooks/useCloseScreenWhen.js';
import { usePermissions } from '../../hooks/usePermissions.js';
import { useServices } from '../../hooks/useServices.js';
import { useTracking } from '../../hooks/useTracking.js';

/** The primer before the system prompts. GO ONLINE opens it with `shouldGoOnline`; nothing else starts a shift. */
export default function PermissionsScreen({ navigation, route }) {
  const shouldGoOnline = route.params?.shouldGoOnline ?? false;
  const { permissions, platform, shifts } = useServices();
  const { blocker } = usePermissions();
  const { isTracking } = useTracking();
  const shiftStart = useAction(shifts.goOnline);
  const settingsLink = useAction(permissions.openSettings);
  const permissionRequest = useAction(async () => {
    const permissionState = await permissions.requestPermissions();
    if (shouldGoOnline && !permissionState.blocker) {
      await shiftStart.runAction();
    }
  });

  useCloseScreenWhen(shiftStart.isSuccess);

  // A permission that is missing during a shift was withdrawn in Settings, so no prompt comes first.
  const refusal = (permissionRequest.isSuccess || isTracking) && PERMISSION_REFUSALS[blocker];

  function getMainButtonProps() {
    if (refusal) {
      return { label: 'Open Settings', onPress: () => settingsLink.runAction() };
    }
    if (blocker || permissionRequest.isPending) {
      return { label: 'Continue', onPress: () => permissionRequest.runAction() };
    }
    if (shouldGoOnline) {
      return { label: 'GO ONLINE', icon: 'power', size: 'large', onPress: () => shiftStart.runAction() };
    }
    return { label: 'Done', onPress: () => navigation.goBack() };
  }

  const footer = (
    <>
      <ErrorBanner
        errorCode={shiftStart.errorCode ?? permissionRequest.errorCode ?? settingsLink.errorCode}
      />
      <Button isLoading={permissionRequest.isPending || shiftStart.isPending} {...getMainButtonProps()} />
      {blocker && <Button variant="text" size="small" label="Not now" onPress={() => navigation.goBack()} />}
    </>
  );

  // The key scrolls the screen back to the top when the explanation changes.
  return (
    <Screen key={refusal ? blocker : 'disclosure'} footer={footer}>
      {refusal ? (
        <PermissionExplanation
          icon={refusal.icon}
          tone="warning"
          title={refusal.title}
          message={refusal.reason}
          instructions={refusal[platform]}
        />
      ) : (
        <PermissionExplanation icon="map-marker-radius" tone="primary" {...PERMISSION_DISCLOSURE} />
      )}
      <PermissionList />
    </Screen>
  );
}
