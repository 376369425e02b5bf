import findLast from 'lodash/findLast';
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import {
  addDays,
  getTrailingRange,
  isInRange,
  listDates,
  toLocalDate,
} from '../dates';
import type {DateRange, LocalDate} from '../dates';
import {isResettingService} from '../orders/orderStates';
import type {DoneOrder, JournalEntry, Order, Tool} from '../records';
import {getSinceServiceBase, isCountedSinceService} from './counters';

const HISTORY_DAY_COUNT = 90;

interface HistoryPoint {
  date: LocalDate;
  sinceServiceStrikes: number;
}

export interface ServiceHistory {
  range: DateRange;
  /**
   * The count at the end of each date, oldest first. A service adds two points
   * before that of its date: the count that it ended, and 0.
   */
  points: HistoryPoint[];
  /** The resetting services within `range`, oldest first. */
  services: DoneOrder[];
}

/** The period from one resetting service to the next. Null is an open end. */
interface ServiceCycle {
  startService: DoneOrder | null;
  endService: DoneOrder | null;
}

function listCyclePoints(
  tool: Tool,
  entries: readonly JournalEntry[],
  {startService, endService}: ServiceCycle,
  range: DateRange,
): HistoryPoint[] {
  const cycleEntries = entries.filter(
    entry =>
      isCountedSinceService(entry, startService) &&
      !(endService && isCountedSinceService(entry, endService)),
  );
  const entriesByDate = groupBy(cycleEntries, entry => entry.date);
  const startsInRange =
    startService !== null && isInRange(startService.completionDate, range);
  const startDate = startsInRange
    ? startService.completionDate
    : range.startDate;
  const endDate = endService?.completionDate ?? range.endDate;

  let sinceServiceStrikes =
    getSinceServiceBase(tool, startService) +
    sumBy(cycleEntries, entry => (entry.date < startDate ? entry.strikes : 0));
  const points = startsInRange ? [{date: startDate, sinceServiceStrikes}] : [];
  for (const date of listDates({startDate, endDate})) {
    sinceServiceStrikes += sumBy(entriesByDate[date], entry => entry.strikes);
    points.push({date, sinceServiceStrikes});
  }
  return points;
}

/** The last 90 days, but no earlier than the day before the tool's first record: nothing is known of that time. */
function getHistoryRange(
  tool: Tool,
  recordDates: LocalDate[],
  today: LocalDate,
): DateRange {
  const firstDate = recordDates.reduce(
    (left, right) => (left < right ? left : right),
    toLocalDate(tool.createdAt),
  );
  const fullRange = getTrailingRange(today, HISTORY_DAY_COUNT);
  const startDate = addDays(firstDate, -1);
  return isInRange(startDate, fullRange)
    ? {startDate, endDate: today}
    : fullRange;
}

/** Traces the since-service count over time. `entries` and `orders` are the tool's own. */
export function calculateServiceHistory(
  tool: Tool,
  entries: readonly JournalEntry[],
  orders: readonly Order[],
  today: LocalDate,
): ServiceHistory {
  const allServices = sortBy(
    orders.filter(isResettingService),
    order => order.completedAt,
  );
  const range = getHistoryRange(
    tool,
    [
      ...entries.map(entry => entry.date),
      ...allServices.map(order => order.completionDate),
    ],
    today,
  );
  const services = allServices.filter(order =>
    isInRange(order.completionDate, range),
  );
  const earlierService = findLast(
    allServices,
    order => order.completionDate < range.startDate,
  );

  const cycles = [earlierService ?? null, ...services].map(
    (startService, index): ServiceCycle => ({
      startService,
      endService: services[index] ?? null,
    }),
  );
  return {
    range,
    services,
    points: cycles.flatMap(cycle =>
      listCyclePoints(tool, entries, cycle, range),
    ),
  };
}
