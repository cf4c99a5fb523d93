import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';

import { EventList } from './EventList';
import { useDraftError, useDraftLocalizer, useDraftSlice } from './useDraftSlice';
import { ANIMATION_DURATIONS_MS } from '../../constants/theme';
import { describeFieldError } from '../../lib/descriptions/describeFieldError';
import type { EventListName } from '../../lib/loan/loanEvents';
import { useErrorScrollTarget } from '../ui/errorScroll';
import { ErrorText } from '../ui/ErrorText';
import { Icon, type IconName } from '../ui/Icon';
import { Row } from '../ui/Row';

const EXPAND_ANIMATION = FadeInUp.duration(ANIMATION_DURATIONS_MS.control);

const EVENT_LIST_ICONS: Record<EventListName, IconName> = {
  fees: 'receipt-outline',
  rateChanges: 'trending-up-outline',
  extraPayments: 'flash-outline',
};

type Props = { listName: EventListName };

/** Fees, rate changes or extra payments. A section with an error opens, and stays open. */
export function EventSection({ listName }: Props): ReactElement {
  const localizer = useDraftLocalizer();
  const { getText } = localizer;
  const eventCount = useDraftSlice((draft) => draft[listName].length);
  const errorMessage = describeFieldError(useDraftError(listName), localizer);
  const hasError = errorMessage !== undefined;
  const viewRef = useErrorScrollTarget(hasError);
  const [isExpanded, setIsExpanded] = useState(false);
  if (hasError && !isExpanded) setIsExpanded(true);

  return (
    <View ref={viewRef} collapsable={false}>
      <Row
        aria-expanded={isExpanded}
        icon={EVENT_LIST_ICONS[listName]}
        title={getText(`form.${listName}.title`)}
        subtitle={getText(`form.${listName}.count`, { count: eventCount })}
        accessory={
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} color="textTertiary" />
        }
        onPress={() => setIsExpanded(!isExpanded)}
      />
      <ErrorText message={errorMessage} className="px-3.5 pb-3" />
      {isExpanded && (
        <Animated.View entering={EXPAND_ANIMATION}>
          <EventList listName={listName} />
        </Animated.View>
      )}
    </View>
  );
}
