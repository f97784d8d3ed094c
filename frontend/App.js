import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import ErrorBoundary from './src/components/ErrorBoundary.js';
import StartupLoader from './src/components/StartupLoader.js';
import { DeviceViewsContext } from './src/context/DeviceViewsContext.js';
import { ServicesContext } from './src/context/ServicesContext.js';
import AppNavigator from './src/navigation/AppNavigator.js';
import { DARK_THEME, LIGHT_THEME } from './src/theme/themes.js';

SplashScreen.preventAutoHideAsync();

export default function App({ services, deviceViews }) {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;

  return (
    <ServicesContext value={services}>
      <DeviceViewsContext value={deviceViews}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <PaperProvider theme={theme.paper}>
            <StatusBar style={theme.statusBarStyle} />
            <StartupLoader>
              <ErrorBoundary>
                <AppNavigator theme={theme.navigation} />
              </ErrorBoundary>
            </StartupLoader>
          </PaperProvider>
        </SafeAreaProvider>
      </DeviceViewsContext>
    </ServicesContext>
  );
}
