import { memo, useId, type ReactElement } from 'react';
import { Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';

import type { ColorToken } from '../../constants/theme';
import { usePalette } from '../../hooks/usePalette';
import { buildAreaPath, buildLinePath, type LineScale } from '../../lib/charts/lineGeometry';

const LINE_WIDTH = 2;
const FILL_TOP_OPACITY = 0.28;

export type LineStyle = Readonly<{ color: ColorToken; dashPattern?: string }>;
export type LineSeries = LineStyle & Readonly<{ values: readonly number[]; hasFill?: boolean }>;

type Props = { series: readonly LineSeries[]; scale: LineScale };

function SeriesFill({ series, scale }: { series: LineSeries; scale: LineScale }): ReactElement {
  const color = usePalette()[series.color];
  const gradientId = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={color} stopOpacity={FILL_TOP_OPACITY} />
          <Stop offset="1" stopColor={color} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={buildAreaPath(series.values, scale)} fill={`url(#${gradientId})`} />
    </>
  );
}

/** The static part of a line chart. It is memoized, so that moving the marker rebuilds no path. */
export const SeriesLines = memo(function SeriesLines({ series, scale }: Props): ReactElement {
  const palette = usePalette();
  const baselineY = scale.getY(0);
  return (
    <>
      {series.map(
        (line) => line.hasFill && <SeriesFill key={line.color} series={line} scale={scale} />,
      )}
      <Line x1={0} x2="100%" y1={baselineY} y2={baselineY} stroke={palette.border} />
      {series.map(({ values, color, dashPattern }) => (
        <Path
          key={color}
          testID="chart-line"
          d={buildLinePath(values, scale)}
          fill="none"
          stroke={palette[color]}
          strokeWidth={LINE_WIDTH}
          strokeDasharray={dashPattern}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
    </>
  );
});
