import mapValues from 'lodash/mapValues';
import times from 'lodash/times';
import {EMPTY_ARCHIVE} from '../../src/domain/archive';
import {createArchiveRepository} from '../../src/storage/archiveRepository';
import fixtureArchive from '../fixtures/archives/format-1.expected.json';
import {createMemoryStorage} from '../support/memoryStorage';
import {
  listWriteCalls,
  loadArchive,
  recordCrashSnapshots,
} from '../support/storageFaults';

const FORMAT_1 = {version: 1, migrations: {}};
const FORMAT_2 = {version: 2, migrations: {2: addToolNotes}};

/** Not idempotent, so that a row migrated twice differs from one migrated once. */
function addToolNotes(archive) {
  return {
    ...archive,
    tools: archive.tools.map(tool => ({
      ...tool,
      notes: [...(tool.notes ?? []), 'v2'],
    })),
  };
}

/** Stores `archive` as version 1, and returns a repository of `format` on the same storage. */
async function createUpgradeRepository(format, archive = fixtureArchive) {
  const storage = createMemoryStorage();
  await createArchiveRepository(storage, FORMAT_1).save(archive);
  storage.calls = [];
  return {storage, repository: createArchiveRepository(storage, format)};
}

describe('loading an older version', () => {
  test('applies the migrations in version order', async () => {
    const {repository} = await createUpgradeRepository({
      version: 3,
      migrations: {
        3: archive => ({
          ...archive,
          tools: archive.tools.map(({notes}) => ({notes: [...notes, 'v3']})),
        }),
        2: addToolNotes,
      },
    });

    expect((await repository.load()).tools[0].notes).toEqual(['v2', 'v3']);
  });

  test('writes nothing', async () => {
    const {storage, repository} = await createUpgradeRepository(FORMAT_2);

    await repository.load();

    expect(listWriteCalls(storage)).toEqual([]);
  });

  test('passes every table to the migration, empty ones included', async () => {
    const migrate = jest.fn(archive => archive);
    const {repository} = await createUpgradeRepository(
      {version: 2, migrations: {2: migrate}},
      EMPTY_ARCHIVE,
    );

    await repository.load();

    expect(migrate).toHaveBeenCalledWith({
      ...EMPTY_ARCHIVE,
      _persist: {version: 1},
    });
  });

  test.each([
    [
      'throws',
      () => {
        throw new Error('Unexpected row');
      },
    ],
    ['returns nothing', () => undefined],
    ['loses a flat table', archive => ({...archive, tools: undefined})],
    ['loses a monthly table', archive => ({...archive, journal: undefined})],
  ])(
    'reports a migration that %s as failed, and writes nothing',
    async (_description, migrate) => {
      const {storage, repository} = await createUpgradeRepository({
        version: 2,
        migrations: {2: migrate},
      });

      await expect(repository.load()).rejects.toMatchObject({
        reason: 'migrationFailed',
      });
      expect(listWriteCalls(storage)).toEqual([]);
    },
  );
});

describe('the first save after a migration', () => {
  test('stores the new version, which the older app refuses to open', async () => {
    const {storage, repository} = await createUpgradeRepository(FORMAT_2);

    await repository.save(await repository.load());

    await expect(loadArchive(storage.values, FORMAT_1)).rejects.toMatchObject({
      reason: 'newerVersion',
    });
  });

  test('leaves the archive before or after it when the storage stops at any call', async () => {
    const {storage, repository} = await createUpgradeRepository(FORMAT_2);
    const before = addToolNotes(fixtureArchive);
    const after = {...(await repository.load()), budgets: []};

    const snapshots = await recordCrashSnapshots(storage, () =>
      repository.save(after),
    );

    for (const values of snapshots) {
      expect([before, after]).toContainEqual(
        await loadArchive(values, FORMAT_2),
      );
    }
  });

  test.each(['setItem', 'setMany'])(
    'is not stored by the next save if %s rejected it',
    async rejectedMethod => {
      const {storage, repository} = await createUpgradeRepository(FORMAT_2);
      const archive = await repository.load();
      storage.beforeCall = method => {
        if (method === rejectedMethod) {
          throw new Error('Disk full');
        }
      };
      const budgets = [{month: '2027-01', amountCents: 1}];
      await expect(repository.save({...archive, budgets})).rejects.toThrow();
      storage.acceptAllCalls();

      await repository.save(archive);

      expect(await loadArchive(storage.values, FORMAT_2)).toEqual(
        addToolNotes(fixtureArchive),
      );
    },
  );

  test('leaves no chunk of the older version behind', async () => {
    const {storage, repository} = await createUpgradeRepository(FORMAT_2);
    const keyCount = storage.values.size;

    await repository.save(await repository.load());

    expect(storage.values.size).toBe(keyCount);
  });

  test('is followed by saves of one call each', async () => {
    const {storage, repository} = await createUpgradeRepository(FORMAT_2);
    const archive = await repository.load();
    await repository.save(archive);
    storage.calls = [];

    await repository.save({...archive, tools: archive.tools.slice(0, 1)});

    expect(storage.calls).toEqual(['setMany']);
  });

  test('stores rows that the migration changed in place', async () => {
    const migrateInPlace = archive => {
      archive.parts[0].supplier = 'Fibro';
      return archive;
    };
    const format = {version: 2, migrations: {2: migrateInPlace}};
    const {storage, repository} = await createUpgradeRepository(format);

    await repository.save(await repository.load());

    expect((await loadArchive(storage.values, format)).parts[0].supplier).toBe(
      'Fibro',
    );
  });

  test('rewrites 1,000 chunks on a storage that accepts 999 keys per batch', async () => {
    const addOrderPriorities = archive => ({
      ...archive,
      orders: mapValues(archive.orders, rows =>
        rows.map(row => ({...row, priority: 1})),
      ),
    });
    const format = {version: 2, migrations: {2: addOrderPriorities}};
    const archive = {
      ...EMPTY_ARCHIVE,
      orders: Object.fromEntries(
        times(1000, index => [`${1000 + index}-01`, [{id: `O${index}`}]]),
      ),
    };
    const {storage, repository} = await createUpgradeRepository(
      format,
      archive,
    );
    const {setMany} = storage;
    storage.setMany = entries =>
      Object.keys(entries).length > 999
        ? Promise.reject(new Error('too many SQL variables'))
        : setMany(entries);

    await repository.save(await repository.load());

    expect(await loadArchive(storage.values, format)).toEqual(
      addOrderPriorities(archive),
    );
  });
});
