import {useState} from 'react';
import type {ReactElement, ReactNode} from 'react';
import type {ListRenderItemInfo} from 'react-native';
import {List, SectionHeading} from '../../../components/layout';
import type {
  OrderFilter,
  OrderListItem,
} from '../../../domain/orders/orderList';
import {useAppSelector} from '../../../redux/hooks';
import {
  selectOrderItems,
  selectOrderSections,
} from '../../../redux/orders/listSelectors';
import {formatInteger} from '../../../utils/numberFormat';
import {NoMatchCard} from '../../shared/NoMatchCard';
import {ORDER_STATE_BADGES} from '../orderLabels';
import {OrderCard} from './OrderCard';

interface Props {
  filter: OrderFilter;
  onClearFilter: () => void;
}

const PAGE_ITEM_COUNT = 30;

function renderItem({item}: ListRenderItemInfo<OrderListItem>): ReactElement {
  return item.type === 'heading' ? (
    <SectionHeading
      title={ORDER_STATE_BADGES[item.state].label}
      caption={formatInteger(item.orderCount)}
    />
  ) : (
    <OrderCard order={item.order} />
  );
}

function NoOrderMatch({filter, onClearFilter}: Props): ReactNode {
  const hasMatchInOtherState = useAppSelector(state =>
    selectOrderSections(state, filter).some(({orderCount}) => orderCount > 0),
  );
  const search = {query: filter.query, fieldNames: 'tool number or technician'};
  return (
    <NoMatchCard
      recordName="order"
      search={hasMatchInOtherState ? undefined : search}
      onClear={onClearFilter}
    />
  );
}

function PagedOrderList(props: Props): ReactNode {
  const [minItemCount, setMinItemCount] = useState(PAGE_ITEM_COUNT);
  const items = useAppSelector(state =>
    selectOrderItems(state, props.filter, minItemCount),
  );
  return (
    <List
      data={items}
      renderItem={renderItem}
      onEndReached={() => setMinItemCount(items.length + PAGE_ITEM_COUNT)}
      ListEmptyComponent={<NoOrderMatch {...props} />}
    />
  );
}

/** The orders that match `filter`, grouped by state. Choosing a state starts again at the top. */
export function OrderList(props: Props): ReactNode {
  return <PagedOrderList key={props.filter.state} {...props} />;
}
