import {getTrailingRange, listDates} from './dates';
import type {LocalDate} from './dates';
import type {StrikeTotal} from './journal/journalSummary';
import {sumOutputBy, ZERO_OUTPUT} from './journal/output';
import {WEEK_DAY_COUNT} from './journal/scrap';
import type {JournalEntry, Order} from './records';
import {calculateAverageHealthScore} from './tools/health';
import type {ToolFigures} from './tools/toolFigures';

const CLOSEST_TOOL_COUNT = 3;

export interface DailyStrikes {
  date: LocalDate;
  strikes: number;
}

export interface Overview {
  activeToolCount: number;
  /** Null with no active tool. */
  averageHealthScore: number | null;
  /** The most urgent active tools, the closest to its limit first. */
  closestTools: ToolFigures[];
  todayTotal: StrikeTotal;
  /** Seven dates, ending with today. */
  dailyStrikes: DailyStrikes[];
  openOrderCount: number;
  inProgressOrderCount: number;
}

/** `activeToolFigures` is sorted by urgency, and `weekEntries` covers the last 7 days. */
export function calculateOverview(
  activeToolFigures: readonly ToolFigures[],
  weekEntries: readonly JournalEntry[],
  openOrders: readonly Order[],
  today: LocalDate,
): Overview {
  const outputByDate = sumOutputBy(weekEntries, 'date');
  const {strikes, entryCount} = outputByDate.get(today) ?? ZERO_OUTPUT;
  return {
    activeToolCount: activeToolFigures.length,
    averageHealthScore: calculateAverageHealthScore(
      activeToolFigures.map(figures => figures.health.score),
    ),
    closestTools: activeToolFigures.slice(0, CLOSEST_TOOL_COUNT),
    todayTotal: {strikes, entryCount},
    dailyStrikes: listDates(getTrailingRange(today, WEEK_DAY_COUNT)).map(
      date => ({date, strikes: outputByDate.get(date)?.strikes ?? 0}),
    ),
    openOrderCount: openOrders.length,
    inProgressOrderCount: openOrders.filter(
      order => order.state === 'inProgress',
    ).length,
  };
}
