import {getMonth} from '../../domain/dates';
import type {Month} from '../../domain/dates';
import {
  applyEntryChanges,
  createJournalEntry,
  entryFieldsSchema,
} from '../../domain/journal/entryRules';
import type {EntryFields} from '../../domain/journal/entryRules';
import type {JournalEntry} from '../../domain/records';
import {
  assertUnusedId,
  parseFields,
  requireRecord,
} from '../../domain/validation';
import {commitChange} from '../commit';
import {selectTool, selectToolsById} from '../tools/selectors';
import type {Command, RootState} from '../types';
import {selectEntryInMonth, selectJournalEntry} from './selectors';
import {entryDeleted, entrySaved} from './slice';

interface LookupOptions {
  /** The month of the entry's saved date, which spares a search of the journal. */
  expectedMonth?: Month;
}

/** A repeated command has the same date, so only that month is searched. */
function assertNotInJournal(state: RootState, entry: JournalEntry): void {
  assertUnusedId(selectEntryInMonth(state, entry.id, getMonth(entry.date)));
}

function requireEntry(
  state: RootState,
  id: string,
  {expectedMonth}: LookupOptions,
): JournalEntry {
  return requireRecord(selectJournalEntry(state, id, expectedMonth), 'entry');
}

export function addJournalEntry(id: string, input: EntryFields): Command {
  return commitChange((state, clock) => {
    const entry = createJournalEntry(id, input, selectToolsById(state), clock);
    assertNotInJournal(state, entry);
    return [entrySaved(entry)];
  });
}

export function updateJournalEntry(
  id: string,
  changes: Partial<EntryFields>,
  options: LookupOptions = {},
): Command {
  return commitChange((state, clock) => {
    const savedEntry = requireEntry(state, id, options);
    const entry = applyEntryChanges(
      savedEntry,
      changes,
      selectToolsById(state),
      clock.today,
    );
    const isSameMonth = getMonth(entry.date) === getMonth(savedEntry.date);
    return isSameMonth
      ? [entrySaved(entry)]
      : [entryDeleted(savedEntry), entrySaved(entry)];
  });
}

export function deleteJournalEntry(
  id: string,
  options: LookupOptions = {},
): Command {
  return commitChange(state => [
    entryDeleted(requireEntry(state, id, options)),
  ]);
}

/** Undoes a deletion. `entry` returns as it was, with its `createdAt`. */
export function restoreJournalEntry(entry: JournalEntry): Command {
  return commitChange(state => {
    const fields = parseFields(entryFieldsSchema, entry);
    requireRecord(selectTool(state, fields.toolId), 'tool');
    assertNotInJournal(state, entry);
    return [entrySaved({id: entry.id, ...fields, createdAt: entry.createdAt})];
  });
}
