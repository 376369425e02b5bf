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

/** The orders created in one month, with their groups and totals. */
interface OrderMonth {
  orders: readonly Order[];
  openOrders: Order[];
  totalsByToolId: OrderTotalsByToolId;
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

function getLaterService(
  left: DoneOrder | null,
  right: DoneOrder | null,
): DoneOrder | null {
  return !left || (right && right.completedAt > left.completedAt)
    ? right
    : left;
}

function addOrderTotals(
  left: OrderTotal | undefined,
  right: OrderTotal,
): OrderTotal {
  if (!left) {
    return right;
  }
  return {
    orderCount: left.orderCount + right.orderCount,
    costCents: left.costCents + right.costCents,
    lastService: getLaterService(left.lastService, right.lastService),
  };
}

function sumOrdersByToolId(orders: readonly Order[]): OrderTotalsByToolId {
  const totals = new Map<string, OrderTotal>();
  for (const order of orders) {
    const total = {
      orderCount: 1,
      costCents: isDoneOrder(order) ? calculateSpend([order]).spendCents : 0,
      lastService: isResettingService(order) ? order : null,
    };
    totals.set(order.toolId, addOrderTotals(totals.get(order.toolId), total));
  }
  return totals;
}

export function summarizeOrderMonth(orders: readonly Order[]): OrderMonth {
  return {
    orders,
    openOrders: orders.filter(isOpenOrder),
    totalsByToolId: sumOrdersByToolId(orders),
    doneOrdersByCompletionMonth: groupBy(orders.filter(isDoneOrder), order =>
      getMonth(order.completionDate),
    ),
  };
}

export function addOrderMonth(
  totals: OrderTotalsByToolId,
  {totalsByToolId}: OrderMonth,
): OrderTotalsByToolId {
  const nextTotals = new Map(totals);
  totalsByToolId.forEach((total, toolId) => {
    nextTotals.set(toolId, addOrderTotals(totals.get(toolId), total));
  });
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
