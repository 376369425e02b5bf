import {createSlice, original} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import {EMPTY_ARCHIVE} from '../../domain/archive';
import type {Tool} from '../../domain/records';
import {removeRow, upsertRow} from '../../domain/tables';

// The record reducers read `original`, because searching a draft creates a proxy per row.
const toolsSlice = createSlice({
  name: 'tools',
  initialState: EMPTY_ARCHIVE.tools,
  reducers: {
    toolSaved: (tools, {payload: tool}: PayloadAction<Tool>) =>
      upsertRow(original(tools), tool),
    toolDeleted: (tools, {payload: tool}: PayloadAction<Tool>) =>
      removeRow(original(tools), tool.id),
  },
});

export const {toolSaved, toolDeleted} = toolsSlice.actions;
export const toolsReducer = toolsSlice.reducer;
