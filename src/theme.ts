import type { TextStyle } from 'react-native';

export const lightColors = {
  background: '#FAF3E7',
  surface: '#FFFDF9',
  surfaceVariant: '#F1E6D3',
  onSurface: '#2A1A12',
  onSurfaceVariant: '#6B5444',
  outline: '#2A1A12',
  outlineVariant: '#E6D7C0',
  fieldOutline: '#9A836C',
  offsetShadow: '#2A1A12',
  primary: '#B23F19',
  onPrimary: '#FFF9F2',
  primaryContainer: '#FBDCCB',
  highlight: '#FFD166',
  onHighlight: '#2A1A12',
  onHighlightVariant: '#5C4410',
  highlightContainer: '#FFF0C7',
  timer: '#2F5D8C',
  onTimer: '#FFFDF9',
  timerContainer: '#E1ECF7',
  pro: '#74407A',
  onPro: '#FFFDF9',
  proContainer: '#F3E6F4',
  error: '#B3261E',
  errorContainer: '#FCE4E0',
  success: '#2F7048',
  navigation: '#2A1A12',
  onNavigation: '#C4AE9C',
  onNavigationStrong: '#FFFDF9',
  viewer: '#000000',
  scrim: '#140C08',
  pressed: '#2A1A121F',
  textSelection: '#B23F1940',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...lightColors,
  background: '#19120E',
  surface: '#261C16',
  surfaceVariant: '#33261E',
  onSurface: '#F8EEE2',
  onSurfaceVariant: '#C4AE9C',
  outline: '#4D3B2F',
  outlineVariant: '#3A2C23',
  fieldOutline: '#8A7361',
  offsetShadow: 'transparent',
  primary: '#FF9466',
  onPrimary: '#2A1A12',
  primaryContainer: '#4A2515',
  highlightContainer: '#403011',
  timer: '#9CC4EE',
  onTimer: '#14202D',
  timerContainer: '#1D2C3C',
  pro: '#D9A6DE',
  onPro: '#2A1A12',
  proContainer: '#362338',
  error: '#FF9C94',
  errorContainer: '#44201C',
  success: '#8FD1A5',
  navigation: '#33261E',
  scrim: '#000000',
  pressed: '#F8EEE224',
  textSelection: '#FF94664D',
};

/** Illustrations stand in for photos, so they keep their colours in both themes. */
export const illustrationColors = {
  sage: '#C4D5C3',
  sky: '#C9D8E6',
  rose: '#EBD0D6',
  lilac: '#D8C8DC',
  sand: '#DACBB8',
  shadow: '#2A1A1222',
  crust: '#9C5420',
  crumb: '#F6E3BC',
  hole: '#D2AB6B',
  golden: '#E0AC66',
  toast: '#B27935',
  sponge: '#F0CC7A',
  cream: '#FFFAF0',
  chocolate: '#43261A',
  cherry: '#B23F19',
};

export const spacing = { xs: 4, sm: 8, md: 12, gap: 14, card: 16, screen: 18, xl: 24 } as const;
export const radii = { field: 14, control: 16, card: 22, sheet: 28, pill: 999 } as const;
export const borderWidths = { thin: 1, thick: 2 } as const;
export const shadowOffsets = { control: 3, card: 5 } as const;
export const sizes = { touchTarget: 44, field: 48, button: 54, thumbnail: 76, icon: 20 } as const;
export const opacities = { pressed: 0.7, disabled: 0.45, scrim: 0.55 } as const;
export const durations = { fast: 160, normal: 240, notice: 6000 } as const;
export const springs = { indicator: { stiffness: 340, damping: 28, mass: 1 } } as const;

export const fontFamilies = {
  title: 'BricolageGrotesque_700Bold',
  text: 'NunitoSans_400Regular',
  textStrong: 'NunitoSans_700Bold',
  number: 'SpaceGrotesk_700Bold',
} as const;

const numberFont: TextStyle = { fontFamily: fontFamilies.number, fontVariant: ['tabular-nums'] };

export const textStyles = {
  title: { fontFamily: fontFamilies.title, fontSize: 34, lineHeight: 38, letterSpacing: -0.6 },
  heading: { fontFamily: fontFamilies.title, fontSize: 24, lineHeight: 28, letterSpacing: -0.3 },
  cardTitle: { fontFamily: fontFamilies.title, fontSize: 20, lineHeight: 24, letterSpacing: -0.2 },
  rowTitle: { fontFamily: fontFamilies.title, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fontFamilies.text, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: fontFamilies.textStrong, fontSize: 15, lineHeight: 21 },
  button: { fontFamily: fontFamilies.textStrong, fontSize: 16, lineHeight: 22 },
  small: { fontFamily: fontFamilies.text, fontSize: 13, lineHeight: 18 },
  smallStrong: { fontFamily: fontFamilies.textStrong, fontSize: 13, lineHeight: 18 },
  tab: { fontFamily: fontFamilies.textStrong, fontSize: 11, lineHeight: 15 },
  label: {
    fontFamily: fontFamilies.textStrong,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
  display: { ...numberFont, fontSize: 56, lineHeight: 64, letterSpacing: -2 },
  numberLarge: { ...numberFont, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  number: { ...numberFont, fontSize: 16, lineHeight: 21 },
  numberSmall: { ...numberFont, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;

/** Text that is already large, or sits in a fixed bar, grows less with the system text size. */
export const maxFontScales: Partial<Record<TextVariant, number>> = {
  title: 1.3,
  heading: 1.4,
  display: 1.1,
  numberLarge: 1.4,
  tab: 1.2,
};
export const DEFAULT_MAX_FONT_SCALE = 2;
