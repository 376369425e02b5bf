import type {ReactNode} from 'react';
import {
  DeletedRecordScreen,
  Screen,
  ScrollContent,
  StackHeader,
} from '../../components/layout';
import {useOpenOverlay} from '../../components/overlay';
import {IconButton} from '../../components/ui';
import {isEditableOrder} from '../../domain/orders/orderStates';
import type {StackScreenProps} from '../../navigation/types';
import {useAppSelector} from '../../redux/hooks';
import {selectOrder} from '../../redux/orders/selectors';
import {selectToolFigures} from '../../redux/tools/figureSelectors';
import {CostsCard} from './components/CostsCard';
import {ChecklistCard} from './detail/ChecklistCard';
import {DeleteOrderDialog} from './detail/OrderDialogs';
import {StateNotice} from './detail/StateNotice';
import {SummaryCard} from './detail/SummaryCard';
import {TransitionButtons} from './detail/TransitionButtons';
import {describeReset, ORDER_TYPE_LABELS} from './orderLabels';

export function OrderDetailScreen({
  navigation,
  route,
}: StackScreenProps<'OrderDetail'>): ReactNode {
  const {orderId} = route.params;
  const openOverlay = useOpenOverlay();
  const order = useAppSelector(state => selectOrder(state, orderId));
  const figures = useAppSelector(
    state => order && selectToolFigures(state, order.toolId),
  );

  if (!order || !figures) {
    return <DeletedRecordScreen />;
  }
  const {tool} = figures;
  const isEditable = isEditableOrder(order);
  return (
    <Screen
      header={
        <StackHeader
          title={ORDER_TYPE_LABELS[order.type]}
          subtitle={describeReset(order) ?? 'Maintenance'}>
          {isEditable && (
            <IconButton
              icon="Pencil"
              label="Edit order"
              onPress={() => navigation.navigate('OrderForm', {orderId})}
            />
          )}
          <IconButton
            icon="Trash2"
            label="Delete order"
            onPress={() =>
              openOverlay(<DeleteOrderDialog order={order} tool={tool} />)
            }
          />
        </StackHeader>
      }
      footer={isEditable && <TransitionButtons order={order} tool={tool} />}>
      <ScrollContent>
        <SummaryCard order={order} figures={figures} />
        <StateNotice order={order} />
        <ChecklistCard order={order} />
        <CostsCard
          order={order}
          onPartPress={partId => navigation.navigate('PartDetail', {partId})}
        />
      </ScrollContent>
    </Screen>
  );
}
