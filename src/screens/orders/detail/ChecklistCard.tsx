import {memo} from 'react';
import type {ReactNode} from 'react';
import {ProgressBar} from '../../../components/charts/ProgressBar';
import {Card, CheckboxRow, Stack} from '../../../components/ui';
import {countDoneSteps} from '../../../domain/orders/checklist';
import {isEditableOrder} from '../../../domain/orders/orderStates';
import type {ChecklistItem, Order} from '../../../domain/records';
import {useRunCommand} from '../../../hooks/useRunCommand';
import {toggleChecklistItem} from '../../../redux/orders/commands';
import {describeProgress} from '../orderLabels';

interface StepProps {
  orderId: string;
  item: ChecklistItem;
  isDisabled: boolean;
}

const StepCheckbox = memo(
  ({orderId, item, isDisabled}: StepProps): ReactNode => {
    // One per step, so that a pending save does not drop a tap on the next step.
    const runCommand = useRunCommand();
    return (
      <CheckboxRow
        label={item.text}
        isChecked={item.done}
        isDisabled={isDisabled}
        onPress={() => runCommand(toggleChecklistItem(orderId, item.id))}
      />
    );
  },
);

export function ChecklistCard({order}: {order: Order}): ReactNode {
  const {checklist} = order;
  if (checklist.length === 0) {
    return null;
  }
  const doneRatio = countDoneSteps(checklist) / checklist.length;
  return (
    <Card title="Checklist" caption={describeProgress(order)}>
      <ProgressBar
        ratio={doneRatio}
        tone={doneRatio === 1 ? 'success' : 'brand'}
      />
      <Stack gap="none">
        {checklist.map(item => (
          <StepCheckbox
            key={item.id}
            orderId={order.id}
            item={item}
            isDisabled={!isEditableOrder(order)}
          />
        ))}
      </Stack>
    </Card>
  );
}
