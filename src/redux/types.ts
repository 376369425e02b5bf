import type {ThunkAction, ThunkDispatch} from '@reduxjs/toolkit';
import type {Archive} from '../domain/archive';
import type {LocalDate} from '../domain/dates';
import type {ValidationIssue} from '../domain/validation';
import type {ArchiveRepository} from '../storage/archiveRepository';
import type {Enqueue} from '../utils/serialQueue';
import type {archiveCommitted} from './archive/slice';
import type {dateChanged} from './clock/slice';

export interface RootState {
  archive: Archive;
  /** Not stored. */
  clock: {today: LocalDate};
}

export interface StoreServices {
  repository: ArchiveRepository;
  enqueue: Enqueue;
  getCurrentTime: () => Date;
}

/** Record actions are not among these, so they cannot be dispatched past the commit queue. */
export type StoreAction = ReturnType<
  typeof archiveCommitted | typeof dateChanged
>;

export type AppDispatch = ThunkDispatch<RootState, StoreServices, StoreAction>;
export type AppThunk<Result> = ThunkAction<
  Result,
  RootState,
  StoreServices,
  StoreAction
>;

/** Nothing has changed, in memory or in storage, unless `status` is `saved`. */
export type CommandResult =
  | {status: 'saved'}
  | {status: 'invalid'; issues: ValidationIssue[]}
  | {status: 'failed'; error: unknown};

/** One user action. Its promise never rejects. */
export type Command = AppThunk<Promise<CommandResult>>;
