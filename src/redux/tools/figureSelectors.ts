import {createSelector} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import {areToolJournalsEqual} from '../../domain/journal/toolJournal';
import {ZERO_ORDER_TOTAL} from '../../domain/orders/orderSummary';
import type {Tool} from '../../domain/records';
import {calculateServiceHistory} from '../../domain/tools/serviceHistory';
import {
  calculateToolFigures,
  compareByUrgency,
} from '../../domain/tools/toolFigures';
import type {
  ToolFigureInputs,
  ToolFigures,
} from '../../domain/tools/toolFigures';
import {isActiveTool} from '../../domain/tools/toolRules';
import {selectToday} from '../clock/selectors';
import {selectToolEntries, selectToolJournals} from '../journal/selectors';
import {selectOrderTotalsByToolId, selectToolOrders} from '../orders/selectors';
import type {RootState} from '../types';
import {selectTools} from './selectors';

function areInputsEqual(
  left: ToolFigureInputs,
  right: ToolFigureInputs,
): boolean {
  return (
    left.today === right.today &&
    shallowEqual(left.orderTotal, right.orderTotal) &&
    areToolJournalsEqual(left.journal, right.journal)
  );
}

const figuresCache = new WeakMap<
  Tool,
  {inputs: ToolFigureInputs; figures: ToolFigures}
>();

/** A save recalculates, and re-renders, only the tools whose own records it changed. */
function getToolFigures(inputs: ToolFigureInputs): ToolFigures {
  const cached = figuresCache.get(inputs.tool);
  const figures =
    cached && areInputsEqual(cached.inputs, inputs)
      ? cached.figures
      : calculateToolFigures(inputs);
  // Equal inputs are stored too, so that the next comparison ends at a shared reference.
  figuresCache.set(inputs.tool, {inputs, figures});
  return figures;
}

export const selectAllToolFigures = createSelector(
  [selectTools, selectToolJournals, selectOrderTotalsByToolId, selectToday],
  (tools, journals, orderTotals, today): ToolFigures[] =>
    tools.map(tool =>
      getToolFigures({
        tool,
        journal: journals.get(tool.id),
        orderTotal: orderTotals.get(tool.id) ?? ZERO_ORDER_TOTAL,
        today,
      }),
    ),
);

/** Sorted by urgency. */
export const selectActiveToolFigures = createSelector(
  [selectAllToolFigures],
  allFigures =>
    allFigures.filter(({tool}) => isActiveTool(tool)).sort(compareByUrgency),
);

export const selectToolFigures = (
  state: RootState,
  toolId: string,
): ToolFigures | undefined =>
  selectAllToolFigures(state).find(({tool}) => tool.id === toolId);

export const selectServiceHistory = createSelector(
  [
    (_state: RootState, tool: Tool) => tool,
    (state: RootState, tool: Tool) => selectToolEntries(state, tool.id),
    (state: RootState, tool: Tool) => selectToolOrders(state, tool.id),
    selectToday,
  ],
  calculateServiceHistory,
);
