/** A parsed number, or a message for the user that names the cause. */
export type ParsedNumber = {value: number} | {error: string};

const PLAIN_INTEGER = /^\d+$/;
/** Groups of three digits with one kind of separator: 1,234,567 or 1'234'567. */
const GROUPED_INTEGER = /^[1-9]\d{0,2}([.,' ])\d{3}(\1\d{3})*$/;
/** 1.250 is 1250 in German and 1.25 in English. */
const AMBIGUOUS_DECIMAL = /^[1-9]\d{0,2}[.,]\d{3}$/;
const DIGITS_AND_SEPARATORS = /^[\d.,' ]*$/;
const COMMON_CURRENCY_SYMBOL = /^[€$£¥]|[€$£¥]$/;

function normalizeSeparators(text: string): string {
  // iOS replaces a typed apostrophe with a typographic one.
  return text.trim().replace(/\s+/g, ' ').replace(/[‘’]/g, "'");
}

function removeUnit(text: string, unit: string): string {
  const lowerCaseText = text.trim().toLowerCase();
  const lowerCaseUnit = unit.toLowerCase();
  // A currency symbol is free text, so it can look like part of the number.
  const isRemovable = !DIGITS_AND_SEPARATORS.test(unit) && !/[-−]/.test(unit);
  if (isRemovable && lowerCaseText.startsWith(lowerCaseUnit)) {
    const remainder = lowerCaseText.slice(lowerCaseUnit.length);
    // A point directly after letters ends an abbreviation: "Fr.80" is 80, not 0.80.
    return /[a-z]$/.test(lowerCaseUnit)
      ? remainder.replace(/^\./, '')
      : remainder;
  }
  if (isRemovable && lowerCaseText.endsWith(lowerCaseUnit)) {
    return lowerCaseText.slice(0, -lowerCaseUnit.length);
  }
  return lowerCaseText.replace(COMMON_CURRENCY_SYMBOL, '');
}

function removeSeparators(text: string): string {
  return text.replace(/\D/g, '');
}

function isIntegerText(text: string): boolean {
  return PLAIN_INTEGER.test(text) || GROUPED_INTEGER.test(text);
}

/** Splits `text` at its decimal separator. Returns null if the separators are inconsistent. */
function splitDecimalText(
  text: string,
): {whole: string; fraction: string} | null {
  const [, whole = '', separator, fraction = ''] =
    /^(.*)([.,])(\d*)$/.exec(text) ?? [];
  if (!separator || whole.includes(separator)) {
    return null;
  }
  return whole === '' || isIntegerText(whole) ? {whole, fraction} : null;
}

function findCharacterError(text: string): string | null {
  if (/^[-−–]/.test(text)) {
    return 'The number can’t be negative.';
  }
  if (!DIGITS_AND_SEPARATORS.test(text)) {
    return 'Use digits only, without letters or symbols.';
  }
  return /\d/.test(text) ? null : 'Enter a number.';
}

function convertDigits(text: string): ParsedNumber {
  const value = Number(removeSeparators(text));
  return Number.isSafeInteger(value)
    ? {value}
    : {error: 'This number has too many digits.'};
}

function describeAmbiguity(text: string): string {
  const asInteger = removeSeparators(text);
  return text.endsWith('0')
    ? `${text} can be read two ways. Type ${asInteger} or ${text.slice(0, -1).replace(',', '.')}.`
    : `${text} can be read two ways. Type ${asInteger}, or use at most 2 decimal places.`;
}

/** Parses a whole number typed with any common digit grouping. */
export function parseIntegerInput(input: string): ParsedNumber {
  const text = normalizeSeparators(input);
  const characterError = findCharacterError(text);
  if (characterError) {
    return {error: characterError};
  }
  return isIntegerText(text)
    ? convertDigits(text)
    : {error: 'Enter a whole number, like 6000 or 6,000.'};
}

/** Parses an amount with a decimal point or comma, and an optional `currency`, into cents. */
export function parseMoneyInput(
  input: string,
  currency: string = '',
): ParsedNumber {
  const text = normalizeSeparators(removeUnit(input, currency));
  const characterError = findCharacterError(text);
  if (characterError) {
    return {error: characterError};
  }
  if (AMBIGUOUS_DECIMAL.test(text)) {
    return {error: describeAmbiguity(text)};
  }
  const parts = isIntegerText(text)
    ? {whole: text, fraction: ''}
    : splitDecimalText(text);
  if (!parts) {
    return {error: 'Check the separators. Type it like 1234.56.'};
  }
  if (parts.fraction.length > 2) {
    return {error: 'Use at most 2 decimal places.'};
  }
  return convertDigits(parts.whole + parts.fraction.padEnd(2, '0'));
}

/** Parses hours or a percentage by the rules for money. `unit` may be typed beside the number. */
export function parseDecimalInput(
  input: string,
  unit: string = '',
): ParsedNumber {
  const hundredths = parseMoneyInput(input, unit);
  return 'error' in hundredths ? hundredths : {value: hundredths.value / 100};
}
