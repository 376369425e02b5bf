import defaults from 'lodash/defaults';
import {z} from 'zod';
import {createIntegerSchema, moneySchema, textSchema} from '../fieldSchemas';
import {LIMITS} from '../limits';
import type {Part} from '../records';
import {parseFields} from '../validation';

export const partFieldsSchema = z.object({
  name: textSchema.min(1, 'Enter the part’s name.'),
  articleNo: textSchema,
  stock: createIntegerSchema(0, LIMITS.quantity),
  reorderPoint: createIntegerSchema(0, LIMITS.quantity),
  unitPriceCents: moneySchema,
  location: textSchema,
  isDiscontinued: z.boolean(),
});

const fieldsWithoutStockSchema = partFieldsSchema.omit({stock: true});

export type PartFields = z.infer<typeof partFieldsSchema>;

export function createPart(id: string, input: PartFields): Part {
  return {id, ...parseFields(partFieldsSchema, input)};
}

/** A changed `stock` is a count correction. An unchanged one is kept, even if it is negative. */
export function applyPartChanges(
  part: Part,
  changes: Partial<PartFields>,
): Part {
  const input = defaults({}, changes, part);
  const schema =
    input.stock === part.stock ? fieldsWithoutStockSchema : partFieldsSchema;
  return {...part, ...parseFields(schema, input)};
}
