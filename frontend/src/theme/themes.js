import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme } from 'react-native-paper';

import { DARK_COLORS, FONT_FAMILIES, LIGHT_COLORS } from './tokens.js';

function createTheme({ paperTheme, navigationTheme, colors, statusBarStyle }) {
  return {
    statusBarStyle,
    paper: {
      ...paperTheme,
      colors: { ...paperTheme.colors, ...colors },
      fonts: configureFonts({ config: { fontFamily: FONT_FAMILIES.regular, letterSpacing: 0 } }),
    },
    navigation: {
      ...navigationTheme,
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.surface,
        text: colors.onSurface,
        border: colors.outlineVariant,
        notification: colors.error,
      },
    },
  };
}

export const LIGHT_THEME = createTheme({
  paperTheme: MD3LightTheme,
  navigationTheme: DefaultTheme,
  colors: LIGHT_COLORS,
  statusBarStyle: 'dark',
});

export const DARK_THEME = createTheme({
  paperTheme: MD3DarkTheme,
  navigationTheme: DarkTheme,
  colors: DARK_COLORS,
  statusBarStyle: 'light',
});
