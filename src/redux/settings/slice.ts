import {createSlice} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import {EMPTY_ARCHIVE} from '../../domain/archive';
import type {Settings} from '../../domain/records';

const settingsSlice = createSlice({
  name: 'settings',
  initialState: EMPTY_ARCHIVE.settings,
  reducers: {
    settingsSaved: (_settings, {payload}: PayloadAction<Settings>) => payload,
  },
});

export const {settingsSaved} = settingsSlice.actions;
export const settingsReducer = settingsSlice.reducer;
