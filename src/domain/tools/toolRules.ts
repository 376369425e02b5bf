import defaults from 'lodash/defaults';
import {z} from 'zod';
import {formatInteger} from '../../utils/numberFormat';
import {divideRoundingDown, multiplyExactly} from '../arithmetic';
import type {Clock} from '../dates';
import {createIntegerSchema, dateSchema, textSchema} from '../fieldSchemas';
import {LIMITS} from '../limits';
import {TOOL_STATUSES} from '../records';
import type {Tool} from '../records';
import {assertNoIssues, createFieldIssue, parseFields} from '../validation';
import type {ValidationIssue} from '../validation';

const DEFAULT_WARNING_PCT = 90;

export const toolFieldsSchema = z.object({
  number: textSchema.min(1, 'Enter the tool number.'),
  pressLine: textSchema,
  customer: textSchema,
  location: textSchema,
  cavities: createIntegerSchema(1, LIMITS.cavities),
  steel: textSchema,
  commissionedOn: dateSchema.nullable(),
  status: z.enum(TOOL_STATUSES, 'Choose a status.'),
  baseLifetimeStrikes: createIntegerSchema(0, LIMITS.counter),
  baseSinceService: createIntegerSchema(0, LIMITS.counter),
  serviceInterval: createIntegerSchema(1, LIMITS.counter),
  warningLimit: createIntegerSchema(1, LIMITS.counter),
});

export type ToolFields = z.infer<typeof toolFieldsSchema>;

export function isActiveTool(tool: Tool): boolean {
  return tool.status !== 'scrapped';
}

export function calculateDefaultWarningLimit(serviceInterval: number): number {
  return divideRoundingDown(
    multiplyExactly(serviceInterval, DEFAULT_WARNING_PCT),
    100,
  );
}

/** Checks the rules that involve several fields or other tools. `tools` may include tool `id`. */
export function validateTool(
  id: string,
  fields: ToolFields,
  tools: readonly Tool[],
): ValidationIssue[] {
  const issues: ValidationIssue[] = [];
  const lowerCaseNumber = fields.number.toLowerCase();
  const duplicate = tools.find(
    tool => tool.id !== id && tool.number.toLowerCase() === lowerCaseNumber,
  );
  if (duplicate) {
    issues.push(
      createFieldIssue(
        'number',
        `${duplicate.number} already exists. Use another number.`,
      ),
    );
  }
  if (fields.warningLimit >= fields.serviceInterval) {
    issues.push(
      createFieldIssue(
        'warningLimit',
        `The warning limit must be below the interval of ${formatInteger(fields.serviceInterval)}.`,
      ),
    );
  }
  return issues;
}

/** Checks that a new or moved journal entry or order can be assigned to `tool`. */
export function validateToolAssignment(
  tool: Tool | undefined,
): ValidationIssue[] {
  if (!tool) {
    return [createFieldIssue('toolId', 'Choose a tool.')];
  }
  return isActiveTool(tool)
    ? []
    : [
        createFieldIssue(
          'toolId',
          `${tool.number} is scrapped. Choose another tool.`,
        ),
      ];
}

export function createTool(
  id: string,
  input: ToolFields,
  tools: readonly Tool[],
  clock: Clock,
): Tool {
  const fields = parseFields(toolFieldsSchema, input);
  assertNoIssues(validateTool(id, fields, tools));
  return {id, ...fields, createdAt: clock.now};
}

export function applyToolChanges(
  tool: Tool,
  changes: Partial<ToolFields>,
  tools: readonly Tool[],
): Tool {
  const fields = parseFields(toolFieldsSchema, defaults({}, changes, tool));
  assertNoIssues(validateTool(tool.id, fields, tools));
  return {...tool, ...fields};
}
