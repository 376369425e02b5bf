import type {BadgeProps, IconName} from '../../components/ui';
import type {LocalDate} from '../../domain/dates';
import {countDoneSteps} from '../../domain/orders/checklist';
import {countDaysLate} from '../../domain/orders/orderTiming';
import type {Order, OrderState, OrderType} from '../../domain/records';
import {formatCount, formatDecimal} from '../../utils/numberFormat';
import {joinDetails} from '../../utils/text';

export const ORDER_TYPE_LABELS: Record<OrderType, string> = {
  inspection: 'Inspection',
  grinding: 'Grinding',
  polishing: 'Polishing',
  repair: 'Repair',
  punchChange: 'Punch change',
  springChange: 'Spring change',
  lubrication: 'Lubrication',
};

export const ORDER_TYPE_ICONS: Record<OrderType, IconName> = {
  inspection: 'ScanSearch',
  grinding: 'Disc3',
  polishing: 'Sparkles',
  repair: 'Hammer',
  punchChange: 'ArrowDownToDot',
  springChange: 'Activity',
  lubrication: 'Droplet',
};

export const ORDER_STATE_BADGES: Record<OrderState, BadgeProps> = {
  inProgress: {label: 'In progress', tone: 'brand'},
  planned: {label: 'Planned', tone: 'neutral'},
  done: {label: 'Done', tone: 'success'},
  cancelled: {label: 'Cancelled', tone: 'neutral'},
};

/** "Grinding · WZ-1042". */
export function describeOrder(
  type: OrderType,
  toolNumber: string | undefined,
): string {
  return joinDetails(ORDER_TYPE_LABELS[type], toolNumber);
}

/** Returns null if `order` leaves the since-service count alone. */
export function describeReset({resetting, state}: Order): string | null {
  if (!resetting || state === 'cancelled') {
    return null;
  }
  return state === 'done' ? 'Restarted the count' : 'Restarts the count';
}

/** "2 of 4", or an empty string without a checklist. */
export function describeProgress({checklist}: Order): string {
  return checklist.length > 0
    ? `${countDoneSteps(checklist)} of ${checklist.length}`
    : '';
}

/** "5.5 h", or an empty string without downtime. */
export function describeDowntime({downtimeHours}: Order): string {
  return downtimeHours > 0 ? `${formatDecimal(downtimeHours)} h` : '';
}

/** Returns null unless `order` is late. */
export function getLateBadge(
  order: Order,
  today: LocalDate,
): BadgeProps | null {
  const dayCount = countDaysLate(order, today);
  return dayCount > 0
    ? {label: `${formatCount(dayCount, 'day')} late`, tone: 'warning'}
    : null;
}
