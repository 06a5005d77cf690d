import { DARK_PALETTE, LIGHT_PALETTE, TONE_COLORS } from 'theme/colors';

const TEXT_PAIRS = [
  ...['ink', 'secondary', 'brand', 'critical'].flatMap((text) =>
    ['page', 'card', 'brandTint'].map((background) => [text, background]),
  ),
  ...Object.values(TONE_COLORS).flatMap(({ foreground, background }) => [
    [foreground, background],
    [foreground, 'card'],
  ]),
  ...['brand', 'brandPressed', 'critical'].map((background) => [
    'onBrand',
    background,
  ]),
  ['secondary', 'track'],
  ['secondary', 'goodTint'],
  ['ink', 'thumb'],
];

/** WCAG 2 relative luminance. */
const computeLuminance = (hexColor) => {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

describe.each([
  ['light', LIGHT_PALETTE],
  ['dark', DARK_PALETTE],
])('the %s palette', (_, palette) => {
  it.each(TEXT_PAIRS)(
    'gives %s on %s a contrast of 4.5',
    (text, background) => {
      const luminances = [text, background].map(
        (name) => computeLuminance(palette[name]) + 0.05,
      );
      expect(
        Math.max(...luminances) / Math.min(...luminances),
      ).toBeGreaterThanOrEqual(4.5);
    },
  );
});
