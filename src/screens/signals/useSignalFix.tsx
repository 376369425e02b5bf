import {useNavigation} from '@react-navigation/native';
import {useOpenOverlay} from '../../components/overlay';
import type {OrderType} from '../../domain/records';
import type {Signal} from '../../domain/signals/signals';
import type {StackScreenProps} from '../../navigation/types';
import {useAppSelector} from '../../redux/hooks';
import {selectFixOrderId} from '../../redux/signals/fixSelectors';
import {RestockSheet} from '../parts/components/RestockSheet';

interface SignalFix {
  label: string;
  onPress: () => void;
}

/** Returns the action that opens the screen or sheet in which `signal` is fixed. */
export function useSignalFix(signal: Signal): SignalFix {
  const navigation = useNavigation<StackScreenProps<'Signals'>['navigation']>();
  const openOverlay = useOpenOverlay();
  const fixOrderId = useAppSelector(state => selectFixOrderId(state, signal));

  const createOrderFix = (orderId: string): SignalFix => ({
    label: 'Open order',
    onPress: () => navigation.navigate('OrderDetail', {orderId}),
  });
  const createServiceFix = (toolId: string, type: OrderType): SignalFix => ({
    label: 'Plan service',
    onPress: () => navigation.navigate('OrderForm', {toolId, type}),
  });

  if (fixOrderId) {
    return createOrderFix(fixOrderId);
  }
  switch (signal.type) {
    case 'overdue':
    case 'approaching':
      return createServiceFix(signal.figures.tool.id, 'grinding');
    case 'highScrap':
      return createServiceFix(signal.tool.id, 'inspection');
    case 'longDowntime':
      return createOrderFix(signal.order.id);
    case 'emptyStock':
    case 'lowStock':
      return {
        label: 'Restock',
        onPress: () => openOverlay(<RestockSheet partId={signal.part.id} />),
      };
    case 'budgetBurst':
    case 'pace':
      return {
        label: 'See costs',
        onPress: () => navigation.popTo('Tabs', {screen: 'Costs', params: {}}),
      };
  }
}
