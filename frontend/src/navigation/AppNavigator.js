import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { ROUTES } from '../constants/routes.js';
import { useAuth } from '../hooks/useAuth.js';
import NotificationRouter from './NotificationRouter.js';
import OfferRouter from './OfferRouter.js';
import { PUSHED_SCREENS, SHEET_SCREENS, SIGNED_OUT_SCREENS, TAB_SCREENS } from './screens.js';

const Stack = createNativeStackNavigator();

const TAB_OPTIONS = { animation: 'none', gestureEnabled: false };

const SHEET_OPTIONS = { presentation: 'transparentModal', animation: 'fade', gestureEnabled: false };

// A pen stroke from the left edge must not start the swipe-back gesture.
const ROUTE_OPTIONS = { [ROUTES.SIGNATURE]: { gestureEnabled: false } };

function renderGroup(screens, screenOptions) {
  return (
    <Stack.Group screenOptions={screenOptions}>
      {Object.entries(screens).map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} options={ROUTE_OPTIONS[name]} />
      ))}
    </Stack.Group>
  );
}

export default function AppNavigator({ theme }) {
  const isSignedIn = useAuth().status === 'signedIn';

  function renderLayout({ children, navigation, state }) {
    return (
      <>
        {children}
        {isSignedIn && <NotificationRouter navigation={navigation} />}
        {isSignedIn && <OfferRouter navigation={navigation} topRouteName={state.routes[state.index].name} />}
      </>
    );
  }

  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator layout={renderLayout} screenOptions={{ headerShown: false }}>
        {isSignedIn ? (
          <>
            {renderGroup(TAB_SCREENS, TAB_OPTIONS)}
            {renderGroup(PUSHED_SCREENS)}
            {renderGroup(SHEET_SCREENS, SHEET_OPTIONS)}
          </>
        ) : (
          renderGroup(SIGNED_OUT_SCREENS)
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
