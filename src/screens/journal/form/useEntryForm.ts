import {getMonth} from '../../../domain/dates';
import {validateJournalEntry} from '../../../domain/journal/entryRules';
import type {EntryFields} from '../../../domain/journal/entryRules';
import type {JournalEntry} from '../../../domain/records';
import {useCurrentDate} from '../../../hooks/useCurrentDate';
import {useRecordForm} from '../../../hooks/useRecordForm';
import {useAppSelector} from '../../../redux/hooks';
import {
  addJournalEntry,
  updateJournalEntry,
} from '../../../redux/journal/commands';
import {selectLastLoggedEntry} from '../../../redux/journal/suggestionSelectors';
import {selectOrderTotalsByToolId} from '../../../redux/orders/selectors';
import {selectToolsById} from '../../../redux/tools/selectors';
import type {Command} from '../../../redux/types';
import {createId} from '../../../utils/id';
import {describeEntry} from '../entryLabels';
import {
  createEntryFormSchema,
  getNewEntryValues,
  getSavedEntryValues,
} from './entryFormValues';
import type {EntryForm} from './entryFormValues';
import {isBeforeServiceOffered} from './serviceTiming';

export function useEntryForm(
  savedEntry: JournalEntry | undefined,
  initialToolId: string = '',
): EntryForm {
  const today = useCurrentDate();
  const toolsById = useAppSelector(selectToolsById);
  const orderTotals = useAppSelector(selectOrderTotalsByToolId);
  const {shift = 'A', operator = ''} =
    useAppSelector(selectLastLoggedEntry) ?? {};

  function createCommand(input: EntryFields): Command {
    const lastService = orderTotals.get(input.toolId)?.lastService ?? null;
    const isBeforeService =
      input.isBeforeService &&
      isBeforeServiceOffered(input.date, lastService, savedEntry);
    const fields = {...input, isBeforeService};
    return savedEntry
      ? updateJournalEntry(savedEntry.id, fields, {
          expectedMonth: getMonth(savedEntry.date),
        })
      : addJournalEntry(createId(), fields);
  }

  return useRecordForm({
    schema: createEntryFormSchema(toolsById),
    defaultValues: savedEntry
      ? getSavedEntryValues(savedEntry)
      : getNewEntryValues({
          toolId: initialToolId,
          date: today,
          shift,
          operator,
        }),
    validateFields: fields =>
      validateJournalEntry(fields, toolsById, today, savedEntry),
    createCommand,
    createToast: ({toolId, strikes}) => ({
      title: 'Entry saved',
      message: describeEntry(toolsById.get(toolId)?.number, strikes),
    }),
  });
}
