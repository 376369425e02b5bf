import {screen} from '@testing-library/react-native';
import {buildTool} from '../../../test/support/builders';
import {launchApp} from '../../../test/support/renderApp';
import {createTestStore} from '../../../test/support/testStore';
import {advanceTime, pressButtons} from '../../../test/support/userActions';
import {addTool} from '../../redux/tools/commands';

const FAULTS = {
  'a read error': storage => storage.rejectReads(),
  'a missing chunk': storage => storage.values.delete('tools/0'),
  'a truncated chunk': storage => storage.values.set('tools/0', '[{"id":'),
  'a chunk of the wrong length': storage => storage.values.set('tools/0', '[]'),
  'a malformed manifest': storage => storage.values.set('manifest', '{}'),
  'a newer format': storage =>
    storage.values.set('manifest', '{"_persist":{"version":999}}'),
};

async function launchWithFault(applyFault) {
  const {storage} = await createTestStore([addTool('T1', buildTool())]);
  applyFault(storage);
  storage.calls.length = 0;
  await launchApp(storage);
  return storage;
}

test.each([
  ['a read error', /could not read it/],
  ['a missing chunk', /missing or damaged/],
  ['a truncated chunk', /missing or damaged/],
  ['a chunk of the wrong length', /missing or damaged/],
  ['a malformed manifest', /missing or damaged/],
  ['a newer format', /newer version of Strikebook/],
])('names the cause of %s', async (fault, expectedCause) => {
  await launchWithFault(FAULTS[fault]);
  expect(screen.getByText(expectedCause)).toBeOnTheScreen();
});

test.each(Object.keys(FAULTS))(
  'writes nothing after %s, even on Try again',
  async fault => {
    const storage = await launchWithFault(FAULTS[fault]);
    await pressButtons('Try again');
    expect(new Set(storage.calls)).toEqual(new Set(['getItem']));
  },
);

test.each(['a read error', 'a newer format'])(
  'does not offer to erase after %s',
  async fault => {
    await launchWithFault(FAULTS[fault]);
    expect(screen.queryByText('Erase and start over')).not.toBeOnTheScreen();
  },
);

test('opens the archive on Try again once it can be read', async () => {
  const storage = await launchWithFault(FAULTS['a read error']);
  storage.acceptAllCalls();
  await pressButtons('Try again');
  expect(screen.getByText('T1')).toBeOnTheScreen();
});

test('starts empty after a damaged archive is erased', async () => {
  await launchWithFault(FAULTS['a missing chunk']);
  await pressButtons('Erase and start over', 'Erase everything');
  expect(screen.getByText('Add first tool')).toBeOnTheScreen();
});

test('keeps waiting for a read that takes over a minute', async () => {
  await launchWithFault(storage => {
    storage.beforeCall = () => new Promise(() => {});
  });
  await advanceTime(61_000);
  expect(screen.getByText('Opening your archive')).toBeOnTheScreen();
});
