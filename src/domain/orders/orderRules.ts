import defaults from 'lodash/defaults';
import isEqual from 'lodash/isEqual';
import {createId} from '../../utils/id';
import {formatInteger} from '../../utils/numberFormat';
import type {Clock, Timestamp} from '../dates';
import {LIMITS} from '../limits';
import type {Order, Part, Tool} from '../records';
import {getReferencedRow} from '../tables';
import type {RowsById} from '../tables';
import {validateToolAssignment} from '../tools/toolRules';
import {
  assertNoIssues,
  createFieldIssue,
  parseFields,
  requireRecord,
} from '../validation';
import type {ValidationIssue} from '../validation';
import {getCompletionFields, validateCompletionTime} from './completion';
import {mergePartLines, orderFieldsSchema} from './orderFields';
import type {OrderFields} from './orderFields';
import {assertEditableOrder, isDoneOrder} from './orderStates';

/** The records that an order refers to. */
export interface OrderReferences {
  toolsById: RowsById<Tool>;
  partsById: RowsById<Part>;
}

export interface OrderChanges extends Partial<OrderFields> {
  /** Only for a done order. */
  completedAt?: Timestamp;
}

function validatePartLines(
  fields: OrderFields,
  partsById: RowsById<Part>,
  savedOrder?: Order,
): ValidationIssue[] {
  const lines = mergePartLines(fields.partLines);
  const messages: string[] = [];
  if (lines.length > LIMITS.partLineCount) {
    messages.push(`An order holds at most ${LIMITS.partLineCount} parts.`);
  }
  for (const {partId, qty} of lines) {
    const part = partsById.get(partId);
    const isNewLine = !savedOrder?.partLines.some(
      line => line.partId === partId,
    );
    if (!part) {
      messages.push('One of the parts no longer exists. Remove its line.');
    } else if (part.isDiscontinued && isNewLine) {
      messages.push(`${part.name} is discontinued. Choose another part.`);
    } else if (qty > LIMITS.quantity) {
      messages.push(
        `Use at most ${formatInteger(LIMITS.quantity)} of ${part.name}.`,
      );
    }
  }
  return messages.map(message => createFieldIssue('partLines', message));
}

/** These fields decided the counter and the stock when `doneOrder` was completed. */
function validateLockedFields(
  fields: OrderFields,
  doneOrder: Order,
): ValidationIssue[] {
  const changedNames: string[] = (
    ['toolId', 'type', 'resetting'] as const
  ).filter(name => fields[name] !== doneOrder[name]);
  if (
    !isEqual(
      mergePartLines(fields.partLines),
      mergePartLines(doneOrder.partLines),
    )
  ) {
    changedNames.push('partLines');
  }
  return changedNames.map(name =>
    createFieldIssue(name, 'Reopen the order to change this.'),
  );
}

/** Checks the rules that involve other records or, for an edit, the state of `savedOrder`. */
export function validateOrder(
  fields: OrderFields,
  {toolsById, partsById}: OrderReferences,
  savedOrder?: Order,
): ValidationIssue[] {
  if (savedOrder && isDoneOrder(savedOrder)) {
    return validateLockedFields(fields, savedOrder);
  }
  const toolIssues =
    fields.toolId === savedOrder?.toolId
      ? []
      : validateToolAssignment(toolsById.get(fields.toolId));
  return [...toolIssues, ...validatePartLines(fields, partsById, savedOrder)];
}

/** Gives new items and lines their ids. A line of `savedOrder` keeps its id and draw price. */
function buildNestedRows(
  fields: OrderFields,
  savedOrder?: Order,
): Pick<Order, 'checklist' | 'partLines'> {
  return {
    checklist: fields.checklist.map(item => ({
      ...item,
      id: item.id ?? createId(),
    })),
    partLines: mergePartLines(fields.partLines).map(({partId, qty}) => {
      const savedLine = savedOrder?.partLines.find(
        line => line.partId === partId,
      );
      return savedLine
        ? {...savedLine, qty}
        : {id: createId(), partId, qty, unitPriceAtDrawCents: null};
    }),
  };
}

export function createOrder(
  id: string,
  input: OrderFields,
  references: OrderReferences,
  clock: Clock,
): Order {
  const fields = parseFields(orderFieldsSchema, input);
  assertNoIssues(validateOrder(fields, references));
  return {
    id,
    ...fields,
    ...buildNestedRows(fields),
    state: 'planned',
    completedAt: null,
    completionDate: null,
    partsDrawn: false,
    createdAt: clock.now,
  };
}

function applyCompletionTime(
  order: Order,
  completedAt: Timestamp,
  tool: Tool,
  clock: Clock,
): Order {
  assertNoIssues(
    isDoneOrder(order)
      ? validateCompletionTime(completedAt, order, tool, clock.now)
      : [
          createFieldIssue(
            'completedAt',
            'Only a done order has a completion time.',
          ),
        ],
  );
  return {...order, ...getCompletionFields(order, completedAt)};
}

export function applyOrderChanges(
  order: Order,
  {completedAt, ...changes}: OrderChanges,
  references: OrderReferences,
  clock: Clock,
): Order {
  assertEditableOrder(order);
  const fields = parseFields(orderFieldsSchema, defaults({}, changes, order));
  assertNoIssues(validateOrder(fields, references, order));
  const nextOrder = {...order, ...fields, ...buildNestedRows(fields, order)};
  if (completedAt === undefined || completedAt === order.completedAt) {
    return nextOrder;
  }
  const tool = getReferencedRow(references.toolsById, order.toolId);
  return applyCompletionTime(nextOrder, completedAt, tool, clock);
}

export function applyChecklistToggle(order: Order, itemId: string): Order {
  assertEditableOrder(order);
  const toggledItem = requireRecord(
    order.checklist.find(item => item.id === itemId),
    'step',
  );
  return {
    ...order,
    checklist: order.checklist.map(item =>
      item === toggledItem ? {...item, done: !item.done} : item,
    ),
  };
}
