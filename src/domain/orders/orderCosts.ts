import groupBy from 'lodash/groupBy';
import sumBy from 'lodash/sumBy';
import {compareByName} from '../parts/stock';
import type {DoneOrder, Order, Part, PartLine} from '../records';
import {getReferencedRow} from '../tables';
import type {RowsById} from '../tables';
import {isDoneOrder} from './orderStates';

export interface Spend {
  labourCostCents: number;
  materialCostCents: number;
  /** Labour plus material. Purchases are never part of it. */
  spendCents: number;
}

interface PartUsage {
  part: Part;
  qty: number;
  costCents: number;
}

type PricedLine = Omit<PartLine, 'id'>;

function calculateDrawCostCents(line: PricedLine): number {
  return line.qty * (line.unitPriceAtDrawCents ?? 0);
}

export function calculateSpend(orders: readonly DoneOrder[]): Spend {
  const labourCostCents = sumBy(orders, order => order.labourCostCents);
  const materialCostCents = sumBy(orders, order =>
    sumBy(order.partLines, calculateDrawCostCents),
  );
  return {
    labourCostCents,
    materialCostCents,
    spendCents: labourCostCents + materialCostCents,
  };
}

/** Uses the draw price if `line` has one, and otherwise the part's current price. */
export function estimateLineCostCents(line: PricedLine, part: Part): number {
  return line.qty * (line.unitPriceAtDrawCents ?? part.unitPriceCents);
}

/** Returns labour plus material for an order in any state; for a done order it equals the spend. */
export function estimateOrderCostCents(
  order: {labourCostCents: number; partLines: readonly PricedLine[]},
  partsById: RowsById<Part>,
): number {
  return (
    order.labourCostCents +
    sumBy(order.partLines, line =>
      estimateLineCostCents(line, getReferencedRow(partsById, line.partId)),
    )
  );
}

/** Sums the parts that the done ones among `orders` drew, highest cost first. */
export function listPartUsage(
  orders: readonly Order[],
  partsById: RowsById<Part>,
): PartUsage[] {
  const drawnLines = orders
    .filter(isDoneOrder)
    .flatMap(order => order.partLines);
  return Object.entries(groupBy(drawnLines, line => line.partId))
    .map(([partId, lines]) => ({
      part: getReferencedRow(partsById, partId),
      qty: sumBy(lines, line => line.qty),
      costCents: sumBy(lines, calculateDrawCostCents),
    }))
    .sort(
      (left, right) =>
        right.costCents - left.costCents ||
        compareByName(left.part, right.part),
    );
}
