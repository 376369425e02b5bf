import {createSelector, lruMemoize, weakMapMemoize} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import {ZERO_STRIKE_TOTAL} from '../../domain/journal/journalSummary';
import {ZERO_OUTPUT} from '../../domain/journal/output';
import {ZERO_ORDER_TOTAL} from '../../domain/orders/orderSummary';
import type {Tool} from '../../domain/records';
import {calculateCounters} from '../../domain/tools/counters';
import {calculateServiceHistory} from '../../domain/tools/serviceHistory';
import {
  calculateToolFigures,
  compareByUrgency,
} from '../../domain/tools/toolFigures';
import type {ToolFigures} from '../../domain/tools/toolFigures';
import {isActiveTool} from '../../domain/tools/toolRules';
import {selectToday} from '../clock/selectors';
import {
  selectJournalMonths,
  selectRecentOutputByToolId,
  selectStrikeTotalsByToolId,
  selectToolEntries,
} from '../journal/selectors';
import {selectOrderTotalsByToolId, selectToolOrders} from '../orders/selectors';
import type {RootState} from '../types';
import {selectTools} from './selectors';

// One cache per tool: figures keep their reference, and rows skip rendering,
// unless that tool's own totals have changed.
const getFiguresCalculator = weakMapMemoize((_tool: Tool) =>
  lruMemoize(calculateToolFigures, shallowEqual),
);

export const selectAllToolFigures = createSelector(
  [
    selectTools,
    selectJournalMonths,
    selectStrikeTotalsByToolId,
    selectRecentOutputByToolId,
    selectOrderTotalsByToolId,
    selectToday,
  ],
  (tools, journalMonths, strikeTotals, recentOutputs, orderTotals, today) =>
    tools.map((tool): ToolFigures => {
      const strikeTotal = strikeTotals.get(tool.id) ?? ZERO_STRIKE_TOTAL;
      const recentOutput = recentOutputs.get(tool.id) ?? ZERO_OUTPUT;
      const orderTotal = orderTotals.get(tool.id) ?? ZERO_ORDER_TOTAL;
      const counters = calculateCounters(
        tool,
        strikeTotal,
        journalMonths,
        orderTotal.lastService,
      );
      return getFiguresCalculator(tool)(
        tool,
        counters,
        recentOutput,
        orderTotal,
        today,
      );
    }),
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
