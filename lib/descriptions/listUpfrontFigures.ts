import type { MarketLocalizer } from '../i18n/marketLocalizer';
import type { PaymentPlan } from '../loan/buildPaymentPlan';

export type LabeledFigure = Readonly<{ label: string; value: string }>;

/** Returns what month-0 fees change: the amount received, the starting balance, both or neither. */
export function listUpfrontFigures(
  plan: PaymentPlan,
  { getText, formatMoney }: MarketLocalizer,
): LabeledFigure[] {
  const figures: LabeledFigure[] = [];
  if (plan.upfrontFees.withheld > 0) {
    figures.push({
      label: getText('figures.amountReceived'),
      value: formatMoney(plan.amountReceived),
    });
  }
  if (plan.upfrontFees.financed > 0) {
    figures.push({
      label: getText('figures.startingBalance'),
      value: formatMoney(plan.rows[0].openingBalance),
    });
  }
  return figures;
}
