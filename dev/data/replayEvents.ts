import sortBy from 'lodash/sortBy';
import {EMPTY_ARCHIVE} from '../../src/domain/archive';
import type {Archive} from '../../src/domain/archive';
import {openStore} from '../../src/redux/store';
import type {Command, RootState} from '../../src/redux/types';
import type {ArchiveRepository} from '../../src/storage/archiveRepository';

/** What a user did at `time`, given the state at that time. */
export interface ShopEvent {
  time: Date;
  createCommands: (state: RootState) => Command[];
}

/** Accepts every write and stores nothing. */
export const NULL_REPOSITORY: ArchiveRepository = {
  load: async () => EMPTY_ARCHIVE,
  save: async () => {},
  erase: async () => {},
};

/** Runs `events` in time order through the app's commands, so the result obeys all of its rules. */
export async function replayEvents(
  events: readonly ShopEvent[],
): Promise<Archive> {
  let currentTime = new Date();
  const store = await openStore(NULL_REPOSITORY, () => currentTime);

  for (const {time, createCommands} of sortBy(events, event => event.time)) {
    currentTime = time;
    for (const command of createCommands(store.getState())) {
      const result = await store.dispatch(command);
      if (result.status !== 'saved') {
        throw new Error(
          `Command at ${time.toISOString()} was not saved: ${JSON.stringify(result)}`,
        );
      }
    }
  }
  return store.getState().archive;
}
