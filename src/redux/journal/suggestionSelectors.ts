import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';
import type {JournalEntry} from '../../domain/records';
import {compareStrings, listDistinctTexts} from '../../utils/text';
import type {RootState} from '../types';
import {selectJournalMonths} from './selectors';

/** Suggestions come from the newest months that have entries. */
const SUGGESTION_MONTH_COUNT = 3;

function sortLastLoggedFirst(entries: readonly JournalEntry[]): JournalEntry[] {
  return [...entries].sort((left, right) =>
    compareStrings(right.createdAt, left.createdAt),
  );
}

/** Returns a month's last logged entry of each tool and of each operator. */
const listLastLoggedOnce = weakMapMemoize(
  (entries: readonly JournalEntry[]) => {
    const sortedEntries = sortLastLoggedFirst(entries);
    return [
      ...uniqBy(sortedEntries, entry => entry.toolId),
      ...uniqBy(sortedEntries, entry => entry.operator),
    ];
  },
);

const selectLastLoggedEntries = createSelector([selectJournalMonths], months =>
  sortLastLoggedFirst(
    months
      .slice(0, SUGGESTION_MONTH_COUNT)
      .flatMap(({entries}) => listLastLoggedOnce(entries)),
  ),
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
