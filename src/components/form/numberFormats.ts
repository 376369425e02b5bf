import {
  parseDecimalInput,
  parseIntegerInput,
  parseMoneyInput,
} from '../../domain/numberInput';
import type {ParsedNumber} from '../../domain/numberInput';
import {
  formatAmount,
  formatDecimal,
  formatInteger,
} from '../../utils/numberFormat';

/** How one kind of number is typed and shown. A field and its schema take the same format. */
export interface NumberFormat {
  parseText: (text: string) => ParsedNumber;
  formatValue: (value: number) => string;
  inputMode: 'numeric' | 'decimal';
  unit?: string;
}

export const INTEGER_FORMAT: NumberFormat = {
  parseText: parseIntegerInput,
  formatValue: formatInteger,
  inputMode: 'numeric',
};

/** The value is in cents. */
export function createMoneyFormat(currency: string): NumberFormat {
  return {
    parseText: text => parseMoneyInput(text, currency),
    formatValue: formatAmount,
    inputMode: 'decimal',
    unit: currency,
  };
}

function createDecimalFormat(unit: string): NumberFormat {
  return {
    parseText: text => parseDecimalInput(text, unit),
    formatValue: formatDecimal,
    inputMode: 'decimal',
    unit,
  };
}

export const HOURS_FORMAT = createDecimalFormat('h');
export const PERCENTAGE_FORMAT = createDecimalFormat('%');

/** Returns the value of a field's current text for a preview, or null if it is blank or invalid. */
export function readNumberText(
  format: NumberFormat,
  text: string,
): number | null {
  const parsed = format.parseText(text);
  return 'value' in parsed ? parsed.value : null;
}
