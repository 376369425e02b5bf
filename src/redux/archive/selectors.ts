import {createSelector} from '@reduxjs/toolkit';
import {countMonthlyRows} from '../../domain/tables';
import type {RootState} from '../types';

export const selectRecordCounts = createSelector(
  [(state: RootState) => state.archive],
  archive => ({
    toolCount: archive.tools.length,
    entryCount: countMonthlyRows(archive.journal),
    orderCount: countMonthlyRows(archive.orders),
    partCount: archive.parts.length,
    purchaseCount: countMonthlyRows(archive.purchases),
    budgetCount: archive.budgets.length,
  }),
);
