import {
  matchFieldIssue,
  matchRejection,
} from '../../../test/support/commandResults';
import {
  addTestOrder,
  addTestPart,
  addTestTool,
} from '../../../test/support/setupCommands';
import {createTestStore} from '../../../test/support/testStore';
import {selectPart} from '../parts/selectors';
import {selectTool} from '../tools/selectors';
import {
  cancelOrder,
  completeOrder,
  deleteOrder,
  reopenOrder,
  startOrder,
} from './commands';
import {selectOrder} from './selectors';

const TRANSITIONS = {startOrder, completeOrder, cancelOrder, reopenOrder};

const COMMANDS_BY_STATE = {
  planned: [],
  inProgress: [startOrder('O1')],
  done: [completeOrder('O1')],
  cancelled: [cancelOrder('O1')],
  reopened: [completeOrder('O1'), reopenOrder('O1')],
};

/** The order uses 2 of a part whose stock starts at 5. */
function createStoreWithOrder(state: string) {
  return createTestStore([
    addTestTool('T1'),
    addTestPart('P1', {stock: 5}),
    addTestOrder('O1', {partLines: [{partId: 'P1', qty: 2}]}),
    ...COMMANDS_BY_STATE[state],
  ]);
}

test.each([
  ['startOrder', 'planned', 'inProgress', 5],
  ['completeOrder', 'planned', 'done', 3],
  ['completeOrder', 'inProgress', 'done', 3],
  ['completeOrder', 'reopened', 'done', 3],
  ['cancelOrder', 'planned', 'cancelled', 5],
  ['cancelOrder', 'inProgress', 'cancelled', 5],
  ['cancelOrder', 'reopened', 'cancelled', 5],
  ['reopenOrder', 'done', 'inProgress', 5],
])(
  '%s moves %s to %s and leaves a stock of %d',
  async (name, sourceState, state, stock) => {
    const store = await createStoreWithOrder(sourceState);

    await store.runCommands(TRANSITIONS[name]('O1'));

    expect(store.select(selectOrder, 'O1')).toMatchObject({
      state,
      partsDrawn: state === 'done',
    });
    expect(store.select(selectPart, 'P1').stock).toBe(stock);
  },
);

test.each([
  ['startOrder', 'inProgress'],
  ['startOrder', 'done'],
  ['startOrder', 'cancelled'],
  ['completeOrder', 'done'],
  ['completeOrder', 'cancelled'],
  ['cancelOrder', 'done'],
  ['cancelOrder', 'cancelled'],
  ['reopenOrder', 'planned'],
  ['reopenOrder', 'inProgress'],
  ['reopenOrder', 'cancelled'],
])('%s rejects an order that is %s', async (name, sourceState) => {
  const store = await createStoreWithOrder(sourceState);

  expect(await store.tryCommand(TRANSITIONS[name]('O1'))).toEqual(
    matchRejection('invalidState'),
  );
});

test.each(Object.keys(COMMANDS_BY_STATE))(
  'deleteOrder removes an order that is %s and leaves the initial stock',
  async state => {
    const store = await createStoreWithOrder(state);

    await store.runCommands(deleteOrder('O1'));

    expect(store.getArchive().orders).toEqual({});
    expect(store.select(selectPart, 'P1').stock).toBe(5);
  },
);

describe.each(['startOrder', 'completeOrder'])('%s', name => {
  test('leaves the tool’s status alone by default', async () => {
    const store = await createStoreWithOrder('planned');

    await store.runCommands(TRANSITIONS[name]('O1'));

    expect(store.select(selectTool, 'T1').status).toBe('operating');
  });

  test('sets nextToolStatus', async () => {
    const store = await createStoreWithOrder('planned');

    await store.runCommands(TRANSITIONS[name]('O1', {nextToolStatus: 'idle'}));

    expect(store.select(selectTool, 'T1').status).toBe('idle');
  });

  test('changes nothing if nextToolStatus is invalid', async () => {
    const store = await createStoreWithOrder('planned');
    const before = store.getArchive();

    const result = await store.tryCommand(
      TRANSITIONS[name]('O1', {nextToolStatus: 'unknown'}),
    );

    expect(result).toEqual(matchFieldIssue('status'));
    expect(store.getArchive()).toBe(before);
  });
});
