import type {ToolStatus} from '../../domain/records';
import {
  compareByNumber,
  compareByUrgency,
} from '../../domain/tools/toolFigures';
import type {ToolFigures} from '../../domain/tools/toolFigures';
import {isActiveTool} from '../../domain/tools/toolRules';
import {createSearchMatcher} from '../../utils/text';

export type ToolSort = 'urgency' | 'number' | 'health';
export type ToolFilter = ToolStatus | 'all';

type Comparator = (left: ToolFigures, right: ToolFigures) => number;

const compareActiveFirst: Comparator = (left, right) =>
  Number(isActiveTool(right.tool)) - Number(isActiveTool(left.tool));

const COMPARATORS: Record<ToolSort, Comparator> = {
  urgency: (left, right) =>
    compareActiveFirst(left, right) || compareByUrgency(left, right),
  number: compareByNumber,
  health: (left, right) =>
    compareActiveFirst(left, right) ||
    left.health.score - right.health.score ||
    compareByNumber(left, right),
};

export function searchTools(
  allFigures: readonly ToolFigures[],
  query: string,
): ToolFigures[] {
  const matchesQuery = createSearchMatcher(query);
  return allFigures.filter(({tool}) =>
    matchesQuery(tool.number, tool.customer),
  );
}

export function filterTools(
  allFigures: readonly ToolFigures[],
  filter: ToolFilter,
): ToolFigures[] {
  return allFigures.filter(
    ({tool}) => filter === 'all' || tool.status === filter,
  );
}

export function sortTools(
  allFigures: readonly ToolFigures[],
  sort: ToolSort,
): ToolFigures[] {
  return [...allFigures].sort(COMPARATORS[sort]);
}
