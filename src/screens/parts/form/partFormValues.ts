import {z} from 'zod';
import {createNumberTextSchema, INTEGER_FORMAT} from '../../../components/form';
import type {NumberFormat} from '../../../components/form';
import {partFieldsSchema} from '../../../domain/parts/partRules';
import type {PartFields} from '../../../domain/parts/partRules';
import type {Part} from '../../../domain/records';
import type {RecordForm} from '../../../hooks/useRecordForm';
import {formatAmount, formatInteger} from '../../../utils/numberFormat';

type NumberFieldName = 'stock' | 'reorderPoint' | 'unitPriceCents';
type PartFormValues = Omit<PartFields, NumberFieldName> &
  Record<NumberFieldName, string>;
/** `stock` is undefined unless the user has changed it. */
type PartFormFields = Omit<PartFields, 'stock'> & {stock?: number};

export type PartForm = RecordForm<PartFormValues, PartFormFields>;

const {shape} = partFieldsSchema;
const BLANK_AS_ZERO = {blankValue: 0};

/** A stock that still reads `initialStockText` is not parsed, so a negative one does not block saving. */
export function createPartFormSchema(
  moneyFormat: NumberFormat,
  initialStockText: string,
): z.ZodType<PartFormFields, PartFormValues> {
  return partFieldsSchema.extend({
    stock: z
      .string()
      .transform(text => (text.trim() === initialStockText ? undefined : text))
      .pipe(
        createNumberTextSchema(
          INTEGER_FORMAT,
          shape.stock,
          BLANK_AS_ZERO,
        ).optional(),
      ),
    reorderPoint: createNumberTextSchema(
      INTEGER_FORMAT,
      shape.reorderPoint,
      BLANK_AS_ZERO,
    ),
    unitPriceCents: createNumberTextSchema(
      moneyFormat,
      shape.unitPriceCents,
      BLANK_AS_ZERO,
    ),
  });
}

export const NEW_PART_VALUES: PartFormValues = {
  name: '',
  articleNo: '',
  location: '',
  stock: '',
  reorderPoint: '',
  unitPriceCents: '',
  isDiscontinued: false,
};

export function getSavedPartValues(part: Part): PartFormValues {
  return {
    name: part.name,
    articleNo: part.articleNo,
    location: part.location,
    stock: formatInteger(part.stock),
    reorderPoint: formatInteger(part.reorderPoint),
    unitPriceCents: formatAmount(part.unitPriceCents),
    isDiscontinued: part.isDiscontinued,
  };
}
