import {setLocalTime} from '../../../test/support/clock';
import {
  matchFieldIssue,
  matchRejection,
  SAVED,
} from '../../../test/support/commandResults';
import {addTestEntry, addTestTool} from '../../../test/support/setupCommands';
import {createTestStore} from '../../../test/support/testStore';
import {deleteTool, updateTool} from '../tools/commands';
import {
  deleteJournalEntry,
  restoreJournalEntry,
  updateJournalEntry,
} from './commands';
import {selectJournalEntry} from './selectors';

const setup = [
  addTestTool('T1', {cavities: 2}),
  addTestTool('T2', {cavities: 1}),
  addTestEntry('E1', {strikes: 100, goodParts: 190, scrap: 10}),
];

describe('addJournalEntry', () => {
  test.each([
    ['accepts a date before the tool was added', '1999-12-31', SAVED],
    ['accepts yesterday', '2027-01-18', SAVED],
    ['accepts today', '2027-01-19', SAVED],
    ['rejects tomorrow', '2027-01-20', matchFieldIssue('date')],
    [
      'rejects a date that does not exist',
      '2026-02-29',
      matchFieldIssue('date'),
    ],
  ])('%s', async (_title, date, expected) => {
    const store = await createTestStore([addTestTool('T1')]);

    expect(await store.tryCommand(addTestEntry('E1', {date}))).toEqual(
      expected,
    );
  });

  test('accepts the new date after midnight without a restart', async () => {
    const store = await createTestStore(setup);
    setLocalTime('2027-01-20T00:00:00');

    expect(
      await store.dispatch(addTestEntry('E2', {date: '2027-01-20'})),
    ).toEqual(SAVED);
  });

  test.each([
    ['accepts 199', 9, SAVED],
    ['accepts 200', 10, SAVED],
    ['rejects 201', 11, matchFieldIssue('goodParts', 'exceeds 200')],
  ])(
    '%s parts from 100 strikes with 2 cavities',
    async (_title, scrap, expected) => {
      const store = await createTestStore(setup);
      const counts = {strikes: 100, goodParts: 190, scrap};

      expect(await store.tryCommand(addTestEntry('E2', counts))).toEqual(
        expected,
      );
    },
  );

  test('accepts a second entry for the same tool, date and shift', async () => {
    const store = await createTestStore(setup);

    expect(await store.tryCommand(addTestEntry('E2'))).toEqual(SAVED);
  });

  test('rejects a tool that does not exist', async () => {
    const store = await createTestStore();

    expect(await store.tryCommand(addTestEntry('E1'))).toEqual(
      matchFieldIssue('toolId'),
    );
  });
});

describe('updateJournalEntry', () => {
  test('keeps createdAt and the fields that it is not given', async () => {
    const store = await createTestStore(setup);
    const entry = store.select(selectJournalEntry, 'E1');

    await store.runCommands(updateJournalEntry('E1', {date: '2026-12-01'}));

    expect(store.getArchive().journal).toEqual({
      '2026-12': [{...entry, date: '2026-12-01'}],
    });
  });

  test('rejects a future date', async () => {
    const store = await createTestStore(setup);

    expect(
      await store.tryCommand(updateJournalEntry('E1', {date: '2027-01-20'})),
    ).toEqual(matchFieldIssue('date'));
  });
});

describe('updateJournalEntry after the tool’s cavities were reduced', () => {
  async function tryChanges(changes) {
    const store = await createTestStore([
      ...setup,
      updateTool('T1', {cavities: 1}),
    ]);
    return store.tryCommand(updateJournalEntry('E1', changes));
  }

  test.each([
    {operator: 'Mara'},
    {date: '2027-01-18'},
    {shift: 'B', strikes: 100},
  ])('does not check the part count for %j', async changes => {
    expect(await tryChanges(changes)).toEqual(SAVED);
  });

  test.each([{toolId: 'T2'}, {strikes: 101}, {goodParts: 189}, {scrap: 9}])(
    'checks the part count for %j',
    async changes => {
      expect(await tryChanges(changes)).toEqual(matchFieldIssue('goodParts'));
    },
  );
});

describe('restoreJournalEntry', () => {
  async function deleteEntry() {
    const store = await createTestStore(setup);
    const entry = store.select(selectJournalEntry, 'E1');
    await store.runCommands(deleteJournalEntry('E1'));
    return {store, entry};
  }

  test('returns the entry as it was, with its createdAt', async () => {
    const {store, entry} = await deleteEntry();

    await store.runCommands(restoreJournalEntry(entry));

    expect(store.select(selectJournalEntry, 'E1')).toEqual(entry);
  });

  test.each([{status: 'scrapped'}, {cavities: 1}])(
    'succeeds after the tool changed to %j',
    async changes => {
      const {store, entry} = await deleteEntry();
      await store.runCommands(updateTool('T1', changes));

      expect(await store.tryCommand(restoreJournalEntry(entry))).toEqual(SAVED);
    },
  );

  test('is rejected after the tool was deleted', async () => {
    const {store, entry} = await deleteEntry();
    await store.runCommands(deleteTool('T1'));

    expect(await store.tryCommand(restoreJournalEntry(entry))).toEqual(
      matchRejection('notFound'),
    );
  });

  test('is rejected the second time', async () => {
    const {store, entry} = await deleteEntry();
    await store.runCommands(restoreJournalEntry(entry));

    expect(await store.tryCommand(restoreJournalEntry(entry))).toEqual(
      matchRejection('duplicateId'),
    );
  });

  test('rejects a malformed date, which no storage key could hold', async () => {
    const {store, entry} = await deleteEntry();

    expect(
      await store.tryCommand(restoreJournalEntry({...entry, date: 'Today'})),
    ).toEqual(matchFieldIssue('date'));
  });
});
