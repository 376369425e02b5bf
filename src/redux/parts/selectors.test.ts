import {buildPurchase} from '../../../test/support/builders';
import {setLocalTime} from '../../../test/support/clock';
import {
  addDoneOrder,
  addTestOrder,
  addTestPart,
  addTestTool,
} from '../../../test/support/setupCommands';
import {createTestStore} from '../../../test/support/testStore';
import {cancelOrder, reopenOrder} from '../orders/commands';
import {addPurchase, updatePart} from './commands';
import {
  selectPartDemand,
  selectPartHistory,
  selectToolPartUsage,
} from './selectors';

function buildLineFields(qty: number, partId = 'P1') {
  return {partLines: [{partId, qty}]};
}

const setup = [
  addTestTool('T1'),
  addTestPart('P1', {stock: 100, unitPriceCents: 3000}),
  addTestPart('P2', {stock: 100, unitPriceCents: 50_000}),
  addTestOrder('planned', buildLineFields(1)),
  ...addDoneOrder('reopened', buildLineFields(2)),
  reopenOrder('reopened'),
  ...addDoneOrder('done', buildLineFields(4), '2027-01-05T12:00:00'),
  addTestOrder('cancelled', buildLineFields(8)),
  cancelOrder('cancelled'),
];

describe('selectPartDemand', () => {
  test('sums the lines of planned and in-progress orders only', async () => {
    const store = await createTestStore(setup);

    expect(store.select(selectPartDemand, 'P1')).toMatchObject({
      qty: 3,
      lines: [
        {order: {id: 'reopened'}, qty: 2},
        {order: {id: 'planned'}, qty: 1},
      ],
    });
  });

  test('is 0 for a part that no order needs', async () => {
    const store = await createTestStore(setup);

    expect(store.select(selectPartDemand, 'P2')).toEqual({qty: 0, lines: []});
  });
});

describe('selectPartHistory', () => {
  test('lists the part’s draws and purchases by date, newest first', async () => {
    const store = await createTestStore([
      ...setup,
      addPurchase('B1', buildPurchase({qty: 5})),
      addPurchase('B2', buildPurchase({qty: 6})),
      addPurchase('B3', buildPurchase({partId: 'P2'})),
    ]);
    setLocalTime('2027-02-02T12:00:00');
    await store.runCommands(...addDoneOrder('latest', buildLineFields(3)));

    expect(store.select(selectPartHistory, 'P1').movements).toMatchObject([
      {type: 'draw', id: 'latest', date: '2027-02-02', qty: -3},
      {type: 'purchase', id: 'B2', date: '2027-01-19', qty: 6},
      {type: 'purchase', id: 'B1', date: '2027-01-19', qty: 5},
      {type: 'draw', id: 'done', date: '2027-01-05', qty: -4},
    ]);
  });

  test('counts the orders of every state', async () => {
    const store = await createTestStore(setup);

    expect(store.select(selectPartHistory, 'P1').orderCount).toBe(4);
  });
});

test('selectToolPartUsage sums the done orders at their draw prices, highest cost first', async () => {
  const store = await createTestStore([
    ...setup,
    updatePart('P1', {unitPriceCents: 4000}),
    ...addDoneOrder('O5', buildLineFields(1)),
    ...addDoneOrder('O6', buildLineFields(1, 'P2')),
  ]);

  expect(store.select(selectToolPartUsage, 'T1')).toMatchObject([
    {part: {id: 'P2'}, qty: 1, costCents: 50_000},
    {part: {id: 'P1'}, qty: 5, costCents: 4 * 3000 + 4000},
  ]);
});
