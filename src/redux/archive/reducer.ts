import {combineReducers} from '@reduxjs/toolkit';
import type {Action, Reducer} from '@reduxjs/toolkit';
import type {Archive} from '../../domain/archive';
import {budgetsReducer} from '../costs/slice';
import {journalReducer} from '../journal/slice';
import {ordersReducer} from '../orders/slice';
import {purchasesReducer} from '../parts/purchasesSlice';
import {partsReducer} from '../parts/slice';
import {settingsReducer} from '../settings/slice';
import {acknowledgementsReducer} from '../signals/slice';
import {toolsReducer} from '../tools/slice';
import type {RootState} from '../types';

const archiveReducer: Reducer<Archive> = combineReducers({
  tools: toolsReducer,
  journal: journalReducer,
  orders: ordersReducer,
  parts: partsReducer,
  purchases: purchasesReducer,
  budgets: budgetsReducer,
  acknowledgements: acknowledgementsReducer,
  settings: settingsReducer,
});

/** Computes the state that `actions` lead to, without storing or dispatching it. */
export function applyRecordActions(
  state: RootState,
  actions: readonly Action[],
): RootState {
  return {...state, archive: actions.reduce(archiveReducer, state.archive)};
}
