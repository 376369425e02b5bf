import type {Action} from '@reduxjs/toolkit';
import type {Timestamp} from '../../domain/dates';
import {
  buildDoneOrder,
  validateCompletionTime,
} from '../../domain/orders/completion';
import type {OrderFields} from '../../domain/orders/orderFields';
import {
  applyChecklistToggle,
  applyOrderChanges,
  createOrder,
} from '../../domain/orders/orderRules';
import type {
  OrderChanges,
  OrderReferences,
} from '../../domain/orders/orderRules';
import {
  assertTransition,
  markCancelled,
  markReopened,
  markStarted,
} from '../../domain/orders/orderStates';
import {
  applyStockChange,
  listDraws,
  listReturns,
  validateStockChanges,
} from '../../domain/parts/stock';
import type {StockChange} from '../../domain/parts/stock';
import type {Order, Tool, ToolStatus} from '../../domain/records';
import {createSignalKey} from '../../domain/signals/signals';
import {getReferencedRow} from '../../domain/tables';
import {applyToolChanges} from '../../domain/tools/toolRules';
import {
  assertNoIssues,
  assertUnusedId,
  requireRecord,
} from '../../domain/validation';
import {commitChange} from '../commit';
import {selectPartsById} from '../parts/selectors';
import {partSaved} from '../parts/slice';
import {acknowledgementsRemoved} from '../signals/slice';
import {selectTools, selectToolsById} from '../tools/selectors';
import {toolSaved} from '../tools/slice';
import type {Command, RootState} from '../types';
import {selectOrder} from './selectors';
import {orderDeleted, orderSaved} from './slice';

interface TransitionOptions {
  /** Changes the tool's status in the same commit. */
  nextToolStatus?: ToolStatus;
}

interface CompleteOrderOptions extends TransitionOptions {
  /** Defaults to the instant at which the command runs. */
  completedAt?: Timestamp;
  allowNegativeStock?: boolean;
}

function getReferences(state: RootState): OrderReferences {
  return {toolsById: selectToolsById(state), partsById: selectPartsById(state)};
}

function requireOrder(state: RootState, id: string): Order {
  return requireRecord(selectOrder(state, id), 'order');
}

function getOrderTool(state: RootState, order: Order): Tool {
  return getReferencedRow(selectToolsById(state), order.toolId);
}

function planToolStatus(
  state: RootState,
  order: Order,
  status: ToolStatus | undefined,
): Action[] {
  return status
    ? [
        toolSaved(
          applyToolChanges(
            getOrderTool(state, order),
            {status},
            selectTools(state),
          ),
        ),
      ]
    : [];
}

function planStockChanges(changes: readonly StockChange[]): Action[] {
  return changes.map(change => partSaved(applyStockChange(change)));
}

export function addOrder(id: string, input: OrderFields): Command {
  return commitChange((state, clock) => {
    assertUnusedId(selectOrder(state, id));
    return [orderSaved(createOrder(id, input, getReferences(state), clock))];
  });
}

export function updateOrder(id: string, changes: OrderChanges): Command {
  return commitChange((state, clock) => {
    const order = requireOrder(state, id);
    return [
      orderSaved(
        applyOrderChanges(order, changes, getReferences(state), clock),
      ),
    ];
  });
}

export function toggleChecklistItem(orderId: string, itemId: string): Command {
  return commitChange(state => [
    orderSaved(applyChecklistToggle(requireOrder(state, orderId), itemId)),
  ]);
}

function commitTransition(
  id: string,
  applyTransition: (order: Order) => Order,
  {nextToolStatus}: TransitionOptions,
): Command {
  return commitChange(state => {
    const order = requireOrder(state, id);
    return [
      orderSaved(applyTransition(order)),
      ...planToolStatus(state, order, nextToolStatus),
    ];
  });
}

export function startOrder(
  id: string,
  options: TransitionOptions = {},
): Command {
  return commitTransition(id, markStarted, options);
}

export function completeOrder(
  id: string,
  options: CompleteOrderOptions = {},
): Command {
  return commitChange((state, clock) => {
    const {
      completedAt = clock.now,
      allowNegativeStock = false,
      nextToolStatus,
    } = options;
    const order = requireOrder(state, id);
    const partsById = selectPartsById(state);
    const draws = listDraws(order, partsById);

    assertTransition(order, 'complete');
    assertNoIssues(
      validateCompletionTime(
        completedAt,
        order,
        getOrderTool(state, order),
        clock.now,
      ),
    );
    if (!allowNegativeStock) {
      assertNoIssues(validateStockChanges(draws));
    }
    return [
      orderSaved(buildDoneOrder(order, completedAt, partsById)),
      ...planStockChanges(draws),
      ...planToolStatus(state, order, nextToolStatus),
    ];
  });
}

export function cancelOrder(
  id: string,
  options: TransitionOptions = {},
): Command {
  return commitTransition(id, markCancelled, options);
}

export function reopenOrder(id: string): Command {
  return commitChange(state => {
    const order = requireOrder(state, id);
    return [
      orderSaved(markReopened(order)),
      ...planStockChanges(listReturns(order, selectPartsById(state))),
    ];
  });
}

export function deleteOrder(id: string): Command {
  return commitChange(state => {
    const order = requireOrder(state, id);
    return [
      orderDeleted(order),
      ...planStockChanges(listReturns(order, selectPartsById(state))),
      acknowledgementsRemoved([createSignalKey('longDowntime', id)]),
    ];
  });
}
