// Tokens for Tailwind classes, SVG and the PDF. app.config.js repeats the dark `background`.

const DARK_PALETTE = {
  background: '#070709',
  surface: '#151517',
  surfaceRaised: '#28282A',
  border: '#2C2C2E',
  textPrimary: '#FFFFFF',
  textSecondary: '#C8C8D8',
  textTertiary: '#9696A6',
  positive: '#22C55E',
  positiveTint: '#0F2417',
  danger: '#F87171',
  dangerTint: '#2A1617',
  warning: '#FBBF24',
  warningTint: '#2A210D',
  interest: '#FB923C',
  seriesBlue: '#60A5FA',
  seriesViolet: '#A78BFA',
  seriesPink: '#F472B6',
  seriesTeal: '#2DD4BF',
};

export type Palette = Readonly<typeof DARK_PALETTE>;
export type ColorToken = keyof Palette;
export type ColorScheme = 'dark' | 'light';

const LIGHT_PALETTE: Palette = {
  background: '#F2F2F7',
  surface: '#FFFFFF',
  surfaceRaised: '#E9E9EF',
  border: '#DEDEE4',
  textPrimary: '#0A0A0F',
  textSecondary: '#3C3C4A',
  textTertiary: '#62626F',
  positive: '#137638',
  positiveTint: '#DFF3E6',
  danger: '#B91C1C',
  dangerTint: '#FBE5E5',
  warning: '#8A5200',
  warningTint: '#FBEFD5',
  interest: '#C2570C',
  seriesBlue: '#2563EB',
  seriesViolet: '#7C3AED',
  seriesPink: '#BE185D',
  seriesTeal: '#0F766E',
};

export const PALETTES: Record<ColorScheme, Palette> = { dark: DARK_PALETTE, light: LIGHT_PALETTE };

export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  extrabold: 'Inter_800ExtraBold',
} as const;

const { regular, medium, semibold, extrabold } = FONT_FAMILIES;

export const TEXT_STYLES = {
  hero: { fontFamily: extrabold, fontSize: 36, lineHeight: 42, letterSpacing: -0.8 },
  pageTitle: { fontFamily: extrabold, fontSize: 32, lineHeight: 40, letterSpacing: -0.8 },
  sheetTitle: { fontFamily: extrabold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  barTitle: { fontFamily: extrabold, fontSize: 16, lineHeight: 20, letterSpacing: -0.2 },
  control: { fontFamily: semibold, fontSize: 16, lineHeight: 22, letterSpacing: 0 },
  row: { fontFamily: semibold, fontSize: 15, lineHeight: 20, letterSpacing: 0 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 22, letterSpacing: 0 },
  caption: { fontFamily: medium, fontSize: 13, lineHeight: 18, letterSpacing: 0 },
  captionStrong: { fontFamily: semibold, fontSize: 13, lineHeight: 18, letterSpacing: 0 },
  overline: {
    fontFamily: semibold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  iconLabel: { fontFamily: semibold, fontSize: 11, lineHeight: 14, letterSpacing: 0 },
} as const;

export type TextVariant = keyof typeof TEXT_STYLES;

/** Limits on the system text size, for text that is already large or that sits in a fixed bar. */
export const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  hero: 1.4,
  pageTitle: 1.3,
  sheetTitle: 1.5,
  barTitle: 1.4,
  iconLabel: 1.3,
};

export const MAX_LABEL_FONT_SCALE = 1.5;

export const SCREEN_GUTTER = 16;
export const BACKDROP_OPACITY = 0.6;
export const TOAST_SHADOW = '0 4px 16px rgba(0, 0, 0, 0.28)';
export const ANIMATION_DURATIONS_MS = { press: 100, control: 200, chart: 320 } as const;
