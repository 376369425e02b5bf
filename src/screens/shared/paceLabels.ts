import type {BadgeProps} from '../../components/ui';
import type {PaceStatus} from '../../domain/costs/budget';

export const PACE_STATUS_BADGES: Record<PaceStatus, BadgeProps> = {
  onTrack: {label: 'On track', tone: 'success'},
  runningHigh: {label: 'Running high', tone: 'warning'},
  overBudget: {label: 'Over budget', tone: 'danger'},
};
