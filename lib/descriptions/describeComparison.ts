import type { TextKey } from '../i18n/catalogue';
import type { MarketLocalizer } from '../i18n/marketLocalizer';
import {
  flagBestValues,
  hasDifferentAmounts,
  hasMixedCurrencies,
  type ComparedOffer,
  type RankedValue,
} from '../simulation/comparison';
import type { UsuryStatus } from '../simulation/usuryStatus';

const BEST_RANK = 0;

/** One offer of a comparison, with the localizer of its own market. */
export type ComparisonColumn = ComparedOffer &
  Readonly<{ localizer: MarketLocalizer; usuryStatus: UsuryStatus }>;

type ComparisonCell = Readonly<{ text: string; isBest: boolean }>;
export type ComparisonRow = Readonly<{ labelKey: TextKey; cells: readonly ComparisonCell[] }>;

type MoneyFigure =
  | 'amount'
  | 'totalExtra'
  | 'installment'
  | 'firstPayment'
  | 'totalInterest'
  | 'totalFees'
  | 'totalPaid';

/** The borrower chooses these, so a lower value is not a better one. */
const UNRANKED_FIGURES: MoneyFigure[] = ['amount', 'totalExtra'];

function buildRow(labelKey: TextKey, values: readonly RankedValue[]): ComparisonRow {
  const bestFlags = flagBestValues(values);
  return { labelKey, cells: values.map(({ text }, index) => ({ text, isBest: bestFlags[index] })) };
}

function buildMoneyRow(columns: readonly ComparisonColumn[], figure: MoneyFigure): ComparisonRow {
  const isRanked = !hasMixedCurrencies(columns) && !UNRANKED_FIGURES.includes(figure);
  const values = columns.map(({ plan, localizer }) => ({
    value: isRanked ? plan[figure] : null,
    text: localizer.formatMoney(plan[figure]),
  }));
  return buildRow(`figures.${figure}`, values);
}

export function listFigureRows(columns: readonly ComparisonColumn[]): ComparisonRow[] {
  const hasFees = columns.some(({ plan }) => plan.totalFees > 0);
  const hasExtras = columns.some(({ plan }) => plan.totalExtra > 0);
  const terms = columns.map(({ plan, localizer }) => ({
    value: plan.finalTerm,
    text: localizer.getText('formats.monthCount', { count: plan.finalTerm }),
  }));
  const aprs = columns.map(({ plan, localizer }) => ({
    value: plan.aprPercent,
    text: localizer.formatApr(plan.aprPercent),
  }));
  return [
    ...(hasDifferentAmounts(columns) ? [buildMoneyRow(columns, 'amount')] : []),
    buildMoneyRow(columns, 'installment'),
    ...(hasFees ? [buildMoneyRow(columns, 'firstPayment')] : []),
    ...(hasExtras ? [buildMoneyRow(columns, 'totalExtra')] : []),
    buildRow('figures.term', terms),
    buildMoneyRow(columns, 'totalInterest'),
    buildMoneyRow(columns, 'totalFees'),
    buildMoneyRow(columns, 'totalPaid'),
    buildRow('figures.realAprWithUnit', aprs),
  ];
}

/** Within the cap is the best status, but is not ranked against one that was not checked. */
export function buildUsuryRow(columns: readonly ComparisonColumn[]): ComparisonRow {
  const isRanked = columns.every(({ usuryStatus }) => usuryStatus !== 'HOUSING_CAP_UNCHECKED');
  const statuses = columns.map(({ usuryStatus, localizer }) => ({
    value: isRanked && usuryStatus === 'WITHIN_CAP' ? BEST_RANK : null,
    text: localizer.getText(`usury.statuses.${usuryStatus}`),
  }));
  return buildRow('usury.title', statuses);
}
