import type {Signal} from '../../domain/signals/signals';
import {selectOpenToolOrders} from '../orders/selectors';
import type {RootState} from '../types';

/** Returns the id of the first open order that is expected to end `signal`. */
export function selectFixOrderId(
  state: RootState,
  signal: Signal,
): string | undefined {
  switch (signal.type) {
    case 'overdue':
    case 'approaching':
      // Only a resetting order restarts the since-service count.
      return selectOpenToolOrders(state, signal.figures.tool.id).find(
        order => order.resetting,
      )?.id;
    case 'highScrap':
      return selectOpenToolOrders(state, signal.tool.id)[0]?.id;
    default:
      return undefined;
  }
}
