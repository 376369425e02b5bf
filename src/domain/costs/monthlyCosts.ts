import groupBy from 'lodash/groupBy';
import sumBy from 'lodash/sumBy';
import {divideRoundingHalfUp, multiplyExactly} from '../arithmetic';
import type {LocalDate, Month} from '../dates';
import {calculateSpend} from '../orders/orderCosts';
import type {Spend} from '../orders/orderCosts';
import {calculatePurchaseCostCents} from '../parts/purchaseRules';
import type {DoneOrder, Purchase, Tool} from '../records';
import {getReferencedRow} from '../tables';
import type {RowsById} from '../tables';
import {compareByNumber} from '../tools/toolFigures';
import {calculateBudgetPace, getMonthProgress} from './budget';
import type {BudgetPace, MonthProgress} from './budget';

/** The records that fall in `month`. */
interface MonthRecords {
  month: Month;
  doneOrders: readonly DoneOrder[];
  purchases: readonly Purchase[];
  strikes: number;
  budgetCents: number | null;
}

export interface MonthlyCosts extends Spend {
  month: Month;
  purchaseCostCents: number;
  strikes: number;
  /** Null for a month without strikes. */
  costPer10kStrikesCents: number | null;
  /** Null for a future month. */
  forecastCents: number | null;
  /** Null for a month without a budget. */
  pace: BudgetPace | null;
}

export interface ToolSpend extends Spend {
  tool: Tool;
}

function calculateCostPer10kStrikesCents(
  spendCents: number,
  strikes: number,
): number | null {
  return strikes > 0
    ? divideRoundingHalfUp(multiplyExactly(spendCents, 10_000), strikes)
    : null;
}

function calculateForecastCents(
  spendCents: number,
  {elapsedDayCount, dayCount}: MonthProgress,
): number | null {
  return elapsedDayCount > 0
    ? divideRoundingHalfUp(
        multiplyExactly(spendCents, dayCount),
        elapsedDayCount,
      )
    : null;
}

export function calculateMonthlyCosts(
  {month, doneOrders, purchases, strikes, budgetCents}: MonthRecords,
  paceTolerancePct: number,
  today: LocalDate,
): MonthlyCosts {
  const spend = calculateSpend(doneOrders);
  const progress = getMonthProgress(month, today);
  return {
    ...spend,
    month,
    purchaseCostCents: sumBy(purchases, calculatePurchaseCostCents),
    strikes,
    costPer10kStrikesCents: calculateCostPer10kStrikesCents(
      spend.spendCents,
      strikes,
    ),
    forecastCents: calculateForecastCents(spend.spendCents, progress),
    pace:
      budgetCents === null
        ? null
        : calculateBudgetPace(
            spend.spendCents,
            budgetCents,
            progress,
            paceTolerancePct,
          ),
  };
}

/** Lists the tools with spend above 0, highest first; ties by number. */
export function rankToolsBySpend(
  doneOrders: readonly DoneOrder[],
  toolsById: RowsById<Tool>,
): ToolSpend[] {
  return Object.entries(groupBy(doneOrders, order => order.toolId))
    .map(([toolId, orders]) => ({
      tool: getReferencedRow(toolsById, toolId),
      ...calculateSpend(orders),
    }))
    .filter(({spendCents}) => spendCents > 0)
    .sort(
      (left, right) =>
        right.spendCents - left.spendCents || compareByNumber(left, right),
    );
}
