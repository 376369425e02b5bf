import {createSelector} from '@reduxjs/toolkit';
import {listDistinctTexts} from '../../utils/text';
import {selectParts} from './selectors';

/** The locations that parts use, that of the newest part first. */
export const selectPartLocations = createSelector([selectParts], parts =>
  listDistinctTexts(parts.map(part => part.location).reverse()),
);
