import {createSelector} from '@reduxjs/toolkit';
import sortBy from 'lodash/sortBy';
import type {Part, Purchase} from '../../domain/records';
import {getReferencedRow} from '../../domain/tables';
import type {RootState} from '../types';
import {selectMonthPurchases, selectPartsById} from './selectors';

/** Takes the month as its argument. Within a date, the last saved comes first. */
export const selectPurchasesNewestFirst = createSelector(
  [selectMonthPurchases],
  purchases => sortBy(purchases, purchase => purchase.date).reverse(),
);

export const selectPurchasedPart = (
  state: RootState,
  purchase: Purchase,
): Part => getReferencedRow(selectPartsById(state), purchase.partId);
