import type {BadgeProps, IconName} from '../../components/ui';
import type {OrderState, OrderType} from '../../domain/records';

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
