export const LIGHT_COLORS = {
  primary: '#213EA7',
  onPrimary: '#FFFFFF',
  primaryContainer: '#EAEEFF',
  primaryOutline: '#CBD7FB',
  brand: '#213EA7',
  onBrand: '#FFFFFF',
  background: '#F3F3F6',
  surface: '#FFFFFF',
  surfaceVariant: '#E2E6EF',
  onSurface: '#171C30',
  onSurfaceVariant: '#555E74',
  outline: '#7C869E',
  outlineVariant: '#E2E6EF',
  success: '#176040',
  successContainer: '#E7F4EA',
  warning: '#725000',
  warningContainer: '#FDF3E0',
  warningFill: '#F6C36B',
  onWarningFill: '#171C30',
  error: '#A22532',
  onError: '#FFFFFF',
  errorContainer: '#FBE9EB',
  backdrop: 'rgba(23, 28, 48, 0.64)',
  floatingShadow: 'rgba(23, 28, 48, 0.14)',
  // The signature image is filed with the claim, so it is dark on white in both themes.
  signatureBackground: '#FFFFFF',
  signatureStroke: '#171C30',
};

export const DARK_COLORS = {
  ...LIGHT_COLORS,
  primary: '#8FA6F7',
  onPrimary: '#0E1116',
  primaryContainer: '#1C2540',
  primaryOutline: '#303F70',
  brand: '#1A2C72',
  background: '#0E1116',
  surface: '#161B22',
  surfaceVariant: '#272F3A',
  onSurface: '#F2F4F8',
  onSurfaceVariant: '#A9B1BD',
  outlineVariant: '#303944',
  success: '#3DD266',
  successContainer: '#12291B',
  warning: '#F6C36B',
  warningContainer: '#30260F',
  error: '#FF8080',
  onError: '#0E1116',
  errorContainer: '#35171A',
  backdrop: 'rgba(0, 0, 0, 0.72)',
  floatingShadow: 'rgba(0, 0, 0, 0.5)',
};

/** The color names of each status tone. */
export const TONES = {
  neutral: { foreground: 'onSurfaceVariant', background: 'surfaceVariant' },
  primary: { foreground: 'primary', background: 'primaryContainer' },
  success: { foreground: 'success', background: 'successContainer' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  error: { foreground: 'error', background: 'errorContainer' },
};

/** The solid fills of notices that must be readable while driving. */
export const PROMINENT_TONES = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  warning: { foreground: 'onWarningFill', background: 'warningFill' },
  error: { foreground: 'onError', background: 'error' },
};

/** `gutter` is the screen's side margin, and `gap` separates stacked cards and buttons. */
export const SPACING = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, gutter: 16, gap: 12 };

export const RADIUS = { input: 14, banner: 14, button: 16, card: 18, sheet: 28, pill: 999 };

/** `tabBarOverlap` is how far the content of a tab screen extends behind the floating bar. */
export const SIZES = { touchTarget: 48, button: 56, largeButton: 64, tabBarOverlap: 32 };

export const FONT_FAMILIES = {
  heading: 'DMSans_800ExtraBold',
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  mono: 'DMMono_500Medium',
};

export const TEXT_STYLES = {
  headline: { fontFamily: FONT_FAMILIES.heading, fontSize: 28, lineHeight: 33, letterSpacing: -0.5 },
  title: { fontFamily: FONT_FAMILIES.heading, fontSize: 22, lineHeight: 27, letterSpacing: -0.3 },
  status: { fontFamily: FONT_FAMILIES.bold, fontSize: 20, lineHeight: 26 },
  button: { fontFamily: FONT_FAMILIES.bold, fontSize: 17, lineHeight: 23 },
  row: { fontFamily: FONT_FAMILIES.bold, fontSize: 16, lineHeight: 22 },
  bodyLarge: { fontFamily: FONT_FAMILIES.regular, fontSize: 16, lineHeight: 23 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: FONT_FAMILIES.bold, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 14, lineHeight: 19 },
  label: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 14, lineHeight: 19 },
  small: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 13, lineHeight: 18 },
  timer: { fontFamily: FONT_FAMILIES.mono, fontSize: 24, lineHeight: 31, letterSpacing: -0.5 },
  mono: { fontFamily: FONT_FAMILIES.mono, fontSize: 15, lineHeight: 21 },
};

/** The font scale limit of text that is already large, or that shares a fixed bar with other controls. */
export const MAX_DISPLAY_FONT_SCALE = 1.4;

/** The font scale limit of buttons, banners and captions that must leave room for the main content. */
export const MAX_CONTROL_FONT_SCALE = 1.6;
