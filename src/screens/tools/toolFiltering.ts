import {TOOL_STATUSES} from '../../domain/records';
import {
  compareByNumber,
  compareByUrgency,
} from '../../domain/tools/toolFigures';
import type {ToolFigures} from '../../domain/tools/toolFigures';
import {isActiveTool} from '../../domain/tools/toolRules';
import type {ListDefinition} from '../shared/SearchableListScreen';
import {TOOL_STATUS_BADGES} from './toolLabels';

function compareActiveFirst(left: ToolFigures, right: ToolFigures): number {
  return Number(isActiveTool(right.tool)) - Number(isActiveTool(left.tool));
}

export const TOOL_LIST: ListDefinition<ToolFigures> = {
  recordName: 'tool',
  searchFieldNames: 'number or customer',
  getSearchTexts: ({tool}) => [tool.number, tool.customer],
  getKey: ({tool}) => tool.id,
  filters: TOOL_STATUSES.map(status => ({
    label: TOOL_STATUS_BADGES[status].label,
    matchesItem: ({tool}) => tool.status === status,
  })),
  sorts: [
    {
      label: 'Urgency',
      detail: 'Fewest strikes left first',
      compareItems: (left, right) =>
        compareActiveFirst(left, right) || compareByUrgency(left, right),
    },
    {label: 'Number', detail: 'A to Z', compareItems: compareByNumber},
    {
      label: 'Health',
      detail: 'Lowest score first',
      compareItems: (left, right) =>
        compareActiveFirst(left, right) ||
        left.health.score - right.health.score ||
        compareByNumber(left, right),
    },
  ],
};
