import {weakMapMemoize} from '@reduxjs/toolkit';
import type {Action} from '@reduxjs/toolkit';
import {getMonth} from '../../domain/dates';
import type {Month, Timestamp} from '../../domain/dates';
import {buildDoneOrder} from '../../domain/orders/completion';
import {calculateSpend} from '../../domain/orders/orderCosts';
import {listDraws, listReturns} from '../../domain/parts/stock';
import type {StockChange} from '../../domain/parts/stock';
import type {DoneOrder, Order} from '../../domain/records';
import {applyRecordActions} from '../archive/reducer';
import {selectPartsById} from '../parts/selectors';
import {selectToolFigures} from '../tools/figureSelectors';
import type {RootState} from '../types';
import {orderDeleted, orderSaved} from './slice';

/** What a command would change, for the user to see before confirming it. */
export interface OrderEffect {
  sinceServiceBefore: number;
  sinceServiceAfter: number;
  stockChanges: StockChange[];
  /** The month that gains or loses `spendCents`. */
  month: Month;
  spendCents: number;
}

/** Reads the counter from the state that `action` leads to, so the preview cannot differ from the result. */
function calculateEffect(
  state: RootState,
  order: DoneOrder,
  action: Action,
  stockChanges: StockChange[],
): OrderEffect {
  const getSinceService = (source: RootState): number =>
    selectToolFigures(source, order.toolId)?.sinceServiceStrikes ?? 0;
  return {
    sinceServiceBefore: getSinceService(state),
    sinceServiceAfter: getSinceService(applyRecordActions(state, [action])),
    stockChanges,
    month: getMonth(order.completionDate),
    spendCents: calculateSpend([order]).spendCents,
  };
}

/** The effect of completing `order` at `completedAt`. */
export const selectCompletionEffect = weakMapMemoize(
  (state: RootState, order: Order, completedAt: Timestamp): OrderEffect => {
    const partsById = selectPartsById(state);
    const doneOrder = buildDoneOrder(order, completedAt, partsById);
    return calculateEffect(
      state,
      doneOrder,
      orderSaved(doneOrder),
      listDraws(order, partsById),
    );
  },
);

/** The effect of reopening or deleting `order`, which is the same for both. */
export const selectReversalEffect = weakMapMemoize(
  (state: RootState, order: DoneOrder): OrderEffect =>
    calculateEffect(
      state,
      order,
      orderDeleted(order),
      listReturns(order, selectPartsById(state)),
    ),
);
