import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import type {ReactNode} from 'react';
import {
  Badge,
  Card,
  Divider,
  IconTile,
  ListRow,
  StatGrid,
} from '../../../components/ui';
import type {Stat} from '../../../components/ui';
import {calculateSpend} from '../../../domain/orders/orderCosts';
import {isDoneOrder} from '../../../domain/orders/orderStates';
import type {Order} from '../../../domain/records';
import {useCurrentDate} from '../../../hooks/useCurrentDate';
import {useFormatMoney} from '../../../hooks/useFormatMoney';
import {useAppSelector} from '../../../redux/hooks';
import {selectTool} from '../../../redux/tools/selectors';
import {formatRelativeDate} from '../../../utils/dateFormat';
import {joinDetails} from '../../../utils/text';
import {
  describeProgress,
  describeReset,
  getLateBadge,
  ORDER_STATE_BADGES,
  ORDER_TYPE_ICONS,
  ORDER_TYPE_LABELS,
} from '../orderLabels';

interface Props {
  order: Order;
}

function useOrderStats(order: Order): Stat[] {
  const today = useCurrentDate();
  const formatMoney = useFormatMoney();
  const technician = {label: 'Technician', value: order.technician};
  return isDoneOrder(order)
    ? [
        {
          label: 'Completed',
          value: formatRelativeDate(order.completionDate, today),
        },
        technician,
        {label: 'Cost', value: formatMoney(calculateSpend([order]).spendCents)},
      ]
    : [
        {label: 'Planned', value: formatRelativeDate(order.plannedOn, today)},
        technician,
        {label: 'Checklist', value: describeProgress(order)},
      ];
}

export const OrderCard = memo(({order}: Props): ReactNode => {
  const navigation = useNavigation();
  const stats = useOrderStats(order);
  const lateBadge = getLateBadge(order, useCurrentDate());
  const toolNumber = useAppSelector(
    state => selectTool(state, order.toolId)?.number,
  );
  return (
    <Card
      onPress={() => navigation.navigate('OrderDetail', {orderId: order.id})}>
      <ListRow
        title={ORDER_TYPE_LABELS[order.type]}
        titleVariant="heading"
        subtitle={joinDetails(toolNumber, describeReset(order)?.toLowerCase())}
        leading={
          <IconTile
            icon={ORDER_TYPE_ICONS[order.type]}
            tone={ORDER_STATE_BADGES[order.state].tone}
          />
        }
        trailing={lateBadge && <Badge {...lateBadge} />}
        hasChevron={!lateBadge}
      />
      <Divider />
      <StatGrid stats={stats} maxLineCount={1} />
    </Card>
  );
});
