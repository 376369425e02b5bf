import {useState} from 'react';
import type {ReactNode} from 'react';
import {
  DeletedRecordScreen,
  Screen,
  StackHeader,
} from '../../components/layout';
import {FloatingButton} from '../../components/ui';
import type {OrderFilter} from '../../domain/orders/orderList';
import {isActiveTool} from '../../domain/tools/toolRules';
import type {StackScreenProps} from '../../navigation/types';
import {useAppSelector} from '../../redux/hooks';
import {selectToolFigures} from '../../redux/tools/figureSelectors';
import {formatCount} from '../../utils/numberFormat';
import {joinDetails} from '../../utils/text';
import {OrderList} from './components/OrderList';
import {OrderStateFilter} from './components/OrderStateFilter';

export function ToolOrdersScreen({
  navigation,
  route,
}: StackScreenProps<'ToolOrders'>): ReactNode {
  const {toolId} = route.params;
  const figures = useAppSelector(state => selectToolFigures(state, toolId));
  const toolFilter: OrderFilter = {toolId, state: 'all', query: ''};
  const [filter, setFilter] = useState(toolFilter);

  if (!figures || figures.orderCount === 0) {
    return <DeletedRecordScreen />;
  }
  const {tool, orderCount} = figures;
  return (
    <Screen
      header={
        <>
          <StackHeader
            title="Orders"
            subtitle={joinDetails(
              tool.number,
              formatCount(orderCount, 'order'),
            )}
          />
          <OrderStateFilter filter={filter} onChange={setFilter} />
        </>
      }>
      <OrderList filter={filter} onClearFilter={() => setFilter(toolFilter)} />
      {isActiveTool(tool) && (
        <FloatingButton
          label="New order"
          onPress={() => navigation.navigate('OrderForm', {toolId})}
        />
      )}
    </Screen>
  );
}
