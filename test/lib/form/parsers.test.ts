import * as fc from 'fast-check';

import { isFieldError } from '../../../lib/form/fieldResult';
import { parseAmount } from '../../../lib/form/parseAmount';
import { parsePercent } from '../../../lib/form/parsePercent';
import { LOCALIZERS } from '../../../lib/i18n/localizer';
import { createMarketLocalizer } from '../../../lib/i18n/marketLocalizer';
import { MARKET_CODES } from '../../../lib/market/markets';
import { DEFAULT_SETTINGS } from '../../../lib/settings/settings';
import { amountArbitrary } from '../../fixtures/loanArbitraries';

const arbitraryText = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.string({ unit: fc.constantFrom(..."0019.,' $%-e"), maxLength: 30 }),
);
const localizerArbitrary = fc.constantFrom(LOCALIZERS.en, LOCALIZERS.es);

describe('parseAmount', () => {
  it.each([
    '10000000',
    '10.000.000',
    '10,000,000',
    '10 000 000',
    '10\u00a0000\u202f000',
    "10'000.000",
    '10’000.000',
    '$ 10.000.000',
    'COP 10.000.000',
    '$10,000,000 COP',
    '10.000.000 pesos',
    '$ 10‘000.000 M/CTE',
    '\u200e10.000.000\n',
  ])('reads %j as ten million', (text) => {
    expect(parseAmount(text)).toEqual({ value: 10_000_000_00 });
  });

  it.each([
    ['500.000', 500_000_00],
    ['500,000', 500_000_00],
    ['1.234,56', 1_234_56],
    ['1,234.56', 1_234_56],
    ['3,8', 3_80],
    ['3.80', 3_80],
    ['19.99', 19_99],
    ['12.', 12_00],
    [',5', 50],
  ])('reads %j as %d minor units', (text, value) => {
    expect(parseAmount(text)).toEqual({ value });
  });

  it.each([
    ['', 'EMPTY'],
    ['-5', 'NEGATIVE'],
    ['1e6', 'INVALID_CHARACTERS'],
    ['20 mil', 'INVALID_CHARACTERS'],
    ['.', 'INVALID_CHARACTERS'],
    ['1.2.3', 'INVALID_GROUPING'],
    ['10.000.00', 'INVALID_GROUPING'],
    ['0.500', 'TOO_MANY_DECIMALS'],
    ['1234.567', 'TOO_MANY_DECIMALS'],
    ['1.234,567', 'TOO_MANY_DECIMALS'],
    ['99999999999999999999', 'AMOUNT_OUT_OF_RANGE'],
  ])('rejects %j as %s', (text, errorCode) => {
    expect(parseAmount(text)).toEqual({ errorCode });
  });

  it('reads back every amount that the app displays', () => {
    fc.assert(
      fc.property(
        amountArbitrary,
        localizerArbitrary,
        fc.constantFrom(...MARKET_CODES),
        (value, localizer, marketCode) => {
          const text = createMarketLocalizer(
            localizer,
            marketCode,
            DEFAULT_SETTINGS,
          ).formatExactMoney(value);

          expect(parseAmount(text)).toEqual({ value });
        },
      ),
    );
  });

  it('returns an error or a non-negative integer for any text', () => {
    fc.assert(
      fc.property(arbitraryText, (text) => {
        const result = parseAmount(text);

        return isFieldError(result) || (Number.isSafeInteger(result.value) && result.value >= 0);
      }),
    );
  });
});

describe('parsePercent', () => {
  it.each([
    ['1.809', 1.809],
    ['1,809', 1.809],
    ['1,809 %', 1.809],
    [',5', 0.5],
    ['24.', 24],
  ])('reads %j as %d', (text, value) => {
    expect(parsePercent(text)).toEqual({ value });
  });

  it.each([
    [' ', 'EMPTY'],
    ['-1', 'NEGATIVE'],
    ['1e2', 'INVALID_CHARACTERS'],
    ['1.000,5', 'MULTIPLE_SEPARATORS'],
  ])('rejects %j as %s', (text, errorCode) => {
    expect(parsePercent(text)).toEqual({ errorCode });
  });

  it('reads back every digit of a rate that the form fills in', () => {
    fc.assert(
      fc.property(
        fc.double({ min: 0.001, max: 200, noNaN: true }),
        localizerArbitrary,
        (value, localizer) => {
          expect(parsePercent(localizer.formatPercentInput(value))).toEqual({ value });
        },
      ),
    );
  });

  it('returns an error or a finite, non-negative number for any text', () => {
    fc.assert(
      fc.property(arbitraryText, (text) => {
        const result = parsePercent(text);

        return isFieldError(result) || (Number.isFinite(result.value) && result.value >= 0);
      }),
    );
  });
});
