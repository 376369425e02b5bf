import {z} from 'zod';
import {
  createDecimalSchema,
  dateSchema,
  moneySchema,
  quantitySchema,
  textSchema,
} from '../fieldSchemas';
import {LIMITS} from '../limits';
import {ORDER_TYPES} from '../records';
import type {OrderType} from '../records';

const checklistItemSchema = z.object({
  /** Omitted for a new item. */
  id: z.string().optional(),
  text: textSchema.min(1, 'Describe this step, or remove it.'),
  done: z.boolean(),
});

const partLineFieldsSchema = z.object({
  partId: z.string().min(1, 'Choose a part.'),
  qty: quantitySchema,
});

export const orderFieldsSchema = z.object({
  toolId: z.string().min(1, 'Choose a tool.'),
  type: z.enum(ORDER_TYPES, 'Choose a type.'),
  resetting: z.boolean(),
  plannedOn: dateSchema,
  technician: textSchema,
  downtimeHours: createDecimalSchema(LIMITS.hours),
  labourCostCents: moneySchema,
  checklist: z
    .array(checklistItemSchema)
    .max(
      LIMITS.checklistItemCount,
      `An order holds at most ${LIMITS.checklistItemCount} steps.`,
    ),
  partLines: z.array(partLineFieldsSchema),
});

type PartLineFields = z.infer<typeof partLineFieldsSchema>;
export type OrderFields = z.infer<typeof orderFieldsSchema>;

export function isResettingByDefault(type: OrderType): boolean {
  return type === 'grinding' || type === 'repair';
}

/** Returns one line per part, with the summed quantity, in order of first appearance. */
export function mergePartLines(
  lines: readonly PartLineFields[],
): PartLineFields[] {
  const qtyByPartId = new Map<string, number>();
  for (const {partId, qty} of lines) {
    qtyByPartId.set(partId, (qtyByPartId.get(partId) ?? 0) + qty);
  }
  return Array.from(qtyByPartId, ([partId, qty]) => ({partId, qty}));
}
