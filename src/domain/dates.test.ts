import {
  addDays,
  addMonths,
  countDaysBetween,
  countDaysInMonth,
  createClock,
  getTrailingRange,
  listDates,
  toLocalDate,
  toLocalNoon,
} from './dates';

test.each(['00:00:00.000', '23:59:59.999'])(
  'createClock uses the local date at %s',
  time => {
    expect(createClock(new Date(`2027-01-31T${time}`)).today).toBe(
      '2027-01-31',
    );
  },
);

test('createClock returns the instant in UTC with milliseconds', () => {
  expect(createClock(new Date('2027-01-31T19:30:00-06:00')).now).toBe(
    '2027-02-01T01:30:00.000Z',
  );
});

test('toLocalNoon stays on its date', () => {
  expect(toLocalDate(toLocalNoon('2027-03-14'))).toBe('2027-03-14');
});

test.each([
  ['2027-01-01', -1, '2026-12-31'],
  ['2027-02-28', 1, '2027-03-01'],
  ['2028-02-28', 1, '2028-02-29'],
])('addDays moves %s by %d to %s', (date, dayCount, expected) => {
  expect(addDays(date, dayCount)).toBe(expected);
});

test('addMonths crosses the year', () => {
  expect(addMonths('2027-01', -1)).toBe('2026-12');
});

test.each([
  ['2027-01', 31],
  ['2027-02', 28],
  ['2028-02', 29],
  ['2027-04', 30],
])('countDaysInMonth counts %s as %d days', (month, expected) => {
  expect(countDaysInMonth(month)).toBe(expected);
});

test('countDaysBetween counts whole days across daylight saving changes', () => {
  expect(countDaysBetween('2027-03-01', '2027-05-01')).toBe(31 + 30);
});

test('getTrailingRange of 7 days is the end date and the 6 before it', () => {
  expect(getTrailingRange('2027-01-03', 7)).toEqual({
    startDate: '2026-12-28',
    endDate: '2027-01-03',
  });
});

test('listDates includes both ends of a range across months', () => {
  expect(listDates({startDate: '2026-12-31', endDate: '2027-01-02'})).toEqual([
    '2026-12-31',
    '2027-01-01',
    '2027-01-02',
  ]);
});

test('listDates returns nothing for a range that ends before it starts', () => {
  expect(listDates({startDate: '2027-01-02', endDate: '2027-01-01'})).toEqual(
    [],
  );
});
