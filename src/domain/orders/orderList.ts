import groupBy from 'lodash/groupBy';
import sumBy from 'lodash/sumBy';
import {flatMapUntil} from '../../utils/flatMapUntil';
import {getMonth} from '../dates';
import type {Month} from '../dates';
import type {Order, OrderState} from '../records';
import {mapMonths} from '../tables';
import {isDoneOrder, isOpenOrder} from './orderStates';
import {compareOrders, ORDER_STATES} from './orderSummary';

export interface OrderFilter {
  /** Null matches every tool. */
  toolId: string | null;
  state: OrderState | 'all';
  query: string;
}

/** Unsorted orders that share a state and a list month. */
export interface OrderGroup {
  state: OrderState;
  listMonth: Month;
  orders: readonly Order[];
}

interface OrderSection {
  state: OrderState;
  orderCount: number;
  groups: OrderGroup[];
}

export type OrderListItem =
  | {type: 'heading'; key: string; state: OrderState; orderCount: number}
  | {type: 'order'; key: string; order: Order};

/** Closed orders are listed a month at a time. Open ones are few, and share one empty key. */
function getListMonth(order: Order): Month {
  if (isOpenOrder(order)) {
    return '';
  }
  return getMonth(isDoneOrder(order) ? order.completionDate : order.plannedOn);
}

export function groupOrders(orders: readonly Order[]): OrderGroup[] {
  const ordersByState = groupBy(orders, order => order.state);
  return ORDER_STATES.flatMap(state =>
    mapMonths(
      groupBy(ordersByState[state], getListMonth),
      (monthOrders, listMonth) => ({state, listMonth, orders: monthOrders}),
    ),
  );
}

/** Returns one section per state, empty ones included. */
export function buildOrderSections(
  allGroups: readonly OrderGroup[],
): OrderSection[] {
  return ORDER_STATES.map(state => {
    const groups = allGroups.filter(group => group.state === state);
    const orderCount = sumBy(groups, group => group.orders.length);
    return {state, orderCount, groups};
  });
}

function buildSectionItems(
  {state, orderCount, groups}: OrderSection,
  minItemCount: number,
): OrderListItem[] {
  const groupsByMonth = groupBy(groups, group => group.listMonth);
  const orders = flatMapUntil(
    mapMonths(groupsByMonth, monthGroups => monthGroups),
    minItemCount,
    monthGroups =>
      monthGroups.flatMap(group => group.orders).sort(compareOrders),
  );
  return [
    {type: 'heading', key: state, state, orderCount},
    ...orders.map(order => ({type: 'order' as const, key: order.id, order})),
  ];
}

/** Sorts and lists whole months until there are at least `minItemCount` items. */
export function buildOrderItems(
  sections: readonly OrderSection[],
  state: OrderFilter['state'],
  minItemCount: number,
): OrderListItem[] {
  return flatMapUntil(
    sections.filter(
      section =>
        section.orderCount > 0 && (state === 'all' || section.state === state),
    ),
    minItemCount,
    section => buildSectionItems(section, minItemCount),
  );
}
