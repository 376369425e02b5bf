import memoize from 'lodash/memoize';
import times from 'lodash/times';
import moment from 'moment';

/** A calendar date on the phone, `YYYY-MM-DD`. String order is date order. */
export type LocalDate = string;

/** `YYYY-MM`. */
export type Month = string;

export type MonthPeriod = 'past' | 'current' | 'future';

/** An ISO 8601 instant in UTC with milliseconds. String order is time order. */
export type Timestamp = string;

/** Both ends are included. */
export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

/** The time at which a command runs. */
export interface Clock {
  now: Timestamp;
  today: LocalDate;
}

const DATE_FORMAT = 'YYYY-MM-DD';
const MONTH_FORMAT = 'YYYY-MM';

export function toLocalDate(instant: Date | Timestamp): LocalDate {
  return moment(instant).format(DATE_FORMAT);
}

/** Returns local noon, which exists on every date whatever the daylight saving rule. */
export function toLocalNoon(date: LocalDate): Date {
  return moment(date).hour(12).toDate();
}

export function createClock(instant: Date): Clock {
  return {now: instant.toISOString(), today: toLocalDate(instant)};
}

export function getMonth(date: LocalDate): Month {
  return date.slice(0, 7);
}

export function getMonthPeriod(month: Month, today: LocalDate): MonthPeriod {
  if (month === getMonth(today)) {
    return 'current';
  }
  return month < getMonth(today) ? 'past' : 'future';
}

export function getDayOfMonth(date: LocalDate): number {
  return Number(date.slice(8));
}

// Calendar arithmetic uses moment's UTC mode, in which every day has 24 hours.
// What runs per tool is memoised, because parsing a date costs more than a tool's figures.

export const addDays = memoize(
  (date: LocalDate, dayCount: number): LocalDate =>
    moment.utc(date).add(dayCount, 'days').format(DATE_FORMAT),
  (date, dayCount) => `${date}:${dayCount}`,
);

export function addMonths(month: Month, monthCount: number): Month {
  return moment.utc(month).add(monthCount, 'months').format(MONTH_FORMAT);
}

export function countDaysInMonth(month: Month): number {
  return moment.utc(month).daysInMonth();
}

const getEpochDay = memoize((date: LocalDate): number =>
  moment.utc(date).diff(0, 'days'),
);

const listMonthDates = memoize((month: Month): LocalDate[] =>
  times(countDaysInMonth(month), dayIndex => addDays(`${month}-01`, dayIndex)),
);

/** Returns 0 for equal dates, and a negative count if `endDate` is the earlier one. */
export function countDaysBetween(
  startDate: LocalDate,
  endDate: LocalDate,
): number {
  return getEpochDay(endDate) - getEpochDay(startDate);
}

/** Returns `endDate` and the `dayCount - 1` dates before it. */
export function getTrailingRange(
  endDate: LocalDate,
  dayCount: number,
): DateRange {
  return {startDate: addDays(endDate, 1 - dayCount), endDate};
}

export function isInRange(date: LocalDate, range: DateRange): boolean {
  return date >= range.startDate && date <= range.endDate;
}

/** Returns every date of `range`, oldest first. */
export function listDates(range: DateRange): LocalDate[] {
  const dates: LocalDate[] = [];
  const endMonth = getMonth(range.endDate);
  for (
    let month = getMonth(range.startDate);
    month <= endMonth;
    month = addMonths(month, 1)
  ) {
    dates.push(...listMonthDates(month));
  }
  return dates.filter(date => isInRange(date, range));
}
