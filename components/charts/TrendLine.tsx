import type { ReactElement } from 'react';

import { ChartCanvas } from './ChartCanvas';
import { SeriesLines, type LineSeries } from './SeriesLines';
import { useCardContentWidth } from '../../hooks/useCardContentWidth';
import { createLineScale } from '../../lib/charts/lineGeometry';

const PLOT_HEIGHT = 56;

type Props = { values: readonly number[] };

/** A small line chart without axes or a marker. */
export function TrendLine({ values }: Props): ReactElement {
  const width = useCardContentWidth();
  const series: LineSeries[] = [{ values, color: 'positive', hasFill: true }];
  return (
    <ChartCanvas width={width} height={PLOT_HEIGHT}>
      <SeriesLines series={series} scale={createLineScale(series, width, PLOT_HEIGHT)} />
    </ChartCanvas>
  );
}
