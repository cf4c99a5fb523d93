import { clsx } from 'clsx';
import { memo, useRef, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { BalanceCard } from './BalanceCard';
import { CostSplitCard } from './CostSplitCard';
import { ResultOverview } from './ResultOverview';
import { ScheduleView } from './ScheduleView';
import type { AnalysisProps } from './types';
import { WhatIfCard } from './WhatIfCard';
import { YearlyCostCard } from './YearlyCostCard';
import { SCREEN_GUTTER } from '../../constants/theme';
import { useDraftStore, useToastStore } from '../../hooks/useStores';
import { MONTHS_PER_YEAR } from '../../lib/loan/calendar';
import type { Offer } from '../../lib/simulation/simulation';
import { ScreenBody } from '../ui/ScreenBody';
import { SegmentedControl } from '../ui/SegmentedControl';

const VIEW_NAMES = ['charts', 'table'] as const;
type ViewName = (typeof VIEW_NAMES)[number];

export const ResultBody = memo(function ResultBody(props: AnalysisProps): ReactElement {
  const { getText } = props.localizer;
  const { finalTerm } = props.analysis.plan;
  const [viewName, setViewName] = useState<ViewName>('charts');
  const scrollViewRef = useRef<ScrollView>(null);
  const overviewHeightRef = useRef(0);
  const isMotionReduced = useReducedMotion();
  const reviseOffer = useDraftStore((state) => state.reviseOffer);
  const addStatusToast = useToastStore((state) => state.addStatusToast);

  function scrollToOffset(y: number): void {
    scrollViewRef.current?.scrollTo({ y, animated: !isMotionReduced });
  }

  function selectView(name: ViewName): void {
    setViewName(name);
    if (name === 'table') scrollToOffset(overviewHeightRef.current + SCREEN_GUTTER);
  }

  function applyOffer(offer: Offer): void {
    reviseOffer(offer);
    addStatusToast('success', getText('whatIf.applied'));
    scrollToOffset(0);
  }

  return (
    <ScreenBody>
      <ScrollView ref={scrollViewRef} contentContainerClassName="gap-4 px-4 pb-6 pt-1">
        <View
          onLayout={({ nativeEvent }) => (overviewHeightRef.current = nativeEvent.layout.height)}
        >
          <ResultOverview {...props} />
        </View>
        <SegmentedControl
          label={getText('result.views')}
          options={VIEW_NAMES.map((name) => ({ value: name, label: getText(`result.${name}`) }))}
          selectedValue={viewName}
          onSelect={selectView}
        />
        {/* The key resets the selected month and year, which a new term may not have. */}
        <View key={`${finalTerm}/${props.analysis.offer.termMonths}`}>
          {/* Hidden charts keep their native views, so they keep their gestures and draw in once. */}
          <View
            aria-hidden={viewName !== 'charts'}
            collapsable={false}
            className={clsx('gap-4', viewName !== 'charts' && 'h-0 overflow-hidden')}
          >
            {finalTerm > 1 && <BalanceCard {...props} />}
            <CostSplitCard {...props} />
            {finalTerm > MONTHS_PER_YEAR && <YearlyCostCard {...props} />}
          </View>
          {viewName === 'table' && <ScheduleView {...props} />}
        </View>
        <WhatIfCard {...props} onApply={applyOffer} />
      </ScrollView>
    </ScreenBody>
  );
});
