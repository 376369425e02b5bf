import groupBy from 'lodash/groupBy';
import {compareStrings} from '../../utils/text';
import {getMonth} from '../dates';
import type {DoneOrder, Order, OrderState} from '../records';
import type {MonthlyTable} from '../tables';
import {calculateSpend} from './orderCosts';
import {isDoneOrder, isOpenOrder, isResettingService} from './orderStates';

/** What a group of one tool's orders adds up to. */
export interface OrderTotal {
  orderCount: number;
  costCents: number;
  lastService: DoneOrder | null;
}

export type OrderTotalsByToolId = ReadonlyMap<string, OrderTotal>;

/** The orders created in one month, grouped by state. */
interface OrderMonth {
  orders: readonly Order[];
  openOrders: Order[];
  cancelledOrders: Order[];
  doneOrdersByCompletionMonth: MonthlyTable<DoneOrder>;
}

export const ZERO_ORDER_TOTAL: OrderTotal = {
  orderCount: 0,
  costCents: 0,
  lastService: null,
};

/** The order in which lists show the states. */
export const ORDER_STATES: readonly OrderState[] = [
  'inProgress',
  'planned',
  'done',
  'cancelled',
];

export function summarizeOrderMonth(orders: readonly Order[]): OrderMonth {
  return {
    orders,
    openOrders: orders.filter(isOpenOrder),
    cancelledOrders: orders.filter(order => order.state === 'cancelled'),
    doneOrdersByCompletionMonth: groupBy(orders.filter(isDoneOrder), order =>
      getMonth(order.completionDate),
    ),
  };
}

function addOrderToTotal(
  {orderCount, costCents, lastService}: OrderTotal,
  order: Order,
): OrderTotal {
  const isLatestService =
    isResettingService(order) &&
    (lastService === null || order.completedAt > lastService.completedAt);
  return {
    orderCount: orderCount + 1,
    costCents:
      costCents + (isDoneOrder(order) ? calculateSpend([order]).spendCents : 0),
    lastService: isLatestService ? order : lastService,
  };
}

export function addOrderMonth(
  totals: OrderTotalsByToolId,
  {orders}: OrderMonth,
): OrderTotalsByToolId {
  const nextTotals = new Map(totals);
  for (const order of orders) {
    nextTotals.set(
      order.toolId,
      addOrderToTotal(nextTotals.get(order.toolId) ?? ZERO_ORDER_TOTAL, order),
    );
  }
  return nextTotals;
}

/** By state; then open orders by planned date, and closed ones newest first. */
export function compareOrders(left: Order, right: Order): number {
  if (left.state !== right.state) {
    return ORDER_STATES.indexOf(left.state) - ORDER_STATES.indexOf(right.state);
  }
  if (isDoneOrder(left) && isDoneOrder(right)) {
    return compareStrings(right.completedAt, left.completedAt);
  }
  const earliestFirst =
    compareStrings(left.plannedOn, right.plannedOn) ||
    compareStrings(left.createdAt, right.createdAt);
  return isOpenOrder(left) ? earliestFirst : -earliestFirst;
}
