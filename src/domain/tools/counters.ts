import {getMonth} from '../dates';
import {
  addStrikeTotals,
  sumStrikes,
  ZERO_STRIKE_TOTAL,
} from '../journal/journalSummary';
import type {StrikeTotal} from '../journal/journalSummary';
import {listToolMonthsSince} from '../journal/toolJournal';
import type {ToolJournal} from '../journal/toolJournal';
import type {DoneOrder, JournalEntry, Tool} from '../records';

export interface ToolCounters {
  lifetimeStrikes: number;
  /** The journal's share of `lifetimeStrikes`. */
  journalStrikes: number;
  journalEntryCount: number;
  sinceServiceStrikes: number;
  /** The journal's share of `sinceServiceStrikes`. */
  countedStrikes: number;
  countedEntryCount: number;
  /** The done, resetting order with the latest completion time. */
  lastService: DoneOrder | null;
}

export type ServiceStatus = 'withinLimits' | 'approaching' | 'overdue';

type EntryTiming = Pick<JournalEntry, 'date' | 'createdAt' | 'isBeforeService'>;
type CountedFields = EntryTiming & Pick<JournalEntry, 'strikes'>;

/** Tests whether `entry` is dated on the day of `service` and was logged after it. */
export function isLoggedAfterSameDayService(
  entry: Omit<EntryTiming, 'isBeforeService'>,
  service: DoneOrder,
): boolean {
  return (
    entry.date === service.completionDate &&
    entry.createdAt > service.completedAt
  );
}

/** Tests whether `entry` belongs to the count that `service` restarted. With no service, every entry does. */
export function isCountedSinceService(
  entry: EntryTiming,
  service: DoneOrder | null,
): boolean {
  return (
    service === null ||
    entry.date > service.completionDate ||
    (isLoggedAfterSameDayService(entry, service) && !entry.isBeforeService)
  );
}

/** The base value applies only until the first resetting service. */
export function getSinceServiceBase(
  tool: Tool,
  service: DoneOrder | null,
): number {
  return service ? 0 : tool.baseSinceService;
}

/** Scans rows only in the month of `service`; later months count whole. */
function sumStrikesSinceService(
  journal: ToolJournal | undefined,
  service: DoneOrder,
): StrikeTotal {
  const serviceMonth = getMonth(service.completionDate);
  return listToolMonthsSince(journal, serviceMonth)
    .map(toolMonth =>
      toolMonth.month > serviceMonth
        ? toolMonth
        : sumStrikes(
            toolMonth.entries.filter(entry =>
              isCountedSinceService(entry, service),
            ),
          ),
    )
    .reduce(addStrikeTotals, ZERO_STRIKE_TOTAL);
}

export function calculateCounters(
  tool: Tool,
  journal: ToolJournal | undefined,
  lastService: DoneOrder | null,
): ToolCounters {
  const journalTotal = journal ?? ZERO_STRIKE_TOTAL;
  const countedTotal = lastService
    ? sumStrikesSinceService(journal, lastService)
    : journalTotal;
  return {
    lifetimeStrikes: tool.baseLifetimeStrikes + journalTotal.strikes,
    journalStrikes: journalTotal.strikes,
    journalEntryCount: journalTotal.entryCount,
    sinceServiceStrikes:
      getSinceServiceBase(tool, lastService) + countedTotal.strikes,
    countedStrikes: countedTotal.strikes,
    countedEntryCount: countedTotal.entryCount,
    lastService,
  };
}

/** Returns the since-service count after saving `entry`, in place of the same tool's `replacedEntry` if given. */
export function previewSinceServiceStrikes(
  counters: ToolCounters,
  entry: CountedFields,
  replacedEntry?: CountedFields,
): number {
  const getCountedStrikes = (fields?: CountedFields): number =>
    fields && isCountedSinceService(fields, counters.lastService)
      ? fields.strikes
      : 0;
  return (
    counters.sinceServiceStrikes -
    getCountedStrikes(replacedEntry) +
    getCountedStrikes(entry)
  );
}

export function getServiceStatus(
  tool: Tool,
  sinceServiceStrikes: number,
): ServiceStatus {
  if (sinceServiceStrikes >= tool.serviceInterval) {
    return 'overdue';
  }
  return sinceServiceStrikes >= tool.warningLimit
    ? 'approaching'
    : 'withinLimits';
}
