import {getPartStatus} from '../../domain/parts/partStatus';
import type {PartStatus} from '../../domain/parts/partStatus';
import {compareByName, compareByStock} from '../../domain/parts/stock';
import type {Part} from '../../domain/records';
import {compareNaturally} from '../../utils/text';
import type {ListDefinition} from '../shared/SearchableListScreen';
import {PART_STATUS_BADGES} from './partLabels';

type Comparator = (left: Part, right: Part) => number;

const STATUS_RANKS: Record<PartStatus, number> = {
  empty: 0,
  low: 1,
  sufficient: 2,
  discontinued: 3,
};

function compareByStatus(left: Part, right: Part): number {
  return STATUS_RANKS[getPartStatus(left)] - STATUS_RANKS[getPartStatus(right)];
}

function compareByLocation(left: Part, right: Part): number {
  return (
    Number(left.location === '') - Number(right.location === '') ||
    compareNaturally(left.location, right.location)
  );
}

/** In every sort, discontinued parts come last and ties go by name. */
function createComparator(compareParts: Comparator): Comparator {
  return (left, right) =>
    Number(left.isDiscontinued) - Number(right.isDiscontinued) ||
    compareParts(left, right) ||
    compareByName(left, right);
}

export const PART_LIST: ListDefinition<Part> = {
  recordName: 'part',
  searchFieldNames: 'name or number',
  getSearchTexts: part => [part.name, part.articleNo],
  getKey: part => part.id,
  filters: (['empty', 'low', 'discontinued'] as const).map(status => ({
    label: PART_STATUS_BADGES[status].label,
    matchesItem: part => getPartStatus(part) === status,
  })),
  sorts: [
    {
      label: 'Urgency',
      detail: 'Out of stock first, then low',
      compareItems: createComparator(compareByStatus),
    },
    {
      label: 'Name',
      detail: 'A to Z',
      compareItems: createComparator(compareByName),
    },
    {
      label: 'Stock',
      detail: 'Fewest pieces first',
      compareItems: createComparator(compareByStock),
    },
    {
      label: 'Location',
      detail: 'Shelf by shelf',
      compareItems: createComparator(compareByLocation),
    },
  ],
};
