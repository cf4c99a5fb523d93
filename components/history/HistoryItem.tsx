import { clsx } from 'clsx';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { DeletableRow } from './DeletableRow';
import { SelectableRow } from './SelectableRow';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useComparisonStore } from '../../hooks/useStores';
import type { Localizer } from '../../lib/i18n/localizer';
import type { DateGroup, HistoryEntry } from '../../lib/simulation/history';
import { Overline } from '../ui/Typography';

function formatDateGroup(dateGroup: DateGroup, { getText, formatLongMonth }: Localizer): string {
  return dateGroup === 'today' || dateGroup === 'yesterday'
    ? getText(`history.${dateGroup}`)
    : formatLongMonth(dateGroup);
}

/** One row of the list. It draws its own part of the card that its date group shares. */
export const HistoryItem = memo(function HistoryItem({
  simulation,
  dateGroup,
  isFirstInGroup,
  isLastInGroup,
}: HistoryEntry): ReactElement {
  const localizer = useLocalizer();
  const isSelecting = useComparisonStore((state) => state.isSelecting);
  return (
    <>
      {isFirstInGroup && (
        <Overline role="heading" className="py-2">
          {formatDateGroup(dateGroup, localizer)}
        </Overline>
      )}
      <View
        className={clsx(
          'overflow-hidden border-x border-b border-border bg-surface',
          isFirstInGroup && 'rounded-t-card border-t',
          isLastInGroup && 'mb-2 rounded-b-card',
        )}
      >
        {isSelecting ? (
          <SelectableRow simulation={simulation} />
        ) : (
          <DeletableRow simulation={simulation} />
        )}
      </View>
    </>
  );
});
