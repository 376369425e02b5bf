import sumBy from 'lodash/sumBy';
import {
  divideRoundingHalfUp,
  exceedsPercentage,
  multiplyExactly,
} from '../arithmetic';
import {getTrailingRange} from '../dates';
import type {DateRange} from '../dates';
import {sumDailyOutput} from './output';
import {listToolEntriesInRange} from './toolJournal';
import type {ToolJournal} from './toolJournal';

/** The window of the high scrap warning and of the Overview chart. */
export const WEEK_DAY_COUNT = 7;

export interface PartCounts {
  goodParts: number;
  scrap: number;
}

/** Returns scrap ÷ (good + scrap) in percent, and 0 with no parts. */
export function calculateScrapPct(
  {goodParts, scrap}: PartCounts,
  decimalPlaces: number = 1,
): number {
  return scrap === 0
    ? 0
    : divideRoundingHalfUp(
        multiplyExactly(scrap, 100),
        goodParts + scrap,
        decimalPlaces,
      );
}

export function isScrapHigh(
  {goodParts, scrap}: PartCounts,
  highScrapPct: number,
): boolean {
  return exceedsPercentage(scrap, goodParts + scrap, highScrapPct);
}

/** Tests whether the tool's 7-day scrap rate is above `highScrapPct` on every date of `range`. */
export function isScrapHighThroughout(
  journal: ToolJournal | undefined,
  range: DateRange,
  highScrapPct: number,
): boolean {
  const entryRange = {
    startDate: getTrailingRange(range.startDate, WEEK_DAY_COUNT).startDate,
    endDate: range.endDate,
  };
  const dailyOutputs = sumDailyOutput(
    listToolEntriesInRange(journal, entryRange),
    entryRange,
  );

  for (
    let endIndex = WEEK_DAY_COUNT;
    endIndex <= dailyOutputs.length;
    endIndex++
  ) {
    const week = dailyOutputs.slice(endIndex - WEEK_DAY_COUNT, endIndex);
    const counts = {
      goodParts: sumBy(week, ({output}) => output.goodParts),
      scrap: sumBy(week, ({output}) => output.scrap),
    };
    if (!isScrapHigh(counts, highScrapPct)) {
      return false;
    }
  }
  return true;
}
