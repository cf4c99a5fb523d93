import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { COMPARISON_LINE_STYLES } from './lineStyles';
import { useLocalizer } from '../../hooks/useLocalizer';
import type { ComparisonColumn } from '../../lib/descriptions/describeComparison';
import { joinAccessibilityLabel } from '../../lib/i18n/joinTexts';
import { getBalance, listBalances } from '../../lib/loan/planBreakdown';
import { hasMixedCurrencies } from '../../lib/simulation/comparison';
import { LineChart } from '../charts/LineChart';
import { LineSwatch } from '../charts/LineSwatch';
import type { LineSeries } from '../charts/SeriesLines';
import { Card } from '../ui/Card';
import { LabeledAmount } from '../ui/LabeledAmount';
import { Caption } from '../ui/Typography';

/** Mixed currencies share no scale, so each series is divided by its starting balance. */
function listOverlaySeries(columns: readonly ComparisonColumn[]): LineSeries[] {
  return columns.map(({ plan }, index) => {
    const balances = listBalances(plan.rows);
    const divisor = hasMixedCurrencies(columns) ? Math.max(balances[0], 1) : 1;
    return {
      ...COMPARISON_LINE_STYLES[index],
      values: balances.map((balance) => balance / divisor),
    };
  });
}

type Props = { columns: readonly ComparisonColumn[] };

export function BalanceOverlayCard({ columns }: Props): ReactElement {
  const { getText } = useLocalizer();
  const series = useMemo(() => listOverlaySeries(columns), [columns]);
  const shortestTermMonths = Math.min(...columns.map(({ plan }) => plan.finalTerm));
  const [month, setMonth] = useState(Math.floor(shortestTermMonths / 2));
  const title = getText('charts.balanceInMonth', { count: month });
  const balances = columns.map(({ offer: { id, name }, plan, localizer }) => ({
    id,
    name,
    amount: localizer.formatMoney(getBalance(plan.rows, month)),
  }));

  return (
    <Card title={title}>
      <LineChart
        label={getText('charts.balanceChart')}
        valueText={joinAccessibilityLabel(
          title,
          ...balances.map(({ name, amount }) => `${name} ${amount}`),
        )}
        series={series}
        selectedIndex={month}
        formatAxisLabel={(index) => getText('charts.monthLabel', { month: index })}
        onSelect={setMonth}
      />
      {balances.map(({ id, name, amount }, index) => (
        <View key={id} accessible className="flex-row items-center gap-2">
          <LineSwatch {...COMPARISON_LINE_STYLES[index]} />
          <View className="flex-1">
            <LabeledAmount label={name} amount={amount} />
          </View>
        </View>
      ))}
      {hasMixedCurrencies(columns) && <Caption>{getText('compare.relativeScale')}</Caption>}
    </Card>
  );
}
