import type {ReactNode} from 'react';
import {useWatch} from 'react-hook-form';
import {TextButton} from '../../../components/ui';
import {
  copyMissingSteps,
  removeBlankSteps,
} from '../../../domain/orders/checklist';
import {useAppSelector} from '../../../redux/hooks';
import {selectLatestChecklist} from '../../../redux/orders/suggestionSelectors';
import {ORDER_TYPE_LABELS} from '../orderLabels';
import type {OrderForm, OrderFormValues} from './orderFormValues';

interface Props {
  control: OrderForm['control'];
  orderId: string;
  /** Receives the steps typed so far, followed by the copied ones. */
  onCopy: (steps: OrderFormValues['checklist']) => void;
}

/** Renders nothing unless an earlier order of the chosen type has steps that this one lacks. */
export function CopyChecklistButton({
  control,
  orderId,
  onCopy,
}: Props): ReactNode {
  const [toolId, type, checklist] = useWatch({
    control,
    name: ['toolId', 'type', 'checklist'],
  });
  const latestSteps = useAppSelector(state =>
    selectLatestChecklist(state, {id: orderId, toolId, type}),
  );
  const typedSteps = removeBlankSteps(checklist);
  const copiedSteps = copyMissingSteps(latestSteps ?? [], typedSteps);

  return copiedSteps.length > 0 ? (
    <TextButton
      label={`Use last ${ORDER_TYPE_LABELS[type].toLowerCase()}`}
      onPress={() => onCopy([...typedSteps, ...copiedSteps])}
    />
  ) : null;
}
