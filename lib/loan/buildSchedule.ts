import { getMonthsSaved, getPrincipalGrowthRate, getPrincipalPart } from './amortization';
import { listDueDates } from './calendar';
import { getPayoffTolerance, indexExtraAmounts, type ExtraAmounts } from './extraPayments';
import { getUpfrontFees, sumFeeCharges } from './fees';
import { getInitialRate, getMonthlyRate } from './rates';
import type { AmortizationSystem, LoanTerms, Rate, ScheduleRow } from './types';

/** A balance of at most half a minor unit is floating-point residue, and is paid with its row. */
const MAX_RESIDUAL_BALANCE = 0.5;

type Debt = {
  balance: number;
  /** Fractional after a SHORTEN_TERM extra payment. */
  remainingMonths: number;
};

/** The loan between two rows. The `pay…` functions update it in place. */
type LoanState = Debt & { monthlyRate: number; growthRate: number; nextPrincipal: number };

function createLoanState(debt: Debt, rate: Rate, system: AmortizationSystem): LoanState {
  const { balance, remainingMonths } = debt;
  const monthlyRate = getMonthlyRate(rate);
  const growthRate = getPrincipalGrowthRate(system, monthlyRate);
  const nextPrincipal = getPrincipalPart(balance, growthRate, remainingMonths);
  return { balance, remainingMonths, monthlyRate, growthRate, nextPrincipal };
}

/** Returns the state before row 1. */
export function getInitialLoanState(terms: LoanTerms): LoanState {
  const balance = terms.amount + getUpfrontFees(terms).financed;
  const debt = { balance, remainingMonths: terms.termMonths };
  return createLoanState(debt, getInitialRate(terms), terms.amortizationSystem);
}

/** Pays the principal part of one installment, and returns it. */
function payPrincipal(loan: LoanState): number {
  const isLastRow =
    loan.remainingMonths <= 1 || loan.balance - loan.nextPrincipal <= MAX_RESIDUAL_BALANCE;
  const principal = isLastRow ? loan.balance : loan.nextPrincipal;
  loan.balance -= principal;
  loan.remainingMonths -= 1;
  loan.nextPrincipal += principal * loan.growthRate;
  return principal;
}

/** Pays one month's extra amounts, SHORTEN_TERM first, and returns the part that was owed. */
function payExtraAmounts(loan: LoanState, amounts: ExtraAmounts, payoffTolerance: number): number {
  const offeredAmount = amounts.SHORTEN_TERM + amounts.LOWER_INSTALLMENT;
  const extra = loan.balance - offeredAmount <= payoffTolerance ? loan.balance : offeredAmount;
  loan.balance -= extra;
  if (loan.balance === 0) return extra;

  loan.remainingMonths -= getMonthsSaved(amounts.SHORTEN_TERM, loan.growthRate, loan.nextPrincipal);
  loan.nextPrincipal += amounts.SHORTEN_TERM * loan.growthRate;
  if (amounts.LOWER_INSTALLMENT > 0) {
    loan.nextPrincipal = getPrincipalPart(loan.balance, loan.growthRate, loan.remainingMonths);
  }
  return extra;
}

/** Returns the unrounded rows, up to the one that repays the balance. */
export function buildSchedule(terms: LoanTerms): ScheduleRow[] {
  const dueDates = listDueDates(terms.startDate, terms.termMonths);
  const rateChangesByMonth = new Map(terms.rateChanges.map((change) => [change.fromMonth, change]));
  const extraAmountsByMonth = indexExtraAmounts(terms);
  const rows: ScheduleRow[] = [];
  let loan = getInitialLoanState(terms);
  const startingBalance = loan.balance;

  for (let period = 1; loan.balance > 0; period++) {
    const rateChange = rateChangesByMonth.get(period);
    if (rateChange) loan = createLoanState(loan, rateChange, terms.amortizationSystem);

    const openingBalance = loan.balance;
    const interest = openingBalance * loan.monthlyRate;
    const principal = payPrincipal(loan);
    const extraAmounts = extraAmountsByMonth[period];
    const extra = extraAmounts
      ? payExtraAmounts(
          loan,
          extraAmounts,
          getPayoffTolerance(period, startingBalance, terms.currency),
        )
      : 0;

    rows.push({
      period,
      date: dueDates[period - 1],
      openingBalance,
      interest,
      principal,
      fees: sumFeeCharges(terms, { period, openingBalance, interest }),
      extra,
      installment: principal + interest,
      closingBalance: loan.balance,
    });
  }
  return rows;
}
