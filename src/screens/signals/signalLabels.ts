import type {IconName} from '../../components/ui';
import {calculateScrapPct} from '../../domain/journal/scrap';
import type {PartCounts} from '../../domain/journal/scrap';
import {isDoneOrder} from '../../domain/orders/orderStates';
import type {PartDemand} from '../../domain/parts/partActivity';
import type {Order, Part, Settings} from '../../domain/records';
import type {Signal} from '../../domain/signals/signals';
import type {ToolFigures} from '../../domain/tools/toolFigures';
import {formatDate, formatMonth} from '../../utils/dateFormat';
import {
  formatCount,
  formatCurrency,
  formatDecimal,
  formatInteger,
} from '../../utils/numberFormat';
import {joinDetails} from '../../utils/text';
import {ORDER_TYPE_LABELS} from '../orders/orderLabels';

export const SIGNAL_ICONS: Record<Signal['type'], IconName> = {
  overdue: 'OctagonAlert',
  emptyStock: 'PackageX',
  budgetBurst: 'Wallet',
  approaching: 'Gauge',
  highScrap: 'TriangleAlert',
  lowStock: 'PackageMinus',
  pace: 'TrendingUp',
  longDowntime: 'Clock',
};

/** States what is wrong: "WZ-1042 is overdue". */
export function getSignalTitle(signal: Signal): string {
  switch (signal.type) {
    case 'overdue':
      return `${signal.figures.tool.number} is overdue`;
    case 'emptyStock':
      return `${signal.part.name} is out`;
    case 'budgetBurst':
      return `${formatMonth(signal.month, 'long')} is over budget`;
    case 'approaching':
      return `${signal.figures.tool.number} is close to service`;
    case 'highScrap':
      return `High scrap on ${signal.tool.number}`;
    case 'lowStock':
      return `${signal.part.name} is low`;
    case 'pace':
      return 'Spend is running high';
    case 'longDowntime':
      return `Long downtime on ${signal.tool.number}`;
  }
}

function describeInterval({
  remainingStrikes,
  daysToService,
  tool,
}: ToolFigures): string {
  if (remainingStrikes < 0) {
    return `${formatCount(-remainingStrikes, 'strike')} over its interval`;
  }
  if (remainingStrikes === 0) {
    return `At its interval of ${formatCount(tool.serviceInterval, 'strike')}`;
  }
  const strikesLeft = `${formatCount(remainingStrikes, 'strike')} left`;
  return daysToService === null
    ? strikesLeft
    : `${strikesLeft}, about ${formatCount(daysToService, 'day')}`;
}

function describeStock(part: Part, demand: PartDemand | null): string {
  const stock = `${formatInteger(part.stock)} in stock`;
  if (!demand || demand.lines.length === 0) {
    return `${stock}, reorder point ${formatInteger(part.reorderPoint)}`;
  }
  const ordersNeed = formatCount(
    demand.lines.length,
    'open order needs',
    'open orders need',
  );
  return `${stock}, ${ordersNeed} ${formatInteger(demand.qty)}`;
}

function describeScrap(counts: PartCounts, highScrapPct: number): string {
  const scrapPct = calculateScrapPct(counts);
  const limit = `${formatDecimal(highScrapPct)}%`;
  // A rate that exceeds the limit can round down to it.
  return scrapPct > highScrapPct
    ? `${formatDecimal(scrapPct)}% in 7 days, limit ${limit}`
    : `Just over the ${limit} limit in 7 days`;
}

function describeDowntime(order: Order, longDowntimeH: number): string {
  const date = isDoneOrder(order) ? order.completionDate : order.plannedOn;
  return joinDetails(
    `${formatDecimal(order.downtimeHours)} h, limit ${formatDecimal(longDowntimeH)} h`,
    `${ORDER_TYPE_LABELS[order.type]}, ${formatDate(date)}`,
  );
}

/** States the figures behind `signal`. `partDemand` is null unless its type is `emptyStock`. */
export function describeSignalFigures(
  signal: Signal,
  {currency, highScrapPct, longDowntimeH}: Settings,
  partDemand: PartDemand | null,
): string {
  switch (signal.type) {
    case 'overdue':
    case 'approaching':
      return describeInterval(signal.figures);
    case 'emptyStock':
    case 'lowStock':
      return describeStock(signal.part, partDemand);
    case 'budgetBurst':
      return `${formatCurrency(signal.spendCents, currency)} spent of ${formatCurrency(signal.pace.budgetCents, currency)}`;
    case 'pace':
      return `${formatInteger(signal.pace.spentPct)}% spent, ${signal.pace.elapsedPct}% of ${formatMonth(signal.month, 'long')} gone`;
    case 'highScrap':
      return describeScrap(signal.counts, highScrapPct);
    case 'longDowntime':
      return describeDowntime(signal.order, longDowntimeH);
  }
}
