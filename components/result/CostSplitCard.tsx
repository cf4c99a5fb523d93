import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { CostLegendRow } from './CostLegendRow';
import type { AnalysisProps } from './types';
import { MAX_FONT_SCALES } from '../../constants/theme';
import { findSegmentIndex } from '../../lib/charts/ringGeometry';
import { listCostSegments } from '../../lib/descriptions/listCostSegments';
import { playSelectionHaptic } from '../../lib/platform/playSelectionHaptic';
import { RingChart } from '../charts/RingChart';
import { Card } from '../ui/Card';
import { NumericText } from '../ui/NumericText';
import { Caption } from '../ui/Typography';

const COST_RING_SIZE = { diameter: 180, thickness: 16 };

export function CostSplitCard({ analysis: { plan }, localizer }: AnalysisProps): ReactElement {
  const { getText, formatMoney } = localizer;
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const segments = listCostSegments(plan, localizer);
  const selectedSegment = selectedIndex === null ? undefined : segments[selectedIndex];

  function toggleSegment(index: number | null): void {
    playSelectionHaptic();
    setSelectedIndex(index === selectedIndex ? null : index);
  }

  const values = segments.map((segment) => segment.value);
  const tap = Gesture.Tap()
    .withTestId('cost-ring')
    .runOnJS(true)
    .onStart((point) => toggleSegment(findSegmentIndex(values, COST_RING_SIZE.diameter, point)));

  return (
    <Card title={getText('charts.costTitle')}>
      <GestureDetector gesture={tap} touchAction="pan-y">
        <View
          accessible
          testID="cost-ring"
          collapsable={false}
          className="items-center justify-center self-center"
        >
          <RingChart segments={segments} size={COST_RING_SIZE} selectedIndex={selectedIndex} />
          <View className="absolute w-[136px] items-center">
            <Caption
              className="px-3 text-center"
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_FONT_SCALES.iconLabel}
            >
              {selectedSegment?.label ?? getText('figures.totalPaid')}
            </Caption>
            <NumericText variant="barTitle" textAlign="center">
              {selectedSegment?.amountText ?? formatMoney(plan.totalPaid)}
            </NumericText>
          </View>
        </View>
      </GestureDetector>
      <View className="-mx-2 -mb-2">
        {segments.map((segment, index) => (
          <CostLegendRow
            key={segment.color}
            segment={segment}
            isSelected={index === selectedIndex}
            onPress={() => toggleSegment(index)}
          />
        ))}
      </View>
    </Card>
  );
}
