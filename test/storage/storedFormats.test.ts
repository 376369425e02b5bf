import {selectSignals} from '../../src/redux/signals/selectors';
import {selectToolFigures} from '../../src/redux/tools/figureSelectors';
import {createArchiveRepository} from '../../src/storage/archiveRepository';
import expectedArchive from '../fixtures/archives/format-1.expected.json';
import storedValues from '../fixtures/archives/format-1.json';
import {createMemoryStorage} from '../support/memoryStorage';
import {listWriteCalls} from '../support/storageFaults';
import {createTestStore} from '../support/testStore';

describe('a stored format 1 archive', () => {
  function openFixture() {
    return createTestStore(
      [],
      createMemoryStorage({values: Object.entries(storedValues)}),
    );
  }

  test('opens with every record of every type', async () => {
    const store = await openFixture();

    expect(store.getArchive()).toEqual(expectedArchive);
  });

  test('opens without a write', async () => {
    const store = await openFixture();

    expect(listWriteCalls(store.storage)).toEqual([]);
  });

  test('yields the figures of its records', async () => {
    const store = await openFixture();

    expect(store.select(selectToolFigures, 'T1')).toMatchObject({
      lifetimeStrikes: 1_200_000 + 6000 + 2000 + 500,
      sinceServiceStrikes: 500,
      costToDateCents: 18_050 + 2 * 3000,
    });
  });

  test('keeps its warning acknowledged', async () => {
    const store = await openFixture();

    expect(store.select(selectSignals).acknowledgedWarnings).toMatchObject([
      {key: 'longDowntime:O1'},
    ]);
  });

  test('is what the current format writes for the same records', async () => {
    const storage = createMemoryStorage();

    await createArchiveRepository(storage).save(expectedArchive);

    expect(Object.fromEntries(storage.values)).toEqual(storedValues);
  });
});
