import type {DoneOrder, Order, OrderState} from '../records';
import {rejectChange} from '../validation';

type OrderTransition = 'start' | 'complete' | 'cancel' | 'reopen';

const SOURCE_STATES: Record<OrderTransition, OrderState[]> = {
  start: ['planned'],
  complete: ['planned', 'inProgress'],
  cancel: ['planned', 'inProgress'],
  reopen: ['done'],
};

const REJECTION_MESSAGES: Record<OrderState, string> = {
  planned: 'This order has not been completed.',
  inProgress: 'This order is already in progress.',
  done: 'This order is already done.',
  cancelled: 'This order is cancelled, and that is final.',
};

export function isOpenOrder(order: Order): boolean {
  return order.state === 'planned' || order.state === 'inProgress';
}

export function isDoneOrder(order: Order): order is DoneOrder {
  return order.state === 'done';
}

/** Tests whether `order` has restarted its tool's since-service count. */
export function isResettingService(order: Order): order is DoneOrder {
  return isDoneOrder(order) && order.resetting;
}

export function canTransition(
  order: Order,
  transition: OrderTransition,
): boolean {
  return SOURCE_STATES[transition].includes(order.state);
}

export function assertTransition(
  order: Order,
  transition: OrderTransition,
): void {
  if (!canTransition(order, transition)) {
    rejectChange('invalidState', REJECTION_MESSAGES[order.state]);
  }
}

export function markStarted(order: Order): Order {
  assertTransition(order, 'start');
  return {...order, state: 'inProgress'};
}

export function markCancelled(order: Order): Order {
  assertTransition(order, 'cancel');
  return {...order, state: 'cancelled'};
}

/** Keeps `completedAt` and the draw prices, so that a correction can restore them. */
export function markReopened(order: Order): Order {
  assertTransition(order, 'reopen');
  return {...order, state: 'inProgress', partsDrawn: false};
}

export function isEditableOrder(order: Order): boolean {
  return order.state !== 'cancelled';
}

export function assertEditableOrder(order: Order): void {
  if (!isEditableOrder(order)) {
    rejectChange('invalidState', REJECTION_MESSAGES.cancelled);
  }
}
