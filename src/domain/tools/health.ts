import sum from 'lodash/sum';
import {divideRoundingHalfUp, multiplyExactly} from '../arithmetic';
import type {PartCounts} from '../journal/scrap';
import type {Tool, ToolStatus} from '../records';

export const MAX_HEALTH_SCORE = 100;
export const MAX_PENALTIES = {interval: 60, scrap: 25, status: 10} as const;

/** 2.5 points per percent of scrap, so 250 points for a rate of 1. */
const SCRAP_PENALTY_PER_RATE = 250;

const STATUS_PENALTIES: Record<ToolStatus, number> = {
  operating: 0,
  idle: 5,
  service: MAX_PENALTIES.status,
  // A scrapped tool always scores 0.
  scrapped: MAX_HEALTH_SCORE,
};

const MIN_GOOD_SCORE = 70;
const MIN_FAIR_SCORE = 41;

export type HealthRating = 'good' | 'fair' | 'poor';

/** The penalties are rounded to one decimal for display; `score` uses their exact values. */
export interface Health {
  score: number;
  intervalPenalty: number;
  scrapPenalty: number;
  statusPenalty: number;
}

interface Fraction {
  numerator: bigint;
  denominator: bigint;
}

/** min(60, 60 × since-service count ÷ interval) */
function calculateIntervalPenalty(
  sinceServiceStrikes: number,
  serviceInterval: number,
): Fraction {
  return {
    numerator: multiplyExactly(
      MAX_PENALTIES.interval,
      Math.min(sinceServiceStrikes, serviceInterval),
    ),
    denominator: BigInt(serviceInterval),
  };
}

/** min(25, scrap rate in percent × 2.5), and 0 with no parts */
function calculateScrapPenalty({goodParts, scrap}: PartCounts): Fraction {
  const partCount = goodParts + scrap;
  return {
    numerator: BigInt(
      Math.min(SCRAP_PENALTY_PER_RATE * scrap, MAX_PENALTIES.scrap * partCount),
    ),
    denominator: BigInt(Math.max(partCount, 1)),
  };
}

/** `recentParts` covers the last 30 days. */
export function calculateHealth(
  tool: Tool,
  sinceServiceStrikes: number,
  recentParts: PartCounts,
): Health {
  const interval = calculateIntervalPenalty(
    sinceServiceStrikes,
    tool.serviceInterval,
  );
  const scrap = calculateScrapPenalty(recentParts);
  const statusPenalty = STATUS_PENALTIES[tool.status];

  // 100 − the three penalties, over their common denominator.
  const denominator = interval.denominator * scrap.denominator;
  const numerator =
    BigInt(MAX_HEALTH_SCORE - statusPenalty) * denominator -
    interval.numerator * scrap.denominator -
    scrap.numerator * interval.denominator;

  return {
    score: numerator > 0n ? divideRoundingHalfUp(numerator, denominator) : 0,
    intervalPenalty: divideRoundingHalfUp(
      interval.numerator,
      interval.denominator,
      1,
    ),
    scrapPenalty: divideRoundingHalfUp(scrap.numerator, scrap.denominator, 1),
    statusPenalty,
  };
}

export function getHealthRating(score: number): HealthRating {
  if (score >= MIN_GOOD_SCORE) {
    return 'good';
  }
  return score >= MIN_FAIR_SCORE ? 'fair' : 'poor';
}

/** Returns null if `scores` is empty. */
export function calculateAverageHealthScore(
  scores: readonly number[],
): number | null {
  return scores.length > 0
    ? divideRoundingHalfUp(sum(scores), scores.length)
    : null;
}
