/** The three-segment cost ring of the empty Home, the app icon and the splash screen. */
export const BRAND_MARK_SEGMENTS = [
  { color: 'positive', value: 61 },
  { color: 'interest', value: 26 },
  { color: 'seriesBlue', value: 13 },
] as const;
