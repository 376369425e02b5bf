import type {z} from 'zod';
import {createNumberTextSchema, INTEGER_FORMAT} from '../../../components/form';
import {
  calculateDefaultGoodParts,
  entryFieldsSchema,
} from '../../../domain/journal/entryRules';
import type {EntryFields} from '../../../domain/journal/entryRules';
import type {JournalEntry, Tool} from '../../../domain/records';
import type {RowsById} from '../../../domain/tables';
import type {RecordForm} from '../../../hooks/useRecordForm';
import {formatInteger} from '../../../utils/numberFormat';

const {shape} = entryFieldsSchema;

const typedFieldsSchema = entryFieldsSchema.extend({
  strikes: createNumberTextSchema(INTEGER_FORMAT, shape.strikes, {
    requiredMessage: 'Enter the number of strikes.',
  }),
  goodParts: createNumberTextSchema(
    INTEGER_FORMAT,
    shape.goodParts.nullable(),
    {blankValue: null},
  ),
  scrap: createNumberTextSchema(INTEGER_FORMAT, shape.scrap, {blankValue: 0}),
});

type EntryFormValues = z.input<typeof typedFieldsSchema>;
export type EntryForm = RecordForm<EntryFormValues, EntryFields>;

/** Blank good parts stands for its automatic value. */
export function createEntryFormSchema(
  toolsById: RowsById<Tool>,
): z.ZodType<EntryFields, EntryFormValues> {
  return typedFieldsSchema.transform(fields => {
    const tool = toolsById.get(fields.toolId);
    const defaultGoodParts = tool
      ? calculateDefaultGoodParts(fields.strikes, fields.scrap, tool)
      : 0;
    return {...fields, goodParts: fields.goodParts ?? defaultGoodParts};
  });
}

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
