import type { ReactElement } from 'react';
import { ScrollView, View, type TextStyle } from 'react-native';

import { TableCell, useTableRowHeight } from './TableCell';
import { useLocalizer } from '../../hooks/useLocalizer';
import type { YearTable } from '../../lib/descriptions/describeSchedule';
import { MONEY_COLUMNS } from '../../lib/loan/planBreakdown';
import { OverflowGradient } from '../ui/OverflowGradient';
import { Caption, Typography } from '../ui/Typography';

const TABULAR_DIGITS: TextStyle = { fontVariant: ['tabular-nums'] };

type Props = { table: YearTable };

/** The seven amount columns, which scroll sideways. Screen readers read PinnedColumn instead. */
export function MoneyColumns({ table: { lines, totalCells } }: Props): ReactElement {
  const { getText } = useLocalizer();
  const height = useTableRowHeight();
  return (
    <View aria-hidden className="flex-1">
      <ScrollView
        horizontal
        bounces={false}
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="grow"
      >
        {MONEY_COLUMNS.map((column, columnIndex) => {
          // The last column's padding keeps it clear of the gradient.
          const className = column === 'closingBalance' ? 'justify-end px-4' : 'justify-end pl-4';
          return (
            <View key={column} className="grow">
              <TableCell rowKind="header" height={height} className={className}>
                <Caption>{getText(`table.${column}`)}</Caption>
              </TableCell>
              {lines.map(({ cells }, rowIndex) => (
                <TableCell key={rowIndex} rowKind="month" height={height} className={className}>
                  <Typography variant="caption" style={TABULAR_DIGITS}>
                    {cells[columnIndex]}
                  </Typography>
                </TableCell>
              ))}
              <TableCell rowKind="total" height={height} className={className}>
                <Typography variant="captionStrong" style={TABULAR_DIGITS}>
                  {totalCells[columnIndex]}
                </Typography>
              </TableCell>
            </View>
          );
        })}
      </ScrollView>
      <OverflowGradient />
    </View>
  );
}
