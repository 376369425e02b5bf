import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import type {ReactNode} from 'react';
import {EmptyTabScreen, Screen, TabHeader} from '../../components/layout';
import {
  Button,
  FloatingButton,
  IconButton,
  MessageCard,
  Row,
  SearchInput,
} from '../../components/ui';
import type {OrderFilter} from '../../domain/orders/orderList';
import {useAppSelector} from '../../redux/hooks';
import {selectOrderMonths} from '../../redux/orders/selectors';
import {OrderList} from './components/OrderList';
import {OrderStateFilter} from './components/OrderStateFilter';

const NO_FILTER: OrderFilter = {toolId: null, state: 'all', query: ''};

interface Props {
  onAddOrder: () => void;
}

function EmptyOrders({onAddOrder}: Props): ReactNode {
  return (
    <EmptyTabScreen title="Orders">
      <MessageCard
        icon="Wrench"
        title="No orders yet"
        message="Plan a grinding, repair or inspection. Completing it updates the counter, the stock and the costs.">
        <Button label="New order" icon="Plus" onPress={onAddOrder} />
      </MessageCard>
    </EmptyTabScreen>
  );
}

function SearchableOrders({onAddOrder}: Props): ReactNode {
  const [filter, setFilter] = useState(NO_FILTER);
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const setQuery = (query: string): void => setFilter({...filter, query});

  function toggleSearch(): void {
    setIsSearchOpen(!isSearchOpen);
    setQuery('');
  }

  return (
    <Screen
      header={
        <>
          <TabHeader title="Orders">
            <IconButton
              icon={isSearchOpen ? 'X' : 'Search'}
              label={isSearchOpen ? 'Close search' : 'Search orders'}
              onPress={toggleSearch}
            />
          </TabHeader>
          {isSearchOpen && (
            <Row>
              <SearchInput
                autoFocus
                placeholder="Search tool or technician"
                value={filter.query}
                onChangeText={setQuery}
              />
            </Row>
          )}
          <OrderStateFilter filter={filter} onChange={setFilter} />
        </>
      }>
      <OrderList
        // A search starts at the top, however far the list was scrolled.
        key={String(isSearchOpen)}
        filter={filter}
        onClearFilter={() => setFilter(NO_FILTER)}
      />
      <FloatingButton label="New order" onPress={onAddOrder} />
    </Screen>
  );
}

export function OrdersScreen(): ReactNode {
  const navigation = useNavigation();
  const hasOrders = useAppSelector(
    state => selectOrderMonths(state).length > 0,
  );
  const addOrder = (): void => navigation.navigate('OrderForm', {});
  return hasOrders ? (
    <SearchableOrders onAddOrder={addOrder} />
  ) : (
    <EmptyOrders onAddOrder={addOrder} />
  );
}
