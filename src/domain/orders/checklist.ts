import groupBy from 'lodash/groupBy';
import {compareStrings} from '../../utils/text';
import {LIMITS} from '../limits';
import type {ChecklistItem, Order, OrderType} from '../records';

type Step = Omit<ChecklistItem, 'id'>;

export function countDoneSteps(steps: readonly Step[]): number {
  return steps.filter(step => step.done).length;
}

export function removeBlankSteps<Item extends Step>(
  steps: readonly Item[],
): Item[] {
  return steps.filter(step => step.text.trim() !== '');
}

/** Groups the orders that have a checklist by type, the last created first. */
export function groupChecklistOrders(
  orders: readonly Order[],
): Partial<Record<OrderType, Order[]>> {
  return groupBy(
    orders
      .filter(order => order.checklist.length > 0)
      .sort((left, right) => compareStrings(right.createdAt, left.createdAt)),
    order => order.type,
  );
}

/** Returns unticked copies of the `sourceSteps` that `steps` lacks, as many as the limit leaves room for. */
export function copyMissingSteps(
  sourceSteps: readonly Step[],
  steps: readonly Step[],
): Step[] {
  const texts = new Set(steps.map(step => step.text.trim()));
  return sourceSteps
    .filter(step => !texts.has(step.text))
    .slice(0, LIMITS.checklistItemCount - steps.length)
    .map(({text}) => ({text, done: false}));
}
