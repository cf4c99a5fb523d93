import { sumBy } from './arithmetic';
import type { Fee, FeeKind, LoanTerms, ScheduleRow } from './types';

export const DISBURSEMENT_MONTH = 0;

/** The month-0 fees: those added to the balance, and those taken from the amount received. */
export type UpfrontFees = Readonly<{ financed: number; withheld: number }>;

type FeeBasis = Pick<ScheduleRow, 'period' | 'openingBalance' | 'interest'>;
type FeeTerms = Pick<LoanTerms, 'amount' | 'fees'>;

const DISBURSEMENT: FeeBasis = { period: DISBURSEMENT_MONTH, openingBalance: 0, interest: 0 };

export function isOneTimeKind(kind: FeeKind): kind is 'ONE_TIME' | 'ONE_TIME_PCT' {
  return kind === 'ONE_TIME' || kind === 'ONE_TIME_PCT';
}

export function isPercentKind(kind: FeeKind): boolean {
  return kind !== 'FIXED_MONTHLY' && kind !== 'ONE_TIME';
}

/** Returns what `fee` charges in `basis.period`: 0 outside the fee's months. */
export function getFeeCharge(fee: Fee, loanAmount: number, basis: FeeBasis): number {
  const lastMonth = isOneTimeKind(fee.kind) ? fee.fromMonth : (fee.toMonth ?? Infinity);
  if (basis.period < fee.fromMonth || basis.period > lastMonth) return 0;

  switch (fee.kind) {
    case 'FIXED_MONTHLY':
    case 'ONE_TIME':
      return fee.value;
    case 'PCT_BALANCE':
      return (basis.openingBalance * fee.value) / 100;
    case 'PCT_INTEREST':
      return (basis.interest * fee.value) / 100;
    case 'ONE_TIME_PCT':
      return Math.max((loanAmount * fee.value) / 100, fee.minimumAmount ?? 0);
  }
}

export function sumFeeCharges({ fees, amount }: FeeTerms, basis: FeeBasis): number {
  // Runs for every row, where an indexed loop avoids allocating a closure or an iterator.
  let total = 0;
  for (let index = 0; index < fees.length; index++) {
    total += getFeeCharge(fees[index], amount, basis);
  }
  return total;
}

export function getUpfrontFees({ fees, amount }: FeeTerms): UpfrontFees {
  return {
    financed: sumFeeCharges({ amount, fees: fees.filter((fee) => fee.isFinanced) }, DISBURSEMENT),
    withheld: sumFeeCharges({ amount, fees: fees.filter((fee) => !fee.isFinanced) }, DISBURSEMENT),
  };
}

/** Returns what `fee` charges over the whole loan, the disbursement included. */
export function getLifetimeFeeCharge(
  fee: Fee,
  loanAmount: number,
  rows: readonly ScheduleRow[],
): number {
  return sumBy([DISBURSEMENT, ...rows], (basis) => getFeeCharge(fee, loanAmount, basis));
}
