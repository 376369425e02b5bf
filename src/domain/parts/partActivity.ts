import sumBy from 'lodash/sumBy';
import {compareStrings} from '../../utils/text';
import type {LocalDate} from '../dates';
import {isDoneOrder, isOpenOrder} from '../orders/orderStates';
import {compareOrders} from '../orders/orderSummary';
import type {DoneOrder, Order, Purchase} from '../records';

/** What the open orders need of one part. */
export interface PartDemand {
  qty: number;
  lines: {order: Order; qty: number}[];
}

/** `qty` is negative for a draw. */
export type StockMovement = {id: string; date: LocalDate; qty: number} & (
  {type: 'draw'; order: DoneOrder} | {type: 'purchase'; purchase: Purchase}
);

export interface PartHistory {
  /** The orders that refer to the part, in any state. */
  orderCount: number;
  purchaseCount: number;
  /** Newest first. */
  movements: StockMovement[];
}

function getOrderedQty(order: Order, partId: string): number {
  return order.partLines.find(line => line.partId === partId)?.qty ?? 0;
}

export function groupOrdersByPartId(
  orders: readonly Order[],
): Record<string, Order[]> {
  const ordersByPartId: Record<string, Order[]> = {};
  for (const order of orders) {
    for (const {partId} of order.partLines) {
      (ordersByPartId[partId] ??= []).push(order);
    }
  }
  return ordersByPartId;
}

/** `orders` are those with a line for `partId`. */
export function calculatePartDemand(
  partId: string,
  orders: readonly Order[],
): PartDemand {
  const lines = orders
    .filter(isOpenOrder)
    .sort(compareOrders)
    .map(order => ({order, qty: getOrderedQty(order, partId)}));
  return {qty: sumBy(lines, line => line.qty), lines};
}

/** `orders` and `purchases` are those that refer to `partId`; `purchases` is newest first. */
export function buildPartHistory(
  partId: string,
  orders: readonly Order[],
  purchases: readonly Purchase[],
): PartHistory {
  const draws = orders
    .filter(isDoneOrder)
    .sort(compareOrders)
    .map((order): StockMovement => ({
      type: 'draw',
      id: order.id,
      date: order.completionDate,
      qty: -getOrderedQty(order, partId),
      order,
    }));
  const restocks = purchases.map((purchase): StockMovement => ({
    type: 'purchase',
    id: purchase.id,
    date: purchase.date,
    qty: purchase.qty,
    purchase,
  }));
  return {
    orderCount: orders.length,
    purchaseCount: purchases.length,
    movements: [...restocks, ...draws].sort((left, right) =>
      compareStrings(right.date, left.date),
    ),
  };
}

/** A part with history can be discontinued, but not deleted. */
export function hasPartHistory(history: PartHistory): boolean {
  return history.orderCount > 0 || history.purchaseCount > 0;
}
