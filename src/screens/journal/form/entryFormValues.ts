import type {z} from 'zod';
import {createNumberTextSchema, INTEGER_FORMAT} from '../../../components/form';
import {entryFieldsSchema} from '../../../domain/journal/entryRules';
import type {EntryFields} from '../../../domain/journal/entryRules';
import type {JournalEntry} from '../../../domain/records';
import type {RecordForm} from '../../../hooks/useRecordForm';
import {formatInteger} from '../../../utils/numberFormat';

const {shape} = entryFieldsSchema;

export const entryFormSchema = entryFieldsSchema.extend({
  strikes: createNumberTextSchema(INTEGER_FORMAT, shape.strikes, {
    requiredMessage: 'Enter the number of strikes.',
  }),
  goodParts: createNumberTextSchema(INTEGER_FORMAT, shape.goodParts, {
    blankValue: 0,
  }),
  scrap: createNumberTextSchema(INTEGER_FORMAT, shape.scrap, {blankValue: 0}),
});

export type EntryFormValues = z.input<typeof entryFormSchema>;
export type EntryForm = RecordForm<EntryFormValues, EntryFields>;

export function getNewEntryValues({
  toolId,
  date,
  shift,
  operator,
}: Pick<
  EntryFields,
  'toolId' | 'date' | 'shift' | 'operator'
>): EntryFormValues {
  return {
    toolId,
    date,
    shift,
    operator,
    strikes: '',
    goodParts: '',
    scrap: '',
    isBeforeService: false,
  };
}

export function getSavedEntryValues(entry: JournalEntry): EntryFormValues {
  return {
    ...getNewEntryValues(entry),
    strikes: formatInteger(entry.strikes),
    goodParts: formatInteger(entry.goodParts),
    scrap: formatInteger(entry.scrap),
    isBeforeService: entry.isBeforeService,
  };
}
