import { PALETTES, type ColorToken } from '../../constants/theme';

// WCAG 2.2, success criteria 1.4.3 and 1.4.11.
const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

const NEUTRAL_BACKGROUNDS: ColorToken[] = ['background', 'surface', 'surfaceRaised'];
const TEXT_BACKGROUNDS: [ColorToken, ColorToken[]][] = [
  ['textPrimary', NEUTRAL_BACKGROUNDS],
  ['textSecondary', [...NEUTRAL_BACKGROUNDS, 'positiveTint', 'dangerTint', 'warningTint']],
  ['textTertiary', NEUTRAL_BACKGROUNDS],
  ['positive', [...NEUTRAL_BACKGROUNDS, 'positiveTint']],
  ['danger', [...NEUTRAL_BACKGROUNDS, 'dangerTint']],
  ['warning', [...NEUTRAL_BACKGROUNDS, 'warningTint']],
  ['background', ['textPrimary', 'danger']],
];
const TEXT_PAIRS = TEXT_BACKGROUNDS.flatMap(([text, backgrounds]) =>
  backgrounds.map((background) => ({ text, background })),
);
const CHART_COLORS: ColorToken[] = [
  'positive',
  'interest',
  'seriesBlue',
  'seriesViolet',
  'seriesPink',
  'seriesTeal',
];

function getRelativeLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors: [string, string]) {
  const luminances = hexColors.map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(PALETTES))('the %s palette', (_, palette) => {
  it.each(TEXT_PAIRS)('has AA contrast for $text on $background', ({ text, background }) => {
    expect(getContrastRatio(palette[text], palette[background])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  it.each(CHART_COLORS)('has AA contrast for a %s chart on a card', (color) => {
    expect(getContrastRatio(palette[color], palette.surface)).toBeGreaterThanOrEqual(
      MIN_GRAPHIC_CONTRAST,
    );
  });
});
