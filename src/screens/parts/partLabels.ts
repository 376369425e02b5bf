import type {BadgeProps, ForegroundColor} from '../../components/ui';
import type {PartStatus} from '../../domain/parts/partStatus';
import type {Part} from '../../domain/records';
import {joinDetails} from '../../utils/text';

export const PART_STATUS_BADGES: Record<
  Exclude<PartStatus, 'sufficient'>,
  BadgeProps
> = {
  empty: {label: 'Out of stock', tone: 'danger'},
  low: {label: 'Low stock', tone: 'warning'},
  discontinued: {label: 'Discontinued', tone: 'neutral'},
};

export const STOCK_COLORS: Record<PartStatus, ForegroundColor> = {
  empty: 'danger',
  low: 'warning',
  sufficient: 'primary',
  discontinued: 'secondary',
};

/** "DS-2564 · Shelf C-2". */
export function describePart(part: Part): string {
  return joinDetails(part.articleNo, part.location);
}
