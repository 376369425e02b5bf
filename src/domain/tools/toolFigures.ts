import {compareNaturally} from '../../utils/text';
import {
  calculateWholePercentage,
  divideRoundingUp,
  multiplyExactly,
} from '../arithmetic';
import {countDaysBetween, getTrailingRange} from '../dates';
import type {LocalDate} from '../dates';
import {sumOutput} from '../journal/output';
import type {Output} from '../journal/output';
import {calculateScrapPct, WEEK_DAY_COUNT} from '../journal/scrap';
import {listToolEntriesInRange} from '../journal/toolJournal';
import type {ToolJournal} from '../journal/toolJournal';
import type {OrderTotal} from '../orders/orderSummary';
import type {Tool} from '../records';
import {calculateCounters, getServiceStatus} from './counters';
import type {ServiceStatus, ToolCounters} from './counters';
import {calculateHealth} from './health';
import type {Health} from './health';

/** The window of the health score's scrap rate and of the due estimate. */
const RECENT_DAY_COUNT = 30;

/** All that a tool's figures depend on. */
export interface ToolFigureInputs {
  tool: Tool;
  /** Undefined for a tool without entries. */
  journal: ToolJournal | undefined;
  orderTotal: OrderTotal;
  today: LocalDate;
}

/** A tool with everything that is derived from its records. */
export interface ToolFigures extends ToolCounters {
  tool: Tool;
  /** Negative once the tool is past its interval. */
  remainingStrikes: number;
  intervalUsePct: number;
  serviceStatus: ServiceStatus;
  daysToService: number | null;
  health: Health;
  recentScrapPct: number;
  /** The last 7 days. */
  weekOutput: Output;
  orderCount: number;
  costToDateCents: number;
}

function estimateDaysToService(
  tool: Tool,
  remainingStrikes: number,
  recentOutput: Output,
  today: LocalDate,
): number | null {
  if (
    tool.status !== 'operating' ||
    remainingStrikes <= 0 ||
    recentOutput.firstDate === null
  ) {
    return null;
  }
  const dayCount = countDaysBetween(recentOutput.firstDate, today) + 1;
  return divideRoundingUp(
    multiplyExactly(remainingStrikes, dayCount),
    recentOutput.strikes,
  );
}

export function calculateToolFigures({
  tool,
  journal,
  orderTotal,
  today,
}: ToolFigureInputs): ToolFigures {
  const sumLastDays = (dayCount: number): Output =>
    sumOutput(
      listToolEntriesInRange(journal, getTrailingRange(today, dayCount)),
    );
  const recentOutput = sumLastDays(RECENT_DAY_COUNT);
  const counters = calculateCounters(tool, journal, orderTotal.lastService);
  const {sinceServiceStrikes} = counters;
  const remainingStrikes = tool.serviceInterval - sinceServiceStrikes;
  return {
    ...counters,
    tool,
    remainingStrikes,
    intervalUsePct: calculateWholePercentage(
      sinceServiceStrikes,
      tool.serviceInterval,
    ),
    serviceStatus: getServiceStatus(tool, sinceServiceStrikes),
    daysToService: estimateDaysToService(
      tool,
      remainingStrikes,
      recentOutput,
      today,
    ),
    health: calculateHealth(tool, sinceServiceStrikes, recentOutput),
    recentScrapPct: calculateScrapPct(recentOutput),
    weekOutput: sumLastDays(WEEK_DAY_COUNT),
    orderCount: orderTotal.orderCount,
    costToDateCents: orderTotal.costCents,
  };
}

export function compareByNumber(
  left: {tool: Tool},
  right: {tool: Tool},
): number {
  return compareNaturally(left.tool.number, right.tool.number);
}

/** Fewest remaining strikes first; ties by number. */
export function compareByUrgency(
  left: ToolFigures,
  right: ToolFigures,
): number {
  return (
    left.remainingStrikes - right.remainingStrikes ||
    compareByNumber(left, right)
  );
}

/** A tool with history can be scrapped, but not deleted. */
export function hasToolHistory(figures: ToolFigures): boolean {
  return figures.journalEntryCount > 0 || figures.orderCount > 0;
}
