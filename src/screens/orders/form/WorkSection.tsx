import type {ReactNode} from 'react';
import {useController} from 'react-hook-form';
import {
  createMoneyFormat,
  DateField,
  FieldRow,
  HOURS_FORMAT,
  NumberField,
  TextField,
} from '../../../components/form';
import {Card} from '../../../components/ui';
import type {DoneOrder} from '../../../domain/records';
import {useAppSelector} from '../../../redux/hooks';
import {selectTechnicianSuggestions} from '../../../redux/orders/suggestionSelectors';
import {selectCurrency} from '../../../redux/settings/selectors';
import {CompletionTimeButton} from '../components/CompletionTimeButton';
import type {OrderForm} from './orderFormValues';

interface Props {
  control: OrderForm['control'];
  /** Adds the completion time. */
  doneOrder?: DoneOrder;
}

function CompletedAtField({control, doneOrder}: Required<Props>): ReactNode {
  const {field, fieldState} = useController({control, name: 'completedAt'});
  return (
    <CompletionTimeButton
      value={field.value ?? doneOrder.completedAt}
      savedValue={doneOrder.completedAt}
      error={fieldState.error?.message}
      onChange={field.onChange}
    />
  );
}

export function WorkSection({control, doneOrder}: Props): ReactNode {
  const currency = useAppSelector(selectCurrency);
  const technicians = useAppSelector(selectTechnicianSuggestions);
  return (
    <Card title="Work">
      <DateField control={control} name="plannedOn" label="Planned date" />
      {doneOrder && (
        <CompletedAtField control={control} doneOrder={doneOrder} />
      )}
      <TextField
        control={control}
        name="technician"
        label="Technician"
        autoCapitalize="words"
        suggestions={technicians}
      />
      <FieldRow control={control} names={['downtimeHours', 'labourCostCents']}>
        <NumberField
          control={control}
          name="downtimeHours"
          label="Downtime"
          placeholder="0"
          format={HOURS_FORMAT}
        />
        <NumberField
          control={control}
          name="labourCostCents"
          label="Labour cost"
          placeholder="0.00"
          format={createMoneyFormat(currency)}
          returnKeyType="done"
        />
      </FieldRow>
    </Card>
  );
}
