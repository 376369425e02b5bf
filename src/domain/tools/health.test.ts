import {buildTool} from '../../../test/support/builders';
import {
  calculateAverageHealthScore,
  calculateHealth,
  getHealthRating,
} from './health';

const NO_PARTS = {goodParts: 0, scrap: 0};
const tool = buildTool({serviceInterval: 600});

describe('calculateHealth', () => {
  test.each([
    [0, 0],
    [300, 30],
    [599, 59.9],
    [600, 60],
    [601, 60],
    [6000, 60],
  ])('penalises %d strikes of a 600 interval by %d', (strikes, expected) => {
    expect(calculateHealth(tool, strikes, NO_PARTS).intervalPenalty).toBe(
      expected,
    );
  });

  test.each([
    [0, 0],
    [200, 5],
    [996, 24.9],
    [1000, 25],
    [1004, 25],
    [10_000, 25],
  ])('penalises %d scrap in 10,000 parts by %d', (scrap, expected) => {
    const parts = {goodParts: 10_000 - scrap, scrap};

    expect(calculateHealth(tool, 0, parts).scrapPenalty).toBe(expected);
  });

  test.each([
    ['operating', 100],
    ['idle', 95],
    ['service', 90],
    ['scrapped', 0],
  ])('scores an unused tool with status %s at %d', (status, expected) => {
    expect(calculateHealth({...tool, status}, 0, NO_PARTS).score).toBe(
      expected,
    );
  });

  test('subtracts all three penalties', () => {
    const health = calculateHealth({...tool, status: 'service'}, 600, {
      goodParts: 0,
      scrap: 1,
    });

    expect(health.score).toBe(100 - 60 - 25 - 10);
  });

  test.each([
    [4, 100],
    [5, 100],
    [6, 99],
  ])('rounds 100 − 0.%d to %d', (strikes, expected) => {
    expect(calculateHealth(tool, strikes, NO_PARTS).score).toBe(expected);
  });

  test('rounds once, after adding penalties of 0.4 and 0.25', () => {
    expect(calculateHealth(tool, 4, {goodParts: 999, scrap: 1}).score).toBe(99);
  });
});

test.each([
  [40, 'poor'],
  [41, 'fair'],
  [42, 'fair'],
  [69, 'fair'],
  [70, 'good'],
  [71, 'good'],
])('getHealthRating rates %d as %s', (score, expected) => {
  expect(getHealthRating(score)).toBe(expected);
});

test('an overdue tool with no other penalty is poor', () => {
  expect(getHealthRating(calculateHealth(tool, 600, NO_PARTS).score)).toBe(
    'poor',
  );
});

test('calculateAverageHealthScore rounds a half up', () => {
  expect(calculateAverageHealthScore([70, 71])).toBe(71);
});
