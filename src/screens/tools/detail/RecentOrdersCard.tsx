import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {
  Badge,
  Card,
  DividedStack,
  IconTile,
  ListRow,
  Text,
  TextButton,
} from '../../../components/ui';
import {calculateSpend} from '../../../domain/orders/orderCosts';
import {isDoneOrder} from '../../../domain/orders/orderStates';
import type {Order} from '../../../domain/records';
import {useCurrentDate} from '../../../hooks/useCurrentDate';
import {useFormatMoney} from '../../../hooks/useFormatMoney';
import {useAppSelector} from '../../../redux/hooks';
import {selectToolOrders} from '../../../redux/orders/selectors';
import {formatRelativeDate} from '../../../utils/dateFormat';
import {formatInteger} from '../../../utils/numberFormat';
import {joinDetails} from '../../../utils/text';
import {
  ORDER_STATE_BADGES,
  ORDER_TYPE_ICONS,
  ORDER_TYPE_LABELS,
} from '../../orders/orderLabels';

interface Props {
  toolId: string;
}

const VISIBLE_ORDER_COUNT = 3;

function OrderRow({order}: {order: Order}): ReactNode {
  const navigation = useNavigation();
  const today = useCurrentDate();
  const formatMoney = useFormatMoney();
  const badge = ORDER_STATE_BADGES[order.state];
  const subtitle = isDoneOrder(order)
    ? joinDetails(
        formatRelativeDate(order.completionDate, today),
        formatMoney(calculateSpend([order]).spendCents),
      )
    : joinDetails(formatRelativeDate(order.plannedOn, today), order.technician);
  return (
    <ListRow
      title={ORDER_TYPE_LABELS[order.type]}
      subtitle={subtitle}
      leading={
        <IconTile icon={ORDER_TYPE_ICONS[order.type]} tone={badge.tone} />
      }
      trailing={<Badge {...badge} />}
      onPress={() => navigation.navigate('OrderDetail', {orderId: order.id})}
    />
  );
}

export function RecentOrdersCard({toolId}: Props): ReactNode {
  const navigation = useNavigation();
  const orders = useAppSelector(state => selectToolOrders(state, toolId));

  if (orders.length === 0) {
    return (
      <Card title="Orders">
        <Text variant="label">No maintenance planned or done yet.</Text>
      </Card>
    );
  }
  return (
    <Card
      title="Orders"
      accessory={
        <TextButton
          label={`All ${formatInteger(orders.length)}`}
          accessibilityLabel="All orders"
          onPress={() => navigation.navigate('ToolOrders', {toolId})}
        />
      }>
      <DividedStack>
        {orders.slice(0, VISIBLE_ORDER_COUNT).map(order => (
          <OrderRow key={order.id} order={order} />
        ))}
      </DividedStack>
    </Card>
  );
}
