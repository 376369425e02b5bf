import type {ReactNode} from 'react';
import {useController} from 'react-hook-form';
import {
  createMoneyFormat,
  FieldRow,
  FormSheet,
  NumberField,
  StepperField,
} from '../../../components/form';
import {useCloseOverlay} from '../../../components/overlay';
import {Button, SwitchRow} from '../../../components/ui';
import {LIMITS} from '../../../domain/limits';
import {getReferencedRow} from '../../../domain/tables';
import {useFormatMoney} from '../../../hooks/useFormatMoney';
import {useStateSnapshot} from '../../../hooks/useStateSnapshot';
import {useAppSelector} from '../../../redux/hooks';
import {selectPartsById} from '../../../redux/parts/selectors';
import {selectCurrency} from '../../../redux/settings/selectors';
import {joinDetails} from '../../../utils/text';
import {RestockEffect} from '../restock/RestockEffect';
import {useRestockForm} from '../restock/useRestockForm';
import {PurchaseNotice} from './PurchaseNotice';

interface Props {
  partId: string;
}

export function RestockSheet({partId}: Props): ReactNode {
  const closeSheet = useCloseOverlay();
  const formatMoney = useFormatMoney();
  const moneyFormat = createMoneyFormat(useAppSelector(selectCurrency));
  const part = getReferencedRow(selectPartsById(useStateSnapshot()), partId);
  const form = useRestockForm(part, moneyFormat);
  const {control} = form;
  const {field: priceSwitch} = useController({
    control,
    name: 'shouldUpdatePartPrice',
  });

  return (
    <FormSheet
      form={form}
      title="Restock"
      subtitle={joinDetails(part.name, part.articleNo)}
      footer={
        <Button
          label="Save purchase"
          grow={1}
          onPress={() => form.saveRecord(closeSheet)}
        />
      }>
      <FieldRow control={control} names={['qty', 'unitPriceCents']}>
        <StepperField
          control={control}
          name="qty"
          label="Quantity"
          max={LIMITS.quantity}
        />
        <NumberField
          control={control}
          name="unitPriceCents"
          label="Unit price"
          format={moneyFormat}
          returnKeyType="done"
        />
      </FieldRow>
      <SwitchRow
        label="Use as the part’s price"
        hint={`Was ${formatMoney(part.unitPriceCents)}`}
        value={priceSwitch.value}
        onChange={priceSwitch.onChange}
      />
      <RestockEffect control={control} part={part} moneyFormat={moneyFormat} />
      <PurchaseNotice />
    </FormSheet>
  );
}
