import type {MonthPeriod} from '../dates';
import type {BudgetPace, PaceStatus} from './budget';
import type {MonthlyCosts} from './monthlyCosts';

export type BudgetStatus =
  PaceStatus | 'noBudget' | 'withinBudget' | 'notStarted';

/** Only the current month has a pace. An overrun is reported for any month. */
export function getBudgetStatus(
  pace: BudgetPace | null,
  period: MonthPeriod,
): BudgetStatus {
  if (pace === null) {
    return 'noBudget';
  }
  if (period === 'current' || pace.isOverBudget) {
    return pace.status;
  }
  return period === 'past' ? 'withinBudget' : 'notStarted';
}

/** Returns forecast − budget, or null without either. A past month's forecast is its spend. */
export function calculateBudgetVarianceCents({
  forecastCents,
  pace,
}: MonthlyCosts): number | null {
  return forecastCents === null || pace === null
    ? null
    : forecastCents - pace.budgetCents;
}
