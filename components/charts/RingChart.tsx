import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { ChartCanvas } from './ChartCanvas';
import type { ColorToken } from '../../constants/theme';
import { usePalette } from '../../hooks/usePalette';
import { buildRingPaths, type RingSize } from '../../lib/charts/ringGeometry';

const UNSELECTED_OPACITY = 0.3;

export type ChartSegment = Readonly<{ value: number; color: ColorToken }>;

type Props = { segments: readonly ChartSegment[]; size: RingSize; selectedIndex?: number | null };

export function RingChart({ segments, size, selectedIndex = null }: Props): ReactElement {
  const palette = usePalette();
  const paths = buildRingPaths(
    segments.map((segment) => segment.value),
    size,
  );
  const radius = size.diameter / 2;
  return (
    <ChartCanvas width={size.diameter} height={size.diameter}>
      <G transform={`translate(${radius} ${radius})`}>
        {segments.map(({ color }, index) => (
          <Path
            key={color}
            d={paths[index]}
            fill={palette[color]}
            fillOpacity={selectedIndex === null || selectedIndex === index ? 1 : UNSELECTED_OPACITY}
          />
        ))}
      </G>
    </ChartCanvas>
  );
}
