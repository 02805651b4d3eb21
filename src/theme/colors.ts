/** Colours that are the same in light and dark mode. */
const fixedColors = {
  brand: '#0B4654',
  onBrand: '#FFFFFF',
  onBrandSecondary: '#B4D0D6',
  accent: '#F5B83D',
  onAccent: '#0F1F24',
  online: '#1BA96C',
  recording: '#D3343A',
  switchThumb: '#FFFFFF',
  photoBackdrop: '#000000',
};

const lightColors = {
  ...fixedColors,
  background: '#F2F7F8',
  surface: '#FFFFFF',
  border: '#DCE7EA',
  outline: '#7C939A',
  pressed: 'rgba(11, 70, 84, 0.08)',
  text: '#0F1F24',
  textSecondary: '#506870',
  primary: '#0B4654',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E0EEF1',
  warning: '#7A5200',
  warningContainer: '#FFF4D9',
  success: '#0E7A4F',
  successContainer: '#E1F4EA',
  error: '#C62F35',
  onError: '#FFFFFF',
  errorContainer: '#FDEBEB',
  switchOn: '#0E7A4F',
  inverseSurface: '#0F1F24',
  onInverseSurface: '#FFFFFF',
  scrim: 'rgba(4, 16, 20, 0.6)',
  dialogBorder: '#FFFFFF',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;
export type ColorSchemeName = 'light' | 'dark';

const darkColors: Colors = {
  ...fixedColors,
  background: '#0A1417',
  surface: '#122126',
  border: '#24383F',
  outline: '#5F777F',
  pressed: 'rgba(127, 209, 224, 0.1)',
  text: '#EAF3F5',
  textSecondary: '#9BB1B8',
  primary: '#7FD1E0',
  onPrimary: '#06232A',
  primaryContainer: '#17333B',
  warning: '#F5CF7A',
  warningContainer: '#33290F',
  success: '#4FD69C',
  successContainer: '#11302A',
  error: '#FF8585',
  onError: '#2A0A0C',
  errorContainer: '#3A1B1E',
  switchOn: '#1BA96C',
  inverseSurface: '#2F474F',
  onInverseSurface: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.72)',
  dialogBorder: '#3A545D',
};

export const colorSchemes: Record<ColorSchemeName, Colors> = {
  light: lightColors,
  dark: darkColors,
};

/** Call screens look the same in both modes. Their text uses `onBrand` and `onBrandSecondary`. */
export const callColors = {
  gradient: [fixedColors.brand, '#06222A'],
  answer: '#0F8452',
  hangUp: '#D3343A',
  control: 'rgba(255, 255, 255, 0.12)',
  controlActive: '#FFFFFF',
  halo: 'rgba(255, 255, 255, 0.07)',
} as const;

/** Foreground and background pairs for badges, icon tiles and banners. */
export const tones = {
  primary: { foreground: 'primary', background: 'primaryContainer' },
  solid: { foreground: 'onPrimary', background: 'primary' },
  neutral: { foreground: 'textSecondary', background: 'background' },
  success: { foreground: 'success', background: 'successContainer' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  error: { foreground: 'error', background: 'errorContainer' },
  accent: { foreground: 'onAccent', background: 'accent' },
  recording: { foreground: 'onBrand', background: 'recording' },
  inverse: { foreground: 'onInverseSurface', background: 'inverseSurface' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof tones;

/** Light mode draws `dark` initials on a `light` fill; dark mode swaps them. */
export const avatarColors = [
  { light: '#DDEFF3', dark: '#0B4654' },
  { light: '#FCE8D5', dark: '#8A4310' },
  { light: '#E6E4FA', dark: '#453C9B' },
  { light: '#DFF2E4', dark: '#17603A' },
  { light: '#FBE3EC', dark: '#96264F' },
  { light: '#FFF0C7', dark: '#6E4E00' },
] as const;
