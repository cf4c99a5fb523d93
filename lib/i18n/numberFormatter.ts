import type { I18n } from 'i18n-js';

import type { GetText } from './catalogue';
import { roundToDecimals } from '../loan/arithmetic';
import { MINOR_UNITS_PER_MAJOR_UNIT } from '../loan/money';
import { roundRatePercent } from '../loan/rates';
import type { Rate } from '../loan/types';

export const MAX_DISPLAYED_PERCENT = 9999;

const RATE_DECIMAL_COUNTS = [2, 3, 4];
const MAX_INPUT_DECIMAL_COUNT = 20;

export type NumberFormatter = Readonly<{
  formatNumber: (value: number, decimalCount: number) => string;
  formatPercent: (percent: number, decimalCount?: number) => string;
  /** Shows two decimals, and up to four where the value has them: 6.875 %. */
  formatPrecisePercent: (percent: number) => string;
  formatRate: (rate: Rate) => string;
  /** Shows two decimals, for a rate that was calculated and not entered. */
  formatRoundedRate: (rate: Rate) => string;
  formatApr: (aprPercent: number | null) => string;
  /** Like `formatApr`, with the "E.A." that Colombians expect. */
  formatAprWithUnit: (aprPercent: number | null) => string;
  /** The editable text of a field: every digit, and no group separators. */
  formatAmountInput: (amount: number) => string;
  formatPercentInput: (percent: number) => string;
}>;

/** Returns the decimals that `amount`, in minor units, needs in order to be shown exactly. */
export function countAmountDecimals(amount: number): number {
  return amount % MINOR_UNITS_PER_MAJOR_UNIT === 0 ? 0 : 2;
}

export function createNumberFormatter(i18n: I18n, getText: GetText): NumberFormatter {
  const separator = getText('formats.decimalSeparator');
  const delimiter = getText('formats.groupSeparator');

  function formatNumber(value: number, decimalCount: number): string {
    return i18n.numberToRounded(value, { precision: decimalCount, separator, delimiter });
  }

  function formatPercent(percent: number, decimalCount: number = 2): string {
    if (percent > MAX_DISPLAYED_PERCENT) {
      return getText('formats.moreThan', { value: formatPercent(MAX_DISPLAYED_PERCENT, 0) });
    }
    return getText('formats.percent', { number: formatNumber(percent, decimalCount) });
  }

  function formatPrecisePercent(percent: number): string {
    const isSufficient = (decimalCount: number): boolean =>
      roundToDecimals(percent, decimalCount) ===
      roundToDecimals(percent, Math.max(...RATE_DECIMAL_COUNTS));
    return formatPercent(percent, RATE_DECIMAL_COUNTS.find(isSufficient));
  }

  function formatRate({ rateType, rateValue }: Rate): string {
    return `${formatPrecisePercent(rateValue)}\u00a0${getText(`rateTypes.${rateType}.abbreviation`)}`;
  }

  function formatApr(aprPercent: number | null): string {
    return aprPercent === null ? '—' : formatPercent(aprPercent);
  }

  return {
    formatNumber,
    formatPercent,
    formatPrecisePercent,
    formatApr,
    formatAprWithUnit(aprPercent) {
      const percent = formatApr(aprPercent);
      return aprPercent === null ? percent : getText('figures.realAprValue', { percent });
    },
    formatRate,
    formatRoundedRate: ({ rateType, rateValue }) =>
      formatRate({ rateType, rateValue: roundRatePercent(rateValue) }),
    formatAmountInput: (amount) =>
      i18n.numberToRounded(amount / MINOR_UNITS_PER_MAJOR_UNIT, {
        precision: countAmountDecimals(amount),
        separator,
      }),
    formatPercentInput: (percent) =>
      i18n.numberToRounded(percent, {
        precision: MAX_INPUT_DECIMAL_COUNT,
        stripInsignificantZeros: true,
        separator,
      }),
  };
}
