import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { AnalysisProps } from './types';
import { joinDetails, joinAccessibilityLabel } from '../../lib/i18n/joinTexts';
import { listBalances } from '../../lib/loan/planBreakdown';
import type { OfferAnalysis } from '../../lib/simulation/analyzeOffer';
import { LineChart } from '../charts/LineChart';
import { LineSwatch } from '../charts/LineSwatch';
import type { LineSeries, LineStyle } from '../charts/SeriesLines';
import { Card } from '../ui/Card';
import { NumericText } from '../ui/NumericText';
import { Caption } from '../ui/Typography';

const WITHOUT_EXTRAS_STYLE: LineStyle = { color: 'textTertiary', dashPattern: '4 5' };

function listBalanceSeries({ plan, planWithoutExtras }: OfferAnalysis): LineSeries[] {
  const series: LineSeries[] = [
    { values: listBalances(plan.rows), color: 'positive', hasFill: true },
  ];
  if (planWithoutExtras)
    series.push({ values: listBalances(planWithoutExtras.rows), ...WITHOUT_EXTRAS_STYLE });
  return series;
}

export function BalanceCard({ analysis, localizer }: AnalysisProps): ReactElement {
  const { offer, plan, planWithoutExtras } = analysis;
  const { getText, formatMoney, formatMonth } = localizer;
  const series = useMemo(() => listBalanceSeries(analysis), [analysis]);
  const [month, setMonth] = useState(Math.round(plan.finalTerm / 2));

  function formatMonthAt(period: number): string {
    return formatMonth(
      period === 0 ? offer.startDate : (planWithoutExtras ?? plan).rows[period - 1].date,
    );
  }

  const title = joinDetails(
    getText('charts.balanceInMonth', { count: month }),
    formatMonthAt(month),
  );
  const [balance, balanceWithoutExtras] = series.map(({ values }) =>
    formatMoney(values[month] ?? 0),
  );
  const withoutExtrasText =
    planWithoutExtras && getText('charts.withoutExtras', { amount: balanceWithoutExtras });

  return (
    <Card>
      <View accessible className="gap-0.5">
        <Caption>{title}</Caption>
        <NumericText variant="sheetTitle">{balance}</NumericText>
        {withoutExtrasText !== null && (
          <View className="flex-row items-center gap-1.5">
            <LineSwatch {...WITHOUT_EXTRAS_STYLE} />
            <Caption className="flex-1">{withoutExtrasText}</Caption>
          </View>
        )}
      </View>
      <LineChart
        label={getText('charts.balanceChart')}
        valueText={joinAccessibilityLabel(title, balance, withoutExtrasText)}
        series={series}
        selectedIndex={month}
        formatAxisLabel={formatMonthAt}
        onSelect={setMonth}
      />
    </Card>
  );
}
