import {createSlice, original} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import unionBy from 'lodash/unionBy';
import {EMPTY_ARCHIVE} from '../../domain/archive';
import type {Acknowledgement} from '../../domain/records';

const acknowledgementsSlice = createSlice({
  name: 'acknowledgements',
  initialState: EMPTY_ARCHIVE.acknowledgements,
  reducers: {
    /** A key that is already acknowledged keeps its time. */
    acknowledgementsAdded: (
      acknowledgements,
      {payload}: PayloadAction<Acknowledgement[]>,
    ) => unionBy(original(acknowledgements), payload, ({key}) => key),
    acknowledgementsRemoved(
      acknowledgements,
      {payload}: PayloadAction<string[]>,
    ) {
      const removedKeys = new Set(payload);
      return original(acknowledgements).filter(
        ({key}) => !removedKeys.has(key),
      );
    },
  },
});

export const {acknowledgementsAdded, acknowledgementsRemoved} =
  acknowledgementsSlice.actions;
export const acknowledgementsReducer = acknowledgementsSlice.reducer;
