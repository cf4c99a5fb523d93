import type { Localizer } from './localizer';
import { countAmountDecimals } from './numberFormatter';
import { CASH_UNITS, MINOR_UNITS_PER_MAJOR_UNIT } from '../loan/money';
import type { Currency } from '../loan/types';
import { getMarketCurrency } from '../market/marketRules';
import { MARKET_DEFAULTS, type MarketCode } from '../market/markets';
import type { Settings } from '../settings/settings';

/** A localizer that also formats the money of one market. Amounts are in minor units. */
export type MarketLocalizer = Localizer &
  Readonly<{
    /** What schedules are rounded to: a whole peso when decimals are hidden, otherwise 1. */
    roundingIncrement: number;
    /** Both currencies use "$", so one that is not the active market's shows its ISO code. */
    foreignCurrency: Currency | null;
    formatMoney: (amount: number) => string;
    /** For an amount that the user entered: its decimals are never hidden. */
    formatExactMoney: (amount: number) => string;
    /** `formatExactMoney` without the currency. */
    formatExactAmount: (amount: number) => string;
    /** A schedule cell: no currency, and the decimals of `roundingIncrement`. */
    formatTableAmount: (amount: number) => string;
  }>;

export function createMarketLocalizer(
  localizer: Localizer,
  marketCode: MarketCode,
  settings: Pick<Settings, 'marketCode' | 'decimals'>,
): MarketLocalizer {
  const currency = getMarketCurrency(marketCode);
  const isActiveMarket = marketCode === settings.marketCode;
  const decimalCount = isActiveMarket ? settings.decimals : MARKET_DEFAULTS[marketCode].decimals;
  const roundingIncrement = decimalCount === 0 ? CASH_UNITS[currency] : 1;

  function formatAmount(amount: number, amountDecimalCount: number): string {
    return localizer.formatNumber(amount / MINOR_UNITS_PER_MAJOR_UNIT, amountDecimalCount);
  }

  function formatExactAmount(amount: number): string {
    return formatAmount(amount, Math.max(decimalCount, countAmountDecimals(amount)));
  }

  function addCurrency(numberText: string): string {
    const money = localizer.getText('formats.money', { number: numberText });
    return isActiveMarket ? money : `${money}\u00a0${currency}`;
  }

  return {
    ...localizer,
    roundingIncrement,
    foreignCurrency: isActiveMarket ? null : currency,
    formatMoney(amount) {
      // Hidden decimals must not turn a cost of a few cents into $0.
      const hasOnlyCents = amount >= roundingIncrement && amount < MINOR_UNITS_PER_MAJOR_UNIT;
      return addCurrency(formatAmount(amount, hasOnlyCents ? 2 : decimalCount));
    },
    formatExactMoney: (amount) => addCurrency(formatExactAmount(amount)),
    formatExactAmount,
    formatTableAmount: (amount) => formatAmount(amount, countAmountDecimals(roundingIncrement)),
  };
}
