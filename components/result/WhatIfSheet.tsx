import type { ReactElement } from 'react';

import type { Disclosure } from '../../hooks/useDisclosure';
import { describeScenario } from '../../lib/descriptions/describeScenario';
import type { TextKey } from '../../lib/i18n/catalogue';
import type { MarketLocalizer } from '../../lib/i18n/marketLocalizer';
import type { PaymentPlan } from '../../lib/loan/buildPaymentPlan';
import { getMonthlyPayment } from '../../lib/loan/planBreakdown';
import type { Offer } from '../../lib/simulation/simulation';
import type { WhatIfScenario } from '../../lib/simulation/whatIfScenarios';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Sheet } from '../ui/Sheet';
import { Statistic, StatisticGrid } from '../ui/Statistic';

type ComparedFigure = { labelKey: TextKey; formatFigure: (plan: PaymentPlan) => string };

type Props = {
  disclosure: Disclosure;
  scenario: WhatIfScenario;
  localizer: MarketLocalizer;
  onApply: (offer: Offer) => void;
};

/** Shows a scenario beside the current plan, and applies it. */
export function WhatIfSheet({ disclosure, scenario, localizer, onApply }: Props): ReactElement {
  const { getText, formatMoney } = localizer;
  const { title, costChange, tone } = describeScenario(scenario, localizer);
  const figures: ComparedFigure[] = [
    {
      labelKey: 'whatIf.monthlyPayment',
      formatFigure: (plan) => formatMoney(getMonthlyPayment(plan)),
    },
    {
      labelKey: 'figures.term',
      formatFigure: (plan) => getText('formats.monthCount', { count: plan.finalTerm }),
    },
    { labelKey: 'figures.totalInterest', formatFigure: (plan) => formatMoney(plan.totalInterest) },
    { labelKey: 'figures.totalPaid', formatFigure: (plan) => formatMoney(plan.totalPaid) },
  ];

  function applyScenario(): void {
    disclosure.onClose();
    onApply(scenario.offer);
  }

  return (
    <Sheet disclosure={disclosure} title={title}>
      <Banner
        notice={{ tone, title: costChange }}
        icon={tone === 'positive' ? 'trending-down' : 'trending-up'}
      />
      <Card>
        <StatisticGrid>
          {figures.map(({ labelKey, formatFigure }) => (
            <Statistic
              key={labelKey}
              label={getText(labelKey)}
              value={formatFigure(scenario.plan)}
              note={getText('whatIf.before', { value: formatFigure(scenario.currentPlan) })}
            />
          ))}
        </StatisticGrid>
      </Card>
      <Button label={getText('whatIf.apply')} onPress={applyScenario} />
    </Sheet>
  );
}
