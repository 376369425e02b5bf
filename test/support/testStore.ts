import {syncClock} from '../../src/redux/clock/thunks';
import {openStore} from '../../src/redux/store';
import type {Command, RootState} from '../../src/redux/types';
import {createArchiveRepository} from '../../src/storage/archiveRepository';
import {createMemoryStorage} from './memoryStorage';

/** Opens the app's real store on `storage`, and runs `setupCommands` on it. */
export async function createTestStore(
  setupCommands: Command[] = [],
  storage = createMemoryStorage(),
) {
  const store = await openStore(createArchiveRepository(storage));

  /** Runs `command` one second later than the previous one, and returns its result. */
  function tryCommand(command: Command) {
    jest.setSystemTime(Date.now() + 1000);
    return store.dispatch(command);
  }

  /** Runs `commands` in order, and throws unless each is saved. */
  async function runCommands(...commands: Command[]) {
    for (const [index, command] of commands.entries()) {
      const result = await tryCommand(command);
      if (result.status === 'failed') {
        throw result.error;
      }
      if (result.status === 'invalid') {
        throw new Error(
          `Command ${index} is invalid: ${JSON.stringify(result.issues)}`,
        );
      }
    }
  }

  /** Calls `selector` for the current fake time. */
  function select<Args extends unknown[], Result>(
    selector: (state: RootState, ...args: Args) => Result,
    ...args: Args
  ) {
    store.dispatch(syncClock());
    return selector(store.getState(), ...args);
  }

  await runCommands(...setupCommands);
  return {
    storage,
    dispatch: store.dispatch,
    tryCommand,
    runCommands,
    select,
    getArchive: () => store.getState().archive,
    /** Opens a new store on the same storage. */
    restart: () => createTestStore([], storage),
  };
}
