import { describePaymentFrequency } from './describePayment';
import type { MarketLocalizer } from '../i18n/marketLocalizer';
import { getMonthlyPayment } from '../loan/planBreakdown';
import type { WhatIfScenario } from '../simulation/whatIfScenarios';

type ScenarioDescription = Readonly<{
  title: string;
  payment: string;
  costChange: string;
  tone: 'positive' | 'warning';
}>;

export function describeScenario(
  scenario: WhatIfScenario,
  localizer: MarketLocalizer,
): ScenarioDescription {
  const { kind, offer, plan, monthlyExtra, totalPaidChange } = scenario;
  const { getText, formatMoney, formatTerm } = localizer;
  const isCheaper = totalPaidChange < 0;
  return {
    title: getText(`whatIf.${kind}`, {
      amount: formatMoney(monthlyExtra),
      term: formatTerm(offer.termMonths),
    }),
    payment: `${formatMoney(getMonthlyPayment(plan))} ${describePaymentFrequency(offer, localizer)}`,
    costChange: getText(isCheaper ? 'whatIf.saves' : 'whatIf.costsMore', {
      amount: formatMoney(Math.abs(totalPaidChange)),
    }),
    tone: isCheaper ? 'positive' : 'warning',
  };
}
