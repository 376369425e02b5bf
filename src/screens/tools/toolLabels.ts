import type {BadgeProps, ForegroundColor} from '../../components/ui';
import type {Tool, ToolStatus} from '../../domain/records';
import type {ServiceStatus} from '../../domain/tools/counters';
import type {ToolFigures} from '../../domain/tools/toolFigures';
import type {Tone} from '../../theme';
import {formatCount, formatInteger} from '../../utils/numberFormat';
import {joinDetails} from '../../utils/text';

export const TOOL_STATUS_BADGES: Record<ToolStatus, BadgeProps> = {
  operating: {label: 'In operation', tone: 'success'},
  service: {label: 'In service', tone: 'brand'},
  idle: {label: 'Idle', tone: 'neutral'},
  scrapped: {label: 'Scrapped', tone: 'neutral'},
};

export const SERVICE_STATUS_TONES: Record<ServiceStatus, Tone> = {
  withinLimits: 'brand',
  approaching: 'warning',
  overdue: 'danger',
};

/** The first unit whose `maxDayCount` covers the estimate is used. */
const DUE_UNITS = [
  {name: 'day', dayCount: 1, maxDayCount: 13},
  {name: 'week', dayCount: 7, maxDayCount: 69},
  {name: 'month', dayCount: 30, maxDayCount: 365},
];

/** "Line 1 · Alder Seating". */
export function describeTool(tool: Tool): string {
  return joinDetails(tool.pressLine, tool.customer);
}

/** "4,200 over", "Due in about 4 days", or "440,000 left" without a near estimate. */
export function describeDue({
  remainingStrikes,
  daysToService,
}: ToolFigures): string {
  if (remainingStrikes <= 0) {
    return remainingStrikes === 0
      ? 'Due now'
      : `${formatInteger(-remainingStrikes)} over`;
  }
  const dayCount = daysToService ?? Infinity;
  const unit = DUE_UNITS.find(({maxDayCount}) => dayCount <= maxDayCount);
  return unit
    ? `Due in about ${formatCount(Math.round(dayCount / unit.dayCount), unit.name)}`
    : `${formatInteger(remainingStrikes)} left`;
}

export function getDueColor({serviceStatus}: ToolFigures): ForegroundColor {
  return serviceStatus === 'withinLimits'
    ? 'secondary'
    : SERVICE_STATUS_TONES[serviceStatus];
}
