import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MARKER_ICONS } from './markerIcons';
import { TableCell, useTableRowHeight } from './TableCell';
import { MAX_FONT_SCALES } from '../../constants/theme';
import { useFontScale } from '../../hooks/useFontScale';
import { useLocalizer } from '../../hooks/useLocalizer';
import type { ScheduleLine, YearTable } from '../../lib/descriptions/describeSchedule';
import type { GetText } from '../../lib/i18n/catalogue';
import { joinAccessibilityLabel } from '../../lib/i18n/joinTexts';
import { MONEY_COLUMNS } from '../../lib/loan/planBreakdown';
import { Icon } from '../ui/Icon';
import { Caption, Typography } from '../ui/Typography';

const DIGIT_WIDTH = 9;
/** At a larger text size this column would leave no room for the amounts. */
const TEXT_PROPS = { maxFontSizeMultiplier: MAX_FONT_SCALES.iconLabel };

function describeCells(cells: readonly string[], getText: GetText): string {
  return joinAccessibilityLabel(
    ...MONEY_COLUMNS.map(
      (column, index) => cells[index] && `${getText(`table.${column}`)} ${cells[index]}`,
    ),
  );
}

function describeLine({ period, date, markers, cells }: ScheduleLine, getText: GetText): string {
  return joinAccessibilityLabel(
    getText('charts.monthLabel', { month: period }),
    date,
    markers.includes('rateChange') && getText('table.rateChange'),
    describeCells(cells, getText),
  );
}

type Props = { table: YearTable };

/** The period and date. Each cell carries the accessibility label of its whole row. */
export function PinnedColumn({ table: { lines, totalLabel, totalCells } }: Props): ReactElement {
  const { getText } = useLocalizer();
  const height = useTableRowHeight();
  const digitCount = Math.max(...lines.map(({ period }) => String(period).length));
  const periodWidth = digitCount * DIGIT_WIDTH * useFontScale('iconLabel');

  return (
    <View className="border-r border-border">
      <TableCell aria-hidden rowKind="header" height={height} className="pl-3 pr-2">
        <Caption {...TEXT_PROPS}>{getText('table.periodAndDate')}</Caption>
      </TableCell>
      {lines.map((line) => (
        <TableCell
          key={line.period}
          accessible
          aria-label={describeLine(line, getText)}
          rowKind="month"
          height={height}
          className="gap-1 pl-3 pr-2"
        >
          <Typography {...TEXT_PROPS} variant="captionStrong" style={{ minWidth: periodWidth }}>
            {line.period}
          </Typography>
          <Caption {...TEXT_PROPS} className="pl-1">
            {line.date}
          </Caption>
          {line.markers.map((marker) => (
            <Icon key={marker} {...MARKER_ICONS[marker]} />
          ))}
        </TableCell>
      ))}
      <TableCell
        accessible
        aria-label={joinAccessibilityLabel(totalLabel, describeCells(totalCells, getText))}
        rowKind="total"
        height={height}
        className="pl-3 pr-2"
      >
        <Typography {...TEXT_PROPS} variant="captionStrong">
          {totalLabel}
        </Typography>
      </TableCell>
    </View>
  );
}
