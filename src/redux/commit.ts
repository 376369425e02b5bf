import type {Action} from '@reduxjs/toolkit';
import type {Archive} from '../domain/archive';
import type {Clock} from '../domain/dates';
import {ValidationError} from '../domain/validation';
import type {ArchiveRepository} from '../storage/archiveRepository';
import {applyRecordActions} from './archive/reducer';
import {archiveCommitted} from './archive/slice';
import type {StoredArchive} from './archive/slice';
import {syncClock} from './clock/thunks';
import {selectInvalidAcknowledgementKeys} from './signals/selectors';
import {acknowledgementsRemoved} from './signals/slice';
import type {Command, CommandResult, RootState} from './types';

/** Returns the record actions of one user action, or throws a ValidationError. */
type ChangePlan = (state: RootState, clock: Clock) => Action[];

/** Resolves with the archive that it has stored. */
type ArchiveWrite = (
  repository: ArchiveRepository,
  state: RootState,
  clock: Clock,
) => Promise<Archive>;

function removeInvalidAcknowledgements(state: RootState): RootState {
  const keys = selectInvalidAcknowledgementKeys(state);
  return keys.length > 0
    ? applyRecordActions(state, [acknowledgementsRemoved(keys)])
    : state;
}

/** Runs `write` in its turn on the latest state. The store changes only after it has succeeded. */
export function enqueueWrite(write: ArchiveWrite): Command {
  return (dispatch, getState, {enqueue, repository}) =>
    enqueue(async (): Promise<CommandResult> => {
      const clock = dispatch(syncClock());
      let archive: Archive;
      try {
        archive = await write(repository, getState(), clock);
      } catch (error) {
        return error instanceof ValidationError
          ? {status: 'invalid', issues: error.issues}
          : {status: 'failed', error};
      }
      dispatch(archiveCommitted(archive as StoredArchive));
      return {status: 'saved'};
    });
}

/** Creates a command that stores the actions of `plan` as one atomic change. */
export function commitChange(plan: ChangePlan): Command {
  return enqueueWrite(async (repository, latestState, clock) => {
    // An acknowledgement can lapse with time alone; the change must not revive it.
    const state = removeInvalidAcknowledgements(latestState);
    const {archive} = removeInvalidAcknowledgements(
      applyRecordActions(state, plan(state, clock)),
    );
    await repository.save(archive);
    return archive;
  });
}
