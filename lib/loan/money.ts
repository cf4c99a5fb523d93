import type { Currency } from './types';

export const MINOR_UNITS_PER_MAJOR_UNIT = 100;

/** The smallest amount that is paid in practice, in minor units: one peso, one cent. */
export const CASH_UNITS: Record<Currency, number> = { COP: 100, USD: 1 };

export function roundToIncrement(amount: number, increment: number): number {
  return Math.round(amount / increment) * increment;
}
