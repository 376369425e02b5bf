import type {ReactNode} from 'react';
import {Notice} from '../../../components/ui';
import {getMonth} from '../../../domain/dates';
import {isDoneOrder} from '../../../domain/orders/orderStates';
import type {Order} from '../../../domain/records';
import {useCurrentDate} from '../../../hooks/useCurrentDate';
import {formatDate, formatMonth, formatTime} from '../../../utils/dateFormat';
import {getLateBadge} from '../orderLabels';

interface Props {
  order: Order;
}

/** Explains a done, cancelled or late order. Renders nothing for any other. */
export function StateNotice({order}: Props): ReactNode {
  const lateBadge = getLateBadge(order, useCurrentDate());

  if (isDoneOrder(order)) {
    const {completionDate, completedAt} = order;
    return (
      <Notice
        tone="success"
        title={`Completed on ${formatDate(completionDate)}, ${formatTime(completedAt)}.`}
        message={`Its cost counts in ${formatMonth(getMonth(completionDate), 'longWithYear')}.`}
      />
    );
  }
  if (order.state === 'cancelled') {
    return (
      <Notice
        tone="neutral"
        icon="Ban"
        title="This order is cancelled."
        message="It takes no parts and adds no cost. It can only be deleted."
      />
    );
  }
  return (
    lateBadge && (
      <Notice
        tone={lateBadge.tone}
        icon="Clock"
        title={`This order is ${lateBadge.label}.`}
      />
    )
  );
}
