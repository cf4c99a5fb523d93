import type { Simulation } from './simulation';
import { countDaysBetween, getLocalIsoDate } from '../dates/localDate';
import { normalizeWhitespace } from '../form/normalizeWhitespace';
import type { IsoDate } from '../loan/types';

const COMBINING_MARKS = /[\u0300-\u036f]/g;
const YEAR_MONTH_LENGTH = 'YYYY-MM'.length;

/** 'today', 'yesterday', or the month of `updatedAt` as YYYY-MM-01. */
export type DateGroup = string;

type IndexedSimulation = Readonly<{
  simulation: Simulation;
  searchKey: string;
  dateGroup: DateGroup;
}>;

export type HistoryEntry = Readonly<{
  simulation: Simulation;
  dateGroup: DateGroup;
  isFirstInGroup: boolean;
  isLastInGroup: boolean;
}>;

function createSearchKey(text: string): string {
  return normalizeWhitespace(text).toLowerCase().normalize('NFD').replace(COMBINING_MARKS, '');
}

function getDateGroup(timestamp: string, today: IsoDate): DateGroup {
  const date = getLocalIsoDate(new Date(timestamp));
  if (date === today) return 'today';
  if (countDaysBetween(date, today) === 1) return 'yesterday';
  return `${date.slice(0, YEAR_MONTH_LENGTH)}-01`;
}

/** Precomputes `searchKey` and `dateGroup`, so that a search keystroke only filters. */
export function indexSimulations(
  simulations: readonly Simulation[],
  today: IsoDate,
): IndexedSimulation[] {
  return simulations.map((simulation) => ({
    simulation,
    searchKey: createSearchKey(simulation.name),
    dateGroup: getDateGroup(simulation.updatedAt, today),
  }));
}

/** Keeps the names that contain every word of `query`, ignoring case and accents. */
export function searchHistory(
  searchIndex: readonly IndexedSimulation[],
  query: string,
): HistoryEntry[] {
  const words = createSearchKey(query).split(' ');
  const matches = searchIndex.filter(({ searchKey }) =>
    words.every((word) => searchKey.includes(word)),
  );
  return matches.map(({ simulation, dateGroup }, matchIndex) => ({
    simulation,
    dateGroup,
    isFirstInGroup: matches[matchIndex - 1]?.dateGroup !== dateGroup,
    isLastInGroup: matches[matchIndex + 1]?.dateGroup !== dateGroup,
  }));
}
