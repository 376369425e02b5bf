import deburr from 'lodash/deburr';
import memoize from 'lodash/memoize';
import uniqBy from 'lodash/uniqBy';

/** Removes case and accents. */
function normalizeText(text: string): string {
  return deburr(text.normalize('NFD')).toLowerCase();
}

// Separators are dropped so that "wz1042" and "WZ 1042" both find "WZ-1042".
const getSearchKey = memoize((text: string): string =>
  normalizeText(text).replace(/[\s\-_/]/g, ''),
);

// Hermes makes a native call for each Intl.Collator comparison; a cached key makes none.
const getSortKey = memoize((text: string): string =>
  normalizeText(text).replace(/\d+/g, digits => digits.padStart(20, '0')),
);

/** Returns a predicate that is true when each word of `query` occurs in one of its arguments. */
export function createSearchMatcher(
  query: string,
): (...texts: string[]) => boolean {
  const words = query.split(/\s+/).map(getSearchKey).filter(Boolean);
  return (...texts) =>
    words.every(word => texts.some(text => getSearchKey(text).includes(word)));
}

/** Compares by code unit, which is chronological for dates, months and timestamps. */
export function compareStrings(left: string, right: string): number {
  if (left === right) {
    return 0;
  }
  return left < right ? -1 : 1;
}

/** Compares digit runs by value, so that "T2" precedes "T10". */
export function compareNaturally(left: string, right: string): number {
  return compareStrings(getSortKey(left), getSortKey(right));
}

/** Returns the non-empty `texts` in order, without repeats that differ only in case or accents. */
export function listDistinctTexts(texts: readonly string[]): string[] {
  return uniqBy([...new Set(texts)].filter(Boolean), normalizeText);
}

/** Joins the non-empty `details`: "Line 1 · Alder Seating". */
export function joinDetails(
  ...details: (string | false | null | undefined)[]
): string {
  return details.filter(Boolean).join(' · ');
}
