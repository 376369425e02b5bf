import {buildPurchase} from '../../test/support/builders';
import {setLocalTime} from '../../test/support/clock';
import {matchRejection, SAVED} from '../../test/support/commandResults';
import {readFigures} from '../../test/support/readFigures';
import {
  addDoneOrder,
  addTestEntry,
  addTestOrder,
  addTestPart,
  addTestTool,
} from '../../test/support/setupCommands';
import {createTestStore} from '../../test/support/testStore';
import {selectCurrentMonthCosts} from './costs/selectors';
import {updateJournalEntry} from './journal/commands';
import {completeOrder, deleteOrder} from './orders/commands';
import {addPurchase, updatePart} from './parts/commands';
import {
  selectMonthPurchases,
  selectPart,
  selectToolPartUsage,
} from './parts/selectors';

// Corrections and repeated taps: the sequences after which a stored total would be wrong.

test('correcting 60,000 strikes to 6,000 replaces overdue with approaching', async () => {
  const store = await createTestStore([
    addTestTool('T1', {baseSinceService: 85_000}),
    addTestEntry('E1', {strikes: 60_000}),
    updateJournalEntry('E1', {strikes: 6000}),
  ]);

  expect(store.select(readFigures)).toMatchObject({
    tools: {T1: {sinceServiceStrikes: 91_000}},
    persistentSignalKeys: [],
    unacknowledgedWarningKeys: ['approaching:T1'],
  });
});

test('an entry backdated before the service raises only the lifetime count', async () => {
  setLocalTime('2027-03-10T12:00:00');
  const store = await createTestStore([
    addTestTool('T1'),
    ...addDoneOrder('O1'),
  ]);
  setLocalTime('2027-03-11T12:00:00');

  await store.runCommands(
    addTestEntry('E1', {date: '2027-03-11', strikes: 500}),
    addTestEntry('E2', {date: '2027-03-08', strikes: 2000}),
  );

  expect(store.select(readFigures).tools.T1).toMatchObject({
    sinceServiceStrikes: 500,
    lifetimeStrikes: 2500,
  });
});

test('deleting a done order restores the stock and removes its material cost', async () => {
  const store = await createTestStore([
    addTestTool('T1'),
    addTestPart('P1', {stock: 5}),
    ...addDoneOrder('O1', {partLines: [{partId: 'P1', qty: 2}]}),
    deleteOrder('O1'),
  ]);

  expect(store.select(selectPart, 'P1').stock).toBe(5);
  expect(store.select(selectCurrentMonthCosts).materialCostCents).toBe(0);
});

describe('a command dispatched twice at once', () => {
  function dispatchTwice(store, command) {
    return Promise.all([store.dispatch(command), store.dispatch(command)]);
  }

  test('draws the parts of an order once', async () => {
    const store = await createTestStore([
      addTestTool('T1'),
      addTestPart('P1', {stock: 3}),
      addTestOrder('O1', {partLines: [{partId: 'P1', qty: 1}]}),
    ]);

    const results = await dispatchTwice(store, completeOrder('O1'));

    expect(results).toEqual([SAVED, matchRejection('invalidState')]);
    expect(store.select(selectPart, 'P1').stock).toBe(2);
  });

  test('restocks once', async () => {
    const store = await createTestStore([addTestPart('P1', {stock: 2})]);

    await dispatchTwice(store, addPurchase('B1', buildPurchase({qty: 5})));

    expect(store.select(selectPart, 'P1').stock).toBe(7);
    expect(store.select(selectMonthPurchases, '2027-01')).toHaveLength(1);
  });
});

test('purchased parts count as spend only when an order draws them', async () => {
  const store = await createTestStore([
    addTestTool('T1'),
    addTestPart('P1', {stock: 0}),
    addPurchase('B1', buildPurchase({qty: 10, unitPriceCents: 3000})),
    ...addDoneOrder('O1', {
      labourCostCents: 10_000,
      partLines: [{partId: 'P1', qty: 2}],
    }),
  ]);

  expect(store.select(selectCurrentMonthCosts)).toMatchObject({
    spendCents: 16_000,
    purchaseCostCents: 30_000,
  });
});

test('a drawn part that is renamed and repriced shows its new name at its draw price', async () => {
  const store = await createTestStore([
    addTestTool('T1'),
    addTestPart('P1', {unitPriceCents: 3000}),
    ...addDoneOrder('O1', {partLines: [{partId: 'P1', qty: 1}]}),
    updatePart('P1', {name: 'Coated punch', unitPriceCents: 4000}),
  ]);

  expect(store.select(selectToolPartUsage, 'T1')).toMatchObject([
    {part: {name: 'Coated punch'}, costCents: 3000},
  ]);
});
