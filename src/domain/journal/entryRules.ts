import defaults from 'lodash/defaults';
import {z} from 'zod';
import {formatCount, formatInteger} from '../../utils/numberFormat';
import type {Clock, LocalDate} from '../dates';
import {createIntegerSchema, dateSchema, textSchema} from '../fieldSchemas';
import {LIMITS} from '../limits';
import {SHIFTS} from '../records';
import type {JournalEntry, Tool} from '../records';
import type {RowsById} from '../tables';
import {validateToolAssignment} from '../tools/toolRules';
import {assertNoIssues, createFieldIssue, parseFields} from '../validation';
import type {ValidationIssue} from '../validation';

const partCountSchema = createIntegerSchema(
  0,
  LIMITS.entryStrikes * LIMITS.cavities,
);

export const entryFieldsSchema = z.object({
  toolId: z.string().min(1, 'Choose a tool.'),
  date: dateSchema,
  shift: z.enum(SHIFTS, 'Choose a shift.'),
  operator: textSchema,
  strikes: createIntegerSchema(1, LIMITS.entryStrikes),
  goodParts: partCountSchema,
  scrap: partCountSchema,
  isBeforeService: z.boolean(),
});

export type EntryFields = z.infer<typeof entryFieldsSchema>;

const PART_COUNT_DEPENDENCIES = [
  'toolId',
  'strikes',
  'goodParts',
  'scrap',
] as const;

export function calculateMaxPartCount(strikes: number, tool: Tool): number {
  return strikes * tool.cavities;
}

export function calculateDefaultGoodParts(
  strikes: number,
  scrap: number,
  tool: Tool,
): number {
  return Math.max(0, calculateMaxPartCount(strikes, tool) - scrap);
}

function validatePartCount(
  {strikes, goodParts, scrap}: EntryFields,
  tool: Tool,
): ValidationIssue[] {
  const maxPartCount = calculateMaxPartCount(strikes, tool);
  if (goodParts + scrap <= maxPartCount) {
    return [];
  }
  const message =
    `Good parts plus scrap (${formatInteger(goodParts + scrap)}) exceeds ${formatInteger(maxPartCount)}, ` +
    `the most that ${formatCount(strikes, 'strike')} with ${formatCount(tool.cavities, 'cavity', 'cavities')} can make.`;
  return [
    createFieldIssue('goodParts', message),
    createFieldIssue('scrap', message),
  ];
}

/**
 * Checks the rules that involve the tool or the date. For an edit of
 * `savedEntry`, a rule applies only if one of its fields changed, so that
 * history stays editable after the tool is scrapped or its cavities change.
 */
export function validateJournalEntry(
  fields: EntryFields,
  toolsById: RowsById<Tool>,
  today: LocalDate,
  savedEntry?: JournalEntry,
): ValidationIssue[] {
  const isChanged = (name: keyof EntryFields): boolean =>
    fields[name] !== savedEntry?.[name];
  const tool = toolsById.get(fields.toolId);
  const issues: ValidationIssue[] = [];
  if (isChanged('toolId')) {
    issues.push(...validateToolAssignment(tool));
  }
  if (isChanged('date') && fields.date > today) {
    issues.push(createFieldIssue('date', 'Choose today or an earlier date.'));
  }
  if (tool && PART_COUNT_DEPENDENCIES.some(isChanged)) {
    issues.push(...validatePartCount(fields, tool));
  }
  return issues;
}

export function createJournalEntry(
  id: string,
  input: EntryFields,
  toolsById: RowsById<Tool>,
  clock: Clock,
): JournalEntry {
  const fields = parseFields(entryFieldsSchema, input);
  assertNoIssues(validateJournalEntry(fields, toolsById, clock.today));
  return {id, ...fields, createdAt: clock.now};
}

export function applyEntryChanges(
  entry: JournalEntry,
  changes: Partial<EntryFields>,
  toolsById: RowsById<Tool>,
  today: LocalDate,
): JournalEntry {
  const fields = parseFields(entryFieldsSchema, defaults({}, changes, entry));
  assertNoIssues(validateJournalEntry(fields, toolsById, today, entry));
  return {...entry, ...fields};
}
