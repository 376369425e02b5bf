import {createSlice, original} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import {EMPTY_ARCHIVE} from '../../domain/archive';
import {getMonth} from '../../domain/dates';
import type {JournalEntry} from '../../domain/records';
import {removeMonthlyRow, upsertMonthlyRow} from '../../domain/tables';

const journalSlice = createSlice({
  name: 'journal',
  initialState: EMPTY_ARCHIVE.journal,
  reducers: {
    entrySaved: (journal, {payload: entry}: PayloadAction<JournalEntry>) =>
      upsertMonthlyRow(original(journal), getMonth(entry.date), entry),
    entryDeleted: (journal, {payload: entry}: PayloadAction<JournalEntry>) =>
      removeMonthlyRow(original(journal), getMonth(entry.date), entry.id),
  },
});

export const {entrySaved, entryDeleted} = journalSlice.actions;
export const journalReducer = journalSlice.reducer;
