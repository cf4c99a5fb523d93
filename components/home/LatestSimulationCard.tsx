import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { useMarketLocalizer } from '../../hooks/useLocalizer';
import { useMarketRule } from '../../hooks/useMarketRule';
import {
  describeAddedPayments,
  describePaymentFrequency,
} from '../../lib/descriptions/describePayment';
import { buildPaymentPlan } from '../../lib/loan/buildPaymentPlan';
import { listBalances } from '../../lib/loan/planBreakdown';
import { findRateAboveCap } from '../../lib/loan/rateCap';
import type { Simulation } from '../../lib/simulation/simulation';
import { TrendLine } from '../charts/TrendLine';
import { useOpenSimulation } from '../simulation/useOpenSimulation';
import { Card } from '../ui/Card';
import { NumericText } from '../ui/NumericText';
import { Statistic, StatisticGrid } from '../ui/Statistic';
import { Touchable } from '../ui/Touchable';
import { Caption } from '../ui/Typography';

type Props = { simulation: Simulation };

export function LatestSimulationCard({ simulation }: Props): ReactElement {
  const localizer = useMarketLocalizer(simulation.marketCode);
  const { getText, formatMoney, formatAprWithUnit, roundingIncrement } = localizer;
  const { usuryCapAE } = useMarketRule(simulation.marketCode);
  const openSimulation = useOpenSimulation();
  const plan = useMemo(
    () => buildPaymentPlan(simulation, roundingIncrement),
    [simulation, roundingIncrement],
  );

  return (
    <Touchable onPress={() => openSimulation(simulation.id)}>
      <Card>
        <View>
          <Caption>{simulation.name}</Caption>
          <View className="flex-row flex-wrap items-end gap-x-1">
            <NumericText variant="hero">{formatMoney(plan.installment)}</NumericText>
            <Caption className="pb-1">{describePaymentFrequency(simulation, localizer)}</Caption>
          </View>
          {describeAddedPayments(plan, localizer).map((note) => (
            <Caption key={note} color="textSecondary">
              {note}
            </Caption>
          ))}
          {findRateAboveCap(simulation, plan.finalTerm, usuryCapAE) && (
            <Caption color="danger">{getText('usury.rateAboveCap')}</Caption>
          )}
        </View>
        {plan.finalTerm > 1 && <TrendLine values={listBalances(plan.rows)} />}
        <StatisticGrid>
          <Statistic label={getText('figures.totalPaid')} value={formatMoney(plan.totalPaid)} />
          <Statistic
            label={getText('figures.realApr')}
            value={formatAprWithUnit(plan.aprPercent)}
          />
        </StatisticGrid>
      </Card>
    </Touchable>
  );
}
