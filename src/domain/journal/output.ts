import type {LocalDate} from '../dates';
import type {JournalEntry} from '../records';
import type {StrikeTotal} from './journalSummary';
import type {PartCounts} from './scrap';

/** The sum of a group of journal entries. */
export interface Output extends StrikeTotal, PartCounts {
  /** The earliest entry date, or null for an empty group. */
  firstDate: LocalDate | null;
}

export const ZERO_OUTPUT: Output = {
  strikes: 0,
  entryCount: 0,
  goodParts: 0,
  scrap: 0,
  firstDate: null,
};

/** Groups `entries` by the value of `field` and sums each group. */
export function sumOutputBy(
  entries: readonly JournalEntry[],
  field: 'toolId' | 'date',
): ReadonlyMap<string, Output> {
  const outputs = new Map<string, Output>();
  entries.forEach(entry => {
    const output = outputs.get(entry[field]) ?? ZERO_OUTPUT;
    outputs.set(entry[field], {
      strikes: output.strikes + entry.strikes,
      entryCount: output.entryCount + 1,
      goodParts: output.goodParts + entry.goodParts,
      scrap: output.scrap + entry.scrap,
      firstDate:
        output.firstDate !== null && output.firstDate < entry.date
          ? output.firstDate
          : entry.date,
    });
  });
  return outputs;
}
