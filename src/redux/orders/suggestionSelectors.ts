import {createSelector, lruMemoize, weakMapMemoize} from '@reduxjs/toolkit';
import uniq from 'lodash/uniq';
import {shallowEqual} from 'react-redux';
import {groupChecklistOrders} from '../../domain/orders/checklist';
import {compareByName} from '../../domain/parts/stock';
import type {ChecklistItem, Order} from '../../domain/records';
import {listDistinctTexts} from '../../utils/text';
import {selectParts} from '../parts/selectors';
import type {RootState} from '../types';
import {selectOrderMonths, selectToolOrders} from './selectors';

const groupChecklistOrdersOnce = weakMapMemoize(groupChecklistOrders);
const listTechniciansOnce = weakMapMemoize((orders: readonly Order[]) =>
  uniq(orders.map(order => order.technician).reverse()),
);

/** Every spelling in use, that of the newest order first. It keeps its reference while the names stay the same. */
export const selectTechnicians = createSelector(
  [selectOrderMonths],
  months => uniq(months.flatMap(({orders}) => listTechniciansOnce(orders))),
  {memoize: lruMemoize, memoizeOptions: {resultEqualityCheck: shallowEqual}},
);

export const selectTechnicianSuggestions = createSelector(
  [selectTechnicians],
  listDistinctTexts,
);

/** The parts that a new line can use, by name. */
export const selectAssignableParts = createSelector([selectParts], parts =>
  parts.filter(part => !part.isDiscontinued).sort(compareByName),
);

/** The checklist of the latest other order of `type`: on the same tool if it has one, or else on any. */
export function selectLatestChecklist(
  state: RootState,
  {id, toolId, type}: Pick<Order, 'id' | 'toolId' | 'type'>,
): ChecklistItem[] | undefined {
  const candidateLists = [
    selectToolOrders(state, toolId),
    ...selectOrderMonths(state).map(month => month.orders),
  ];
  for (const orders of candidateLists) {
    const latestOrder = groupChecklistOrdersOnce(orders)[type]?.find(
      order => order.id !== id,
    );
    if (latestOrder) {
      return latestOrder.checklist;
    }
  }
  return undefined;
}
