import {createSlice, original} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import {EMPTY_ARCHIVE} from '../../domain/archive';
import type {Month} from '../../domain/dates';

const budgetsSlice = createSlice({
  name: 'budgets',
  initialState: EMPTY_ARCHIVE.budgets,
  reducers: {
    budgetSet(
      budgets,
      {
        payload: {month, amountCents},
      }: PayloadAction<{month: Month; amountCents: number | null}>,
    ) {
      const otherBudgets = original(budgets).filter(
        budget => budget.month !== month,
      );
      return amountCents === null
        ? otherBudgets
        : [...otherBudgets, {month, amountCents}];
    },
  },
});

export const {budgetSet} = budgetsSlice.actions;
export const budgetsReducer = budgetsSlice.reducer;
