import {toTimestamp} from '../../../test/support/clock';
import {
  matchFieldIssue,
  matchRejection,
  SAVED,
} from '../../../test/support/commandResults';
import {
  addDoneOrder,
  addTestEntry,
  addTestOrder,
  addTestTool,
} from '../../../test/support/setupCommands';
import {createTestStore} from '../../../test/support/testStore';
import {TOOL_STATUSES} from '../../domain/records';
import {deleteJournalEntry, updateJournalEntry} from '../journal/commands';
import {
  cancelOrder,
  completeOrder,
  reopenOrder,
  startOrder,
  updateOrder,
} from '../orders/commands';
import {selectOrder} from '../orders/selectors';
import {deleteTool, updateTool} from './commands';
import {selectTool, selectTools} from './selectors';

describe('addTool', () => {
  test('stores trimmed text and the creation instant', async () => {
    const store = await createTestStore([
      addTestTool('T1', {number: ' WZ-1 ', customer: ' Alder '}),
    ]);

    expect(store.select(selectTool, 'T1')).toMatchObject({
      number: 'WZ-1',
      customer: 'Alder',
      createdAt: toTimestamp('2027-01-19T14:05:01'),
    });
  });

  test('rejects a number that differs from another only in case and spaces', async () => {
    const store = await createTestStore([addTestTool('T1')]);

    expect(await store.tryCommand(addTestTool('T2', {number: ' t1 '}))).toEqual(
      matchFieldIssue('number'),
    );
  });

  test.each([
    ['accepts a warning limit just below', 99_999, SAVED],
    ['rejects a warning limit at', 100_000, matchFieldIssue('warningLimit')],
    ['rejects a warning limit above', 100_001, matchFieldIssue('warningLimit')],
  ])('%s the interval', async (_title, warningLimit, expected) => {
    const store = await createTestStore();

    expect(await store.tryCommand(addTestTool('T1', {warningLimit}))).toEqual(
      expected,
    );
  });

  test('rejects an interval of 0', async () => {
    const store = await createTestStore();

    expect(
      await store.tryCommand(addTestTool('T1', {serviceInterval: 0})),
    ).toEqual(matchFieldIssue('serviceInterval'));
  });

  test('accepts a since-service base above the lifetime base', async () => {
    const store = await createTestStore();
    const bases = {baseLifetimeStrikes: 0, baseSinceService: 85_000};

    expect(await store.tryCommand(addTestTool('T1', bases))).toEqual(SAVED);
  });
});

describe('updateTool', () => {
  test.each([
    ['accepts its own number in another case', {number: 't1'}, SAVED],
    [
      'rejects the number of another tool',
      {number: 'T2'},
      matchFieldIssue('number'),
    ],
    [
      'checks a new interval against the saved warning limit',
      {serviceInterval: 90_000},
      matchFieldIssue('warningLimit'),
    ],
  ])('%s', async (_title, changes, expected) => {
    const store = await createTestStore([addTestTool('T1'), addTestTool('T2')]);

    expect(await store.tryCommand(updateTool('T1', changes))).toEqual(expected);
  });

  test('clears the commissioning date with null', async () => {
    const store = await createTestStore([
      addTestTool('T1', {commissionedOn: '2021-03-04'}),
      updateTool('T1', {commissionedOn: null}),
    ]);

    expect(store.select(selectTool, 'T1').commissionedOn).toBeNull();
  });

  test.each(
    TOOL_STATUSES.flatMap(source =>
      TOOL_STATUSES.map(target => [source, target]),
    ),
  )('changes status %s to %s', async (source, target) => {
    const store = await createTestStore([
      addTestTool('T1', {status: source}),
      updateTool('T1', {status: target}),
    ]);

    expect(store.select(selectTool, 'T1').status).toBe(target);
  });
});

describe('updateTool on a tool with orders', () => {
  test.each([
    [
      'cancels its open orders on request when scrapping',
      'scrapped',
      true,
      ['cancelled', 'cancelled'],
    ],
    [
      'keeps them open when scrapping without the request',
      'scrapped',
      false,
      ['planned', 'inProgress'],
    ],
    [
      'ignores the request unless it scraps the tool',
      'idle',
      true,
      ['planned', 'inProgress'],
    ],
  ])('%s', async (_title, status, shouldCancelOpenOrders, expectedStates) => {
    const store = await createTestStore([
      addTestTool('T1'),
      addTestTool('T2'),
      addTestOrder('O1'),
      addTestOrder('O2'),
      startOrder('O2'),
      ...addDoneOrder('O3'),
      addTestOrder('O4', {toolId: 'T2'}),
    ]);

    await store.runCommands(
      updateTool('T1', {status}, {shouldCancelOpenOrders}),
    );

    expect(
      ['O1', 'O2', 'O3', 'O4'].map(id => store.select(selectOrder, id).state),
    ).toEqual([...expectedStates, 'done', 'planned']);
  });
});

describe('a scrapped tool', () => {
  const setup = [
    addTestTool('T1'),
    addTestTool('T2'),
    addTestEntry('E1'),
    addTestEntry('E2', {toolId: 'T2'}),
    addTestOrder('O1'),
    addTestOrder('O2', {toolId: 'T2'}),
    ...addDoneOrder('O3'),
    updateTool('T1', {status: 'scrapped'}),
  ];

  test.each([
    ['new entry', addTestEntry('E3')],
    ['new order', addTestOrder('O4')],
    ['moved entry', updateJournalEntry('E2', {toolId: 'T1'})],
    ['moved order', updateOrder('O2', {toolId: 'T1'})],
  ])('takes no %s', async (_description, command) => {
    const store = await createTestStore(setup);

    expect(await store.tryCommand(command)).toEqual(
      matchFieldIssue('toolId', 'scrapped'),
    );
  });

  test.each([
    ['editing its entry', updateJournalEntry('E1', {strikes: 5})],
    ['deleting its entry', deleteJournalEntry('E1')],
    ['editing its order', updateOrder('O1', {technician: 'Mara'})],
    ['completing its order', completeOrder('O1')],
    ['reopening its order', reopenOrder('O3')],
  ])('still allows %s', async (_description, command) => {
    const store = await createTestStore(setup);

    expect(await store.tryCommand(command)).toEqual(SAVED);
  });
});

describe('deleteTool', () => {
  test('deletes a tool whose last entry has been deleted', async () => {
    const store = await createTestStore([
      addTestTool('T1'),
      addTestEntry('E1'),
      deleteJournalEntry('E1'),
      deleteTool('T1'),
    ]);

    expect(store.select(selectTools)).toEqual([]);
  });

  test.each([
    ['an old entry', [addTestEntry('E1', {date: '2018-05-02'})]],
    ['a cancelled order', [addTestOrder('O1'), cancelOrder('O1')]],
  ])('refuses a tool with %s', async (_description, history) => {
    const store = await createTestStore([addTestTool('T1'), ...history]);

    expect(await store.tryCommand(deleteTool('T1'))).toEqual(
      matchRejection('hasHistory'),
    );
  });
});
