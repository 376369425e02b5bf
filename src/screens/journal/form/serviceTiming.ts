import type {LocalDate, Timestamp} from '../../../domain/dates';
import type {DoneOrder, JournalEntry} from '../../../domain/records';
import {isLoggedAfterSameDayService} from '../../../domain/tools/counters';

/** An edit keeps its `createdAt`; a new entry gets the time of saving. */
export function getExpectedCreatedAt(
  savedEntry: JournalEntry | undefined,
): Timestamp {
  return savedEntry?.createdAt ?? new Date().toISOString();
}

/** "Ran before the service" is offered only where the entry would otherwise count on the service's date. */
export function isBeforeServiceOffered(
  date: LocalDate,
  lastService: DoneOrder | null,
  savedEntry: JournalEntry | undefined,
): boolean {
  return (
    lastService !== null &&
    isLoggedAfterSameDayService(
      {date, createdAt: getExpectedCreatedAt(savedEntry)},
      lastService,
    )
  );
}
