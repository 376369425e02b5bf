import rangeRight from 'lodash/rangeRight';
import type {MonthlyCosts} from '../../domain/costs/monthlyCosts';
import {addMonths} from '../../domain/dates';
import type {Month} from '../../domain/dates';
import type {RootState} from '../types';
import {selectMonthlyCosts} from './selectors';

const HISTORY_MONTH_COUNT = 6;

/**
 * The costs of `endMonth` and the months before it, oldest first. The elements
 * are memoised and the array is not, so compare results with `shallowEqual`.
 */
export const selectCostHistory = (
  state: RootState,
  endMonth: Month,
): MonthlyCosts[] =>
  rangeRight(HISTORY_MONTH_COUNT).map(monthOffset =>
    selectMonthlyCosts(state, addMonths(endMonth, -monthOffset)),
  );
