import type {BudgetPace} from '../costs/budget';
import type {MonthlyCosts} from '../costs/monthlyCosts';
import type {Month} from '../dates';
import {isScrapHigh} from '../journal/scrap';
import type {PartCounts} from '../journal/scrap';
import {getPartStatus} from '../parts/partStatus';
import {compareByStock} from '../parts/stock';
import type {Order, Part, Tool} from '../records';
import {getReferencedRow} from '../tables';
import type {RowsById} from '../tables';
import {compareByNumber} from '../tools/toolFigures';
import type {ToolFigures} from '../tools/toolFigures';
import {isActiveTool} from '../tools/toolRules';

interface IntervalSignal<Type> {
  type: Type;
  key: string;
  figures: ToolFigures;
}

interface StockSignal<Type> {
  type: Type;
  key: string;
  part: Part;
}

interface BudgetSignal<Type> {
  type: Type;
  key: string;
  month: Month;
  spendCents: number;
  pace: BudgetPace;
}

interface HighScrapWarning {
  type: 'highScrap';
  key: string;
  tool: Tool;
  /** The tool's output in the last 7 days. */
  counts: PartCounts;
}

interface LongDowntimeWarning {
  type: 'longDowntime';
  key: string;
  tool: Tool;
  order: Order;
}

/** Stays until its condition ends. */
export type PersistentSignal =
  | IntervalSignal<'overdue'>
  | StockSignal<'emptyStock'>
  | BudgetSignal<'budgetBurst'>;

/** Can be acknowledged. */
export type Warning =
  | IntervalSignal<'approaching'>
  | HighScrapWarning
  | StockSignal<'lowStock'>
  | BudgetSignal<'pace'>
  | LongDowntimeWarning;

export type Signal = PersistentSignal | Warning;

/** `id` is that of the tool, part or order, or the month. */
export function createSignalKey(type: Signal['type'], id: string): string {
  return `${type}:${id}`;
}

export function parseSignalKey(key: string): {type: string; id: string} {
  const separatorIndex = key.indexOf(':');
  return {
    type: key.slice(0, separatorIndex),
    id: key.slice(separatorIndex + 1),
  };
}

// Each function below returns the signals of one type, worst first.

/** `activeToolFigures` is sorted by urgency. */
export function listIntervalSignals<Type extends 'overdue' | 'approaching'>(
  type: Type,
  activeToolFigures: readonly ToolFigures[],
): IntervalSignal<Type>[] {
  return activeToolFigures
    .filter(figures => figures.serviceStatus === type)
    .map(figures => ({
      type,
      key: createSignalKey(type, figures.tool.id),
      figures,
    }));
}

export function listStockSignals<Type extends 'emptyStock' | 'lowStock'>(
  type: Type,
  parts: readonly Part[],
): StockSignal<Type>[] {
  const status = type === 'emptyStock' ? 'empty' : 'low';
  return parts
    .filter(part => getPartStatus(part) === status)
    .sort(compareByStock)
    .map(part => ({type, key: createSignalKey(type, part.id), part}));
}

/** Takes the costs of the current month, the only one that raises signals. */
export function listBudgetSignals<Type extends 'budgetBurst' | 'pace'>(
  type: Type,
  {month, spendCents, pace}: MonthlyCosts,
): BudgetSignal<Type>[] {
  if (!pace) {
    return [];
  }
  const isActive =
    type === 'budgetBurst' ? pace.isOverBudget : pace.isAheadOfPace;
  return isActive
    ? [{type, key: createSignalKey(type, month), month, spendCents, pace}]
    : [];
}

export function listHighScrapWarnings(
  activeToolFigures: readonly ToolFigures[],
  highScrapPct: number,
): HighScrapWarning[] {
  const warnings = activeToolFigures
    .filter(({weekOutput}) => isScrapHigh(weekOutput, highScrapPct))
    .map(({tool, weekOutput}): HighScrapWarning => ({
      type: 'highScrap',
      key: createSignalKey('highScrap', tool.id),
      tool,
      counts: weekOutput,
    }));
  const getRate = ({counts}: HighScrapWarning): number =>
    counts.scrap / (counts.goodParts + counts.scrap);
  return warnings.sort(
    (left, right) =>
      getRate(right) - getRate(left) || compareByNumber(left, right),
  );
}

export function filterLongDowntimeOrders(
  orders: readonly Order[],
  longDowntimeH: number,
): Order[] {
  return orders.filter(
    order => order.downtimeHours > longDowntimeH && order.state !== 'cancelled',
  );
}

export function listLongDowntimeWarnings(
  longDowntimeOrders: readonly Order[],
  toolsById: RowsById<Tool>,
): LongDowntimeWarning[] {
  return longDowntimeOrders
    .map((order): LongDowntimeWarning => ({
      type: 'longDowntime',
      key: createSignalKey('longDowntime', order.id),
      tool: getReferencedRow(toolsById, order.toolId),
      order,
    }))
    .filter(({tool}) => isActiveTool(tool))
    .sort(
      (left, right) => right.order.downtimeHours - left.order.downtimeHours,
    );
}
