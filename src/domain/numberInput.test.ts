import fc from 'fast-check';
import {
  formatAmount,
  formatCurrency,
  formatDecimal,
  formatInteger,
} from '../utils/numberFormat';
import {
  parseDecimalInput,
  parseIntegerInput,
  parseMoneyInput,
} from './numberInput';

const PROPERTY_OPTIONS = {seed: 1, numRuns: 1000};

function matchError(messageText: string) {
  return {error: expect.stringContaining(messageText)};
}

describe('parseIntegerInput', () => {
  test.each([
    ['no separator', '6000'],
    ['a comma', '6,000'],
    ['a point', '6.000'],
    ['a space', '6 000'],
    ['a no-break space', '6\u00A0000'],
    ['a narrow no-break space', '6\u202F000'],
    ['an apostrophe', "6'000"],
    ['a typographic apostrophe', '6’000'],
    ['surrounding spaces', ' 6000 '],
  ])('reads 6000 with %s', (_description, input) => {
    expect(parseIntegerInput(input)).toEqual({value: 6000});
  });

  test.each([
    ['12,5', 'whole number'],
    ['1.00', 'whole number'],
    ['0.500', 'whole number'],
    ['1,000.000', 'whole number'],
    ['1e3', 'digits only'],
    ['12abc', 'digits only'],
    ['-5', 'negative'],
    ['', 'Enter a number'],
    ['9007199254740993', 'too many digits'],
  ])('rejects "%s" with "%s"', (input, messageText) => {
    expect(parseIntegerInput(input)).toEqual(matchError(messageText));
  });
});

describe('parseDecimalInput', () => {
  test.each([
    ['15.65', 15.65],
    ['15,65', 15.65],
    ['1.234,56', 1234.56],
    ['1,234.56', 1234.56],
    ['1 250', 1250],
    ['1,234,567', 1_234_567],
    ['.5', 0.5],
    ['12.', 12],
    ['€ 80', 80],
  ])('reads "%s" as %d', (input, value) => {
    expect(parseDecimalInput(input)).toEqual({value});
  });

  test.each([
    ['1.250', 'Type 1250 or 1.25'],
    ['1,250', 'Type 1250 or 1.25'],
    ['0,125', '2 decimal places'],
    ['1.2345', '2 decimal places'],
    ['1,2,3', 'separators'],
    ['-5', 'negative'],
    ['.', 'Enter a number'],
  ])('rejects "%s" with "%s"', (input, messageText) => {
    expect(parseDecimalInput(input)).toEqual(matchError(messageText));
  });

  test('accepts the unit after the number', () => {
    expect(parseDecimalInput('2,5 h', 'h')).toEqual({value: 2.5});
  });
});

describe('parseMoneyInput', () => {
  test.each([
    ['15,65', '€', 1565],
    ['1.1', '€', 110],
    ['80 €', '€', 8000],
    ['€.80', '€', 80],
    ['chf 80', 'CHF', 8000],
    ['kr. 80', 'kr.', 8000],
  ])('reads "%s" in %s as %d cents', (input, currency, value) => {
    expect(parseMoneyInput(input, currency)).toEqual({value});
  });

  test('does not read the point of an abbreviated currency as a decimal point', () => {
    expect(parseMoneyInput('Fr.80', 'Fr')).toEqual({value: 8000});
  });

  test('keeps digits that equal the currency symbol', () => {
    expect(parseMoneyInput('180', '1')).toEqual({value: 18_000});
  });
});

describe('any string gives a non-negative number or an error message', () => {
  const inputs = fc.oneof(
    fc.string({unit: 'binary'}),
    fc.string({unit: fc.constantFrom(..."0019.,' -€e")}),
    fc.string({unit: fc.constant('9'), maxLength: 400, size: 'max'}),
  );

  test.each(
    Object.entries({parseIntegerInput, parseDecimalInput, parseMoneyInput}),
  )('in %s', (_name, parseInput) => {
    fc.assert(
      fc.property(inputs, fc.string({maxLength: 4}), (input, unit) => {
        const {value, error} = parseInput(input, unit);

        expect(Boolean(error) || (Number.isFinite(value) && value >= 0)).toBe(
          true,
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('parsing a formatted number returns it', () => {
  const integers = fc.integer({min: 0, max: 9_999_999_999});
  const decimals = fc.nat(999_900).map(hundredths => hundredths / 100);

  test.each([
    ['integers', integers, formatInteger, parseIntegerInput],
    ['decimals', decimals, formatDecimal, parseDecimalInput],
    ['amounts', integers, formatAmount, parseMoneyInput],
  ])('for %s', (_description, values, formatValue, parseInput) => {
    fc.assert(
      fc.property(values, value => {
        expect(parseInput(formatValue(value))).toEqual({value});
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('for amounts with a currency symbol', () => {
    const currencies = fc.constantFrom('€', '₹', 'R$', 'CHF', 'zł', 'kr.');

    fc.assert(
      fc.property(integers, currencies, (value, currency) => {
        const text = formatCurrency(value, currency);

        expect(parseMoneyInput(text, currency)).toEqual({value});
      }),
      PROPERTY_OPTIONS,
    );
  });
});
