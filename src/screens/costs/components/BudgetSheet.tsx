import type {ReactNode} from 'react';
import {useWatch} from 'react-hook-form';
import {z} from 'zod';
import {
  createMoneyFormat,
  createNumberTextSchema,
  FormSheet,
  FrameButton,
  NumberField,
} from '../../../components/form';
import {useCloseOverlay} from '../../../components/overlay';
import {Button} from '../../../components/ui';
import {budgetFieldsSchema} from '../../../domain/costs/budget';
import {addMonths} from '../../../domain/dates';
import type {Month} from '../../../domain/dates';
import {useRecordForm} from '../../../hooks/useRecordForm';
import {setBudget} from '../../../redux/costs/commands';
import {selectBudgetCents} from '../../../redux/costs/selectors';
import {useAppSelector} from '../../../redux/hooks';
import {selectCurrency} from '../../../redux/settings/selectors';
import {formatMonth} from '../../../utils/dateFormat';
import {formatAmount, formatCurrency} from '../../../utils/numberFormat';
import {joinDetails} from '../../../utils/text';

interface Props {
  month: Month;
}

export function BudgetSheet({month}: Props): ReactNode {
  const closeOverlay = useCloseOverlay();
  const previousMonth = addMonths(month, -1);
  const budgetCents = useAppSelector(state => selectBudgetCents(state, month));
  const previousBudgetCents = useAppSelector(state =>
    selectBudgetCents(state, previousMonth),
  );
  const currency = useAppSelector(selectCurrency);
  const moneyFormat = createMoneyFormat(currency);
  const monthLabel = formatMonth(month, 'longWithYear');

  const form = useRecordForm({
    schema: z.object({
      amountCents: createNumberTextSchema(
        moneyFormat,
        budgetFieldsSchema.shape.amountCents,
        {blankValue: null},
      ),
    }),
    defaultValues: {
      amountCents: budgetCents === null ? '' : formatAmount(budgetCents),
    },
    createCommand: ({amountCents}) => setBudget(month, amountCents),
    createToast: ({amountCents}) => ({
      title: amountCents === null ? 'Budget cleared' : 'Budget saved',
      message: joinDetails(
        monthLabel,
        amountCents !== null && formatCurrency(amountCents, currency),
      ),
    }),
  });
  const amountText = useWatch({control: form.control, name: 'amountCents'});

  function setAmountText(text: string): void {
    form.setValue('amountCents', text, {shouldDirty: true});
  }

  return (
    <FormSheet
      form={form}
      title={`Budget for ${monthLabel}`}
      subtitle="Covers labour and material, not stock purchases"
      footer={
        <Button
          label="Save budget"
          grow={1}
          onPress={() => form.saveRecord(closeOverlay)}
        />
      }>
      <NumberField
        control={form.control}
        name="amountCents"
        label="Budget"
        hint="Leave it empty for no budget."
        format={moneyFormat}
        autoFocus
        returnKeyType="done"
        trailing={
          amountText !== '' && (
            <FrameButton
              icon="X"
              label="Clear budget"
              side="trailing"
              color="secondary"
              onPress={() => setAmountText('')}
            />
          )
        }
      />
      {previousBudgetCents !== null && (
        <Button
          label={`Same as ${formatMonth(previousMonth, 'long')}: ${formatCurrency(previousBudgetCents, currency)}`}
          icon="Copy"
          variant="secondary"
          isCompact
          onPress={() => setAmountText(formatAmount(previousBudgetCents))}
        />
      )}
    </FormSheet>
  );
}
