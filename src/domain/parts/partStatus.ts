import type {Part} from '../records';
import {getStockStatus} from './stock';
import type {StockStatus} from './stock';

export type PartStatus = StockStatus | 'discontinued';

/** A discontinued part is never low or empty, whatever its stock. */
export function getPartStatus(part: Part): PartStatus {
  return part.isDiscontinued ? 'discontinued' : getStockStatus(part);
}
