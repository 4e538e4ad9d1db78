import type { DestinationColour } from '../../runtime/destinations/Destination';
import type { ThemeName } from '../../store/settings';

const DARK_COLORS = {
  background: '#000000',
  surface: '#111416',
  surfaceVariant: '#1E2326',
  outlineVariant: '#2B3135',
  outline: '#707A80',
  onSurface: '#F2F5F4',
  onSurfaceVariant: '#A0AAAF',
  primary: '#5CEBBB',
  onPrimary: '#00241A',
  primaryContainer: '#0C2E25',
  warning: '#FFC257',
  warningContainer: '#2B2008',
  error: '#FF8F85',
  errorContainer: '#331210',
  inverseSurface: '#F2F5F4',
  inverseOnSurface: '#000000',
  inversePrimary: '#00664D',
  inverseWarning: '#A35F00',
  inverseError: '#AE2018',
};

export type ColorToken = keyof typeof DARK_COLORS;
export type Palette = Readonly<Record<ColorToken, string>>;

export const PALETTES: Record<ThemeName, Palette> = {
  dark: DARK_COLORS,
  light: {
    background: '#FFFFFF',
    surface: '#ECF1EF',
    surfaceVariant: '#DAE2DF',
    outlineVariant: '#BFC9C6',
    outline: '#667176',
    onSurface: '#0A0F0E',
    onSurfaceVariant: '#414B4F',
    primary: '#00664D',
    onPrimary: '#FFFFFF',
    primaryContainer: '#CBF3E3',
    warning: '#744600',
    warningContainer: '#FFEBC2',
    error: '#AE2018',
    errorContainer: '#FDE6E3',
    inverseSurface: '#0A0F0E',
    inverseOnSurface: '#FFFFFF',
    inversePrimary: '#5CEBBB',
    inverseWarning: '#FFC257',
    inverseError: '#FF8F85',
  },
  night: {
    background: '#000000',
    surface: '#100000',
    surfaceVariant: '#1E0000',
    outlineVariant: '#420000',
    outline: '#C80000',
    onSurface: '#FF3624',
    onSurfaceVariant: '#F5180C',
    primary: '#FF3624',
    onPrimary: '#000000',
    primaryContainer: '#240000',
    warning: '#FF3624',
    warningContainer: '#240000',
    error: '#FF3624',
    errorContainer: '#240000',
    inverseSurface: '#240000',
    inverseOnSurface: '#FF3624',
    inversePrimary: '#FF3624',
    inverseWarning: '#FF3624',
    inverseError: '#FF3624',
  },
};

const NIGHT_RED = PALETTES.night.primary;

/** For lines, dots and arrows on the background. `getPinColors` gives the colours of a pin. */
export const TARGET_PALETTES: Record<ThemeName, Readonly<Record<DestinationColour, string>>> = {
  dark: {
    blue: '#82B8FF',
    violet: '#BFA6FF',
    pink: '#FF9CC6',
    orange: '#FFA871',
    yellow: '#EBD975',
    gray: '#C5CED2',
    cyan: '#6FD8F0',
    lime: '#BFE36B',
  },
  light: {
    blue: '#1757B8',
    violet: '#6438BF',
    pink: '#AB1F63',
    orange: '#DB5A00',
    yellow: '#A38500',
    gray: '#465055',
    cyan: '#00798F',
    lime: '#4F7D00',
  },
  night: {
    blue: NIGHT_RED,
    violet: NIGHT_RED,
    pink: NIGHT_RED,
    orange: NIGHT_RED,
    yellow: NIGHT_RED,
    gray: NIGHT_RED,
    cyan: NIGHT_RED,
    lime: NIGHT_RED,
  },
};

export type Tone = 'primary' | 'neutral' | 'warning' | 'error';

export const TONE_COLORS: Record<Tone, { content: ColorToken; container: ColorToken }> = {
  primary: { content: 'primary', container: 'primaryContainer' },
  neutral: { content: 'onSurface', container: 'surfaceVariant' },
  warning: { content: 'warning', container: 'warningContainer' },
  error: { content: 'error', container: 'errorContainer' },
};
