import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TotalsCard } from './TotalsCard';
import type { AnalysisProps } from './types';
import { useMarketRule } from '../../hooks/useMarketRule';
import { listCapNotices } from '../../lib/descriptions/capNotices';
import {
  createIgnoredEventsNotice,
  createSavingsNotice,
} from '../../lib/descriptions/extraPaymentNotices';
import { OutdatedCapBanner } from '../settings/OutdatedCapBanner';
import { Banner } from '../ui/Banner';

/** The totals, with the notices about the cap above them and those about extra payments below. */
export function ResultOverview({ analysis, localizer }: AnalysisProps): ReactElement {
  const { marketCode } = analysis.offer;
  const rule = useMarketRule(marketCode);
  const capNotices = listCapNotices(analysis, rule, localizer);
  const savingsNotice = createSavingsNotice(analysis, localizer);
  const ignoredEventsNotice = createIgnoredEventsNotice(analysis, localizer);
  return (
    <View className="gap-3">
      {capNotices.map((notice) => (
        <Banner key={notice.title} notice={notice} />
      ))}
      <OutdatedCapBanner marketCode={marketCode} />
      <TotalsCard analysis={analysis} localizer={localizer} />
      {savingsNotice && <Banner notice={savingsNotice} icon="flash" />}
      {ignoredEventsNotice && <Banner notice={ignoredEventsNotice} />}
    </View>
  );
}
