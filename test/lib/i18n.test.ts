import { en } from '../../lib/i18n/en';
import { es } from '../../lib/i18n/es';
import { resolveLanguage } from '../../lib/i18n/language';
import { LOCALIZERS } from '../../lib/i18n/localizer';
import { createMarketLocalizer } from '../../lib/i18n/marketLocalizer';

function extractPlaceholders(catalogue: object) {
  const replaceText = (_: string, value: unknown) =>
    typeof value === 'string' ? [...(value.match(/%\{\w+\}/g) ?? [])].sort().join() : value;
  return JSON.parse(JSON.stringify(catalogue, replaceText));
}

it('uses the same placeholders in both catalogues', () => {
  expect(extractPlaceholders(es)).toEqual(extractPlaceholders(en));
});

it('inserts a value that contains placeholder syntax literally', () => {
  const text = LOCALIZERS.en.getText('payment.dueOnce', {
    amount: '%{date}',
    date: '$& %{amount}',
  });

  expect(text).toBe('You pay %{date} on $& %{amount}');
});

it.each([
  { setting: 'system', deviceLanguages: ['es'], expected: 'es' },
  { setting: 'system', deviceLanguages: ['fr', 'es'], expected: 'es' },
  { setting: 'system', deviceLanguages: ['fr', null], expected: 'en' },
  { setting: 'en', deviceLanguages: ['es'], expected: 'en' },
] as const)(
  'resolves $setting on a device in $deviceLanguages to $expected',
  ({ setting, deviceLanguages, expected }) => {
    expect(resolveLanguage(setting, deviceLanguages)).toBe(expected);
  },
);

it.each([
  { language: 'es', marketCode: 'CO', decimals: 2, expected: '$\u00a01.234.567,89' },
  { language: 'en', marketCode: 'CO', decimals: 2, expected: '$1,234,567.89' },
  { language: 'en', marketCode: 'CO', decimals: 0, expected: '$1,234,568' },
  { language: 'en', marketCode: 'US', decimals: 0, expected: '$1,234,567.89\u00a0USD' },
] as const)(
  'formats $marketCode money as $expected while Colombia is active',
  ({ language, marketCode, decimals, expected }) => {
    const localizer = createMarketLocalizer(LOCALIZERS[language], marketCode, {
      marketCode: 'CO',
      decimals,
    });

    expect(localizer.formatMoney(1_234_567_89)).toBe(expected);
  },
);

it('shows a cost below one dollar while decimals are hidden', () => {
  const localizer = createMarketLocalizer(LOCALIZERS.en, 'US', { marketCode: 'US', decimals: 0 });

  expect(localizer.formatMoney(46)).toBe('$0.46');
});

it('shows cents in a USD table while decimals are hidden', () => {
  const localizer = createMarketLocalizer(LOCALIZERS.en, 'US', { marketCode: 'US', decimals: 0 });

  expect(localizer.formatTableAmount(341_48)).toBe('341.48');
});

it.each([
  { language: 'es', aprPercent: 24, expected: '24,00\u00a0%' },
  { language: 'en', aprPercent: -1e-13, expected: '0.00%' },
  { language: 'en', aprPercent: 1e40, expected: 'more than 9,999%' },
  { language: 'en', aprPercent: null, expected: '—' },
] as const)('formats an APR of $aprPercent as $expected', ({ language, aprPercent, expected }) => {
  expect(LOCALIZERS[language].formatApr(aprPercent)).toBe(expected);
});
