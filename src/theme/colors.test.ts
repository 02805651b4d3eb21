import { avatarColors, callColors, colorSchemes, tones, type ColorName } from './colors';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

function getLuminance(hex: string) {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hex.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(foreground: string, background: string) {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

type ColorPair = [foreground: ColorName, background: ColorName];

const pageTextColors = ['text', 'textSecondary', 'primary', 'success', 'warning', 'error'] as const;
const containerColors = [
  'primaryContainer',
  'successContainer',
  'warningContainer',
  'errorContainer',
] as const;
const textPairs: ColorPair[] = [
  ...pageTextColors.map((color): ColorPair => [color, 'surface']),
  ...pageTextColors.map((color): ColorPair => [color, 'background']),
  ...containerColors.map((container): ColorPair => ['text', container]),
  ...Object.values(tones).map((tone): ColorPair => [tone.foreground, tone.background]),
  ['onError', 'error'],
  ['accent', 'inverseSurface'],
  ['accent', 'brand'],
  ['onBrand', 'brand'],
  ['onBrandSecondary', 'brand'],
];

describe.each(Object.entries(colorSchemes))('%s scheme', (_name, colors) => {
  test.each(textPairs)('%s text on %s meets WCAG AA', (foreground, background) => {
    expect(getContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  test.each(['outline', 'switchOn'] as const)('%s controls on a card meet WCAG AA', (color) => {
    expect(getContrast(colors[color], colors.surface)).toBeGreaterThanOrEqual(MIN_GRAPHIC_CONTRAST);
  });
});

test.each(avatarColors)('avatar pair $light and $dark meets WCAG AA', ({ light, dark }) => {
  expect(getContrast(light, dark)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});

test.each([callColors.answer, callColors.hangUp, ...callColors.gradient])(
  'call text on %s meets WCAG AA',
  (background) => {
    expect(getContrast(colorSchemes.light.onBrand, background)).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  },
);
