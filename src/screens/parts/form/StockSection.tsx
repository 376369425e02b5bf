import type {ReactNode} from 'react';
import {FieldRow, NumberField} from '../../../components/form';
import type {NumberFormat} from '../../../components/form';
import {Card} from '../../../components/ui';
import {CountCorrectionNotice} from './CountCorrectionNotice';
import type {PartForm} from './partFormValues';

interface Props {
  control: PartForm['control'];
  moneyFormat: NumberFormat;
  /** Undefined for a new part. */
  savedStock?: number;
}

export function StockSection({
  control,
  moneyFormat,
  savedStock,
}: Props): ReactNode {
  return (
    <Card title="Stock and price">
      <FieldRow
        control={control}
        names={['stock', 'reorderPoint']}
        hint="You get a warning once the stock is at the reorder point or below.">
        <NumberField
          control={control}
          name="stock"
          label="Stock"
          placeholder="0"
        />
        <NumberField
          control={control}
          name="reorderPoint"
          label="Reorder point"
          placeholder="0"
        />
      </FieldRow>
      {savedStock !== undefined && (
        <CountCorrectionNotice control={control} savedStock={savedStock} />
      )}
      <NumberField
        control={control}
        name="unitPriceCents"
        label="Unit price"
        format={moneyFormat}
        placeholder="0.00"
        hint="What an order is charged per piece. Done orders keep their price."
        returnKeyType="done"
      />
    </Card>
  );
}
