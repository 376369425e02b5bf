import {createSelector} from '@reduxjs/toolkit';
import {calculateOverview} from '../../domain/overview';
import {selectToday} from '../clock/selectors';
import {selectJournalMonths} from '../journal/selectors';
import {selectOpenOrders} from '../orders/selectors';
import {selectActiveToolFigures} from '../tools/figureSelectors';

export const selectOverview = createSelector(
  [selectActiveToolFigures, selectJournalMonths, selectOpenOrders, selectToday],
  calculateOverview,
);
