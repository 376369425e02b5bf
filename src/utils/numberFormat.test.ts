import {
  formatAmount,
  formatChange,
  formatCompact,
  formatCompactCurrency,
  formatCount,
  formatCurrency,
  formatDecimal,
  formatInteger,
} from './numberFormat';

test.each([
  [0, '0'],
  [999, '999'],
  [1000, '1,000'],
  [91_000, '91,000'],
  [9_999_999_999, '9,999,999,999'],
  [-1200, '−1,200'],
  [-0, '0'],
])('formatInteger shows %d as %s', (value, expected) => {
  expect(formatInteger(value)).toBe(expected);
});

test.each([
  [8, '8'],
  [15.65, '15.65'],
  [1250, '1250'],
])('formatDecimal shows %d as %s', (value, expected) => {
  expect(formatDecimal(value)).toBe(expected);
});

test.each([
  [0, '€', '€0.00'],
  [5, '€', '€0.05'],
  [123_450, '€', '€1,234.50'],
  [9_999_999_999, '$', '$99,999,999.99'],
  [-123_450, '€', '−€1,234.50'],
  [8000, 'CHF', 'CHF\u00A080.00'],
])('formatCurrency shows %d cents in %s as %s', (cents, currency, expected) => {
  expect(formatCurrency(cents, currency)).toBe(expected);
});

test('formatAmount still groups a sum above 2^53 cents, which the field limits allow', () => {
  expect(formatAmount(53_560_197_456_047_790)).toMatch(
    /^535,601,974,560,477\.\d\d$/,
  );
});

test.each([
  [0, '0'],
  [999, '999'],
  [1000, '1k'],
  [1050, '1.1k'],
  [61_240, '61.2k'],
  [99_960, '100k'],
  [999_499, '999k'],
  [999_500, '1M'],
  [9_999_999_999, '10B'],
])('formatCompact shows %d as %s', (value, expected) => {
  expect(formatCompact(value)).toBe(expected);
});

test('formatCompactCurrency abbreviates whole units, not cents', () => {
  expect(formatCompactCurrency(592_000, '€')).toBe('€5.9k');
});

test.each([
  [0, '0 entries'],
  [1, '1 entry'],
  [1200, '1,200 entries'],
])('formatCount shows %d as %s', (count, expected) => {
  expect(formatCount(count, 'entry', 'entries')).toBe(expected);
});

test('formatChange shows both values grouped', () => {
  expect(formatChange(85_000, 91_000)).toBe('85,000 → 91,000');
});
