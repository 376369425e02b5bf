import {createSelector} from '@reduxjs/toolkit';
import {
  calculateMonthlyCosts,
  rankToolsBySpend,
} from '../../domain/costs/monthlyCosts';
import type {MonthlyCosts} from '../../domain/costs/monthlyCosts';
import {getMonth} from '../../domain/dates';
import type {Month} from '../../domain/dates';
import {selectToday} from '../clock/selectors';
import {selectJournalMonths} from '../journal/selectors';
import {selectDoneOrders} from '../orders/selectors';
import {selectMonthPurchases} from '../parts/selectors';
import {selectSettings} from '../settings/selectors';
import {selectToolsById} from '../tools/selectors';
import type {RootState} from '../types';

export const selectBudgetCents = (
  state: RootState,
  month: Month,
): number | null =>
  state.archive.budgets.find(budget => budget.month === month)?.amountCents ??
  null;

const selectMonthStrikes = (state: RootState, month: Month): number =>
  selectJournalMonths(state).find(journalMonth => journalMonth.month === month)
    ?.strikes ?? 0;

export const selectMonthlyCosts = createSelector(
  [
    (_state: RootState, month: Month) => month,
    selectDoneOrders,
    selectMonthPurchases,
    selectMonthStrikes,
    selectBudgetCents,
    selectSettings,
    selectToday,
  ],
  (month, doneOrders, purchases, strikes, budgetCents, settings, today) =>
    calculateMonthlyCosts(
      {month, doneOrders, purchases, strikes, budgetCents},
      settings.paceTolerancePct,
      today,
    ),
);

export const selectCurrentMonthCosts = (state: RootState): MonthlyCosts =>
  selectMonthlyCosts(state, getMonth(selectToday(state)));

/** Takes the month as its argument. */
export const selectToolRanking = createSelector(
  [selectDoneOrders, selectToolsById],
  rankToolsBySpend,
);
