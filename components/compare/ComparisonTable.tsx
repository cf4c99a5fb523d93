import type { ReactElement } from 'react';

import { ComparisonHeader } from './ComparisonHeader';
import { ComparisonTableRow } from './ComparisonTableRow';
import { TEXT_STYLES } from '../../constants/theme';
import { useCardContentWidth } from '../../hooks/useCardContentWidth';
import { useFontScale } from '../../hooks/useFontScale';
import {
  buildUsuryRow,
  listFigureRows,
  type ComparisonColumn,
} from '../../lib/descriptions/describeComparison';
import { estimateTextWidth } from '../../lib/layout/estimateTextWidth';
import { USURY_ICONS } from '../simulation/usuryIcons';
import { Icon } from '../ui/Icon';
import { NumericText } from '../ui/NumericText';
import { RowGroup } from '../ui/RowGroup';
import { Typography } from '../ui/Typography';

/** The room that a cell needs beside its text, for padding and the check mark. */
const CELL_RESERVED_WIDTH = 16;

type Props = { columns: readonly ComparisonColumn[] };

export function ComparisonTable({ columns }: Props): ReactElement {
  const fontScale = useFontScale('caption');
  const contentWidth = useCardContentWidth();
  const figureRows = listFigureRows(columns);
  const names = columns.map(({ offer }) => offer.name);
  // When a figure does not fit its column even at the smallest type, each offer gets its own line.
  const textWidths = figureRows.flatMap(({ cells }) =>
    cells.map(({ text }) => estimateTextWidth(text, TEXT_STYLES.iconLabel)),
  );
  const requiredWidth = Math.max(...textWidths) * fontScale + CELL_RESERVED_WIDTH;
  const isStacked = requiredWidth > contentWidth / columns.length;

  return (
    <RowGroup>
      <ComparisonHeader columns={columns} isStacked={isStacked} />
      {figureRows.map((row) => (
        <ComparisonTableRow
          key={row.labelKey}
          row={row}
          names={names}
          isStacked={isStacked}
          renderValue={(text, color) => (
            <NumericText variant="captionStrong" color={color}>
              {text}
            </NumericText>
          )}
        />
      ))}
      <ComparisonTableRow
        row={buildUsuryRow(columns)}
        names={names}
        isStacked={isStacked}
        renderValue={(text, color, index) => {
          const icon = USURY_ICONS[columns[index].usuryStatus];
          return (
            <Typography variant="captionStrong" color={icon?.color ?? color}>
              {icon && (
                <>
                  <Icon {...icon} size={12} />
                  {'\u00a0'}
                </>
              )}
              {text}
            </Typography>
          );
        }}
      />
    </RowGroup>
  );
}
