import type {ReactNode} from 'react';
import {CountFilter} from '../../../components/ui';
import type {OrderFilter} from '../../../domain/orders/orderList';
import {useAppSelector} from '../../../redux/hooks';
import {selectOrderSections} from '../../../redux/orders/listSelectors';
import {ORDER_STATE_BADGES} from '../orderLabels';

interface Props {
  filter: OrderFilter;
  onChange: (filter: OrderFilter) => void;
}

export function OrderStateFilter({filter, onChange}: Props): ReactNode {
  const sections = useAppSelector(state => selectOrderSections(state, filter));
  return (
    <CountFilter
      options={[
        {value: 'all', label: 'All'},
        ...sections.map(({state, orderCount}) => ({
          value: state,
          label: ORDER_STATE_BADGES[state].label,
          count: orderCount,
        })),
      ]}
      value={filter.state}
      onChange={state => onChange({...filter, state})}
    />
  );
}
