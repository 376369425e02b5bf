import {deleteJournalEntry} from '../../src/redux/journal/commands';
import {updateSettings} from '../../src/redux/settings/commands';
import {
  CHANGE_CASES,
  COMMAND_CASE_SETUP,
  COMMAND_CASES,
} from '../support/commandCases';
import {SAVED} from '../support/commandResults';
import {addTestEntry, addTestTool} from '../support/setupCommands';
import {loadArchive, recordCrashSnapshots} from '../support/storageFaults';
import {createTestStore} from '../support/testStore';

describe.each(COMMAND_CASES)('%s', (_name, command) => {
  test('leaves the archive before or after it when the storage stops at any call', async () => {
    const store = await createTestStore(COMMAND_CASE_SETUP);
    const before = store.getArchive();

    const snapshots = await recordCrashSnapshots(store.storage, () =>
      store.runCommands(command),
    );

    for (const values of snapshots) {
      expect([before, store.getArchive()]).toContainEqual(
        await loadArchive(values),
      );
    }
  });

  test('is stored by the time that it reports success', async () => {
    const store = await createTestStore(COMMAND_CASE_SETUP);
    const before = store.getArchive();

    await store.runCommands(command);

    expect(store.getArchive()).not.toEqual(before);
    expect(await loadArchive(store.storage.values)).toEqual(store.getArchive());
  });

  test('changes nothing, in memory or after a restart, when its write is rejected', async () => {
    const store = await createTestStore(COMMAND_CASE_SETUP);
    const before = store.getArchive();
    store.storage.rejectWrites();

    const result = await store.tryCommand(command);

    expect(result.status).toBe('failed');
    expect(store.getArchive()).toBe(before);
    expect((await store.restart()).getArchive()).toEqual(before);
  });

  test('is not stored by the save that follows its rejected write', async () => {
    const store = await createTestStore(COMMAND_CASE_SETUP);
    const before = store.getArchive();
    store.storage.rejectWrites();
    await store.tryCommand(command);
    store.storage.acceptAllCalls();

    await store.runCommands(updateSettings({paceTolerancePct: 20}));

    expect(await loadArchive(store.storage.values)).toEqual({
      ...before,
      settings: {...before.settings, paceTolerancePct: 20},
    });
  });
});

test.each(CHANGE_CASES)('%s is one setMany call', async (_name, command) => {
  const store = await createTestStore(COMMAND_CASE_SETUP);
  store.storage.calls = [];

  await store.runCommands(command);

  expect(store.storage.calls.filter(method => method !== 'removeItem')).toEqual(
    ['setMany'],
  );
});

test.each(CHANGE_CASES)(
  '%s is undone by the next save if the storage applied it but reported a failure',
  async (_name, command) => {
    const store = await createTestStore(COMMAND_CASE_SETUP);
    const {setMany} = store.storage;
    store.storage.setMany = async entries => {
      await setMany(entries);
      throw new Error('setMany failed after its transaction was committed');
    };
    await store.tryCommand(command);
    store.storage.setMany = setMany;

    await store.runCommands(updateSettings({paceTolerancePct: 20}));

    expect(await loadArchive(store.storage.values)).toEqual(store.getArchive());
  },
);

describe('a chunk that leaves the manifest', () => {
  const setup = [addTestTool('T1'), addTestEntry('E1')];

  function rejectRemoval(method: string) {
    if (method === 'removeItem') {
      throw new Error('Storage rejected removeItem');
    }
  }

  test('is removed from the storage', async () => {
    const store = await createTestStore([...setup, deleteJournalEntry('E1')]);

    expect([...store.storage.values.keys()].sort()).toEqual([
      'manifest',
      'tools/0',
    ]);
  });

  test('does not fail the command when its removal is rejected', async () => {
    const store = await createTestStore(setup);
    store.storage.beforeCall = rejectRemoval;

    expect(await store.tryCommand(deleteJournalEntry('E1'))).toEqual(SAVED);
  });

  test('does not return after a restart when its removal was rejected', async () => {
    const store = await createTestStore(setup);
    store.storage.beforeCall = rejectRemoval;

    await store.runCommands(deleteJournalEntry('E1'));

    expect((await store.restart()).getArchive().journal).toEqual({});
  });

  test('is not removed after the next command has stored the same key', async () => {
    const store = await createTestStore(setup);
    store.storage.beforeCall = method =>
      method === 'removeItem'
        ? new Promise(resolve => setTimeout(resolve, 1000))
        : undefined;

    store.dispatch(deleteJournalEntry('E1'));
    store.dispatch(addTestEntry('E2'));
    await jest.runAllTimersAsync();

    expect((await store.restart()).getArchive().journal).toMatchObject({
      '2027-01': [{id: 'E2'}],
    });
  });
});
