import {getPartStatus} from '../../domain/parts/partStatus';
import type {PartStatus} from '../../domain/parts/partStatus';
import {compareByStock} from '../../domain/parts/stock';
import type {Part} from '../../domain/records';
import {compareNaturally, createSearchMatcher} from '../../utils/text';

export type PartSort = 'urgency' | 'name' | 'stock' | 'location';
export type PartFilter = Exclude<PartStatus, 'sufficient'> | 'all';

const STATUS_RANKS: Record<PartStatus, number> = {
  empty: 0,
  low: 1,
  sufficient: 2,
  discontinued: 3,
};

function compareByName(left: Part, right: Part): number {
  return compareNaturally(left.name, right.name);
}

const COMPARATORS: Record<PartSort, (left: Part, right: Part) => number> = {
  urgency: (left, right) =>
    STATUS_RANKS[getPartStatus(left)] - STATUS_RANKS[getPartStatus(right)],
  name: compareByName,
  stock: compareByStock,
  location: (left, right) =>
    Number(left.location === '') - Number(right.location === '') ||
    compareNaturally(left.location, right.location),
};

export function searchParts(parts: readonly Part[], query: string): Part[] {
  const matchesQuery = createSearchMatcher(query);
  return parts.filter(part => matchesQuery(part.name, part.articleNo));
}

export function filterParts(
  parts: readonly Part[],
  filter: PartFilter,
): Part[] {
  return parts.filter(
    part => filter === 'all' || getPartStatus(part) === filter,
  );
}

/** In every `sort`, discontinued parts come last and ties go by name. */
export function sortParts(parts: readonly Part[], sort: PartSort): Part[] {
  return [...parts].sort(
    (left, right) =>
      Number(left.isDiscontinued) - Number(right.isDiscontinued) ||
      COMPARATORS[sort](left, right) ||
      compareByName(left, right),
  );
}
