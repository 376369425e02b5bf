import fc from 'fast-check';
import times from 'lodash/times';
import {EMPTY_ARCHIVE} from '../../src/domain/archive';
import {eraseArchive} from '../../src/redux/archive/commands';
import {deleteTool} from '../../src/redux/tools/commands';
import {matchRejection, SAVED} from '../support/commandResults';
import {addTestEntry, addTestTool} from '../support/setupCommands';
import {
  listWriteCalls,
  loadArchive,
  pauseStorage,
} from '../support/storageFaults';
import {createTestStore} from '../support/testStore';

test('stores exactly the successful ones of fifty concurrent commands, in order', async () => {
  const entryIds = times(50, index => `E${index}`);

  await fc.assert(
    fc.asyncProperty(fc.subarray(entryIds), async acceptedIds => {
      const store = await createTestStore([addTestTool('T1')]);
      const pendingIds = [...entryIds];
      store.storage.beforeCall = () => {
        if (!acceptedIds.includes(pendingIds.shift())) {
          throw new Error('Storage rejected setMany');
        }
      };

      const results = await Promise.all(
        entryIds.map(id => store.dispatch(addTestEntry(id))),
      );

      const {journal} = await loadArchive(store.storage.values);
      expect(results.map(({status}) => status)).toEqual(
        entryIds.map(id => (acceptedIds.includes(id) ? 'saved' : 'failed')),
      );
      expect((journal['2027-01'] ?? []).map(({id}) => id)).toEqual(acceptedIds);
      expect(store.getArchive().journal).toEqual(journal);
    }),
    {seed: 1, numRuns: 10},
  );
});

test('validates a command against the result of the one queued before it', async () => {
  const store = await createTestStore([addTestTool('T1')]);

  const results = await Promise.all([
    store.dispatch(addTestEntry('E1')),
    store.dispatch(deleteTool('T1')),
  ]);

  expect(results).toEqual([SAVED, matchRejection('hasHistory')]);
});

test('changes the state only after the write has finished', async () => {
  const store = await createTestStore();
  const resumeStorage = pauseStorage(store.storage);

  const result = store.dispatch(addTestTool('T1'));
  await jest.runAllTimersAsync();
  expect(store.getArchive().tools).toHaveLength(0);

  resumeStorage();
  await result;
  expect(store.getArchive().tools).toHaveLength(1);
});

test('writes nothing for an invalid command', async () => {
  const store = await createTestStore();

  await store.tryCommand(addTestTool('T1', {cavities: 0}));

  expect(listWriteCalls(store.storage)).toEqual([]);
});

test('erases the commands queued before eraseArchive and keeps those after it', async () => {
  const store = await createTestStore([addTestTool('T1')]);

  await Promise.all([
    store.dispatch(addTestEntry('E1')),
    store.dispatch(eraseArchive()),
    store.dispatch(addTestTool('T2')),
  ]);

  expect(await loadArchive(store.storage.values)).toEqual({
    ...EMPTY_ARCHIVE,
    tools: [expect.objectContaining({id: 'T2'})],
  });
});
