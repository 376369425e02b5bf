import {getMonth, toLocalDate} from '../dates';
import type {LocalDate} from '../dates';
import {isScrapHighThroughout} from '../journal/scrap';
import type {ToolJournalsByToolId} from '../journal/toolJournal';
import type {Acknowledgement} from '../records';
import {parseSignalKey} from './signals';

interface AcknowledgementContext {
  activeWarningKeys: ReadonlySet<string>;
  toolJournals: ToolJournalsByToolId;
  highScrapPct: number;
  today: LocalDate;
}

/** An invalid acknowledgement has no effect, and the next commit removes it. */
export function isAcknowledgementValid(
  {key, acknowledgedAt}: Acknowledgement,
  {
    activeWarningKeys,
    toolJournals,
    highScrapPct,
    today,
  }: AcknowledgementContext,
): boolean {
  const {type, id} = parseSignalKey(key);
  switch (type) {
    case 'longDowntime':
      // It lasts as long as its order; deleting the order removes it.
      return true;
    case 'pace':
      return id >= getMonth(today);
    case 'highScrap':
      // The rate can clear and return while the app is closed, with no commit to notice it.
      return (
        activeWarningKeys.has(key) &&
        isScrapHighThroughout(
          toolJournals.get(id),
          {startDate: toLocalDate(acknowledgedAt), endDate: today},
          highScrapPct,
        )
      );
    default:
      return activeWarningKeys.has(key);
  }
}
