import { useMemo, type ReactElement } from 'react';
import { Circle, Line } from 'react-native-svg';

import { AxisLabels } from './AxisLabels';
import { ChartCanvas } from './ChartCanvas';
import { ChartSlider, type ChartSelection } from './ChartSlider';
import { SeriesLines, type LineSeries } from './SeriesLines';
import { useCardContentWidth } from '../../hooks/useCardContentWidth';
import { usePalette } from '../../hooks/usePalette';
import { createLineScale } from '../../lib/charts/lineGeometry';
import { listAxisIndices } from '../../lib/charts/listAxisIndices';

const PLOT_HEIGHT = 156;
const MARKER_RADIUS = 5.5;

type Props = ChartSelection & {
  series: readonly LineSeries[];
  formatAxisLabel: (index: number) => string;
};

export function LineChart({ series, formatAxisLabel, ...selection }: Props): ReactElement {
  const palette = usePalette();
  const width = useCardContentWidth();
  const scale = useMemo(() => createLineScale(series, width, PLOT_HEIGHT), [series, width]);
  const { selectedIndex } = selection;
  const markerX = scale.getX(selectedIndex);

  return (
    <ChartSlider {...selection} maxIndex={scale.maxIndex} getIndexAtX={scale.getIndex}>
      <ChartCanvas width={width} height={PLOT_HEIGHT}>
        <SeriesLines series={series} scale={scale} />
        <Line x1={markerX} x2={markerX} y1={0} y2={scale.getY(0)} stroke={palette.textTertiary} />
        {series
          .filter(({ values }) => selectedIndex < values.length)
          .map(({ values, color }) => (
            <Circle
              key={color}
              cx={markerX}
              cy={scale.getY(values[selectedIndex])}
              r={MARKER_RADIUS}
              fill={palette[color]}
              stroke={palette.surface}
              strokeWidth={2}
            />
          ))}
      </ChartCanvas>
      <AxisLabels labels={listAxisIndices(scale.maxIndex).map(formatAxisLabel)} />
    </ChartSlider>
  );
}
