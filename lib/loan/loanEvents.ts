import type { ExtraPayment, Fee, LoanEvents, RateChange } from './types';

export type LoanEvent = Fee | RateChange | ExtraPayment;

export const EVENT_LIST_NAMES = ['fees', 'rateChanges', 'extraPayments'] as const;
export type EventListName = (typeof EVENT_LIST_NAMES)[number];

function getFirstMonth(event: LoanEvent): number {
  return 'month' in event ? event.month : event.fromMonth;
}

/** Returns true when `event` names a month after `termMonths`. */
export function isEventOutsideTerm(event: LoanEvent, termMonths: number): boolean {
  const toMonth = 'toMonth' in event ? event.toMonth : null;
  return (toMonth ?? getFirstMonth(event)) > termMonths;
}

/** Returns the events that start after `month`. */
export function listEventsAfter(events: LoanEvents, month: number): LoanEvent[] {
  const allEvents = [...events.fees, ...events.rateChanges, ...events.extraPayments];
  return allEvents.filter((event) => getFirstMonth(event) > month);
}

/** Replaces the event that has `event.id`, or adds it. The result is ordered by first month. */
export function upsertEvent<Event extends LoanEvent>(
  events: readonly Event[],
  event: Event,
): Event[] {
  const updatedEvents = events.some(({ id }) => id === event.id)
    ? events.map((existing) => (existing.id === event.id ? event : existing))
    : [...events, event];
  return updatedEvents.sort((first, second) => getFirstMonth(first) - getFirstMonth(second));
}
