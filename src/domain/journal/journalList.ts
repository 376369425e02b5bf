import groupBy from 'lodash/groupBy';
import type {LocalDate, Month} from '../dates';
import type {JournalEntry, Shift} from '../records';
import {compareEntriesNewestFirst, sumStrikes} from './journalSummary';

/** Null matches every value. */
export interface JournalFilter {
  toolId: string | null;
  shift: Shift | null;
  month: Month | null;
}

export type JournalListItem =
  | {type: 'day'; key: string; date: LocalDate; strikes: number}
  | {
      type: 'entry';
      key: string;
      entry: JournalEntry;
      isFirst: boolean;
      isLast: boolean;
    };

/** Lists the entries of `shift` newest first, each date's rows after an item with their total. */
export function buildJournalItems(
  entries: readonly JournalEntry[],
  shift: Shift | null,
): JournalListItem[] {
  const sortedEntries = entries
    .filter(entry => shift === null || entry.shift === shift)
    .sort(compareEntriesNewestFirst);
  return Object.entries(groupBy(sortedEntries, entry => entry.date)).flatMap(
    ([date, dayEntries]): JournalListItem[] => [
      {type: 'day', key: date, date, strikes: sumStrikes(dayEntries).strikes},
      ...dayEntries.map((entry, index): JournalListItem => ({
        type: 'entry',
        key: entry.id,
        entry,
        isFirst: index === 0,
        isLast: index === dayEntries.length - 1,
      })),
    ],
  );
}
