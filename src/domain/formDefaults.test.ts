import {buildTool} from '../../test/support/builders';
import {calculateDefaultGoodParts} from './journal/entryRules';
import {isResettingByDefault} from './orders/orderFields';
import {ORDER_TYPES} from './records';
import {calculateDefaultWarningLimit} from './tools/toolRules';

test('only grinding and repair reset the count by default', () => {
  expect(ORDER_TYPES.filter(isResettingByDefault)).toEqual([
    'grinding',
    'repair',
  ]);
});

test('the default warning limit is 90% of the interval', () => {
  expect(calculateDefaultWarningLimit(100_000)).toBe(90_000);
});

test('the default warning limit stays below the smallest usable interval', () => {
  expect(calculateDefaultWarningLimit(2)).toBe(1);
});

test('the default good parts are strikes × cavities − scrap', () => {
  expect(calculateDefaultGoodParts(100, 20, buildTool({cavities: 2}))).toBe(
    180,
  );
});

test('the default good parts are never negative', () => {
  expect(calculateDefaultGoodParts(100, 201, buildTool({cavities: 2}))).toBe(0);
});
