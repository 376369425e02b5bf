/** Shown in place of a figure that has no value. */
export const NO_VALUE = '—';

const MINUS_SIGN = '−';

const COMPACT_UNITS = [
  {size: 1e3, suffix: 'k'},
  {size: 1e6, suffix: 'M'},
  {size: 1e9, suffix: 'B'},
];
const LARGEST_COMPACT_UNIT = {size: 1e12, suffix: 'T'};

function getSign(value: number): string {
  return value < 0 ? MINUS_SIGN : '';
}

/** A symbol that ends in a letter needs a space before the digits: "CHF 80.00". */
function getCurrencyPrefix(currency: string): string {
  const lastCharacter = currency.slice(-1);
  const isLetter = lastCharacter.toLowerCase() !== lastCharacter.toUpperCase();
  return isLetter ? `${currency}\u00A0` : currency;
}

/** 91000 → "91,000". */
export function formatInteger(value: number): string {
  const digits = String(Math.abs(value));
  return getSign(value) + digits.replace(/\B(?=(\d{3})+$)/g, ',');
}

/** 5.5 → "5.5". Not grouped, because "1,250" is ambiguous in a decimal field. */
export function formatDecimal(value: number): string {
  return getSign(value) + String(Math.abs(value));
}

/** 123450 → "1,234.50". */
export function formatAmount(cents: number): string {
  const fraction = Math.abs(cents) % 100;
  const units = Math.round((Math.abs(cents) - fraction) / 100);
  return `${getSign(cents)}${formatInteger(units)}.${String(fraction).padStart(2, '0')}`;
}

/** 123450, "€" → "€1,234.50". */
export function formatCurrency(cents: number, currency: string): string {
  return (
    getSign(cents) + getCurrencyPrefix(currency) + formatAmount(Math.abs(cents))
  );
}

/** Formats a non-negative `value` with at most three digits: 61240 → "61.2k". */
export function formatCompact(value: number): string {
  if (Math.round(value) < 1000) {
    return String(Math.round(value));
  }
  const {size, suffix} =
    COMPACT_UNITS.find(unit => Math.round(value / unit.size) < 1000) ??
    LARGEST_COMPACT_UNIT;
  const scale = value / size < 100 ? 10 : 1;
  return `${Math.round((value * scale) / size) / scale}${suffix}`;
}

/** 592000, "€" → "€5.9k". */
export function formatCompactCurrency(cents: number, currency: string): string {
  return getCurrencyPrefix(currency) + formatCompact(cents / 100);
}

/** 1, "entry", "entries" → "1 entry". */
export function formatCount(
  count: number,
  singular: string,
  plural: string = `${singular}s`,
): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

/** 85000, 91000 → "85,000 → 91,000". */
export function formatChange(before: number, after: number): string {
  return `${formatInteger(before)} → ${formatInteger(after)}`;
}
