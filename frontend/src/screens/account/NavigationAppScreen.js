import ErrorBanner from '../../components/ErrorBanner.js';
import { Card, Icon, IconTile, ListRow, Sheet } from '../../components/ui/index.js';
import { NAVIGATION_APP_LABELS } from '../../constants/navigationAppLabels.js';
import { useAction } from '../../hooks/useAction.js';
import { useCloseScreenWhen } from '../../hooks/useCloseScreenWhen.js';
import { useNavigationApp } from '../../hooks/useNavigationApp.js';
import { useServices } from '../../hooks/useServices.js';

const APP_ICONS = { google_maps: 'google-maps', waze: 'waze', apple_maps: 'apple' };

/** Chooses the turn-by-turn app. With the param `destination`, the choice also starts navigation to it. */
export default function NavigationAppScreen({ navigation, route }) {
  const destination = route.params?.destination;
  const { links } = useServices();
  const selectedAppId = useNavigationApp();

  const selection = useAction(async (appId) => {
    await links.setNavigationApp(appId);
    if (destination) {
      await links.openNavigation(destination);
    }
  });

  useCloseScreenWhen(selection.isSuccess);

  return (
    <Sheet
      title="Navigation app"
      subtitle={
        destination ? 'You can change this later in Account.' : 'Opens when you tap Navigate on a trip.'
      }
      onClose={() => navigation.goBack()}
    >
      <ErrorBanner errorCode={selection.errorCode} />
      <Card role="radiogroup" isPadded={false}>
        {links.getNavigationApps().map((appId, index) => (
          <ListRow
            key={appId}
            role="radio"
            aria-checked={appId === selectedAppId}
            title={NAVIGATION_APP_LABELS[appId]}
            leading={<IconTile icon={APP_ICONS[appId]} />}
            trailing={<Icon name={appId === selectedAppId ? 'radiobox-marked' : 'radiobox-blank'} />}
            hasChevron={false}
            hasDivider={index > 0}
            onPress={() => selection.runAction(appId)}
          />
        ))}
      </Card>
    </Sheet>
  );
}
