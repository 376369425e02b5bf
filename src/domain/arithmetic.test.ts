import {
  calculateWholePercentage,
  divideRoundingHalfUp,
  divideRoundingUp,
  exceedsPercentage,
  multiplyExactly,
} from './arithmetic';

test.each([
  [249, 2],
  [250, 3],
  [251, 3],
])('divideRoundingHalfUp rounds %d ÷ 100 to %d', (dividend, expected) => {
  expect(divideRoundingHalfUp(dividend, 100)).toBe(expected);
});

test('divideRoundingHalfUp rounds 1.005 up, which floating point rounds down', () => {
  expect(divideRoundingHalfUp(1005, 1000, 2)).toBe(1.01);
});

test.each([
  [199, 2],
  [200, 2],
  [201, 3],
])('divideRoundingUp rounds %d ÷ 100 to %d', (dividend, expected) => {
  expect(divideRoundingUp(dividend, 100)).toBe(expected);
});

test('multiplyExactly keeps every digit above 2^53', () => {
  expect(String(multiplyExactly(9_999_999_999, 9_999_999_999))).toBe(
    '99999999980000000001',
  );
});

test('calculateWholePercentage rounds 99.6% down', () => {
  expect(calculateWholePercentage(996, 1000)).toBe(99);
});

test('calculateWholePercentage returns exactly 29%, which floating point puts below', () => {
  expect(calculateWholePercentage(29, 100)).toBe(29);
});

test.each([
  [699, 7, false],
  [700, 7, false],
  [701, 7, true],
  [57, 0.57, false],
  [58, 0.57, true],
  [0, 0, false],
  [1, 0, true],
])(
  'exceedsPercentage of %d in 10,000 against %d percent is %s',
  (part, limitPct, expected) => {
    expect(exceedsPercentage(part, 10_000, limitPct)).toBe(expected);
  },
);
