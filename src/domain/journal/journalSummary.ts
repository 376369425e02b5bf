import sumBy from 'lodash/sumBy';
import {compareStrings} from '../../utils/text';
import {getMonth, isInRange} from '../dates';
import type {DateRange, Month} from '../dates';
import type {JournalEntry} from '../records';

export interface StrikeTotal {
  strikes: number;
  entryCount: number;
}

export interface ToolMonth extends StrikeTotal {
  month: Month;
  entries: JournalEntry[];
}

/** One month of the journal, indexed by tool. Lists of these run newest first. */
export interface JournalMonth {
  month: Month;
  entries: readonly JournalEntry[];
  strikes: number;
  byToolId: ReadonlyMap<string, ToolMonth>;
}

export const ZERO_STRIKE_TOTAL: StrikeTotal = {strikes: 0, entryCount: 0};

export function sumStrikes(entries: readonly JournalEntry[]): StrikeTotal {
  return {
    strikes: sumBy(entries, entry => entry.strikes),
    entryCount: entries.length,
  };
}

export function addStrikeTotals(
  left: StrikeTotal,
  right: StrikeTotal,
): StrikeTotal {
  return {
    strikes: left.strikes + right.strikes,
    entryCount: left.entryCount + right.entryCount,
  };
}

export function summarizeJournalMonth(
  entries: readonly JournalEntry[],
  month: Month,
): JournalMonth {
  const byToolId = new Map<string, ToolMonth>();
  let strikes = 0;
  entries.forEach(entry => {
    strikes += entry.strikes;
    const toolMonth = byToolId.get(entry.toolId);
    if (toolMonth) {
      toolMonth.strikes += entry.strikes;
      toolMonth.entryCount += 1;
      toolMonth.entries.push(entry);
    } else {
      byToolId.set(entry.toolId, {
        month,
        strikes: entry.strikes,
        entryCount: 1,
        entries: [entry],
      });
    }
  });
  return {month, entries, strikes, byToolId};
}

/** Returns the month's entries, only those of `toolId` if it is given. */
export function getMonthEntries(
  journalMonth: JournalMonth,
  toolId?: string,
): readonly JournalEntry[] {
  return toolId === undefined
    ? journalMonth.entries
    : (journalMonth.byToolId.get(toolId)?.entries ?? []);
}

export function listEntriesInRange(
  months: readonly JournalMonth[],
  range: DateRange,
): JournalEntry[] {
  const startMonth = getMonth(range.startDate);
  const endMonth = getMonth(range.endDate);
  return months
    .filter(({month}) => month >= startMonth && month <= endMonth)
    .flatMap(({entries}) =>
      entries.filter(entry => isInRange(entry.date, range)),
    );
}

/** Latest date first; within a date, the last logged first. */
export function compareEntriesNewestFirst(
  left: JournalEntry,
  right: JournalEntry,
): number {
  return (
    compareStrings(right.date, left.date) ||
    compareStrings(right.createdAt, left.createdAt)
  );
}
