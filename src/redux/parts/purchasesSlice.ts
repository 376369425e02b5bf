import {createSlice, original} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import {EMPTY_ARCHIVE} from '../../domain/archive';
import {getMonth} from '../../domain/dates';
import type {Purchase} from '../../domain/records';
import {removeMonthlyRow, upsertMonthlyRow} from '../../domain/tables';

const purchasesSlice = createSlice({
  name: 'purchases',
  initialState: EMPTY_ARCHIVE.purchases,
  reducers: {
    purchaseSaved: (purchases, {payload: purchase}: PayloadAction<Purchase>) =>
      upsertMonthlyRow(original(purchases), getMonth(purchase.date), purchase),
    purchaseDeleted: (
      purchases,
      {payload: purchase}: PayloadAction<Purchase>,
    ) =>
      removeMonthlyRow(
        original(purchases),
        getMonth(purchase.date),
        purchase.id,
      ),
  },
});

export const {purchaseSaved, purchaseDeleted} = purchasesSlice.actions;
export const purchasesReducer = purchasesSlice.reducer;
