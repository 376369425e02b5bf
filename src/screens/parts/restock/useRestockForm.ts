import {useState} from 'react';
import {createNumberTextSchema, INTEGER_FORMAT} from '../../../components/form';
import type {NumberFormat} from '../../../components/form';
import {
  restockFieldsSchema,
  validateRestock,
} from '../../../domain/parts/purchaseRules';
import type {RestockFields} from '../../../domain/parts/purchaseRules';
import type {Part} from '../../../domain/records';
import {useRecordForm} from '../../../hooks/useRecordForm';
import type {RecordForm} from '../../../hooks/useRecordForm';
import {addPurchase} from '../../../redux/parts/commands';
import {createId} from '../../../utils/id';
import {formatInteger} from '../../../utils/numberFormat';

interface RestockFormValues {
  qty: string;
  unitPriceCents: string;
  shouldUpdatePartPrice: boolean;
}

export type RestockForm = RecordForm<RestockFormValues, RestockFields>;

const {shape} = restockFieldsSchema;

export function useRestockForm(
  part: Part,
  moneyFormat: NumberFormat,
): RestockForm {
  const [purchaseId] = useState(createId);
  return useRecordForm({
    schema: restockFieldsSchema.extend({
      qty: createNumberTextSchema(INTEGER_FORMAT, shape.qty, {
        requiredMessage: 'Enter the quantity.',
      }),
      unitPriceCents: createNumberTextSchema(
        moneyFormat,
        shape.unitPriceCents,
        {
          requiredMessage: 'Enter the unit price, or 0 if it was free.',
        },
      ),
    }),
    defaultValues: {
      qty: '1',
      unitPriceCents: moneyFormat.formatValue(part.unitPriceCents),
      shouldUpdatePartPrice: true,
    },
    validateFields: fields => validateRestock(fields, part),
    createCommand: fields =>
      addPurchase(purchaseId, {...fields, partId: part.id}),
    createToast: ({qty}) => ({
      title: 'Purchase saved',
      message: `${formatInteger(qty)} × ${part.name}`,
    }),
  });
}
