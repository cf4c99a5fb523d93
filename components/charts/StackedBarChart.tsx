import { useMemo, type ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';

import { AxisLabels } from './AxisLabels';
import { ChartCanvas } from './ChartCanvas';
import { ChartSlider, type ChartSelection } from './ChartSlider';
import type { ColorToken } from '../../constants/theme';
import { useCardContentWidth } from '../../hooks/useCardContentWidth';
import { usePalette } from '../../hooks/usePalette';
import { buildLayerPaths, findBarIndex, getBarSpan } from '../../lib/charts/barGeometry';
import { listAxisIndices } from '../../lib/charts/listAxisIndices';

const PLOT_HEIGHT = 112;
const MARKER_GAP = 5;
const MARKER_HEIGHT = 3;
const MAX_LABELED_BAR_COUNT = 5;

type Props = ChartSelection & {
  /** One entry for each bar, with its values from the bottom layer up. */
  stacks: readonly (readonly number[])[];
  layerColors: readonly ColorToken[];
  formatAxisLabel: (index: number) => string;
};

export function StackedBarChart({
  stacks,
  layerColors,
  formatAxisLabel,
  ...selection
}: Props): ReactElement {
  const palette = usePalette();
  const width = useCardContentWidth();
  const layerPaths = useMemo(
    () => buildLayerPaths(stacks, { width, height: PLOT_HEIGHT }),
    [stacks, width],
  );
  const maxIndex = stacks.length - 1;
  const isEveryBarLabeled = stacks.length <= MAX_LABELED_BAR_COUNT;
  const labeledIndices = isEveryBarLabeled ? [...stacks.keys()] : listAxisIndices(maxIndex);

  return (
    <ChartSlider
      {...selection}
      maxIndex={maxIndex}
      getIndexAtX={(x) => findBarIndex(x, width, stacks.length)}
    >
      <ChartCanvas width={width} height={PLOT_HEIGHT + MARKER_GAP + MARKER_HEIGHT}>
        {layerColors.map((color, layerIndex) => (
          <Path key={color} d={layerPaths[layerIndex]} fill={palette[color]} />
        ))}
        <Rect
          {...getBarSpan(selection.selectedIndex, width, stacks.length)}
          y={PLOT_HEIGHT + MARKER_GAP}
          height={MARKER_HEIGHT}
          rx={MARKER_HEIGHT / 2}
          fill={palette.textPrimary}
        />
      </ChartCanvas>
      <AxisLabels labels={labeledIndices.map(formatAxisLabel)} isCentered={isEveryBarLabeled} />
    </ChartSlider>
  );
}
