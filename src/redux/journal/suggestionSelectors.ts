import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';
import groupBy from 'lodash/groupBy';
import maxBy from 'lodash/maxBy';
import uniq from 'lodash/uniq';
import type {JournalEntry} from '../../domain/records';
import {compareStrings, listDistinctTexts} from '../../utils/text';
import type {RootState} from '../types';
import {selectJournalMonths} from './selectors';

/** Suggestions come from the newest months that have entries. */
const SUGGESTION_MONTH_COUNT = 3;

/** Returns the last logged entry for each value of `field`. */
function listLastLoggedBy(
  entries: readonly JournalEntry[],
  field: 'toolId' | 'operator',
): JournalEntry[] {
  return Object.values(groupBy(entries, field)).flatMap(
    group => maxBy(group, entry => entry.createdAt) ?? [],
  );
}

const listLastLoggedOnce = weakMapMemoize(
  (entries: readonly JournalEntry[]) => [
    ...listLastLoggedBy(entries, 'toolId'),
    ...listLastLoggedBy(entries, 'operator'),
  ],
);

const selectLastLoggedEntries = createSelector([selectJournalMonths], months =>
  months
    .slice(0, SUGGESTION_MONTH_COUNT)
    .flatMap(({entries}) => listLastLoggedOnce(entries))
    .sort((left, right) => compareStrings(right.createdAt, left.createdAt)),
);

export const selectLastLoggedEntry = (
  state: RootState,
): JournalEntry | undefined => selectLastLoggedEntries(state)[0];

export const selectRecentToolIds = createSelector(
  [selectLastLoggedEntries],
  entries => uniq(entries.map(entry => entry.toolId)),
);

export const selectOperatorSuggestions = createSelector(
  [selectLastLoggedEntries],
  entries => listDistinctTexts(entries.map(entry => entry.operator)),
);
