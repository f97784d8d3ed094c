import { DARK_COLORS, LIGHT_COLORS, PROMINENT_TONES, TONES } from '../tokens.js';

const MIN_TEXT_CONTRAST_RATIO = 4.5;
const MIN_CONTROL_CONTRAST_RATIO = 3;

/** Returns the WCAG relative luminance of a #RRGGBB color. */
function getLuminance(color) {
  const [red, green, blue] = color
    .match(/[0-9A-F]{2}/gi)
    .map((channel) => parseInt(channel, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_COLOR_NAMES = ['onSurface', 'onSurfaceVariant', 'primary', 'success', 'warning', 'error'];
const SURFACE_COLOR_NAMES = ['background', 'surface', 'primaryContainer'];

const TEXT_PAIRS = [
  ...Object.values(TONES),
  ...Object.values(PROMINENT_TONES),
  ...TEXT_COLOR_NAMES.flatMap((foreground) =>
    SURFACE_COLOR_NAMES.map((background) => ({ foreground, background })),
  ),
  { foreground: 'onBrand', background: 'brand' },
];

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('%s theme', (_themeName, colors) => {
  test.each(TEXT_PAIRS)(
    '$foreground text on $background has a contrast of 4.5:1',
    ({ foreground, background }) => {
      expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
        MIN_TEXT_CONTRAST_RATIO,
      );
    },
  );

  test.each(['background', 'surface'])('an input border on %s has a contrast of 3:1', (background) => {
    expect(getContrastRatio(colors.outline, colors[background])).toBeGreaterThanOrEqual(
      MIN_CONTROL_CONTRAST_RATIO,
    );
  });
});
