import times from 'lodash/times';
import {setBudget} from '../../src/redux/costs/commands';
import {
  deleteJournalEntry,
  updateJournalEntry,
} from '../../src/redux/journal/commands';
import {completeOrder} from '../../src/redux/orders/commands';
import {addPurchase} from '../../src/redux/parts/commands';
import {updateSettings} from '../../src/redux/settings/commands';
import {acknowledgeWarning} from '../../src/redux/signals/commands';
import {createArchiveRepository} from '../../src/storage/archiveRepository';
import {createId} from '../../src/utils/id';
import {buildPurchase} from '../support/builders';
import {countUtf8Bytes, createMemoryStorage} from '../support/memoryStorage';
import {
  addTestEntry,
  addTestOrder,
  addTestPart,
  addTestTool,
} from '../support/setupCommands';
import {loadArchive} from '../support/storageFaults';
import {createTestStore} from '../support/testStore';

describe('records with every field at its limit', () => {
  const MAX_CHUNK_BYTES = 1_500_000;
  const MAX_COUNTER = 9_999_999_999;
  const MAX_CENTS = 9_999_999_999;
  const MAX_QTY = 99_999;

  /** Saves the records through the commands, which proves that they are valid. */
  async function buildMaximalArchive(character: string) {
    const text = character.repeat(100);
    const toolId = createId();
    const orderId = createId();
    const partIds = times(50, () => createId());
    const store = await createTestStore([
      addTestTool(toolId, {
        number: text,
        pressLine: text,
        customer: text,
        location: text,
        steel: text,
        cavities: 64,
        commissionedOn: '2020-01-01',
        baseLifetimeStrikes: MAX_COUNTER,
        baseSinceService: MAX_COUNTER,
        serviceInterval: MAX_COUNTER,
        warningLimit: MAX_COUNTER - 1,
      }),
      addTestEntry(createId(), {
        toolId,
        operator: text,
        strikes: 10_000_000,
        goodParts: 320_000_000,
        scrap: 320_000_000,
      }),
      ...partIds.map(id =>
        addTestPart(id, {
          name: text,
          articleNo: text,
          location: text,
          stock: MAX_QTY,
          reorderPoint: MAX_QTY,
          unitPriceCents: MAX_CENTS,
        }),
      ),
      addTestOrder(orderId, {
        toolId,
        type: 'springChange',
        technician: text,
        downtimeHours: 9998.99,
        labourCostCents: MAX_CENTS,
        checklist: times(50, () => ({text, done: false})),
        partLines: partIds.map(partId => ({partId, qty: MAX_QTY})),
      }),
      completeOrder(orderId),
      addPurchase(
        createId(),
        buildPurchase({
          partId: partIds[0],
          qty: MAX_QTY,
          unitPriceCents: MAX_CENTS,
        }),
      ),
      setBudget('2027-01', MAX_CENTS),
      acknowledgeWarning([`longDowntime:${orderId}`]),
    ]);
    return store.getArchive();
  }

  test.each([
    ['three-byte characters', '型'],
    ['characters that JSON escapes to six bytes', '\u0001'],
  ])('fill no chunk beyond 1.5 MB in %s', async (_description, character) => {
    const archive = await buildMaximalArchive(character);
    const repeatRow = rows => times(501, () => rows[0]);
    const storage = createMemoryStorage();

    await createArchiveRepository(storage).save({
      tools: repeatRow(archive.tools),
      journal: {'2027-01': repeatRow(archive.journal['2027-01'])},
      orders: {'2027-01': repeatRow(archive.orders['2027-01'])},
      parts: repeatRow(archive.parts),
      purchases: {'2027-01': repeatRow(archive.purchases['2027-01'])},
      budgets: repeatRow(archive.budgets),
      acknowledgements: repeatRow(archive.acknowledgements),
      settings: archive.settings,
    });

    // A second chunk in each table shows that the first one is full.
    const {chunks} = JSON.parse(storage.values.get('manifest'));
    expect(
      Math.min(...Object.values(chunks).map(({length}) => length)),
    ).toBeGreaterThan(1);
    expect(
      Math.max(...[...storage.values.values()].map(countUtf8Bytes)),
    ).toBeLessThan(MAX_CHUNK_BYTES);
  });
});

describe('an archive with 1,001 entries in January and one in December', () => {
  async function openLargeStore() {
    const store = await createTestStore([
      addTestTool('T1'),
      addTestEntry('December', {date: '2026-12-30'}),
      addTestEntry('January'),
    ]);
    const {journal, ...tables} = store.getArchive();
    const entries = times(1001, index => ({
      ...journal['2027-01'][0],
      id: `E${index}`,
    }));
    await createArchiveRepository(store.storage).save({
      ...tables,
      journal: {...journal, '2027-01': entries},
    });
    return store.restart();
  }

  test.each([
    ['a new entry', addTestEntry('E1001'), ['journal/2027-01/2', 'manifest']],
    [
      'an edit',
      updateJournalEntry('E500', {strikes: 1}),
      ['journal/2027-01/1', 'manifest'],
    ],
    [
      'an edit in an earlier month',
      updateJournalEntry('December', {strikes: 1}),
      ['journal/2026-12/0', 'manifest'],
    ],
    ['a setting', updateSettings({currency: '$'}), ['manifest']],
  ])(
    'writes only the changed values for %s',
    async (_description, command, expectedKeys) => {
      const store = await openLargeStore();
      const setMany = jest.spyOn(store.storage, 'setMany');

      await store.runCommands(command);

      expect(Object.keys(setMany.mock.calls[0][0])).toEqual(expectedKeys);
    },
  );

  test('keeps every other row in order when a deletion shifts rows across chunks', async () => {
    const store = await openLargeStore();

    await store.runCommands(deleteJournalEntry('E0'));

    const {journal} = await loadArchive(store.storage.values);
    expect(journal['2027-01'].map(({id}) => id)).toEqual(
      times(1000, index => `E${index + 1}`),
    );
  });
});

test('writes unchanged rows again after an erase', async () => {
  const {storage} = await createTestStore([addTestTool('T1')]);
  const repository = createArchiveRepository(storage);
  const archive = await repository.load();
  await repository.erase();

  await repository.save(archive);

  expect(await loadArchive(storage.values)).toEqual(archive);
});
