import type {Part} from '../records';
import {applyStockChange, isShortage} from './stock';

/** Returns the quantity to restock so that drawing `demandQty` causes no shortage. */
export function calculateShortfallQty(part: Part, demandQty: number): number {
  const draw = {part, qty: -demandQty};
  return isShortage(draw) ? -applyStockChange(draw).stock : 0;
}
