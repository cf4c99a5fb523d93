import type { ReactElement } from 'react';
import { Line, Svg } from 'react-native-svg';

import type { LineStyle } from './SeriesLines';
import { usePalette } from '../../hooks/usePalette';

/** A legend's sample of a line, with its colour and its dashes. */
export function LineSwatch({ color, dashPattern }: LineStyle): ReactElement {
  return (
    <Svg width={24} height={8}>
      <Line
        x1={2}
        x2={22}
        y1={4}
        y2={4}
        stroke={usePalette()[color]}
        strokeWidth={3}
        strokeDasharray={dashPattern}
        strokeLinecap="round"
      />
    </Svg>
  );
}
