import {setLocalTime} from '../../../test/support/clock';
import {
  addDoneOrder,
  addTestEntry,
  addTestOrder,
  addTestTool,
} from '../../../test/support/setupCommands';
import {createTestStore} from '../../../test/support/testStore';
import {deleteJournalEntry, updateJournalEntry} from '../journal/commands';
import {
  cancelOrder,
  deleteOrder,
  reopenOrder,
  startOrder,
} from '../orders/commands';
import type {Command} from '../types';
import {selectToolFigures} from './figureSelectors';

/** Runs `commands` for a tool with bases of 500,000 and 20,000. */
async function readCounters(...commands: Command[]) {
  const store = await createTestStore([
    addTestTool('T1', {baseLifetimeStrikes: 500_000, baseSinceService: 20_000}),
    addTestTool('T2'),
  ]);
  setLocalTime('2027-03-10T14:00:00');
  await store.runCommands(...commands);
  return store.select(selectToolFigures, 'T1');
}

const addTodayEntry = addTestEntry('E1', {date: '2027-03-10', strikes: 6000});

describe('without a resetting service', () => {
  test('both counters are their base plus the tool’s own entries', async () => {
    const counters = await readCounters(
      addTodayEntry,
      addTestEntry('E2', {date: '2019-06-01', strikes: 300}),
      addTestEntry('E3', {toolId: 'T2'}),
    );

    expect(counters).toMatchObject({
      lifetimeStrikes: 506_300,
      sinceServiceStrikes: 26_300,
    });
  });

  test.each([
    ['editing an entry', updateJournalEntry('E1', {strikes: 1000}), 1000],
    [
      'moving it to another month',
      updateJournalEntry('E1', {date: '2026-11-30'}),
      6000,
    ],
    ['moving it to another tool', updateJournalEntry('E1', {toolId: 'T2'}), 0],
    ['deleting it', deleteJournalEntry('E1'), 0],
  ])(
    '%s recalculates both counters',
    async (_description, command, journalStrikes) => {
      expect(await readCounters(addTodayEntry, command)).toMatchObject({
        lifetimeStrikes: 500_000 + journalStrikes,
        sinceServiceStrikes: 20_000 + journalStrikes,
      });
    },
  );

  test.each([
    ['planned', [addTestOrder('O1')]],
    ['in progress', [addTestOrder('O1'), startOrder('O1')]],
    ['cancelled', [addTestOrder('O1'), cancelOrder('O1')]],
    ['done but not resetting', addDoneOrder('O1', {resetting: false})],
    ['reopened', [...addDoneOrder('O1'), reopenOrder('O1')]],
    ['deleted', [...addDoneOrder('O1'), deleteOrder('O1')]],
  ])(
    'an order that is %s does not restart the count',
    async (_description, commands) => {
      const counters = await readCounters(addTodayEntry, ...commands);

      expect(counters.sinceServiceStrikes).toBe(26_000);
    },
  );
});

describe('after a resetting service on 10 February', () => {
  const service = addDoneOrder('O1', {}, '2027-02-10T12:00:00');

  test('the since-service base no longer counts', async () => {
    expect(await readCounters(...service)).toMatchObject({
      lifetimeStrikes: 500_000,
      sinceServiceStrikes: 0,
    });
  });

  test.each([
    ['2027-01-31', 0],
    ['2027-02-09', 0],
    ['2027-02-10', 1000],
    ['2027-02-11', 1000],
    ['2027-03-01', 1000],
  ])(
    '1,000 strikes logged later and dated %s count as %d',
    async (date, expected) => {
      const counters = await readCounters(
        ...service,
        addTestEntry('E1', {date}),
      );

      expect(counters.sinceServiceStrikes).toBe(expected);
    },
  );

  test.each([
    ['leaves out an entry on the service date', '2027-02-10', 0],
    ['has no effect on a later date', '2027-02-11', 1000],
  ])('isBeforeService %s', async (_title, date, expected) => {
    const counters = await readCounters(
      ...service,
      addTestEntry('E1', {date, isBeforeService: true}),
    );

    expect(counters).toMatchObject({
      lifetimeStrikes: 501_000,
      sinceServiceStrikes: expected,
    });
  });

  test('the latest completion time decides, not the order saved last', async () => {
    const counters = await readCounters(
      ...service,
      ...addDoneOrder('O2', {}, '2027-02-01T12:00:00'),
    );

    expect(counters.lastService.id).toBe('O1');
  });

  test('reopening a later service counts from 10 February again', async () => {
    const counters = await readCounters(
      ...service,
      addTodayEntry,
      ...addDoneOrder('O2'),
      reopenOrder('O2'),
    );

    expect(counters.sinceServiceStrikes).toBe(6000);
  });

  test('the breakdown separates counted entries from the whole journal', async () => {
    const counters = await readCounters(
      ...service,
      addTodayEntry,
      addTestEntry('E2', {date: '2027-02-01', strikes: 300}),
    );

    expect(counters).toMatchObject({
      journalStrikes: 6300,
      journalEntryCount: 2,
      countedStrikes: 6000,
      countedEntryCount: 1,
    });
  });
});

describe('on the date of a resetting service', () => {
  test('an entry logged before it does not count', async () => {
    const counters = await readCounters(addTodayEntry, ...addDoneOrder('O1'));

    expect(counters.sinceServiceStrikes).toBe(0);
  });

  test('an entry logged before it does not count after an edit', async () => {
    const counters = await readCounters(
      addTodayEntry,
      ...addDoneOrder('O1'),
      updateJournalEntry('E1', {strikes: 7000}),
    );

    expect(counters.sinceServiceStrikes).toBe(0);
  });
});
