import {getTrailingRange} from './dates';
import type {LocalDate} from './dates';
import {listEntriesInRange, sumStrikes} from './journal/journalSummary';
import type {JournalMonth, StrikeTotal} from './journal/journalSummary';
import {sumDailyOutput} from './journal/output';
import {WEEK_DAY_COUNT} from './journal/scrap';
import type {Order} from './records';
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

/** `activeToolFigures` is sorted by urgency. */
export function calculateOverview(
  activeToolFigures: readonly ToolFigures[],
  journalMonths: readonly JournalMonth[],
  openOrders: readonly Order[],
  today: LocalDate,
): Overview {
  const week = getTrailingRange(today, WEEK_DAY_COUNT);
  const weekEntries = listEntriesInRange(journalMonths, week);
  return {
    activeToolCount: activeToolFigures.length,
    averageHealthScore: calculateAverageHealthScore(
      activeToolFigures.map(figures => figures.health.score),
    ),
    closestTools: activeToolFigures.slice(0, CLOSEST_TOOL_COUNT),
    todayTotal: sumStrikes(weekEntries.filter(entry => entry.date === today)),
    dailyStrikes: sumDailyOutput(weekEntries, week).map(({date, output}) => ({
      date,
      strikes: output.strikes,
    })),
    openOrderCount: openOrders.length,
    inProgressOrderCount: openOrders.filter(
      order => order.state === 'inProgress',
    ).length,
  };
}
