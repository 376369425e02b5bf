import {useState} from 'react';
import type {ReactNode} from 'react';
import {SwitchRow} from '../../../components/ui';
import {isDoneOrder} from '../../../domain/orders/orderStates';
import type {DoneOrder} from '../../../domain/records';
import {
  cancelOrder,
  deleteOrder,
  reopenOrder,
  startOrder,
} from '../../../redux/orders/commands';
import {CommandDialog} from '../../shared/CommandDialog';
import type {OrderProps} from './orderProps';
import {createOrderToast} from './orderToast';
import {describeReversal, ReversalEffect} from './ReversalEffect';

/** For an order whose tool is in operation. */
export function StartOrderDialog({order, tool}: OrderProps): ReactNode {
  const [shouldPutInService, setShouldPutInService] = useState(true);
  return (
    <CommandDialog
      icon="Play"
      tone="brand"
      title="Start this order?"
      message={`${tool.number} is in operation.`}
      confirmLabel="Start order"
      cancelLabel="Not yet"
      command={startOrder(order.id, {
        nextToolStatus: shouldPutInService ? 'service' : undefined,
      })}
      successToast={createOrderToast('Order started', {order, tool})}>
      <SwitchRow
        label="Put the tool in service"
        value={shouldPutInService}
        onChange={setShouldPutInService}
      />
    </CommandDialog>
  );
}

export function CancelOrderDialog({order, tool}: OrderProps): ReactNode {
  const canResumeOperation =
    order.state === 'inProgress' && tool.status === 'service';
  const [shouldResumeOperation, setShouldResumeOperation] =
    useState(canResumeOperation);
  return (
    <CommandDialog
      icon="Ban"
      tone="danger"
      title="Cancel this order?"
      message="This is final: a cancelled order can’t be edited or reopened. The stock and the counter stay as they are."
      confirmLabel="Cancel order"
      cancelLabel="Keep order"
      isDestructive
      command={cancelOrder(order.id, {
        nextToolStatus: shouldResumeOperation ? 'operating' : undefined,
      })}
      successToast={createOrderToast('Order cancelled', {order, tool})}>
      {canResumeOperation && (
        <SwitchRow
          label="Put the tool back in operation"
          value={shouldResumeOperation}
          onChange={setShouldResumeOperation}
        />
      )}
    </CommandDialog>
  );
}

export function ReopenOrderDialog({
  order,
  tool,
}: OrderProps<DoneOrder>): ReactNode {
  return (
    <CommandDialog
      icon="RotateCcw"
      tone="warning"
      title="Reopen this order?"
      message={`It goes back to in progress. ${describeReversal(order)}`}
      confirmLabel="Reopen order"
      cancelLabel="Keep it done"
      command={reopenOrder(order.id)}
      successToast={createOrderToast('Order reopened', {order, tool})}>
      <ReversalEffect order={order} tool={tool} />
    </CommandDialog>
  );
}

export function DeleteOrderDialog({order, tool}: OrderProps): ReactNode {
  const effectMessage = isDoneOrder(order)
    ? describeReversal(order)
    : 'The stock and the counter stay as they are.';
  return (
    <CommandDialog
      icon="Trash2"
      tone="danger"
      title="Delete this order?"
      message={`It is removed for good. ${effectMessage}`}
      confirmLabel="Delete order"
      cancelLabel="Keep order"
      isDestructive
      command={deleteOrder(order.id)}
      successToast={createOrderToast('Order deleted', {order, tool})}>
      {isDoneOrder(order) && <ReversalEffect order={order} tool={tool} />}
    </CommandDialog>
  );
}
