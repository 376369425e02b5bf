import {render, screen} from '@testing-library/react-native';
import {App} from '../../src/App';
import type {Command} from '../../src/redux/types';
import type {MemoryStorage} from './memoryStorage';
import {TestDatePicker} from './TestDatePicker';
import {createTestStore} from './testStore';
import {advanceTime} from './userActions';

/** Launches the whole app on `storage`. */
export async function launchApp(storage: MemoryStorage) {
  render(<App storage={storage} DatePicker={TestDatePicker} />);
  await advanceTime();
}

/** Launches the whole app on an archive that `setupCommands` have built. */
export async function renderApp(setupCommands: Command[] = []) {
  const {storage, restart} = await createTestStore(setupCommands);
  await launchApp(storage);
  return {
    storage,
    readStoredArchive: async () => (await restart()).getArchive(),
    relaunchApp: async () => {
      screen.unmount();
      await launchApp(storage);
    },
  };
}
