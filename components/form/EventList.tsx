import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useDraftSlice } from './useDraftSlice';
import { useMarketLocalizer } from '../../hooks/useLocalizer';
import { useMarketRule } from '../../hooks/useMarketRule';
import { useScreenRouter } from '../../hooks/useScreenRouter';
import { describeEvent } from '../../lib/descriptions/describeEvent';
import { getMaxEventCount } from '../../lib/form/productOptions';
import { getLastEventMonth } from '../../lib/form/simulationDraft';
import { isEventOutsideTerm, type EventListName, type LoanEvent } from '../../lib/loan/loanEvents';
import { isRateAboveCap } from '../../lib/loan/rateCap';
import { Button } from '../ui/Button';
import { Row, type RowStatus } from '../ui/Row';
import { TextButton } from '../ui/TextButton';
import { Caption } from '../ui/Typography';

const PAGE_SIZE = 12;

const EDITOR_PATHS: Record<EventListName, string> = {
  fees: '/fee-editor',
  rateChanges: '/rate-change-editor',
  extraPayments: '/extra-payment-editor',
};

type Props = { listName: EventListName };

export function EventList({ listName }: Props): ReactElement {
  const events: readonly LoanEvent[] = useDraftSlice((draft) => draft[listName]);
  const marketCode = useDraftSlice((draft) => draft.marketCode);
  const maxCount = useDraftSlice((draft) => getMaxEventCount(listName, draft.product));
  const lastMonth = useDraftSlice(getLastEventMonth);
  const localizer = useMarketLocalizer(marketCode);
  const { getText } = localizer;
  const { usuryCapAE } = useMarketRule(marketCode);
  const { pushRoute } = useScreenRouter();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const pathname = EDITOR_PATHS[listName];
  // Events that block Calculate come first, so that paging never hides them.
  const orderedEvents = [
    ...events.filter((event) => isEventOutsideTerm(event, lastMonth)),
    ...events.filter((event) => !isEventOutsideTerm(event, lastMonth)),
  ];

  function getEventStatus(event: LoanEvent): RowStatus | undefined {
    if (isEventOutsideTerm(event, lastMonth))
      return { text: getText('form.outsideTerm'), color: 'danger' };
    const isUsurious = 'rateValue' in event && isRateAboveCap(event, usuryCapAE);
    return isUsurious ? { text: getText('usury.rateAboveCap'), color: 'danger' } : undefined;
  }

  return (
    <>
      {orderedEvents.slice(0, visibleCount).map((event) => {
        const { title, detail } = describeEvent(event, localizer);
        return (
          <View key={event.id} className="border-t border-border">
            <Row
              title={title}
              subtitle={detail}
              status={getEventStatus(event)}
              onPress={() => pushRoute({ pathname, params: { id: event.id } })}
            />
          </View>
        );
      })}
      <View className="px-3.5 pb-3.5">
        {events.length > visibleCount && (
          <TextButton
            label={getText('form.showMore')}
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        )}
        {events.length < maxCount ? (
          <Button
            label={getText(`form.${listName}.add`)}
            icon="add"
            variant="secondary"
            onPress={() => pushRoute(pathname)}
          />
        ) : (
          <Caption>{getText(`form.${listName}.limit`, { count: maxCount })}</Caption>
        )}
      </View>
    </>
  );
}
