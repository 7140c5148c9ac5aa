export type ColorScheme = 'light' | 'dark';

const darkPalette = {
  screen: '#000000',
  card: '#111111',
  sheet: '#161618',
  inset: '#1C1C1E',
  selected: '#282828',
  border: '#1C1C1E',
  /** Outline of a control, at 3:1 or more against `screen` and `card`. */
  outline: '#66666B',
  track: '#333336',
  hero: '#0D2D52',
  heroTrack: '#154272',
  scrim: 'rgba(0, 0, 0, 0.72)',

  text: '#FFFFFF',
  textSecondary: '#B0B0B5',
  textMuted: '#939397',

  accent: '#2B95FF',
  accentFill: '#0074E8',
  accentDimmed: '#1F6DBE',
  accentTint: '#0D2D52',
  onAccent: '#FFFFFF',

  success: '#2ED66F',
  successTint: '#003D1C',
  onSuccess: '#000000',

  warning: '#FFD60A',
  warningTint: '#332900',
  onWarning: '#000000',

  error: '#FF5A50',
  errorTint: '#3A1111',
  onError: '#000000',

  flame: '#FF8A3D',
};

export type ColorName = keyof typeof darkPalette;
export type Palette = Readonly<Record<ColorName, string>>;

const lightPalette: Palette = {
  screen: '#F6F8FA',
  card: '#FFFFFF',
  sheet: '#FFFFFF',
  inset: '#F3F6F8',
  selected: '#E8EEF2',
  border: '#DCE3E8',
  outline: '#848F9A',
  track: '#DCE3E8',
  hero: '#E7F5F1',
  heroTrack: '#BDDCD6',
  scrim: 'rgba(17, 24, 39, 0.48)',

  text: '#111827',
  textSecondary: '#5B6672',
  textMuted: '#636D77',

  accent: '#17776A',
  accentFill: '#17776A',
  accentDimmed: '#6FADA4',
  accentTint: '#DDEFEB',
  onAccent: '#FFFFFF',

  success: '#157858',
  successTint: '#DCEFE8',
  onSuccess: '#FFFFFF',

  warning: '#8F5E1B',
  warningTint: '#F5E7CB',
  onWarning: '#FFFFFF',

  error: '#B63748',
  errorTint: '#F6DDE1',
  onError: '#FFFFFF',

  flame: '#E06A12',
};

export const palettes: Readonly<Record<ColorScheme, Palette>> = {
  dark: darkPalette,
  light: lightPalette,
};
