import {markCancelled} from '../../domain/orders/orderStates';
import {hasToolHistory} from '../../domain/tools/toolFigures';
import {
  applyToolChanges,
  createTool,
  isActiveTool,
} from '../../domain/tools/toolRules';
import type {ToolFields} from '../../domain/tools/toolRules';
import {
  assertUnusedId,
  rejectChange,
  requireRecord,
} from '../../domain/validation';
import {commitChange} from '../commit';
import {selectOpenToolOrders} from '../orders/selectors';
import {orderSaved} from '../orders/slice';
import type {Command} from '../types';
import {selectToolFigures} from './figureSelectors';
import {selectTool, selectTools} from './selectors';
import {toolDeleted, toolSaved} from './slice';

interface UpdateToolOptions {
  /** Applies only if the tool is scrapped after the change. */
  shouldCancelOpenOrders?: boolean;
}

export function addTool(id: string, input: ToolFields): Command {
  return commitChange((state, clock) => {
    assertUnusedId(selectTool(state, id));
    return [toolSaved(createTool(id, input, selectTools(state), clock))];
  });
}

export function updateTool(
  id: string,
  changes: Partial<ToolFields>,
  {shouldCancelOpenOrders = false}: UpdateToolOptions = {},
): Command {
  return commitChange(state => {
    const savedTool = requireRecord(selectTool(state, id), 'tool');
    const tool = applyToolChanges(savedTool, changes, selectTools(state));
    const cancelledOrders =
      shouldCancelOpenOrders && !isActiveTool(tool)
        ? selectOpenToolOrders(state, id).map(markCancelled)
        : [];
    return [
      toolSaved(tool),
      ...cancelledOrders.map(order => orderSaved(order)),
    ];
  });
}

export function deleteTool(id: string): Command {
  return commitChange(state => {
    const figures = requireRecord(selectToolFigures(state, id), 'tool');
    if (hasToolHistory(figures)) {
      rejectChange(
        'hasHistory',
        'A tool with journal entries or orders can only be scrapped.',
      );
    }
    return [toolDeleted(figures.tool)];
  });
}
