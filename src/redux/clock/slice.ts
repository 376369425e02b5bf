import {createSlice} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import {toLocalDate} from '../../domain/dates';
import type {LocalDate} from '../../domain/dates';

const clockSlice = createSlice({
  name: 'clock',
  initialState: () => ({today: toLocalDate(new Date())}),
  reducers: {
    dateChanged(clock, {payload: today}: PayloadAction<LocalDate>) {
      clock.today = today;
    },
  },
});

export const {dateChanged} = clockSlice.actions;
export const clockReducer = clockSlice.reducer;
