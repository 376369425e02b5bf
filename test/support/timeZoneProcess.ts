import {readFileSync} from 'node:fs';
import {addJournalEntry} from '../../src/redux/journal/commands';
import * as orderCommands from '../../src/redux/orders/commands';
import {openStore} from '../../src/redux/store';
import {addTool} from '../../src/redux/tools/commands';
import {createArchiveRepository} from '../../src/storage/archiveRepository';
import {createMemoryStorage} from './memoryStorage';
import {readFigures} from './readFigures';

// One launch of the store, as a process of its own: `TZ` cannot change inside Jest.
// Reads `{values, localTime, commands}` from stdin and prints `{values, archive, figures}`.

const commandCreators = {addTool, addJournalEntry, ...orderCommands};

async function runLaunch({values, localTime, commands}) {
  const storage = createMemoryStorage({values});
  const store = await openStore(
    createArchiveRepository(storage),
    () => new Date(localTime),
  );
  for (const [name, ...args] of commands) {
    const result = await store.dispatch(commandCreators[name](...args));
    if (result.status !== 'saved') {
      throw new Error(`${name} returned ${JSON.stringify(result)}`);
    }
  }
  const state = store.getState();
  return {
    values: [...storage.values],
    archive: state.archive,
    figures: readFigures(state),
  };
}

const STDIN_DESCRIPTOR = 0;

runLaunch(JSON.parse(readFileSync(STDIN_DESCRIPTOR, 'utf8'))).then(output =>
  process.stdout.write(JSON.stringify(output)),
);
