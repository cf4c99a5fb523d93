import { buildOffer } from '../../../dev/builders';
import { sumBy } from '../../../lib/loan/arithmetic';
import { calculateLoan } from '../../../lib/loan/calculateLoan';
import { solveIrr } from '../../../lib/loan/solveIrr';
import type { LoanTerms, ScheduleRow } from '../../../lib/loan/types';
import { PUBLISHED_CASH_FLOWS } from '../../fixtures/publishedCashFlows';
import { PUBLISHED_LOANS, type PublishedFigure } from '../../fixtures/publishedLoans';

type Figures = Record<string, number>;

function getRateFigures(monthlyIrr: number): Figures {
  return {
    monthlyIrrPercent: monthlyIrr * 100,
    nominalAprPercent: monthlyIrr * 1200,
    aprPercent: ((1 + monthlyIrr) ** 12 - 1) * 100,
  };
}

function getRowFigures({
  installment,
  interest,
  principal,
  closingBalance,
  fees,
  extra,
}: ScheduleRow): Figures {
  return {
    installment,
    interest,
    principal,
    closingBalance,
    totalPayment: installment + fees + extra,
  };
}

function calculateFigure(terms: LoanTerms, { name, months }: PublishedFigure) {
  const { rows, summary } = calculateLoan(terms, Infinity);
  if (months) return sumBy(rows.slice(months[0] - 1, months[1]), (row) => getRowFigures(row)[name]);

  const withoutExtras = calculateLoan({ ...terms, extraPayments: [] }, Infinity).summary;
  const figures: Figures = {
    ...getRateFigures((1 + (summary.aprPercent ?? NaN) / 100) ** (1 / 12) - 1),
    installment: summary.installment,
    totalInterest: summary.totalInterest,
    finalTerm: summary.finalTerm,
    interestSaved: withoutExtras.totalInterest - summary.totalInterest,
    monthsSaved: withoutExtras.finalTerm - summary.finalTerm,
  };
  return figures[name];
}

describe.each(PUBLISHED_LOANS)('$source', ({ terms, figures }) => {
  it.each(figures)('gives $name $expected', (figure) => {
    const actual = calculateFigure(buildOffer(terms), figure);

    expect(Math.abs(actual - figure.expected)).toBeLessThanOrEqual(figure.tolerance);
  });
});

it.each(PUBLISHED_CASH_FLOWS)(
  '$source gives $figure.name $figure.expected',
  ({ netAmount, outflows, figure }) => {
    const monthlyIrr = solveIrr(
      netAmount,
      outflows.flatMap(({ count, amount }) => Array(count).fill(amount)),
    );

    const actual = getRateFigures(monthlyIrr ?? NaN)[figure.name];
    expect(Math.abs(actual - figure.expected)).toBeLessThanOrEqual(figure.tolerance);
  },
);
