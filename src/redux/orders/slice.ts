import {createSlice, original} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import {EMPTY_ARCHIVE} from '../../domain/archive';
import {getMonth} from '../../domain/dates';
import type {Order} from '../../domain/records';
import {removeMonthlyRow, upsertMonthlyRow} from '../../domain/tables';

const ordersSlice = createSlice({
  name: 'orders',
  initialState: EMPTY_ARCHIVE.orders,
  reducers: {
    orderSaved: (orders, {payload: order}: PayloadAction<Order>) =>
      upsertMonthlyRow(original(orders), getMonth(order.createdAt), order),
    orderDeleted: (orders, {payload: order}: PayloadAction<Order>) =>
      removeMonthlyRow(original(orders), getMonth(order.createdAt), order.id),
  },
});

export const {orderSaved, orderDeleted} = ordersSlice.actions;
export const ordersReducer = ordersSlice.reducer;
