import {z} from 'zod';
import {formatInteger} from '../../utils/numberFormat';
import type {LocalDate} from '../dates';
import {moneySchema, quantitySchema} from '../fieldSchemas';
import {LIMITS} from '../limits';
import type {Part, Purchase} from '../records';
import {
  assertNoIssues,
  createFieldIssue,
  parseFields,
  rejectChange,
} from '../validation';
import type {ValidationIssue} from '../validation';
import {applyStockChange} from './stock';

export const restockFieldsSchema = z.object({
  qty: quantitySchema,
  unitPriceCents: moneySchema,
  shouldUpdatePartPrice: z.boolean(),
});

export type RestockFields = z.infer<typeof restockFieldsSchema>;

export function calculatePurchaseCostCents({
  qty,
  unitPriceCents,
}: Pick<Purchase, 'qty' | 'unitPriceCents'>): number {
  return qty * unitPriceCents;
}

export function validateRestock(
  fields: RestockFields,
  part: Part,
): ValidationIssue[] {
  return part.stock + fields.qty > LIMITS.quantity
    ? [
        createFieldIssue(
          'qty',
          `The stock can be at most ${formatInteger(LIMITS.quantity)}. Enter a smaller quantity.`,
        ),
      ]
    : [];
}

/** Returns the new purchase, and `part` with its new stock and price. */
export function applyRestock(
  purchaseId: string,
  input: RestockFields,
  part: Part,
  today: LocalDate,
): {purchase: Purchase; restockedPart: Part} {
  if (part.isDiscontinued) {
    rejectChange('invalidState', `${part.name} is discontinued.`);
  }
  const fields = parseFields(restockFieldsSchema, input);
  assertNoIssues(validateRestock(fields, part));
  const {qty, unitPriceCents, shouldUpdatePartPrice} = fields;
  return {
    purchase: {
      id: purchaseId,
      partId: part.id,
      qty,
      unitPriceCents,
      date: today,
    },
    restockedPart: {
      ...applyStockChange({part, qty}),
      unitPriceCents: shouldUpdatePartPrice
        ? unitPriceCents
        : part.unitPriceCents,
    },
  };
}
