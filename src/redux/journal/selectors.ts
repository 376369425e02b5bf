import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';
import type {Month} from '../../domain/dates';
import {
  getMonthEntries,
  summarizeJournalMonth,
} from '../../domain/journal/journalSummary';
import {addJournalMonth} from '../../domain/journal/toolJournal';
import type {ToolJournalsByToolId} from '../../domain/journal/toolJournal';
import type {JournalEntry} from '../../domain/records';
import {findMonthlyRow, mapMonths} from '../../domain/tables';
import type {MonthlyTable} from '../../domain/tables';
import type {RootState} from '../types';

const NO_JOURNALS: ToolJournalsByToolId = new Map();

const summarizeMonthOnce = weakMapMemoize(summarizeJournalMonth);
const addMonthOnce = weakMapMemoize(addJournalMonth);

const selectJournal = (state: RootState): MonthlyTable<JournalEntry> =>
  state.archive.journal;

/** Newest first. Only a month whose array has changed is summarised again. */
export const selectJournalMonths = createSelector([selectJournal], journal =>
  mapMonths(journal, summarizeMonthOnce),
);

/** Adds the oldest month first, so the result up to a changed month is reused. */
export const selectToolJournals = createSelector(
  [selectJournalMonths],
  months =>
    months.reduceRight(
      (journals, month) => addMonthOnce(journals, month),
      NO_JOURNALS,
    ),
);

export const selectEntryInMonth = (
  state: RootState,
  entryId: string,
  month: Month,
): JournalEntry | undefined =>
  selectJournal(state)[month]?.find(({id}) => id === entryId);

const selectEntryInAnyMonth = createSelector(
  [selectJournal, (_state: RootState, entryId: string) => entryId],
  (journal, entryId) => findMonthlyRow(journal, entryId),
);

/** Searches the whole journal only if the entry is not in `expectedMonth`. */
export function selectJournalEntry(
  state: RootState,
  entryId: string,
  expectedMonth?: Month,
): JournalEntry | undefined {
  const entry = expectedMonth
    ? selectEntryInMonth(state, entryId, expectedMonth)
    : undefined;
  return entry ?? selectEntryInAnyMonth(state, entryId);
}

/** All entries of one tool, in no particular order. */
export const selectToolEntries = createSelector(
  [selectJournalMonths, (_state: RootState, toolId: string) => toolId],
  (months, toolId) => months.flatMap(month => getMonthEntries(month, toolId)),
);
