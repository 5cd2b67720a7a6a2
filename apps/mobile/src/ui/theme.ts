import { createContext, use } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';

const DARK_COLORS = {
  background: '#0B0F0E',
  surface: '#151B19',
  surfaceRaised: '#1F2724',
  border: '#2A3431',
  text: '#F3F6F4',
  textSecondary: '#9AA8A2',
  accent: '#F0C565',
  onAccent: '#1A1405',
  accentText: '#F0C565',
  profit: '#45D99A',
  loss: '#FF7A70',
  info: '#7DB4FF',
};

export type ColorName = keyof typeof DARK_COLORS;
export type ColorScheme = 'dark' | 'light';

export interface Theme {
  scheme: ColorScheme;
  colors: Record<ColorName, string>;
}

export const THEMES: Record<ColorScheme, Theme> = {
  dark: { scheme: 'dark', colors: DARK_COLORS },
  light: {
    scheme: 'light',
    colors: {
      background: '#F4F5F2',
      surface: '#FFFFFF',
      surfaceRaised: '#E9ECE7',
      border: '#DCE1DB',
      text: '#111715',
      textSecondary: '#56645E',
      accent: '#F0C565',
      onAccent: '#1A1405',
      accentText: '#7D5800',
      profit: '#087347',
      loss: '#BE3026',
      info: '#1C5FC0',
    },
  },
};

export const TABLE_GRADIENT = { from: '#1B5C43', to: '#0D2F23' };

/** For content on felt, in both schemes. Each text color has 4.5:1 on TABLE_GRADIENT.from. */
export const FELT_THEME: Theme = {
  scheme: 'dark',
  colors: {
    ...DARK_COLORS,
    surface: TABLE_GRADIENT.to,
    surfaceRaised: '#0A261C',
    border: '#4F7F6B',
    textSecondary: '#B5D6C6',
    profit: '#86F5C0',
    loss: '#FFB8B1',
  },
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radius = { small: 12, control: 16, panel: 20, sheet: 28, pill: 999 };

export const MIN_TOUCH_SIZE = 44;
export const MAX_CONTENT_WIDTH = 680;
export const TRANSITION_MS = 200;

export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

export type FontWeight = keyof typeof FONT_FAMILIES;

export const typography = {
  display: { fontFamily: FONT_FAMILIES.bold, fontSize: 48, lineHeight: 54, letterSpacing: -1.5 },
  largeTitle: { fontFamily: FONT_FAMILIES.bold, fontSize: 32, lineHeight: 38, letterSpacing: -1 },
  title: { fontFamily: FONT_FAMILIES.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.5 },
  headline: {
    fontFamily: FONT_FAMILIES.semibold,
    fontSize: 17,
    lineHeight: 22,
    letterSpacing: -0.2,
  },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 15, lineHeight: 20, letterSpacing: 0 },
  caption: { fontFamily: FONT_FAMILIES.medium, fontSize: 13, lineHeight: 18, letterSpacing: 0 },
  micro: { fontFamily: FONT_FAMILIES.semibold, fontSize: 11, lineHeight: 14, letterSpacing: 0 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

export const ThemeContext = createContext(THEMES.dark);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Returns a hook that gives the styles of the current theme, built once per theme. */
export function createStyles<Styles extends Record<string, TextStyle>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new Map<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(buildStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  };
}

/** Appends an alpha channel to a #RRGGBB color. opacity is in [0, 1]. */
export function applyOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return color + alpha.toString(16).padStart(2, '0');
}

/** Returns a translucent background for content of the given color. opacity is in [0, 0.4]. */
export function useTint(color: ColorName, opacity: number): string {
  const { scheme, colors } = useTheme();
  // The light accentText is brown, so its tint comes from the brighter accent.
  if (scheme === 'light' && color === 'accentText') {
    return applyOpacity(colors.accent, 2.5 * opacity);
  }
  return applyOpacity(colors[color], opacity);
}

export function getProfitColor(amount: number | null): ColorName {
  if (!amount) return 'text';
  return amount > 0 ? 'profit' : 'loss';
}
