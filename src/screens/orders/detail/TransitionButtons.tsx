import type {ReactNode} from 'react';
import {useOpenOverlay} from '../../../components/overlay';
import {Button} from '../../../components/ui';
import {canTransition, isDoneOrder} from '../../../domain/orders/orderStates';
import {useRunCommand} from '../../../hooks/useRunCommand';
import {startOrder} from '../../../redux/orders/commands';
import {CompletionSheet} from './CompletionSheet';
import {
  CancelOrderDialog,
  ReopenOrderDialog,
  StartOrderDialog,
} from './OrderDialogs';
import type {OrderProps} from './orderProps';
import {createOrderToast} from './orderToast';

/** One button for each transition that the order's state allows. */
export function TransitionButtons(props: OrderProps): ReactNode {
  const {order, tool} = props;
  const openOverlay = useOpenOverlay();
  const runCommand = useRunCommand();

  function requestStart(): void {
    if (tool.status === 'operating') {
      openOverlay(<StartOrderDialog {...props} />);
    } else {
      runCommand(
        startOrder(order.id),
        createOrderToast('Order started', props),
      );
    }
  }

  return (
    <>
      {canTransition(order, 'cancel') && (
        <Button
          label="Cancel order"
          variant="neutral"
          onPress={() => openOverlay(<CancelOrderDialog {...props} />)}
        />
      )}
      {canTransition(order, 'start') && (
        <Button
          label="Start"
          variant="secondary"
          grow={1}
          onPress={requestStart}
        />
      )}
      {canTransition(order, 'complete') && (
        <Button
          label="Complete"
          icon="Check"
          grow={1}
          onPress={() => openOverlay(<CompletionSheet {...props} />)}
        />
      )}
      {isDoneOrder(order) && (
        <Button
          label="Reopen"
          icon="RotateCcw"
          variant="secondary"
          grow={1}
          onPress={() =>
            openOverlay(<ReopenOrderDialog order={order} tool={tool} />)
          }
        />
      )}
    </>
  );
}
