import { StyleSheet, type TextStyle, useColorScheme } from 'react-native';

const LIGHT_COLORS = {
  background: '#F4F6F3',
  surface: '#FFFFFF',
  surfaceVariant: '#E8ECE8',
  selectedSegment: '#FFFFFF',
  text: '#14201B',
  textMuted: '#56635D',
  border: '#E1E6E2',
  fieldBorder: '#8A9690',
  outline: '#7C8983',
  primary: '#0B6B4F',
  primaryContainer: '#DFF2E9',
  onPrimary: '#FFFFFF',
  summaryCard: '#0C3B2E',
  summaryCardMuted: '#B4D2C6',
  summaryCardDanger: '#FFB4AB',
  summaryCardOutline: '#0C3B2E',
  summaryCardTrack: '#FFFFFF29',
  onSummaryCard: '#FFFFFF',
  accent: '#CDF277',
  onAccent: '#0C3B2E',
  danger: '#B42318',
  dangerContainer: '#FDECEA',
  warning: '#8A4B08',
  warningContainer: '#FDF0D9',
  info: '#1D5BBF',
  infoContainer: '#E5EDFC',
  tertiary: '#6B3FC4',
  tertiaryContainer: '#EFE9FB',
  toast: '#14201B',
  onToast: '#FFFFFF',
  scrim: '#0D131173',
};

type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  background: '#0D1311',
  surface: '#18211D',
  surfaceVariant: '#222D28',
  selectedSegment: '#3A4942',
  text: '#ECF1EE',
  textMuted: '#9DABA4',
  border: '#28342F',
  fieldBorder: '#61716A',
  primary: '#62D8AA',
  primaryContainer: '#15372B',
  onPrimary: '#06281D',
  summaryCard: '#114333',
  summaryCardOutline: '#3F7561',
  danger: '#FF9A8F',
  dangerContainer: '#3E1C19',
  warning: '#F3BD6B',
  warningContainer: '#382A12',
  info: '#93B9FA',
  infoContainer: '#18294A',
  tertiary: '#C0A6F7',
  tertiaryContainer: '#2B2147',
  toast: '#33423B',
  scrim: '#000000A6',
};

/** A foreground color with the container color that keeps its contrast. */
export const TONES = {
  primary: { foreground: 'primary', container: 'primaryContainer' },
  danger: { foreground: 'danger', container: 'dangerContainer' },
  warning: { foreground: 'warning', container: 'warningContainer' },
  info: { foreground: 'info', container: 'infoContainer' },
  tertiary: { foreground: 'tertiary', container: 'tertiaryContainer' },
  neutral: { foreground: 'textMuted', container: 'surfaceVariant' },
} satisfies Record<string, { foreground: ColorName; container: ColorName }>;

export type Tone = keyof typeof TONES;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const GUTTER = SPACING.lg;
export const RADII = { field: 12, button: 14, card: 16, summaryCard: 22, pill: 999 } as const;
export const MIN_TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 52;

export const FONTS = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const TYPOGRAPHY = {
  display: { fontFamily: FONTS.bold, fontSize: 38, lineHeight: 46, letterSpacing: -0.8 },
  title: { fontFamily: FONTS.bold, fontSize: 26, lineHeight: 32, letterSpacing: -0.5 },
  heading: { fontFamily: FONTS.semibold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  bodyStrong: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 22, letterSpacing: -0.1 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22, letterSpacing: -0.1 },
  label: { fontFamily: FONTS.semibold, fontSize: 14, lineHeight: 20 },
  message: { fontFamily: FONTS.medium, fontSize: 14, lineHeight: 20 },
  captionStrong: { fontFamily: FONTS.semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: FONTS.semibold, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export function useColors(): Colors {
  return useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
}

export function useToneColors(tone: Tone): { foreground: string; container: string } {
  const colors = useColors();
  return { foreground: colors[TONES[tone].foreground], container: colors[TONES[tone].container] };
}

/** Builds a style sheet for each color scheme, and returns the hook that selects one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(createStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(createStyles(DARK_COLORS));
  return function useStyles() {
    return useColorScheme() === 'dark' ? darkStyles : lightStyles;
  };
}
