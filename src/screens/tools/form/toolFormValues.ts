import type {z} from 'zod';
import {createNumberTextSchema, INTEGER_FORMAT} from '../../../components/form';
import type {Tool} from '../../../domain/records';
import {toolFieldsSchema} from '../../../domain/tools/toolRules';
import type {ToolFields} from '../../../domain/tools/toolRules';
import type {RecordForm} from '../../../hooks/useRecordForm';
import {formatInteger} from '../../../utils/numberFormat';

const {shape} = toolFieldsSchema;

export const toolFormSchema = toolFieldsSchema.extend({
  cavities: createNumberTextSchema(INTEGER_FORMAT, shape.cavities, {
    requiredMessage: 'Enter the number of cavities.',
  }),
  serviceInterval: createNumberTextSchema(
    INTEGER_FORMAT,
    shape.serviceInterval,
    {requiredMessage: 'Enter the service interval.'},
  ),
  warningLimit: createNumberTextSchema(INTEGER_FORMAT, shape.warningLimit, {
    requiredMessage: 'Enter the warning limit.',
  }),
  baseLifetimeStrikes: createNumberTextSchema(
    INTEGER_FORMAT,
    shape.baseLifetimeStrikes,
    {blankValue: 0},
  ),
  baseSinceService: createNumberTextSchema(
    INTEGER_FORMAT,
    shape.baseSinceService,
    {blankValue: 0},
  ),
});

type ToolFormValues = z.input<typeof toolFormSchema>;
export type ToolForm = RecordForm<ToolFormValues, ToolFields>;

const NEW_TOOL_VALUES: ToolFormValues = {
  number: '',
  pressLine: '',
  customer: '',
  location: '',
  cavities: '1',
  steel: '',
  commissionedOn: null,
  status: 'operating',
  serviceInterval: '',
  warningLimit: '',
  baseLifetimeStrikes: '',
  baseSinceService: '',
};

/** A duplicate shares the details and limits of `template`, but not its identity or its past. */
export function getNewToolValues(template?: Tool): ToolFormValues {
  if (!template) {
    return NEW_TOOL_VALUES;
  }
  return {
    ...NEW_TOOL_VALUES,
    pressLine: template.pressLine,
    customer: template.customer,
    location: template.location,
    cavities: formatInteger(template.cavities),
    steel: template.steel,
    serviceInterval: formatInteger(template.serviceInterval),
    warningLimit: formatInteger(template.warningLimit),
  };
}

export function getSavedToolValues(tool: Tool): ToolFormValues {
  return {
    ...getNewToolValues(tool),
    number: tool.number,
    commissionedOn: tool.commissionedOn,
    status: tool.status,
    baseLifetimeStrikes: formatInteger(tool.baseLifetimeStrikes),
    baseSinceService: formatInteger(tool.baseSinceService),
  };
}
