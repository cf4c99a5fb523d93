import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import type { LoanEvent } from '../../lib/loan/loanEvents';

/** Returns the event that the route's `id` named when the editor opened; undefined for a new one. */
export function useEditedEvent<Event extends LoanEvent>(
  events: readonly Event[],
): Event | undefined {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const [editedEvent] = useState(() => events.find((event) => event.id === id));
  return editedEvent;
}
