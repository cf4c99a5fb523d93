import { getFeeName } from './describeEvent';
import type { ColorToken } from '../../constants/theme';
import type { MarketLocalizer } from '../i18n/marketLocalizer';
import { sumBy } from '../loan/arithmetic';
import type { PaymentPlan } from '../loan/buildPaymentPlan';
import { isOneTimeKind } from '../loan/fees';
import type { CostSplit } from '../loan/planBreakdown';
import type { Fee } from '../loan/types';

export const COST_COLORS: Record<keyof CostSplit, ColorToken> = {
  principal: 'positive',
  interest: 'interest',
  fees: 'seriesBlue',
};

const FEE_COLORS: ColorToken[] = ['seriesBlue', 'seriesViolet', 'seriesPink', 'seriesTeal'];
const FEE_GROUPS = ['PCT_BALANCE', 'FIXED_MONTHLY', 'PCT_INTEREST', 'ONE_TIME'] as const;

type Cost = Readonly<{ label: string; color: ColorToken; value: number }>;
export type CostSegment = Cost & Readonly<{ amountText: string; shareText: string }>;

function getFeeGroup({ kind }: Fee): (typeof FEE_GROUPS)[number] {
  return isOneTimeKind(kind) ? 'ONE_TIME' : kind;
}

/** Returns one cost for each fee kind that is charged. A kind with one fee takes that fee's name. */
function listFeeCosts(plan: PaymentPlan, localizer: MarketLocalizer): Cost[] {
  const chargedFees = plan.feeTotals.filter(({ total }) => total > 0);
  return FEE_GROUPS.map((group) => ({
    group,
    feeTotals: chargedFees.filter(({ fee }) => getFeeGroup(fee) === group),
  }))
    .filter(({ feeTotals }) => feeTotals.length > 0)
    .map(({ group, feeTotals }, index) => ({
      label:
        feeTotals.length === 1
          ? getFeeName(feeTotals[0].fee, localizer)
          : localizer.getText(`feeKinds.${group}.groupName`),
      color: FEE_COLORS[index],
      value: sumBy(feeTotals, ({ total }) => total),
    }));
}

/** Splits `plan.totalPaid` into principal, interest and fee kinds, omitting the empty ones. */
export function listCostSegments(plan: PaymentPlan, localizer: MarketLocalizer): CostSegment[] {
  const { getText, formatMoney, formatPercent } = localizer;
  const costs: Cost[] = [
    { label: getText('figures.principal'), color: COST_COLORS.principal, value: plan.amount },
    { label: getText('figures.interest'), color: COST_COLORS.interest, value: plan.totalInterest },
    ...listFeeCosts(plan, localizer),
  ];
  return costs
    .filter(({ value }) => value > 0)
    .map((cost) => ({
      ...cost,
      amountText: formatMoney(cost.value),
      shareText: formatPercent((cost.value / plan.totalPaid) * 100, 1),
    }));
}
