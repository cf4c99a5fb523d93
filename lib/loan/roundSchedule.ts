import { clampValue } from './arithmetic';
import { roundToIncrement } from './money';
import type { ScheduleRow } from './types';

/**
 * Rounds every cell to a multiple of `roundingIncrement` minor units so that rows and columns
 * still add up. Interest, fees and extra payments carry their rounding error to the next row,
 * principal and balance are derived by subtraction, and the last row pays what is left.
 */
export function roundSchedule(
  rows: readonly ScheduleRow[],
  roundingIncrement: number,
): ScheduleRow[] {
  const roundAmount = (amount: number, maximum: number = Infinity): number =>
    clampValue(roundToIncrement(amount, roundingIncrement), 0, maximum);

  const roundedRows: ScheduleRow[] = [];
  const carry = { interest: 0, fees: 0, extra: 0 };

  for (const row of rows) {
    const isLastRow = roundedRows.length === rows.length - 1;
    const openingBalance = roundedRows.at(-1)?.closingBalance ?? roundAmount(row.openingBalance);
    const installment = roundAmount(row.installment);
    const interest = roundAmount(row.interest + carry.interest, isLastRow ? Infinity : installment);
    const fees = roundAmount(row.fees + carry.fees);
    const principal =
      isLastRow && row.extra === 0
        ? openingBalance
        : clampValue(installment - interest, 0, openingBalance);
    const unpaidBalance = openingBalance - principal;
    const scheduledExtra = row.extra > 0 ? roundAmount(row.extra + carry.extra, unpaidBalance) : 0;
    const extra = isLastRow ? unpaidBalance : scheduledExtra;

    carry.interest += row.interest - interest;
    carry.fees += row.fees - fees;
    carry.extra += row.extra - extra;
    roundedRows.push({
      period: row.period,
      date: row.date,
      openingBalance,
      interest,
      principal,
      fees,
      extra,
      installment: principal + interest,
      closingBalance: unpaidBalance - extra,
    });
  }
  return roundedRows;
}
