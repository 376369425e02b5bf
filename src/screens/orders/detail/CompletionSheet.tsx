import type {ReactNode} from 'react';
import {useController, useWatch} from 'react-hook-form';
import {FormSheet} from '../../../components/form';
import {useCloseOverlay} from '../../../components/overlay';
import {Button, Notice, SwitchRow} from '../../../components/ui';
import {countDoneSteps} from '../../../domain/orders/checklist';
import {listDraws, validateStockChanges} from '../../../domain/parts/stock';
import {useStateSnapshot} from '../../../hooks/useStateSnapshot';
import {selectCompletionEffect} from '../../../redux/orders/effectSelectors';
import {selectPartsById} from '../../../redux/parts/selectors';
import {formatCount} from '../../../utils/numberFormat';
import {CompletionTimeField} from './CompletionTimeField';
import {EffectRows} from './EffectRows';
import type {OrderProps} from './orderProps';
import {useCompletionForm} from './useCompletionForm';
import {useCurrentTime} from './useCurrentTime';

export function CompletionSheet({order, tool}: OrderProps): ReactNode {
  const closeSheet = useCloseOverlay();
  const state = useStateSnapshot();
  const now = useCurrentTime();
  const shortages = validateStockChanges(
    listDraws(order, selectPartsById(state)),
  );
  const hasShortage = shortages.length > 0;
  const openStepCount =
    order.checklist.length - countDoneSteps(order.checklist);

  const form = useCompletionForm({
    order,
    tool,
    allowNegativeStock: hasShortage,
  });
  const {control} = form;
  const completedAt = useWatch({control, name: 'completedAt'}) ?? now;
  const {field: resumeField} = useController({
    control,
    name: 'shouldResumeOperation',
  });

  return (
    <FormSheet
      form={form}
      title="Complete this order?"
      footer={
        <>
          <Button label="Back" variant="neutral" onPress={closeSheet} />
          <Button
            label={hasShortage ? 'Complete anyway' : 'Complete order'}
            grow={1}
            onPress={() => form.saveRecord(closeSheet)}
          />
        </>
      }>
      <CompletionTimeField
        control={control}
        now={now}
        earlierTime={order.completedAt}
      />
      <EffectRows
        effect={selectCompletionEffect(state, order, completedAt)}
        toolNumber={tool.number}
        spendSign="+"
      />
      {hasShortage && (
        <Notice
          tone="danger"
          icon="PackageX"
          title="Not enough stock."
          message={shortages.map(issue => issue.message).join('\n')}
        />
      )}
      {openStepCount > 0 && (
        <Notice
          tone="warning"
          icon="ListChecks"
          title={`${formatCount(openStepCount, 'step is', 'steps are')} not ticked.`}
        />
      )}
      {tool.status === 'service' && (
        <SwitchRow
          label="Put the tool back in operation"
          value={resumeField.value}
          onChange={resumeField.onChange}
        />
      )}
    </FormSheet>
  );
}
