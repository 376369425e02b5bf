import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';
import {getTrailingRange, isInRange} from '../../domain/dates';
import {
  addJournalMonth,
  getMonthEntries,
  listEntriesInRange,
  summarizeJournalMonth,
} from '../../domain/journal/journalSummary';
import type {StrikeTotalsByToolId} from '../../domain/journal/journalSummary';
import {sumOutputBy} from '../../domain/journal/output';
import {WEEK_DAY_COUNT} from '../../domain/journal/scrap';
import type {JournalEntry} from '../../domain/records';
import {findMonthlyRow, mapMonths} from '../../domain/tables';
import type {MonthlyTable} from '../../domain/tables';
import {RECENT_DAY_COUNT} from '../../domain/tools/toolFigures';
import {selectToday} from '../clock/selectors';
import type {RootState} from '../types';

const NO_TOTALS: StrikeTotalsByToolId = new Map();

const summarizeMonthOnce = weakMapMemoize(summarizeJournalMonth);
const addMonthOnce = weakMapMemoize(addJournalMonth);

export const selectJournal = (state: RootState): MonthlyTable<JournalEntry> =>
  state.archive.journal;

/** Newest first. Only a month whose array has changed is summarised again. */
export const selectJournalMonths = createSelector([selectJournal], journal =>
  mapMonths(journal, summarizeMonthOnce),
);

/** Adds the oldest month first, so the running total up to a changed month is reused. */
export const selectStrikeTotalsByToolId = createSelector(
  [selectJournalMonths],
  months =>
    months.reduceRight(
      (totals, month) => addMonthOnce(totals, month),
      NO_TOTALS,
    ),
);

/** The entries of the last 30 days. */
const selectRecentEntries = createSelector(
  [selectJournalMonths, selectToday],
  (months, today) =>
    listEntriesInRange(months, getTrailingRange(today, RECENT_DAY_COUNT)),
);

export const selectRecentOutputByToolId = createSelector(
  [selectRecentEntries],
  entries => sumOutputBy(entries, 'toolId'),
);

/** The entries of the last 7 days. */
export const selectWeekEntries = createSelector(
  [selectRecentEntries, selectToday],
  (entries, today) => {
    const range = getTrailingRange(today, WEEK_DAY_COUNT);
    return entries.filter(entry => isInRange(entry.date, range));
  },
);

export const selectWeekOutputByToolId = createSelector(
  [selectWeekEntries],
  entries => sumOutputBy(entries, 'toolId'),
);

export const selectJournalEntry = createSelector(
  [selectJournal, (_state: RootState, entryId: string) => entryId],
  (journal, entryId) => findMonthlyRow(journal, entryId),
);

/** All entries of one tool, in no particular order. */
export const selectToolEntries = createSelector(
  [selectJournalMonths, (_state: RootState, toolId: string) => toolId],
  (months, toolId) => months.flatMap(month => getMonthEntries(month, toolId)),
);
