import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';
import type {LocalDate} from '../../domain/dates';
import {buildJournalItems} from '../../domain/journal/journalList';
import type {JournalFilter} from '../../domain/journal/journalList';
import {
  compareEntriesNewestFirst,
  getMonthEntries,
  listEntriesInRange,
} from '../../domain/journal/journalSummary';
import {flatMapUntil} from '../../utils/flatMapUntil';
import type {RootState} from '../types';
import {selectJournalMonths} from './selectors';

const buildItemsOnce = weakMapMemoize(buildJournalItems);

/** Builds whole months, newest first, until there are at least `minItemCount` items. */
export const selectJournalItems = createSelector(
  [
    selectJournalMonths,
    (_state: RootState, filter: JournalFilter) => filter,
    (_state: RootState, _filter: JournalFilter, minItemCount: number) =>
      minItemCount,
  ],
  (months, filter, minItemCount) =>
    flatMapUntil(
      months.filter(
        ({month}) => filter.month === null || month === filter.month,
      ),
      minItemCount,
      month =>
        buildItemsOnce(
          getMonthEntries(month, filter.toolId ?? undefined),
          filter.shift,
        ),
    ),
);

export const selectLatestToolEntries = createSelector(
  [
    selectJournalMonths,
    (_state: RootState, toolId: string) => toolId,
    (_state: RootState, _toolId: string, entryCount: number) => entryCount,
  ],
  (months, toolId, entryCount) =>
    flatMapUntil(months, entryCount, month => getMonthEntries(month, toolId))
      .sort(compareEntriesNewestFirst)
      .slice(0, entryCount),
);

export const selectDateEntries = createSelector(
  [selectJournalMonths, (_state: RootState, date: LocalDate) => date],
  (months, date) =>
    listEntriesInRange(months, {startDate: date, endDate: date}),
);
