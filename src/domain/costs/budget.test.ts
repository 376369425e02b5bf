import {calculateBudgetPace, getMonthProgress} from './budget';

const DAY_21_OF_30 = {elapsedDayCount: 21, dayCount: 30};

describe('getMonthProgress on 1 February', () => {
  test.each([
    ['counts today as elapsed', '2027-02', 1, 28],
    ['counts a past month as fully elapsed', '2027-01', 31, 31],
    ['counts no day of a future month', '2027-03', 0, 31],
  ])('%s', (_title, month, elapsedDayCount, dayCount) => {
    expect(getMonthProgress(month, '2027-02-01')).toEqual({
      elapsedDayCount,
      dayCount,
    });
  });
});

describe('calculateBudgetPace for 100,000 cents on day 21 of 30', () => {
  function calculatePace(spendCents: number, tolerancePct = 10) {
    return calculateBudgetPace(spendCents, 100_000, DAY_21_OF_30, tolerancePct);
  }

  test.each([
    [0, 'onTrack'],
    [79_999, 'onTrack'],
    [80_000, 'onTrack'],
    [80_001, 'runningHigh'],
    [99_999, 'runningHigh'],
    [100_000, 'runningHigh'],
    [100_001, 'overBudget'],
  ])(
    'rates a spend of %d as %s with a tolerance of 10 points',
    (spendCents, expected) => {
      expect(calculatePace(spendCents).status).toBe(expected);
    },
  );

  test('reports a burst that is still within the tolerance', () => {
    expect(calculatePace(100_001, 50)).toMatchObject({
      status: 'overBudget',
      isAheadOfPace: false,
    });
  });

  test('rounds the spent share down', () => {
    expect(calculatePace(99_999).spentPct).toBe(99);
  });
});
