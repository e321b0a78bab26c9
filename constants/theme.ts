import type { TextStyle } from 'react-native';

const lightColors = {
  background: '#F7F9FB',
  surface: '#FFFFFF',
  surfaceMuted: '#EDF1F5',
  border: '#E3E9EF',
  textPrimary: '#171C22',
  textSecondary: '#48535F',
  textTertiary: '#5F6B78',
  /** For chart marks and control outlines. Its contrast is too low for text. */
  chartNeutral: '#8593A2',
  chartFaint: '#C3CCD6',
  accent: '#1F7358',
  accentPressed: '#185C46',
  accentSubtle: '#E5F4ED',
  accentBorder: '#C3DFD4',
  onAccent: '#FFFFFF',
  highlight: '#614CD3',
  highlightSubtle: '#EFECFD',
  warning: '#8A5200',
  warningSubtle: '#FDF1DC',
  /** For deletion and errors. Giving in and buying are never red. */
  danger: '#C23838',
  premiumGradientStart: '#614CD3',
  premiumGradientEnd: '#35277F',
  onPremium: '#FFFFFF',
  controlThumb: '#FFFFFF',
  backdrop: 'rgba(15, 19, 23, 0.45)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

const darkColors: Colors = {
  ...lightColors,
  background: '#0F1317',
  surface: '#191F25',
  surfaceMuted: '#252D35',
  border: '#2B343D',
  textPrimary: '#EEF2F5',
  textSecondary: '#B5C0CB',
  textTertiary: '#93A0AD',
  chartNeutral: '#74828F',
  chartFaint: '#434E59',
  accent: '#63C9A0',
  accentPressed: '#4FB38B',
  accentSubtle: '#15302A',
  accentBorder: '#244D40',
  onAccent: '#0B2018',
  highlight: '#AFA2FA',
  highlightSubtle: '#262244',
  warning: '#F2BD6B',
  warningSubtle: '#362A14',
  danger: '#F28B8B',
  backdrop: 'rgba(0, 0, 0, 0.6)',
};

export const palettes = { light: lightColors, dark: darkColors };

/** Pairs of a subtle fill and the colour of the text or icon on it. */
export const tones = {
  neutral: { background: 'surfaceMuted', foreground: 'textSecondary' },
  accent: { background: 'accentSubtle', foreground: 'accent' },
  highlight: { background: 'highlightSubtle', foreground: 'highlight' },
  warning: { background: 'warningSubtle', foreground: 'warning' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export type Tone = keyof typeof tones;

export const fontFamilies = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  serif: 'InstrumentSerif_400Regular',
  serifItalic: 'InstrumentSerif_400Regular_Italic',
} as const;

const { regular, semibold, serif, serifItalic } = fontFamilies;
const tabularFigures: TextStyle = { fontVariant: ['tabular-nums'] };

export const typography = {
  display: { fontFamily: serif, fontSize: 72, lineHeight: 82 },
  hero: { fontFamily: serif, fontSize: 46, lineHeight: 54 },
  title: { fontFamily: serif, fontSize: 34, lineHeight: 40 },
  heading: { fontFamily: serif, fontSize: 28, lineHeight: 34 },
  figure: { fontFamily: serif, fontSize: 22, lineHeight: 28 },
  quote: { fontFamily: serifItalic, fontSize: 21, lineHeight: 27 },
  reading: { fontFamily: regular, fontSize: 17, lineHeight: 26 },
  label: { fontFamily: semibold, fontSize: 16, lineHeight: 22 },
  input: { fontFamily: regular, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: semibold, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: semibold, fontSize: 13, lineHeight: 18, ...tabularFigures },
  small: { fontFamily: regular, fontSize: 11, lineHeight: 15, ...tabularFigures },
  smallStrong: { fontFamily: semibold, fontSize: 11, lineHeight: 15 },
  overline: {
    fontFamily: semibold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Limits on the system text size. All other text scales freely. */
export const maxFontScales = { tabLabel: 1.5, largeSerif: 1.3 };

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, screen: 20, xl: 24 };

export const radii = { field: 10, control: 14, card: 20, pill: 999 };

export const sizes = { touchTarget: 44, headerButton: 40, button: 52 };

export const shadows = {
  card: '0 4px 8px rgba(15, 19, 23, 0.04)',
  control: '0 1px 4px rgba(15, 19, 23, 0.18)',
  floating: '0 6px 16px rgba(15, 19, 23, 0.24)',
};

export const motion = {
  transitionMs: 220,
  chartMs: 360,
  pulseMs: 280,
  easing: [0.22, 1, 0.36, 1],
  pressedOpacity: 0.6,
} as const;
