import omit from 'lodash/omit';
import {EMPTY_ARCHIVE} from '../../src/domain/archive';
import {openStore} from '../../src/redux/store';
import {createArchiveRepository} from '../../src/storage/archiveRepository';
import {getLoadFailureReason} from '../../src/storage/loadError';
import expectedArchive from '../fixtures/archives/format-1.expected.json';
import storedValues from '../fixtures/archives/format-1.json';
import {createMemoryStorage} from '../support/memoryStorage';
import {listWriteCalls} from '../support/storageFaults';

const CHUNK_KEY = 'journal/2027-01/0';
const CHUNK_KEYS = Object.keys(omit(storedValues, 'manifest'));
const manifest = JSON.parse(storedValues.manifest);
const [firstRow, secondRow] = JSON.parse(storedValues[CHUNK_KEY]);

function createStorage(overrides = {}) {
  return createMemoryStorage({
    values: Object.entries({...storedValues, ...overrides}),
  });
}

function serializeManifest(overrides) {
  return JSON.stringify({...manifest, ...overrides});
}

async function expectFailureWithoutWrites(storage, expectedReason) {
  const reason = await openStore(createArchiveRepository(storage)).then(
    () => null,
    getLoadFailureReason,
  );
  await jest.runAllTimersAsync();

  expect(reason).toBe(expectedReason);
  expect(listWriteCalls(storage)).toEqual([]);
}

test.each(Object.keys(storedValues))(
  'reports a read error at %s as unreadable',
  async failingKey => {
    const storage = createStorage();
    const {getItem} = storage;
    storage.getItem = key =>
      key === failingKey
        ? Promise.reject(new Error('Disk I/O error'))
        : getItem(key);

    await expectFailureWithoutWrites(storage, 'unreadable');
  },
);

test.each(CHUNK_KEYS)('reports a missing %s as damaged', async key => {
  const storage = createStorage();
  storage.values.delete(key);

  await expectFailureWithoutWrites(storage, 'damaged');
});

test.each([
  ['is truncated', storedValues[CHUNK_KEY].slice(0, -20)],
  ['is an empty string', ''],
  ['has too few rows', JSON.stringify([firstRow])],
  ['has too many rows', JSON.stringify([firstRow, secondRow, firstRow])],
  ['is not an array', '{"length":2}'],
  ['has a null row', JSON.stringify([firstRow, null])],
])('reports a chunk that %s as damaged', async (_description, value) => {
  await expectFailureWithoutWrites(
    createStorage({[CHUNK_KEY]: value}),
    'damaged',
  );
});

test.each([
  ['is truncated', storedValues.manifest.slice(0, -20)],
  ['is an empty string', ''],
  ['is the JSON value null', 'null'],
  ['has no version', serializeManifest({_persist: {}})],
  ['has version 0', serializeManifest({_persist: {version: 0}})],
  ['has no chunk list', serializeManifest({chunks: undefined})],
  [
    'omits a flat table',
    serializeManifest({chunks: omit(manifest.chunks, 'tools')}),
  ],
  [
    'has a row count that is text',
    serializeManifest({chunks: {...manifest.chunks, tools: ['2']}}),
  ],
  ['has incomplete settings', serializeManifest({settings: {currency: '€'}})],
])('reports a manifest that %s as damaged', async (_description, value) => {
  await expectFailureWithoutWrites(createStorage({manifest: value}), 'damaged');
});

test('reports an unknown table as damaged instead of dropping its rows', async () => {
  const storage = createStorage({
    manifest: serializeManifest({chunks: {...manifest.chunks, notes: [1]}}),
    'notes/0': '[{"id":"N1"}]',
  });

  await expectFailureWithoutWrites(storage, 'damaged');
});

test('reports a newer version as such, whatever the shape of its manifest', async () => {
  const storage = createStorage({
    manifest: '{"_persist":{"version":99},"tables":[]}',
  });

  await expectFailureWithoutWrites(storage, 'newerVersion');
});

test('opens an empty storage as a fresh install without a write', async () => {
  const storage = createMemoryStorage();

  const store = await openStore(createArchiveRepository(storage));

  expect(store.getState().archive).toEqual(EMPTY_ARCHIVE);
  expect(listWriteCalls(storage)).toEqual([]);
});

test('loads the whole archive on a retry after a read error', async () => {
  const storage = createStorage();
  const repository = createArchiveRepository(storage);
  storage.rejectReads();
  await expect(repository.load()).rejects.toThrow();
  storage.acceptAllCalls();

  expect(await repository.load()).toEqual(expectedArchive);
});

test('opens as a fresh install after a damaged archive is erased', async () => {
  const repository = createArchiveRepository(createStorage({[CHUNK_KEY]: ''}));
  await expect(repository.load()).rejects.toThrow();

  await repository.erase();

  expect(await repository.load()).toEqual(EMPTY_ARCHIVE);
});
