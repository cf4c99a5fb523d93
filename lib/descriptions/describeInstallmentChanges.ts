import type { TextKey } from '../i18n/catalogue';
import type { MarketLocalizer } from '../i18n/marketLocalizer';
import type { ScheduleRow } from '../loan/types';
import type { OfferAnalysis } from '../simulation/analyzeOffer';

/** Returns the first row in which an event alters a fixed installment. */
function findChangedRow({ offer, plan: { rows } }: OfferAnalysis): ScheduleRow | undefined {
  if (offer.amortizationSystem !== 'FRENCH') return undefined;

  const recalculationMonths = new Set([
    ...offer.rateChanges.map((change) => change.fromMonth),
    ...offer.extraPayments
      .filter((payment) => payment.mode === 'LOWER_INSTALLMENT')
      .map((payment) => payment.month + 1),
  ]);
  return rows.find(
    (row) => recalculationMonths.has(row.period) && row.installment !== rows[0].installment,
  );
}

/** Returns the row with the highest installment, when a rate change takes it above the first. */
function findPeakRow({ offer, plan: { rows } }: OfferAnalysis): ScheduleRow | undefined {
  return offer.rateChanges
    .flatMap((change) => rows.at(change.fromMonth - 1) ?? [])
    .filter((row) => row.installment > rows[0].installment)
    .sort((first, second) => second.installment - first.installment)
    .at(0);
}

/** Returns the last row of a falling, equal-principal schedule. */
function findLowestRow({ offer, plan }: OfferAnalysis): ScheduleRow | undefined {
  const lastRow = plan.rows[plan.finalTerm - 1];
  const isFalling =
    offer.amortizationSystem === 'CONSTANT_PRINCIPAL' && lastRow.interest < plan.rows[0].interest;
  return isFalling ? lastRow : undefined;
}

/** Says when, and to what, the installment changes. */
export function describeInstallmentChanges(
  analysis: OfferAnalysis,
  { getText, formatMoney }: MarketLocalizer,
): string[] {
  const changedRow = findChangedRow(analysis);
  const peakRow = findPeakRow(analysis);
  // The last row is excluded because it absorbs rounding.
  const distinctInstallmentCount = new Set(
    analysis.plan.rows.slice(0, -1).map((row) => row.installment),
  ).size;

  function describeRow(textKey: TextKey, row: ScheduleRow | undefined): string[] {
    return row
      ? [getText(textKey, { amount: formatMoney(row.installment), month: row.period })]
      : [];
  }

  return [
    ...describeRow(
      distinctInstallmentCount > 2 ? 'payment.changesRepeatedly' : 'payment.changes',
      changedRow,
    ),
    ...describeRow('payment.peaks', peakRow === changedRow ? undefined : peakRow),
    ...describeRow('payment.falls', findLowestRow(analysis)),
  ];
}
