import {z} from 'zod';
import {
  calculateWholePercentage,
  exceedsPercentage,
  multiplyExactly,
} from '../arithmetic';
import {countDaysInMonth, getDayOfMonth, getMonthPeriod} from '../dates';
import type {LocalDate, Month} from '../dates';
import {moneySchema} from '../fieldSchemas';

export const budgetFieldsSchema = z.object({
  month: z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/, 'Choose a month.'),
  /** Null removes the month's budget. */
  amountCents: moneySchema
    .min(1, 'Enter an amount above 0, or clear the field for no budget.')
    .nullable(),
});

export interface MonthProgress {
  /** Includes today; 0 for a future month and `dayCount` for a past one. */
  elapsedDayCount: number;
  dayCount: number;
}

export type PaceStatus = 'onTrack' | 'runningHigh' | 'overBudget';

export interface BudgetPace {
  budgetCents: number;
  /** Spend ÷ budget, rounded down. */
  spentPct: number;
  /** The elapsed share of the month, rounded down. */
  elapsedPct: number;
  isOverBudget: boolean;
  /** The spent share exceeds the elapsed share by more than the tolerance. */
  isAheadOfPace: boolean;
  status: PaceStatus;
}

export function getMonthProgress(
  month: Month,
  today: LocalDate,
): MonthProgress {
  const dayCount = countDaysInMonth(month);
  const elapsedDayCounts = {
    past: dayCount,
    current: getDayOfMonth(today),
    future: 0,
  };
  return {
    elapsedDayCount: elapsedDayCounts[getMonthPeriod(month, today)],
    dayCount,
  };
}

function getPaceStatus(
  isOverBudget: boolean,
  isAheadOfPace: boolean,
): PaceStatus {
  if (isOverBudget) {
    return 'overBudget';
  }
  return isAheadOfPace ? 'runningHigh' : 'onTrack';
}

export function calculateBudgetPace(
  spendCents: number,
  budgetCents: number,
  {elapsedDayCount, dayCount}: MonthProgress,
  paceTolerancePct: number,
): BudgetPace {
  const isOverBudget = spendCents > budgetCents;
  // spend ÷ budget − elapsed days ÷ days, over their common denominator.
  const isAheadOfPace = exceedsPercentage(
    multiplyExactly(spendCents, dayCount) -
      multiplyExactly(elapsedDayCount, budgetCents),
    multiplyExactly(budgetCents, dayCount),
    paceTolerancePct,
  );
  return {
    budgetCents,
    spentPct: calculateWholePercentage(spendCents, budgetCents),
    elapsedPct: calculateWholePercentage(elapsedDayCount, dayCount),
    isOverBudget,
    isAheadOfPace,
    status: getPaceStatus(isOverBudget, isAheadOfPace),
  };
}
