import groupBy from 'lodash/groupBy';
import {listDates} from '../dates';
import type {DateRange, LocalDate} from '../dates';
import type {JournalEntry} from '../records';
import type {StrikeTotal} from './journalSummary';
import type {PartCounts} from './scrap';

/** The sum of a group of journal entries. */
export interface Output extends StrikeTotal, PartCounts {
  /** The earliest entry date, or null for an empty group. */
  firstDate: LocalDate | null;
}

export function sumOutput(entries: readonly JournalEntry[]): Output {
  const output: Output = {
    strikes: 0,
    entryCount: entries.length,
    goodParts: 0,
    scrap: 0,
    firstDate: null,
  };
  for (const {date, strikes, goodParts, scrap} of entries) {
    output.strikes += strikes;
    output.goodParts += goodParts;
    output.scrap += scrap;
    if (output.firstDate === null || date < output.firstDate) {
      output.firstDate = date;
    }
  }
  return output;
}

/** Returns one sum for each date of `range`, oldest first. */
export function sumDailyOutput(
  entries: readonly JournalEntry[],
  range: DateRange,
): {date: LocalDate; output: Output}[] {
  const entriesByDate = groupBy(entries, entry => entry.date);
  return listDates(range).map(date => ({
    date,
    output: sumOutput(entriesByDate[date] ?? []),
  }));
}
