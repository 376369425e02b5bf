import {createSlice, original} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import {EMPTY_ARCHIVE} from '../../domain/archive';
import type {Part} from '../../domain/records';
import {removeRow, upsertRow} from '../../domain/tables';

const partsSlice = createSlice({
  name: 'parts',
  initialState: EMPTY_ARCHIVE.parts,
  reducers: {
    partSaved: (parts, {payload: part}: PayloadAction<Part>) =>
      upsertRow(original(parts), part),
    partDeleted: (parts, {payload: part}: PayloadAction<Part>) =>
      removeRow(original(parts), part.id),
  },
});

export const {partSaved, partDeleted} = partsSlice.actions;
export const partsReducer = partsSlice.reducer;
