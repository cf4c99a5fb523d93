import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { MARKER_ICONS } from './markerIcons';
import { MoneyColumns } from './MoneyColumns';
import { PinnedColumn } from './PinnedColumn';
import type { AnalysisProps } from './types';
import { describeLoanYear, listUsedMarkers } from '../../lib/descriptions/describeSchedule';
import { joinDetails } from '../../lib/i18n/joinTexts';
import { listLoanYears } from '../../lib/loan/planBreakdown';
import { ChipGroup } from '../ui/ChipGroup';
import { Icon } from '../ui/Icon';
import { LabeledAmount } from '../ui/LabeledAmount';
import { RowGroup } from '../ui/RowGroup';
import { Caption } from '../ui/Typography';

/** The nine-column table, one loan year at a time. */
export function ScheduleView({
  analysis: { offer, plan },
  localizer,
}: AnalysisProps): ReactElement {
  const { getText, formatExactMoney } = localizer;
  const [yearIndex, setYearIndex] = useState(0);
  const years = listLoanYears(plan.rows);
  const table = describeLoanYear(years[yearIndex], offer.rateChanges, localizer);

  return (
    <View className="gap-3">
      {years.length > 1 && (
        <ChipGroup
          label={getText('table.years')}
          options={years.map(({ yearNumber }, index) => ({
            value: index,
            label: getText('charts.year', { year: yearNumber }),
          }))}
          selectedValue={yearIndex}
          onSelect={setYearIndex}
        />
      )}
      <Caption className="px-1">
        {joinDetails(
          getText('table.amountsIn', { currency: offer.currency }),
          getText('table.scrollHint'),
        )}
      </Caption>
      <RowGroup>
        {yearIndex === 0 && plan.totalUpfrontFees > 0 && (
          <View accessible className="p-3">
            <LabeledAmount
              label={getText('table.upfrontFees')}
              amount={formatExactMoney(plan.totalUpfrontFees)}
              amountVariant="captionStrong"
            />
          </View>
        )}
        <View className="flex-row">
          <PinnedColumn table={table} />
          <MoneyColumns table={table} />
        </View>
      </RowGroup>
      <View className="flex-row flex-wrap gap-x-4 px-1">
        {listUsedMarkers(table.lines).map((marker) => (
          <View key={marker} className="flex-row items-center gap-1">
            <Icon {...MARKER_ICONS[marker]} />
            <Caption>{getText(`table.${marker}`)}</Caption>
          </View>
        ))}
      </View>
    </View>
  );
}
