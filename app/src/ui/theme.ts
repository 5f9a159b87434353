import { StyleSheet, useColorScheme, type TextStyle } from 'react-native';

export const LIGHT_THEME = {
  isDark: false,
  colors: {
    background: '#F7F6F3',
    surface: '#FFFFFF',
    field: '#EFEDE8',
    /** The selected segment, which lies on `field`. */
    raised: '#FFFFFF',
    knob: '#FFFFFF',
    text: '#16181D',
    secondaryText: '#5F636B',
    divider: '#E4E1DA',
    /** The track of a switch that is off, and the ring of an unselected radio. */
    outline: '#C9C5BC',
    accent: '#D63A17',
    onAccent: '#FFFFFF',
    danger: '#B42318',
    onDanger: '#FFFFFF',
    scrim: '#16181D',
    /** Marks on the model from the print check: a colour that few filaments have. */
    printMark: '#FF1FB4',
    viewportCenter: '#F6F2EB',
    viewportEdge: '#E3DDD2',
  },
  /** Each `label` is legible on its `tint`, on the background and on the surface. */
  tones: {
    blue: { label: '#1D5FD6', tint: '#E8F0FE' },
    purple: { label: '#6D3BD9', tint: '#F0EAFD' },
    green: { label: '#0B7A62', tint: '#E0F4EE' },
    amber: { label: '#9A5B00', tint: '#FDF0D9' },
    pink: { label: '#C22A6C', tint: '#FDE8F1' },
    red: { label: '#B42318', tint: '#FDECEA' },
    accent: { label: '#C43212', tint: '#FFF0EB' },
    neutral: { label: '#5F636B', tint: '#EFEDE8' },
  },
  shadow: '0 1px 2px rgba(22, 24, 29, 0.06), 0 4px 12px rgba(22, 24, 29, 0.06)',
};

export type Theme = typeof LIGHT_THEME;
export type Tone = keyof Theme['tones'];

export const DARK_THEME: Theme = {
  isDark: true,
  colors: {
    background: '#111216',
    surface: '#1C1E24',
    field: '#282B33',
    raised: '#454955',
    knob: '#FFFFFF',
    text: '#F4F3F0',
    secondaryText: '#A2A6B0',
    divider: '#2E313A',
    outline: '#565A66',
    accent: '#FF7A55',
    onAccent: '#16181D',
    danger: '#FF8A80',
    onDanger: '#16181D',
    scrim: '#000000',
    printMark: '#FF1FB4',
    viewportCenter: '#30333C',
    viewportEdge: '#17181D',
  },
  tones: {
    blue: { label: '#8AB4FF', tint: '#18263F' },
    purple: { label: '#BBA0FF', tint: '#271F40' },
    green: { label: '#5FD3B3', tint: '#12302A' },
    amber: { label: '#F3B955', tint: '#33270F' },
    pink: { label: '#FF8FBE', tint: '#3A1A29' },
    red: { label: '#FF8A80', tint: '#3B1B1A' },
    accent: { label: '#FF7A55', tint: '#3A211A' },
    neutral: { label: '#A2A6B0', tint: '#282B33' },
  },
  // A shadow hardly shows on a dark ground, so a light ring outlines what floats.
  shadow: '0 0 0 1px rgba(255, 255, 255, 0.1), 0 1px 2px rgba(0, 0, 0, 0.3), 0 4px 12px rgba(0, 0, 0, 0.25)',
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { sm: 12, md: 16, lg: 20, full: 999 } as const;
export const MIN_TOUCH_SIZE = 44;
export const MAX_CONTENT_WIDTH = 640;
/** The panel beside the viewport in a wide window. */
export const WIDE_PANEL_WIDTH = 436;
export const DISABLED_OPACITY = 0.4;

export const TYPOGRAPHY = {
  largeTitle: { fontFamily: 'Inter_700Bold', fontSize: 32, lineHeight: 38, letterSpacing: -0.8 },
  title: { fontFamily: 'Inter_700Bold', fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  headline: { fontFamily: 'Inter_600SemiBold', fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  input: { fontFamily: 'Inter_400Regular', fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  body: { fontFamily: 'Inter_400Regular', fontSize: 15, lineHeight: 21, letterSpacing: -0.1 },
  label: { fontFamily: 'Inter_600SemiBold', fontSize: 15, lineHeight: 20, letterSpacing: -0.1 },
  caption: { fontFamily: 'Inter_400Regular', fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: 'Inter_600SemiBold', fontSize: 13, lineHeight: 18 },
  tag: { fontFamily: 'Inter_600SemiBold', fontSize: 11, lineHeight: 14 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
}

/** Returns a hook that gives the style sheet of the current theme. Both sheets are created once. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (theme: Theme) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(defineStyles(LIGHT_THEME));
  const darkStyles = StyleSheet.create(defineStyles(DARK_THEME));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
