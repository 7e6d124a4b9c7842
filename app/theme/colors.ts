export type ColorScheme = 'light' | 'dark';

/** Fills behind white text, which keep their contrast in both schemes. */
const sharedColors = {
  primary: '#2563EB',
  primaryStrong: '#1D4ED8',
  primaryDeep: '#172554',
  neutralSolid: '#374151',
  successSolid: '#047857',
  warningSolid: '#B45309',
  dangerSolid: '#B91C1C',
  badge: '#DC2626',
  onPrimary: '#FFFFFF',
  onPrimarySecondary: '#DBEAFE',
  // Scanners need dark modules on a light background in both schemes.
  qrForeground: '#000000',
  qrBackground: '#FFFFFF',
  cameraBackground: '#030712',
  transparent: 'transparent',
};

const lightColors = {
  ...sharedColors,
  background: '#F3F4F6',
  surface: '#FFFFFF',
  muted: '#F3F4F6',
  border: '#E5E7EB',
  controlBorder: '#D1D5DB',
  text: '#111827',
  textSecondary: '#5B6472',
  inverseSurface: '#111827',
  onInverseSurface: '#F9FAFB',
  scrim: 'rgba(17, 24, 39, 0.6)',
  info: '#1D4ED8',
  infoTint: '#DBEAFE',
  success: '#047857',
  successTint: '#D1FAE5',
  warning: '#B45309',
  warningTint: '#FEF3C7',
  danger: '#B91C1C',
  dangerTint: '#FEE2E2',
  accent: '#6D28D9',
  accentTint: '#EDE9FE',
  mapBackground: '#E7ECF2',
  mapGrid: '#FFFFFF',
  mapArea: 'rgba(59, 130, 246, 0.16)',
  mapOutline: '#3B82F6',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

const darkColors: Colors = {
  ...sharedColors,
  background: '#111827',
  surface: '#1F2937',
  muted: '#2B3646',
  border: '#374151',
  controlBorder: '#4B5563',
  text: '#F9FAFB',
  textSecondary: '#A7AFBC',
  inverseSurface: '#F9FAFB',
  onInverseSurface: '#111827',
  scrim: 'rgba(3, 7, 18, 0.72)',
  info: '#93C5FD',
  infoTint: '#1E3A5F',
  success: '#6EE7B7',
  successTint: '#12433A',
  warning: '#FCD34D',
  warningTint: '#4A3A1A',
  danger: '#FCA5A5',
  dangerTint: '#522529',
  accent: '#C4B5FD',
  accentTint: '#372D63',
  mapBackground: '#172131',
  mapGrid: '#263449',
  mapArea: 'rgba(96, 165, 250, 0.18)',
  mapOutline: '#60A5FA',
};

export const colorsByScheme: Record<ColorScheme, Colors> = { light: lightColors, dark: darkColors };

export type Tone = 'neutral' | 'info' | 'success' | 'warning' | 'danger' | 'accent';

export const tones: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  neutral: { foreground: 'textSecondary', background: 'muted' },
  info: { foreground: 'info', background: 'infoTint' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
  accent: { foreground: 'accent', background: 'accentTint' },
};
