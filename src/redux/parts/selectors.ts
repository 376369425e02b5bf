import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';
import groupBy from 'lodash/groupBy';
import type {Month} from '../../domain/dates';
import {listPartUsage} from '../../domain/orders/orderCosts';
import {
  buildPartHistory,
  calculatePartDemand,
  groupOrdersByPartId,
} from '../../domain/parts/partActivity';
import type {Part, Purchase} from '../../domain/records';
import {indexById, mapMonths} from '../../domain/tables';
import type {MonthlyTable} from '../../domain/tables';
import {
  selectOpenOrders,
  selectOrderMonths,
  selectToolOrders,
} from '../orders/selectors';
import type {RootState} from '../types';

const NO_PURCHASES: Purchase[] = [];

const groupOrdersOnce = weakMapMemoize(groupOrdersByPartId);
const groupPurchasesOnce = weakMapMemoize((purchases: readonly Purchase[]) =>
  groupBy([...purchases].reverse(), purchase => purchase.partId),
);

const selectPartIdArgument = (_state: RootState, partId: string): string =>
  partId;

export const selectParts = (state: RootState): Part[] => state.archive.parts;

export const selectPartsById = createSelector([selectParts], parts =>
  indexById(parts),
);

export const selectPart = (
  state: RootState,
  partId: string,
): Part | undefined => selectPartsById(state).get(partId);

export const selectPurchaseTable = (state: RootState): MonthlyTable<Purchase> =>
  state.archive.purchases;

/** In the order in which they were saved. */
export const selectMonthPurchases = (
  state: RootState,
  month: Month,
): Purchase[] => selectPurchaseTable(state)[month] ?? NO_PURCHASES;

export const selectPartDemand = createSelector(
  [selectOpenOrders, selectPartIdArgument],
  (openOrders, partId) =>
    calculatePartDemand(partId, groupOrdersOnce(openOrders)[partId] ?? []),
);

export const selectPartHistory = createSelector(
  [selectOrderMonths, selectPurchaseTable, selectPartIdArgument],
  (orderMonths, purchaseTable, partId) =>
    buildPartHistory(
      partId,
      orderMonths.flatMap(({orders}) => groupOrdersOnce(orders)[partId] ?? []),
      mapMonths(
        purchaseTable,
        purchases => groupPurchasesOnce(purchases)[partId] ?? [],
      ).flat(),
    ),
);

/** The parts that one tool's done orders have drawn. */
export const selectToolPartUsage = createSelector(
  [selectToolOrders, selectPartsById],
  listPartUsage,
);
