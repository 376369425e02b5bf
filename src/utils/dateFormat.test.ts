import {TODAY, toTimestamp} from '../../test/support/clock';
import {
  formatDate,
  formatDayAndMonth,
  formatLongDate,
  formatMonth,
  formatRelativeDate,
  formatRelativeDateTime,
  formatWeekday,
} from './dateFormat';

test('formatDate shows the day, month and year', () => {
  expect(formatDate('2021-03-04')).toBe('4 Mar 2021');
});

test('formatDayAndMonth omits the year', () => {
  expect(formatDayAndMonth('2026-11-01')).toBe('1 Nov');
});

test('formatWeekday abbreviates the weekday', () => {
  expect(formatWeekday(TODAY)).toBe('Tue');
});

test.each([
  ['2027-01-19', 'Tuesday, 19 January'],
  ['2026-12-31', 'Thursday, 31 December 2026'],
])('formatLongDate shows %s as %s', (date, expected) => {
  expect(formatLongDate(date, TODAY)).toBe(expected);
});

test.each([
  ['2027-01-17', 'Sun 17 Jan'],
  ['2027-01-18', 'Yesterday'],
  ['2027-01-19', 'Today'],
  ['2027-01-20', 'Tomorrow'],
  ['2027-01-21', 'Thu 21 Jan'],
  ['2026-12-11', '11 Dec 2026'],
])('formatRelativeDate shows %s as %s', (date, expected) => {
  expect(formatRelativeDate(date, TODAY)).toBe(expected);
});

test.each([
  ['2027-01-19T00:05:00', 'Today, 00:05'],
  ['2027-01-18T23:55:00', 'Yesterday, 23:55'],
])(
  'formatRelativeDateTime shows local time %s as %s',
  (localTime, expected) => {
    expect(formatRelativeDateTime(toTimestamp(localTime), TODAY)).toBe(
      expected,
    );
  },
);

test.each([
  ['short', 'Jan'],
  ['long', 'January'],
  ['shortWithYear', 'Jan 2027'],
  ['longWithYear', 'January 2027'],
])('formatMonth in style %s shows %s', (style, expected) => {
  expect(formatMonth('2027-01', style)).toBe(expected);
});
