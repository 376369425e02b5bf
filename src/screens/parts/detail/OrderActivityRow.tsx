import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import type {ReactNode} from 'react';
import {IconTile, ListRow} from '../../../components/ui';
import {isDoneOrder} from '../../../domain/orders/orderStates';
import type {Order} from '../../../domain/records';
import {useCurrentDate} from '../../../hooks/useCurrentDate';
import {useAppSelector} from '../../../redux/hooks';
import {selectTool} from '../../../redux/tools/selectors';
import {formatRelativeDate} from '../../../utils/dateFormat';
import {formatInteger} from '../../../utils/numberFormat';
import {joinDetails} from '../../../utils/text';
import {ORDER_TYPE_ICONS, ORDER_TYPE_LABELS} from '../../orders/orderLabels';

interface Props {
  order: Order;
  /** What an open order needs, or, negative, what a done order drew. */
  qty: number;
}

export const OrderActivityRow = memo(({order, qty}: Props): ReactNode => {
  const navigation = useNavigation();
  const today = useCurrentDate();
  const toolNumber = useAppSelector(
    state => selectTool(state, order.toolId)?.number,
  );
  const isDone = isDoneOrder(order);
  const date = isDone ? order.completionDate : order.plannedOn;
  return (
    <ListRow
      title={ORDER_TYPE_LABELS[order.type]}
      subtitle={joinDetails(toolNumber, formatRelativeDate(date, today))}
      leading={
        <IconTile
          icon={ORDER_TYPE_ICONS[order.type]}
          tone={isDone ? 'brand' : 'neutral'}
        />
      }
      value={formatInteger(qty)}
      hasChevron
      onPress={() => navigation.navigate('OrderDetail', {orderId: order.id})}
    />
  );
});
