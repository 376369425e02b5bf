import {getMonth, isInRange} from '../dates';
import type {DateRange, Month} from '../dates';
import type {JournalEntry} from '../records';
import {areRowsIdentical} from '../tables';
import type {JournalMonth, StrikeTotal, ToolMonth} from './journalSummary';

/**
 * One tool's entries as a linked list of months, newest first. Each node has
 * the totals of its own month and all earlier ones. A change in one month
 * leaves the earlier nodes as they are.
 */
export interface ToolJournal extends StrikeTotal {
  latest: ToolMonth;
  earlier: ToolJournal | undefined;
}

export type ToolJournalsByToolId = ReadonlyMap<string, ToolJournal>;

/** `journalMonth` is later than every month in `journals`. */
export function addJournalMonth(
  journals: ToolJournalsByToolId,
  journalMonth: JournalMonth,
): ToolJournalsByToolId {
  const nextJournals = new Map(journals);
  journalMonth.byToolId.forEach((latest, toolId) => {
    const earlier = journals.get(toolId);
    nextJournals.set(toolId, {
      latest,
      earlier,
      strikes: latest.strikes + (earlier?.strikes ?? 0),
      entryCount: latest.entryCount + (earlier?.entryCount ?? 0),
    });
  });
  return nextJournals;
}

/** Returns `startMonth` and the later months in which the tool has entries. */
export function listToolMonthsSince(
  journal: ToolJournal | undefined,
  startMonth: Month,
): ToolMonth[] {
  const toolMonths: ToolMonth[] = [];
  for (
    let node = journal;
    node && node.latest.month >= startMonth;
    node = node.earlier
  ) {
    toolMonths.push(node.latest);
  }
  return toolMonths;
}

export function listToolEntriesInRange(
  journal: ToolJournal | undefined,
  range: DateRange,
): JournalEntry[] {
  return listToolMonthsSince(journal, getMonth(range.startDate)).flatMap(
    ({entries}) => entries.filter(entry => isInRange(entry.date, range)),
  );
}

/** Tests whether both hold the same entries, by reference. */
export function areToolJournalsEqual(
  left: ToolJournal | undefined,
  right: ToolJournal | undefined,
): boolean {
  while (left && right && left !== right) {
    if (
      left.latest !== right.latest &&
      !areRowsIdentical(left.latest.entries, right.latest.entries)
    ) {
      return false;
    }
    left = left.earlier;
    right = right.earlier;
  }
  return left === right;
}
