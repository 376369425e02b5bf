import moment from 'moment';
import {countDaysBetween, toLocalDate} from '../domain/dates';
import type {LocalDate, Month, Timestamp} from '../domain/dates';

const RELATIVE_DAY_NAMES: Record<number, string> = {
  [-1]: 'Yesterday',
  0: 'Today',
  1: 'Tomorrow',
};

function isSameYear(date: LocalDate, today: LocalDate): boolean {
  return date.slice(0, 4) === today.slice(0, 4);
}

/** "4 Mar 2021". */
export function formatDate(date: LocalDate): string {
  return moment(date).format('D MMM YYYY');
}

/** "13 Nov". */
export function formatDayAndMonth(date: LocalDate): string {
  return moment(date).format('D MMM');
}

/** "Wed". */
export function formatWeekday(date: LocalDate): string {
  return moment(date).format('ddd');
}

/** "Tuesday, 19 January", with the year if it is not that of `today`. */
export function formatLongDate(date: LocalDate, today: LocalDate): string {
  return moment(date).format(
    isSameYear(date, today) ? 'dddd, D MMMM' : 'dddd, D MMMM YYYY',
  );
}

/** "Today", "Yesterday", "Fri 22 Jan", or "11 Dec 2026" in another year. */
export function formatRelativeDate(date: LocalDate, today: LocalDate): string {
  return (
    RELATIVE_DAY_NAMES[countDaysBetween(today, date)] ??
    (isSameYear(date, today)
      ? moment(date).format('ddd D MMM')
      : formatDate(date))
  );
}

/** "14:05", in the phone's time zone. */
export function formatTime(timestamp: Timestamp): string {
  return moment(timestamp).format('HH:mm');
}

/** "Today, 14:05". */
export function formatRelativeDateTime(
  timestamp: Timestamp,
  today: LocalDate,
): string {
  return `${formatRelativeDate(toLocalDate(timestamp), today)}, ${formatTime(timestamp)}`;
}

const MONTH_FORMATS = {
  short: 'MMM',
  long: 'MMMM',
  shortWithYear: 'MMM YYYY',
  longWithYear: 'MMMM YYYY',
};

/** "Jan", "January", "Jan 2027" or "January 2027". */
export function formatMonth(
  month: Month,
  style: keyof typeof MONTH_FORMATS,
): string {
  return moment(month).format(MONTH_FORMATS[style]);
}
