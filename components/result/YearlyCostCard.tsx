import { useMemo, useState, type ReactElement } from 'react';

import type { AnalysisProps } from './types';
import { COST_COLORS } from '../../lib/descriptions/listCostSegments';
import { joinAccessibilityLabel } from '../../lib/i18n/joinTexts';
import { sumBy } from '../../lib/loan/arithmetic';
import { COST_CATEGORIES, listYearlyCosts } from '../../lib/loan/planBreakdown';
import { StackedBarChart } from '../charts/StackedBarChart';
import { Card } from '../ui/Card';
import { Statistic, StatisticGrid } from '../ui/Statistic';

const LAYER_COLORS = COST_CATEGORIES.map((category) => COST_COLORS[category]);

export function YearlyCostCard({ analysis: { plan }, localizer }: AnalysisProps): ReactElement {
  const { getText, formatMoney } = localizer;
  const [yearIndex, setYearIndex] = useState(0);
  const stacks = useMemo(
    () => listYearlyCosts(plan).map((costs) => COST_CATEGORIES.map((category) => costs[category])),
    [plan],
  );
  const statistics = [
    {
      label: getText('table.yearTotal', { year: yearIndex + 1 }),
      value: formatMoney(sumBy(stacks[yearIndex], (cost) => cost)),
    },
    ...COST_CATEGORIES.map((category, layerIndex) => ({
      label: getText(`figures.${category}`),
      value: formatMoney(stacks[yearIndex][layerIndex]),
      swatchColor: COST_COLORS[category],
    })),
  ];

  return (
    <Card title={getText('charts.yearlyTitle')}>
      <StackedBarChart
        label={getText('charts.yearlyChart')}
        valueText={joinAccessibilityLabel(
          ...statistics.map(({ label, value }) => `${label} ${value}`),
        )}
        stacks={stacks}
        layerColors={LAYER_COLORS}
        selectedIndex={yearIndex}
        formatAxisLabel={(index) => getText('charts.year', { year: index + 1 })}
        onSelect={setYearIndex}
      />
      <StatisticGrid>
        {statistics.map((statistic) => (
          <Statistic key={statistic.label} {...statistic} />
        ))}
      </StatisticGrid>
    </Card>
  );
}
