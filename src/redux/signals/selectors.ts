import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';
import partition from 'lodash/partition';
import type {Timestamp} from '../../domain/dates';
import {isAcknowledgementValid} from '../../domain/signals/acknowledgements';
import {
  filterLongDowntimeOrders,
  listBudgetSignals,
  listHighScrapWarnings,
  listIntervalSignals,
  listLongDowntimeWarnings,
  listStockSignals,
} from '../../domain/signals/signals';
import type {PersistentSignal, Warning} from '../../domain/signals/signals';
import type {Acknowledgement} from '../../domain/records';
import {selectToday} from '../clock/selectors';
import {selectCurrentMonthCosts} from '../costs/selectors';
import {selectToolJournals} from '../journal/selectors';
import {selectOrderMonths} from '../orders/selectors';
import {selectParts} from '../parts/selectors';
import {selectSettings} from '../settings/selectors';
import {selectActiveToolFigures} from '../tools/figureSelectors';
import {selectToolsById} from '../tools/selectors';
import type {RootState} from '../types';

/** Each list runs by type, and within a type worst first. */
export interface Signals {
  persistentSignals: PersistentSignal[];
  unacknowledgedWarnings: Warning[];
  acknowledgedWarnings: Warning[];
  acknowledgedAtByKey: ReadonlyMap<string, Timestamp>;
}

const filterLongDowntimeOnce = weakMapMemoize(filterLongDowntimeOrders);

const selectAcknowledgements = (state: RootState): Acknowledgement[] =>
  state.archive.acknowledgements;

const selectStockSignals = createSelector([selectParts], parts => ({
  empty: listStockSignals('emptyStock', parts),
  low: listStockSignals('lowStock', parts),
}));

const selectHighScrapWarnings = createSelector(
  [selectActiveToolFigures, selectSettings],
  (toolFigures, {highScrapPct}) =>
    listHighScrapWarnings(toolFigures, highScrapPct),
);

const selectLongDowntimeWarnings = createSelector(
  [selectOrderMonths, selectToolsById, selectSettings],
  (months, toolsById, {longDowntimeH}) =>
    listLongDowntimeWarnings(
      months.flatMap(({orders}) =>
        filterLongDowntimeOnce(orders, longDowntimeH),
      ),
      toolsById,
    ),
);

const selectPersistentSignals = createSelector(
  [selectActiveToolFigures, selectStockSignals, selectCurrentMonthCosts],
  (toolFigures, stockSignals, costs): PersistentSignal[] => [
    ...listIntervalSignals('overdue', toolFigures),
    ...stockSignals.empty,
    ...listBudgetSignals('budgetBurst', costs),
  ],
);

const selectActiveWarnings = createSelector(
  [
    selectActiveToolFigures,
    selectHighScrapWarnings,
    selectStockSignals,
    selectCurrentMonthCosts,
    selectLongDowntimeWarnings,
  ],
  (
    toolFigures,
    highScrapWarnings,
    stockSignals,
    costs,
    longDowntimeWarnings,
  ): Warning[] => [
    ...listIntervalSignals('approaching', toolFigures),
    ...highScrapWarnings,
    ...stockSignals.low,
    ...listBudgetSignals('pace', costs),
    ...longDowntimeWarnings,
  ],
);

export const selectActiveWarningKeys = createSelector(
  [selectActiveWarnings],
  (warnings): ReadonlySet<string> => new Set(warnings.map(({key}) => key)),
);

export const selectInvalidAcknowledgementKeys = createSelector(
  [
    selectAcknowledgements,
    selectActiveWarningKeys,
    selectToolJournals,
    selectSettings,
    selectToday,
  ],
  (
    acknowledgements,
    activeWarningKeys,
    toolJournals,
    {highScrapPct},
    today,
  ) => {
    const context = {activeWarningKeys, toolJournals, highScrapPct, today};
    return acknowledgements
      .filter(
        acknowledgement => !isAcknowledgementValid(acknowledgement, context),
      )
      .map(({key}) => key);
  },
);

const selectAcknowledgedAtByKey = createSelector(
  [selectAcknowledgements, selectInvalidAcknowledgementKeys],
  (acknowledgements, invalidKeys) => {
    const acknowledgedAtByKey = new Map(
      acknowledgements.map(({key, acknowledgedAt}) => [key, acknowledgedAt]),
    );
    invalidKeys.forEach(key => acknowledgedAtByKey.delete(key));
    return acknowledgedAtByKey;
  },
);

export const selectSignals = createSelector(
  [selectPersistentSignals, selectActiveWarnings, selectAcknowledgedAtByKey],
  (persistentSignals, warnings, acknowledgedAtByKey): Signals => {
    const [acknowledgedWarnings, unacknowledgedWarnings] = partition(
      warnings,
      ({key}) => acknowledgedAtByKey.has(key),
    );
    return {
      persistentSignals,
      unacknowledgedWarnings,
      acknowledgedWarnings,
      acknowledgedAtByKey,
    };
  },
);

/** The number on the bell. */
export function selectOpenSignalCount(state: RootState): number {
  const {persistentSignals, unacknowledgedWarnings} = selectSignals(state);
  return persistentSignals.length + unacknowledgedWarnings.length;
}
