import times from 'lodash/times';
import {selectRecordCounts} from '../../src/redux/archive/selectors';
import {createArchiveRepository} from '../../src/storage/archiveRepository';
import {CURRENT_FORMAT} from '../../src/storage/format';
import {buildEntry} from '../support/builders';
import {createMemoryStorage} from '../support/memoryStorage';
import {addTestEntry, addTestTool} from '../support/setupCommands';
import {ANDROID_MAX_VALUE_BYTES, pauseStorage} from '../support/storageFaults';
import {createTestStore} from '../support/testStore';

// Each test covers one way in which `persistReducer` with a single key loses data.

const setup = [addTestTool('T1'), addTestEntry('E1')];

test('a failed read does not overwrite the archive with the empty state', async () => {
  const {storage, restart} = await createTestStore(setup);
  const expectedValues = new Map(storage.values);
  storage.rejectReads();

  await expect(restart()).rejects.toThrow('Storage rejected getItem');
  await jest.runAllTimersAsync();

  expect(storage.values).toEqual(expectedValues);
});

test('a read that takes ten minutes opens the whole archive and overwrites nothing', async () => {
  const {storage, restart, getArchive} = await createTestStore(setup);
  const expectedValues = new Map(storage.values);
  const resumeStorage = pauseStorage(storage);

  const pendingStore = restart();
  await jest.advanceTimersByTimeAsync(10 * 60_000);
  resumeStorage();

  expect((await pendingStore).getArchive()).toEqual(getArchive());
  expect(storage.values).toEqual(expectedValues);
});

test('20,000 entries survive a restart on a storage that cannot read a value above 2 MB', async () => {
  const storage = createMemoryStorage({maxValueBytes: ANDROID_MAX_VALUE_BYTES});
  const store = await createTestStore([addTestTool('T1')], storage);
  const entries = times(20_000, index => ({
    id: `E${index}`,
    ...buildEntry(),
    createdAt: '2027-01-19T12:00:00.000Z',
  }));
  await createArchiveRepository(storage).save({
    ...store.getArchive(),
    journal: {'2027-01': entries},
  });

  const {journal} = (await store.restart()).getArchive();

  expect(journal['2027-01'].map(({id}) => id)).toEqual(
    entries.map(({id}) => id),
  );
});

test('a failed write is reported, never shown, and not stored by the next write', async () => {
  const store = await createTestStore(setup);
  store.storage.rejectWrites();

  const result = await store.tryCommand(addTestEntry('E2'));
  expect(result.status).toBe('failed');
  expect(store.select(selectRecordCounts).entryCount).toBe(1);

  store.storage.acceptAllCalls();
  await store.runCommands(addTestEntry('E3'));
  expect((await store.restart()).getArchive().journal).toMatchObject({
    '2027-01': [{id: 'E1'}, {id: 'E3'}],
  });
});

test('an archive of a newer version is neither loaded nor rewritten', async () => {
  const {storage, restart, getArchive} = await createTestStore(setup);
  const newerFormat = {version: CURRENT_FORMAT.version + 1, migrations: {}};
  await createArchiveRepository(storage, newerFormat).save(getArchive());
  const expectedValues = new Map(storage.values);

  await expect(restart()).rejects.toMatchObject({reason: 'newerVersion'});
  await jest.runAllTimersAsync();

  expect(storage.values).toEqual(expectedValues);
});
