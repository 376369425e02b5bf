import {z} from 'zod';
import {formatDate, formatTime} from '../../utils/dateFormat';
import {formatCount} from '../../utils/numberFormat';
import {toLocalDate} from '../dates';
import type {Timestamp} from '../dates';
import type {DoneOrder, Order, Part, Tool} from '../records';
import {getReferencedRow} from '../tables';
import type {RowsById} from '../tables';
import {createFieldIssue} from '../validation';
import type {ValidationIssue} from '../validation';

// Timestamps are compared as strings, which needs one fixed precision.
const timestampSchema = z.iso.datetime({precision: 3});

function findCompletionTimeError(
  completedAt: Timestamp,
  order: Order,
  tool: Tool,
  now: Timestamp,
): string | null {
  if (!timestampSchema.safeParse(completedAt).success) {
    return 'Choose a completion time.';
  }
  if (completedAt > now) {
    return 'The completion time can’t be in the future.';
  }
  if (
    order.resetting &&
    tool.baseSinceService > 0 &&
    completedAt < tool.createdAt
  ) {
    return (
      `Choose a time after ${formatDate(toLocalDate(tool.createdAt))}, ${formatTime(tool.createdAt)}, when ${tool.number} was added. ` +
      `An earlier one would drop the ${formatCount(tool.baseSinceService, 'strike')} it came with.`
    );
  }
  return null;
}

export function validateCompletionTime(
  completedAt: Timestamp,
  order: Order,
  tool: Tool,
  now: Timestamp,
): ValidationIssue[] {
  const message = findCompletionTimeError(completedAt, order, tool, now);
  return message ? [createFieldIssue('completedAt', message)] : [];
}

/** An unchanged `completedAt` keeps the date that it had in its original time zone. */
export function getCompletionFields(
  order: Order,
  completedAt: Timestamp,
): Pick<DoneOrder, 'completedAt' | 'completionDate'> {
  const savedDate =
    completedAt === order.completedAt ? order.completionDate : null;
  return {completedAt, completionDate: savedDate ?? toLocalDate(completedAt)};
}

/**
 * Returns `order` as completed at `completedAt`, with its prices frozen. A
 * reopened order that is completed at its earlier time keeps its draw prices.
 */
export function buildDoneOrder(
  order: Order,
  completedAt: Timestamp,
  partsById: RowsById<Part>,
): DoneOrder {
  const shouldKeepPrices = completedAt === order.completedAt;
  return {
    ...order,
    ...getCompletionFields(order, completedAt),
    state: 'done',
    partsDrawn: true,
    partLines: order.partLines.map(line =>
      shouldKeepPrices && line.unitPriceAtDrawCents !== null
        ? line
        : {
            ...line,
            unitPriceAtDrawCents: getReferencedRow(partsById, line.partId)
              .unitPriceCents,
          },
    ),
  };
}
