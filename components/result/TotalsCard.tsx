import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AprStatistic } from './AprStatistic';
import type { AnalysisProps } from './types';
import { describeApr } from '../../lib/descriptions/describeApr';
import { describeHeadline } from '../../lib/descriptions/describePayment';
import { COST_COLORS } from '../../lib/descriptions/listCostSegments';
import { listUpfrontFigures } from '../../lib/descriptions/listUpfrontFigures';
import { joinAccessibilityLabel } from '../../lib/i18n/joinTexts';
import { ProportionBar } from '../charts/ProportionBar';
import { Card } from '../ui/Card';
import { NumericText } from '../ui/NumericText';
import { Statistic, StatisticGrid } from '../ui/Statistic';
import { Caption } from '../ui/Typography';

export function TotalsCard({ analysis, localizer }: AnalysisProps): ReactElement {
  const { plan } = analysis;
  const { getText, formatMoney } = localizer;
  const headline = describeHeadline(analysis, localizer);
  const hasApr = plan.aprPercent !== null;
  const aprNote = describeApr(analysis, localizer);

  return (
    <Card>
      <View
        accessible
        aria-label={joinAccessibilityLabel(headline.label, headline.amount, ...headline.notes)}
      >
        <Caption>{headline.label}</Caption>
        <NumericText variant="hero">{headline.amount}</NumericText>
        {headline.notes.map((note) => (
          <Caption key={note} color="textSecondary">
            {note}
          </Caption>
        ))}
      </View>
      <ProportionBar
        segments={[
          { value: plan.amount, color: COST_COLORS.principal },
          { value: plan.totalInterest, color: COST_COLORS.interest },
          { value: plan.totalFees, color: COST_COLORS.fees },
        ]}
      />
      <StatisticGrid>
        <Statistic
          label={getText('figures.totalInterest')}
          value={formatMoney(plan.totalInterest)}
          swatchColor={COST_COLORS.interest}
        />
        <Statistic
          label={getText('figures.totalFees')}
          value={formatMoney(plan.totalFees)}
          swatchColor={COST_COLORS.fees}
        />
      </StatisticGrid>
      <View className="h-px bg-border" />
      <StatisticGrid>
        <Statistic label={getText('figures.totalPaid')} value={formatMoney(plan.totalPaid)} />
        <AprStatistic analysis={analysis} localizer={localizer} note={hasApr ? null : aprNote} />
        {listUpfrontFigures(plan, localizer).map((figure) => (
          <Statistic key={figure.label} {...figure} />
        ))}
      </StatisticGrid>
      {hasApr && aprNote !== null && <Caption color="textSecondary">{aprNote}</Caption>}
    </Card>
  );
}
