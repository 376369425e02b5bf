import {setLocalTime} from '../../../test/support/clock';
import {
  addDoneOrder,
  addTestEntry,
  addTestOrder,
  addTestPart,
  addTestTool,
} from '../../../test/support/setupCommands';
import {createTestStore} from '../../../test/support/testStore';
import {setBudget} from '../costs/commands';
import {deleteJournalEntry} from '../journal/commands';
import {
  completeOrder,
  deleteOrder,
  reopenOrder,
  updateOrder,
} from '../orders/commands';
import {updatePart} from '../parts/commands';
import {updateSettings} from '../settings/commands';
import {updateTool} from '../tools/commands';
import {acknowledgeWarning} from './commands';
import {selectSignals} from './selectors';

function expectAcknowledged(store, key: string) {
  expect(store.select(selectSignals).acknowledgedWarnings).toMatchObject([
    {key},
  ]);
}

function expectUnacknowledged(store, key: string) {
  expect(store.select(selectSignals).unacknowledgedWarnings).toMatchObject([
    {key},
  ]);
}

describe('an acknowledgement of approaching', () => {
  const key = 'approaching:T1';
  const setup = [
    addTestTool('T1', {baseSinceService: 90_000}),
    addTestOrder('O1'),
    acknowledgeWarning([key]),
  ];

  test('lasts while the count rises below the interval', async () => {
    expectAcknowledged(
      await createTestStore([...setup, addTestEntry('E1')]),
      key,
    );
  });

  test('is removed in the commit that clears the warning', async () => {
    const store = await createTestStore([...setup, completeOrder('O1')]);

    expect((await store.restart()).getArchive().acknowledgements).toEqual([]);
  });

  test.each([
    ['serviced', completeOrder('O1'), reopenOrder('O1')],
    [
      'overdue',
      addTestEntry('E1', {strikes: 10_000}),
      deleteJournalEntry('E1'),
    ],
    [
      'scrapped',
      updateTool('T1', {status: 'scrapped'}),
      updateTool('T1', {status: 'idle'}),
    ],
  ])(
    'does not return after the tool was %s',
    async (_description, clearWarning, restoreWarning) => {
      expectUnacknowledged(
        await createTestStore([...setup, clearWarning, restoreWarning]),
        key,
      );
    },
  );
});

describe('an acknowledgement of lowStock', () => {
  const key = 'lowStock:P1';
  const setup = [addTestPart('P1', {stock: 2}), acknowledgeWarning([key])];
  const setStock = (stock: number) => updatePart('P1', {stock});

  test('lasts while the stock stays low', async () => {
    expectAcknowledged(await createTestStore([...setup, setStock(1)]), key);
  });

  test.each([0, 3])('does not return after the stock was %d', async stock => {
    expectUnacknowledged(
      await createTestStore([...setup, setStock(stock), setStock(2)]),
      key,
    );
  });
});

describe('an acknowledgement of highScrap', () => {
  const key = 'highScrap:T1';
  // The 7-day rate is 110 in 1,110 on 19 and 20 January, 10 in 1,010 on the
  // 21st, and 10 in 10 from the 22nd to the 25th.
  const setup = [
    addTestTool('T1'),
    addTestEntry('E1', {date: '2027-01-14', scrap: 100}),
    addTestEntry('E2', {date: '2027-01-15', goodParts: 1000}),
    addTestEntry('E3', {date: '2027-01-19', scrap: 10}),
    acknowledgeWarning([key]),
  ];

  async function reopenStoreOn(date: string, ...earlierCommands) {
    const store = await createTestStore([...setup, ...earlierCommands]);
    setLocalTime(`${date}T08:00:00`);
    return store.restart();
  }

  test('lasts while the rate is above the limit on every date', async () => {
    expectAcknowledged(await reopenStoreOn('2027-01-20'), key);
  });

  test('ends when the rate cleared and returned while the app was closed', async () => {
    expectUnacknowledged(await reopenStoreOn('2027-01-22'), key);
  });

  test('judges the earlier dates by the current limit', async () => {
    const lowerLimit = updateSettings({highScrapPct: 0.5});

    expectAcknowledged(await reopenStoreOn('2027-01-22', lowerLimit), key);
  });

  test('is not revived by a change after it has ended', async () => {
    const store = await reopenStoreOn('2027-01-22');

    await store.runCommands(deleteJournalEntry('E2'));

    expectUnacknowledged(store, key);
  });

  test('ends when a backdated entry clears an earlier date', async () => {
    const store = await reopenStoreOn('2027-01-20');

    await store.runCommands(
      addTestEntry('E4', {date: '2027-01-13', strikes: 5000, goodParts: 5000}),
    );

    expectUnacknowledged(store, key);
  });
});

describe('an acknowledgement of pace', () => {
  const key = 'pace:2027-01';
  const setup = [
    addTestTool('T1'),
    setBudget('2027-01', 1000),
    ...addDoneOrder('O1', {labourCostCents: 900}),
    acknowledgeWarning([key]),
  ];

  test('lasts when the condition clears and returns in its month', async () => {
    expectAcknowledged(
      await createTestStore([...setup, reopenOrder('O1'), completeOrder('O1')]),
      key,
    );
  });

  test('does not cover the next month', async () => {
    const store = await createTestStore([...setup, setBudget('2027-02', 1000)]);
    setLocalTime('2027-02-01T08:00:00');

    await store.runCommands(...addDoneOrder('O2', {labourCostCents: 900}));

    expectUnacknowledged(store, 'pace:2027-02');
  });

  test('is removed by the first change after its month', async () => {
    const store = await createTestStore(setup);
    setLocalTime('2027-02-01T08:00:00');

    await store.runCommands(addTestTool('T2'));

    expect(store.getArchive().acknowledgements).toEqual([]);
  });
});

describe('an acknowledgement of longDowntime', () => {
  const key = 'longDowntime:O1';
  const setup = [
    addTestTool('T1'),
    addTestOrder('O1', {downtimeHours: 9}),
    acknowledgeWarning([key]),
  ];

  test('lasts when the condition clears and returns', async () => {
    const store = await createTestStore([
      ...setup,
      updateOrder('O1', {downtimeHours: 1}),
      updateOrder('O1', {downtimeHours: 12}),
    ]);

    expectAcknowledged(store, key);
  });

  test('is removed with its order', async () => {
    const store = await createTestStore([...setup, deleteOrder('O1')]);

    expect(store.getArchive().acknowledgements).toEqual([]);
  });
});
