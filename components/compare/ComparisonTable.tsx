import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ComparisonTableRow } from './ComparisonTableRow';
import { COMPARISON_LINE_STYLES } from './lineStyles';
import { TEXT_STYLES } from '../../constants/theme';
import { useCardContentWidth } from '../../hooks/useCardContentWidth';
import { useFontScale } from '../../hooks/useFontScale';
import {
  buildUsuryRow,
  listFigureRows,
  type ComparisonColumn,
} from '../../lib/descriptions/describeComparison';
import { estimateTextWidth } from '../../lib/layout/estimateTextWidth';
import { LineSwatch } from '../charts/LineSwatch';
import { USURY_ICONS } from '../simulation/usuryIcons';
import { Icon } from '../ui/Icon';
import { NumericText } from '../ui/NumericText';
import { RowGroup } from '../ui/RowGroup';
import { Typography } from '../ui/Typography';

/** The room that a cell needs beside its text, for padding and the check mark. */
const CELL_RESERVED_WIDTH = 16;

type Props = { columns: readonly ComparisonColumn[] };

export function ComparisonTable({ columns }: Props): ReactElement {
  const figureRows = listFigureRows(columns);
  const names = columns.map(({ offer }) => offer.name);
  // When a figure does not fit its column even at the smallest type, each offer gets its own line.
  const textWidths = figureRows.flatMap(({ cells }) =>
    cells.map(({ text }) => estimateTextWidth(text, TEXT_STYLES.iconLabel)),
  );
  const requiredWidth = Math.max(...textWidths) * useFontScale('caption') + CELL_RESERVED_WIDTH;
  const isStacked = requiredWidth > useCardContentWidth() / columns.length;

  return (
    <RowGroup>
      <View className={clsx('px-2 py-3', isStacked ? 'gap-2' : 'flex-row gap-0.5')}>
        {columns.map(({ offer }, index) => (
          <View
            key={offer.id}
            className={clsx('gap-1.5 px-1.5', isStacked ? 'flex-row items-center' : 'flex-1')}
          >
            <LineSwatch {...COMPARISON_LINE_STYLES[index]} />
            <Typography
              role="heading"
              variant="captionStrong"
              className={clsx(isStacked && 'flex-1')}
            >
              {offer.name}
            </Typography>
          </View>
        ))}
      </View>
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
