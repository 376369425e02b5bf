import {setLocalTime, toTimestamp} from '../../../test/support/clock';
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
import {updatePart} from '../parts/commands';
import {selectPart} from '../parts/selectors';
import {completeOrder, reopenOrder, updateOrder} from './commands';
import {selectOrder} from './selectors';

const TIME_ISSUE = matchFieldIssue('completedAt');

describe('the completion time', () => {
  test('is the instant of the command, with its local date', async () => {
    const store = await createTestStore([
      addTestTool('T1'),
      addTestOrder('O1'),
    ]);
    setLocalTime('2027-01-31T23:59:59');

    await store.dispatch(completeOrder('O1'));

    expect(store.select(selectOrder, 'O1')).toMatchObject({
      completedAt: toTimestamp('2027-01-31T23:59:59'),
      completionDate: '2027-01-31',
    });
  });

  /** The tool is added at 14:05:01, and the order is completed at 16:00. */
  async function tryCompletion(
    time: string,
    {baseSinceService = 1, resetting = true} = {},
  ) {
    const store = await createTestStore([
      addTestTool('T1', {baseSinceService}),
      addTestOrder('O1', {resetting}),
    ]);
    setLocalTime('2027-01-19T16:00:00');
    const completedAt = toTimestamp(`2027-01-19T${time}`);
    return store.dispatch(completeOrder('O1', {completedAt}));
  }

  test.each([
    ['can be just before now', '15:59:59.999', SAVED],
    ['can be now', '16:00:00.000', SAVED],
    ['cannot be in the future', '16:00:00.001', TIME_ISSUE],
    [
      'cannot precede a tool with a since-service base',
      '14:05:00.999',
      TIME_ISSUE,
    ],
    ['can equal the creation of that tool', '14:05:01.000', SAVED],
    ['can follow the creation of that tool', '14:05:01.001', SAVED],
  ])('%s', async (_title, time, expected) => {
    expect(await tryCompletion(time)).toEqual(expected);
  });

  test.each([{baseSinceService: 0}, {resetting: false}])(
    'can precede the tool with %j',
    async options => {
      expect(await tryCompletion('08:00:00', options)).toEqual(SAVED);
    },
  );

  test('cannot be edited to precede a tool with a since-service base', async () => {
    const store = await createTestStore([
      addTestTool('T1', {baseSinceService: 1}),
      ...addDoneOrder('O1'),
    ]);
    const completedAt = toTimestamp('2027-01-19T08:00:00');

    expect(await store.tryCommand(updateOrder('O1', {completedAt}))).toEqual(
      TIME_ISSUE,
    );
  });

  test('must be a UTC timestamp with milliseconds, so that it sorts as a string', async () => {
    const store = await createTestStore([
      addTestTool('T1'),
      addTestOrder('O1'),
    ]);
    const completedAt = '2027-01-10T12:00:00+01:00';

    expect(await store.tryCommand(completeOrder('O1', {completedAt}))).toEqual(
      TIME_ISSUE,
    );
  });

  test('moves the completion date when it is edited', async () => {
    const store = await createTestStore([
      addTestTool('T1'),
      ...addDoneOrder('O1'),
      updateOrder('O1', {completedAt: toTimestamp('2026-12-01T00:00:00')}),
    ]);

    expect(store.select(selectOrder, 'O1').completionDate).toBe('2026-12-01');
  });
});

describe('completing an order with lines of 2 and 1 for one part', () => {
  function createStoreWithStock(stock: number) {
    const partLines = [2, 1].map(qty => ({partId: 'P1', qty}));
    return createTestStore([
      addTestTool('T1'),
      addTestPart('P1', {stock}),
      addTestOrder('O1', {partLines}),
    ]);
  }

  test.each([
    ['needs confirmation', 2, matchRejection('insufficientStock')],
    ['needs no confirmation', 3, SAVED],
    ['needs no confirmation', 4, SAVED],
  ])('%s with a stock of %d', async (_title, stock, expected) => {
    const store = await createStoreWithStock(stock);

    expect(await store.tryCommand(completeOrder('O1'))).toEqual(expected);
  });

  test('takes the stock below 0 once confirmed', async () => {
    const store = await createStoreWithStock(2);

    await store.runCommands(completeOrder('O1', {allowNegativeStock: true}));

    expect(store.select(selectPart, 'P1').stock).toBe(-1);
  });

  test('draws at the price of the day, not that of planning', async () => {
    const store = await createStoreWithStock(3);

    await store.runCommands(
      updatePart('P1', {unitPriceCents: 4000}),
      completeOrder('O1'),
    );

    expect(store.select(selectOrder, 'O1').partLines).toMatchObject([
      {unitPriceAtDrawCents: 4000},
    ]);
  });
});

describe('a reopened order whose part rose from 3,000 to 4,000 cents', () => {
  const firstLocalTime = '2026-12-15T10:00:00';
  const completedAt = toTimestamp(firstLocalTime);
  const firstCompletion = {
    completedAt,
    completionDate: '2026-12-15',
    partLines: [{unitPriceAtDrawCents: 3000}],
  };

  async function readOrderAfter(...commands) {
    const store = await createTestStore([
      addTestTool('T1'),
      addTestPart('P1', {unitPriceCents: 3000}),
      addTestPart('P2', {unitPriceCents: 500}),
      ...addDoneOrder(
        'O1',
        {partLines: [{partId: 'P1', qty: 1}]},
        firstLocalTime,
      ),
      updatePart('P1', {unitPriceCents: 4000}),
      reopenOrder('O1'),
      ...commands,
    ]);
    return store.select(selectOrder, 'O1');
  }

  test('keeps its completion time and draw price', async () => {
    expect(await readOrderAfter()).toMatchObject(firstCompletion);
  });

  test('keeps its date and draw price when completed at the earlier time', async () => {
    expect(
      await readOrderAfter(completeOrder('O1', {completedAt})),
    ).toMatchObject(firstCompletion);
  });

  test('takes today’s date and price when completed now', async () => {
    expect(await readOrderAfter(completeOrder('O1'))).toMatchObject({
      completionDate: '2027-01-19',
      partLines: [{unitPriceAtDrawCents: 4000}],
    });
  });

  test('prices only an added line anew when completed at the earlier time', async () => {
    const partLines = [
      {partId: 'P1', qty: 2},
      {partId: 'P2', qty: 1},
    ];

    const order = await readOrderAfter(
      updateOrder('O1', {partLines}),
      completeOrder('O1', {completedAt}),
    );

    expect(order.partLines).toMatchObject([
      {qty: 2, unitPriceAtDrawCents: 3000},
      {qty: 1, unitPriceAtDrawCents: 500},
    ]);
  });
});
