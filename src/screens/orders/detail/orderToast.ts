import type {ToastContent} from '../../../components/overlay';
import {describeOrder} from '../orderLabels';
import type {OrderProps} from './orderProps';

export function createOrderToast(
  title: string,
  {order, tool}: OrderProps,
): ToastContent {
  return {title, message: describeOrder(order.type, tool.number)};
}
