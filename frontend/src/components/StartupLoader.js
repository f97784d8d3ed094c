import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

import { useAuth } from '../hooks/useAuth.js';
import { FONT_ASSETS } from '../theme/fonts.js';

/** Keeps the splash screen up until the fonts and the stored sign-in have loaded. */
export default function StartupLoader({ children }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const { status } = useAuth();
  // After a font error the app starts with the system font.
  const isReady = (areFontsLoaded || fontError !== null) && status !== 'loading';

  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
    }
  }, [isReady]);

  return isReady ? children : null;
}
