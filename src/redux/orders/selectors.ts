import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';
import groupBy from 'lodash/groupBy';
import type {Month} from '../../domain/dates';
import {
  addOrderMonth,
  compareOrders,
  summarizeOrderMonth,
} from '../../domain/orders/orderSummary';
import type {OrderTotalsByToolId} from '../../domain/orders/orderSummary';
import type {Order} from '../../domain/records';
import {findMonthlyRow, mapMonths} from '../../domain/tables';
import type {MonthlyTable} from '../../domain/tables';
import type {RootState} from '../types';

const NO_TOTALS: OrderTotalsByToolId = new Map();

const summarizeMonthOnce = weakMapMemoize(summarizeOrderMonth);
const addMonthOnce = weakMapMemoize(addOrderMonth);
const groupByToolIdOnce = weakMapMemoize((orders: readonly Order[]) =>
  groupBy(orders, order => order.toolId),
);

const selectOrderTable = (state: RootState): MonthlyTable<Order> =>
  state.archive.orders;

/** By month of creation, newest first. Memoised per month, like the journal. */
export const selectOrderMonths = createSelector([selectOrderTable], table =>
  mapMonths(table, orders => summarizeMonthOnce(orders)),
);

export const selectOrderTotalsByToolId = createSelector(
  [selectOrderMonths],
  months =>
    months.reduceRight(
      (totals, month) => addMonthOnce(totals, month),
      NO_TOTALS,
    ),
);

export const selectOrder = createSelector(
  [selectOrderTable, (_state: RootState, orderId: string) => orderId],
  (table, orderId) => findMonthlyRow(table, orderId),
);

/** In progress first, then planned; each by planned date. */
export const selectOpenOrders = createSelector([selectOrderMonths], months =>
  months.flatMap(month => month.openOrders).sort(compareOrders),
);

/** The orders completed in `month`, newest first. */
export const selectDoneOrders = createSelector(
  [selectOrderMonths, (_state: RootState, month: Month) => month],
  (months, month) =>
    months
      .flatMap(
        ({doneOrdersByCompletionMonth}) =>
          doneOrdersByCompletionMonth[month] ?? [],
      )
      .sort(compareOrders),
);

/** All orders of one tool, sorted by `compareOrders`. */
export const selectToolOrders = createSelector(
  [selectOrderMonths, (_state: RootState, toolId: string) => toolId],
  (months, toolId) =>
    months
      .flatMap(({orders}) => groupByToolIdOnce(orders)[toolId] ?? [])
      .sort(compareOrders),
);

export const selectOpenToolOrders = createSelector(
  [selectOpenOrders, (_state: RootState, toolId: string) => toolId],
  (orders, toolId) => orders.filter(order => order.toolId === toolId),
);
