/** The header keeps its blue gradient in both themes, and so does everything drawn on it. */
const sharedColors = {
  onBrand: '#ffffff',
  onBrandSecondary: '#e0f2fe',
  onBrandWarning: '#fde68a',
  brand: '#075985',
  headerField: '#0f172a59',
  headerButton: '#ffffff29',
  headerDecoration: '#ffffff12',
  userLocation: '#3b82f6',
  photoBackground: '#020617',
  backdrop: '#020617b3',
  transparent: '#00000000',
};

const darkColors = {
  ...sharedColors,
  background: '#0f172a',
  surface: '#1e293b',
  elevated: '#334155',
  border: '#ffffff1a',
  inputBorder: '#64748b',
  tabBar: '#080b16',
  shadow: '#00000066',
  text: '#ffffff',
  textSecondary: '#a8b5c8',
  primary: '#22d3ee',
  onPrimary: '#0f172a',
  info: '#93c5fd',
  accent: '#c4b5fd',
  warning: '#fbbf24',
  success: '#34d399',
  neutral: '#cbd5e1',
  danger: '#fca5a5',
  mapLand: '#111b31',
  mapWater: '#020617',
  mapPark: '#102a32',
  mapRoad: '#26344d',
};

const lightColors: typeof darkColors = {
  ...sharedColors,
  background: '#f1f5f9',
  surface: '#ffffff',
  elevated: '#e2e8f0',
  border: '#dbe3ed',
  inputBorder: '#8190a5',
  tabBar: '#ffffff',
  shadow: '#0f172a38',
  text: '#0f172a',
  textSecondary: '#475569',
  primary: '#155e75',
  onPrimary: '#ffffff',
  info: '#1d4ed8',
  accent: '#6d28d9',
  warning: '#92400e',
  success: '#065f46',
  neutral: '#475569',
  danger: '#b91c1c',
  mapLand: '#e6ecf3',
  mapWater: '#b9dcf0',
  mapPark: '#cfe8d8',
  mapRoad: '#ffffff',
};

const sharedGradients = {
  header: ['#0369a1', '#0c4a6e'],
  illustration: ['#0ea5e9', '#6366f1'],
  signIn: ['#0f172a', '#1e293b', '#0c4a6e'],
} as const;

export type ColorScheme = 'dark' | 'light';
export type ColorName = keyof typeof darkColors;

export interface Theme {
  scheme: ColorScheme;
  colors: Record<ColorName, string>;
  gradients: typeof sharedGradients & { button: readonly [string, string] };
}

export const THEMES: Record<ColorScheme, Theme> = {
  dark: { scheme: 'dark', colors: darkColors, gradients: { ...sharedGradients, button: ['#22d3ee', '#06b6d4'] } },
  light: { scheme: 'light', colors: lightColors, gradients: { ...sharedGradients, button: ['#0e7490', '#155e75'] } },
};

/** Backgrounds for initials in `onBrand`. */
export const AVATAR_COLORS = ['#4338ca', '#0f766e', '#a21caf', '#b45309', '#0369a1', '#4d7c0f', '#6b5f58', '#be185d'];

/** Returns the six-digit `hexColor` at 13% opacity. */
export const getTint = (hexColor: string) => `${hexColor}21`;
