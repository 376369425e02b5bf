import {buildPurchase} from '../../../test/support/builders';
import {
  matchFieldIssue,
  matchRejection,
  SAVED,
} from '../../../test/support/commandResults';
import {
  addDoneOrder,
  addTestOrder,
  addTestPart,
  addTestTool,
} from '../../../test/support/setupCommands';
import {createTestStore} from '../../../test/support/testStore';
import {cancelOrder, completeOrder, updateOrder} from '../orders/commands';
import {selectOrder} from '../orders/selectors';
import type {Command} from '../types';
import {addPurchase, deletePart, deletePurchase, updatePart} from './commands';
import {selectMonthPurchases, selectPart, selectParts} from './selectors';

const partLines = [{partId: 'P1', qty: 1}];

function createStoreWithPart(...commands: Command[]) {
  return createTestStore([
    addTestTool('T1'),
    addTestPart('P1', {stock: 10, unitPriceCents: 3000}),
    ...commands,
  ]);
}

describe('updatePart', () => {
  const drawToMinusTwo = [
    addTestOrder('O1', {partLines: [{partId: 'P1', qty: 12}]}),
    completeOrder('O1', {allowNegativeStock: true}),
  ];

  test('corrects the stock without a purchase', async () => {
    const store = await createStoreWithPart(updatePart('P1', {stock: 14}));

    expect(store.select(selectPart, 'P1').stock).toBe(14);
    expect(store.getArchive().purchases).toEqual({});
  });

  test.each([{name: 'Spring'}, {name: 'Spring', stock: -2}])(
    'keeps a negative stock when saving %j',
    async changes => {
      const store = await createStoreWithPart(
        ...drawToMinusTwo,
        updatePart('P1', changes),
      );

      expect(store.select(selectPart, 'P1')).toMatchObject({
        name: 'Spring',
        stock: -2,
      });
    },
  );

  test('rejects a correction to another negative stock', async () => {
    const store = await createStoreWithPart(...drawToMinusTwo);

    expect(await store.tryCommand(updatePart('P1', {stock: -1}))).toEqual(
      matchFieldIssue('stock'),
    );
  });
});

describe('addPurchase of 5 at 4,000 cents', () => {
  const input = buildPurchase({qty: 5, unitPriceCents: 4000});

  test('stores a purchase dated today', async () => {
    const store = await createStoreWithPart(addPurchase('B1', input));

    expect(store.select(selectMonthPurchases, '2027-01')).toEqual([
      {
        id: 'B1',
        partId: 'P1',
        qty: 5,
        unitPriceCents: 4000,
        date: '2027-01-19',
      },
    ]);
  });

  test.each([
    [true, 4000],
    [false, 3000],
  ])(
    'with shouldUpdatePartPrice %s raises the stock at a part price of %d',
    async (shouldUpdatePartPrice, unitPriceCents) => {
      const store = await createStoreWithPart(
        addPurchase('B1', {...input, shouldUpdatePartPrice}),
      );

      expect(store.select(selectPart, 'P1')).toMatchObject({
        stock: 15,
        unitPriceCents,
      });
    },
  );

  test('leaves the price of a past draw', async () => {
    const store = await createStoreWithPart(
      ...addDoneOrder('O1', {partLines}),
      addPurchase('B1', input),
    );

    expect(store.select(selectOrder, 'O1').partLines).toMatchObject([
      {unitPriceAtDrawCents: 3000},
    ]);
  });
});

describe('deletePurchase of 5 at 4,000 cents', () => {
  const restock = addPurchase(
    'B1',
    buildPurchase({qty: 5, unitPriceCents: 4000}),
  );

  test('takes the quantity out of stock and leaves the part’s price', async () => {
    const store = await createStoreWithPart(restock, deletePurchase('B1'));

    expect(store.select(selectPart, 'P1')).toMatchObject({
      stock: 10,
      unitPriceCents: 4000,
    });
    expect(store.getArchive().purchases).toEqual({});
  });

  test.each([
    ['needs confirmation', 4, matchRejection('insufficientStock')],
    ['needs no confirmation', 5, SAVED],
    ['needs no confirmation', 6, SAVED],
  ])('%s with a stock of %d', async (_title, stock, expected) => {
    const store = await createStoreWithPart(restock, updatePart('P1', {stock}));

    expect(await store.tryCommand(deletePurchase('B1'))).toEqual(expected);
  });

  test('takes the stock below 0 once confirmed', async () => {
    const store = await createStoreWithPart(
      restock,
      updatePart('P1', {stock: 4}),
      deletePurchase('B1', {allowNegativeStock: true}),
    );

    expect(store.select(selectPart, 'P1').stock).toBe(-1);
  });
});

describe('deletePart', () => {
  test('deletes a part whose last line has been removed', async () => {
    const store = await createStoreWithPart(
      addTestOrder('O1', {partLines}),
      updateOrder('O1', {partLines: []}),
      deletePart('P1'),
    );

    expect(store.select(selectParts)).toEqual([]);
  });

  test.each([
    ['a planned order', [addTestOrder('O1', {partLines})]],
    ['a done order', addDoneOrder('O1', {partLines})],
    ['a cancelled order', [addTestOrder('O1', {partLines}), cancelOrder('O1')]],
    ['a purchase', [addPurchase('B1', buildPurchase())]],
  ])('refuses a part that %s refers to', async (_description, history) => {
    const store = await createStoreWithPart(...history);

    expect(await store.tryCommand(deletePart('P1'))).toEqual(
      matchRejection('hasHistory'),
    );
  });
});

test.each([
  [
    'takes no new line',
    addTestOrder('O2', {partLines}),
    matchFieldIssue('partLines', 'discontinued'),
  ],
  [
    'takes no restock',
    addPurchase('B1', buildPurchase()),
    matchRejection('invalidState'),
  ],
  [
    'keeps an existing line editable',
    updateOrder('O1', {partLines: [{partId: 'P1', qty: 2}]}),
    SAVED,
  ],
  ['can be drawn by an existing line', completeOrder('O1'), SAVED],
])('a discontinued part %s', async (_title, command, expected) => {
  const store = await createStoreWithPart(
    addTestOrder('O1', {partLines}),
    updatePart('P1', {isDiscontinued: true}),
  );

  expect(await store.tryCommand(command)).toEqual(expected);
});
