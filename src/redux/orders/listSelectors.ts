import {createSelector, lruMemoize, weakMapMemoize} from '@reduxjs/toolkit';
import {
  buildOrderItems,
  buildOrderSections,
  groupOrders,
} from '../../domain/orders/orderList';
import type {OrderFilter, OrderGroup} from '../../domain/orders/orderList';
import {
  resolveSearchTerms,
  searchOrders,
} from '../../domain/orders/orderSearch';
import {selectTools} from '../tools/selectors';
import type {RootState} from '../types';
import {selectOrderMonths, selectToolOrders} from './selectors';
import {selectTechnicians} from './suggestionSelectors';

const groupOrdersOnce = weakMapMemoize(groupOrders);
const searchOrdersOnce = weakMapMemoize(searchOrders);

const selectAllGroups = createSelector([selectOrderMonths], months =>
  months.flatMap(({orders}) => groupOrdersOnce(orders)),
);

function selectGroups(state: RootState, {toolId}: OrderFilter): OrderGroup[] {
  return toolId === null
    ? selectAllGroups(state)
    : groupOrdersOnce(selectToolOrders(state, toolId));
}

const selectSearchTerms = createSelector(
  [
    (_state: RootState, filter: OrderFilter) => filter.query,
    selectTools,
    selectTechnicians,
  ],
  resolveSearchTerms,
  // Only the latest query is cached, which releases the matches of earlier ones.
  {memoize: lruMemoize},
);

/** The matches of the filter's tool and query in every state. A save regroups only its own month. */
export const selectOrderSections = createSelector(
  [selectGroups, selectSearchTerms],
  (groups, terms) =>
    buildOrderSections(
      groups.map(group => ({
        ...group,
        orders: searchOrdersOnce(group.orders, terms),
      })),
    ),
);

export const selectOrderItems = createSelector(
  [
    (state: RootState, filter: OrderFilter) =>
      selectOrderSections(state, filter),
    (_state: RootState, filter: OrderFilter) => filter.state,
    (_state: RootState, _filter: OrderFilter, minItemCount: number) =>
      minItemCount,
  ],
  buildOrderItems,
);
