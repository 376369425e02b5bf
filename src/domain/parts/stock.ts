import {formatInteger} from '../../utils/numberFormat';
import {compareNaturally} from '../../utils/text';
import type {Order, Part} from '../records';
import {getReferencedRow} from '../tables';
import type {RowsById} from '../tables';
import type {ValidationIssue} from '../validation';

export type StockStatus = 'sufficient' | 'low' | 'empty';

/** `qty` is negative when pieces leave the stock. */
export interface StockChange {
  part: Part;
  qty: number;
}

export function getStockStatus(part: Part): StockStatus {
  if (part.stock <= 0) {
    return 'empty';
  }
  return part.stock <= part.reorderPoint ? 'low' : 'sufficient';
}

export function compareByName(left: Part, right: Part): number {
  return compareNaturally(left.name, right.name);
}

/** Fewest pieces first; ties by name. */
export function compareByStock(left: Part, right: Part): number {
  return left.stock - right.stock || compareByName(left, right);
}

export function applyStockChange({part, qty}: StockChange): Part {
  return {...part, stock: part.stock + qty};
}

/** Returns what completing `order` takes from stock. */
export function listDraws(
  order: Order,
  partsById: RowsById<Part>,
): StockChange[] {
  return order.partLines.map(line => ({
    part: getReferencedRow(partsById, line.partId),
    qty: -line.qty,
  }));
}

/** Returns what reopening or deleting `order` puts back. */
export function listReturns(
  order: Order,
  partsById: RowsById<Part>,
): StockChange[] {
  return order.partsDrawn
    ? listDraws(order, partsById).map(({part, qty}) => ({part, qty: -qty}))
    : [];
}

/** Tests whether `change` takes more pieces than are on hand. */
export function isShortage({part, qty}: StockChange): boolean {
  return qty < 0 && part.stock + qty < 0;
}

function describeShortage({part, qty}: StockChange): string {
  const onHand = part.stock > 0 ? `only ${formatInteger(part.stock)}` : 'none';
  return `This takes ${formatInteger(-qty)} of ${part.name} and ${onHand} ${part.stock === 1 ? 'is' : 'are'} on hand.`;
}

/** Returns one issue per part that is short. The user can override them with `allowNegativeStock`. */
export function validateStockChanges(
  changes: readonly StockChange[],
): ValidationIssue[] {
  return changes.filter(isShortage).map(change => ({
    cause: 'insufficientStock',
    field: null,
    message: describeShortage(change),
  }));
}
