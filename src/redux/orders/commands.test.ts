import {toTimestamp} from '../../../test/support/clock';
import {
  matchFieldIssue,
  matchRejection,
  SAVED,
} from '../../../test/support/commandResults';
import {
  addTestOrder,
  addTestPart,
  addTestTool,
} from '../../../test/support/setupCommands';
import {createTestStore} from '../../../test/support/testStore';
import type {Command} from '../types';
import {
  cancelOrder,
  completeOrder,
  reopenOrder,
  toggleChecklistItem,
  updateOrder,
} from './commands';
import {selectOrder} from './selectors';

const firstItem = {id: 'C1', text: 'Grind', done: false};
const secondItem = {id: 'C2', text: 'Shim', done: false};

function createStoreWithOrder(...commands: Command[]) {
  return createTestStore([
    addTestTool('T1'),
    addTestTool('T2'),
    addTestPart('P1'),
    addTestPart('P2'),
    addTestOrder('O1', {
      checklist: [firstItem, secondItem],
      partLines: [{partId: 'P1', qty: 2}],
    }),
    ...commands,
  ]);
}

describe('addOrder', () => {
  test('creates a planned order with nothing drawn', async () => {
    const store = await createStoreWithOrder();

    expect(store.select(selectOrder, 'O1')).toMatchObject({
      state: 'planned',
      completedAt: null,
      partsDrawn: false,
      partLines: [{unitPriceAtDrawCents: null}],
    });
  });

  test('merges lines for the same part', async () => {
    const partLines = [
      {partId: 'P2', qty: 1},
      {partId: 'P1', qty: 4},
      {partId: 'P2', qty: 2},
    ];

    const store = await createStoreWithOrder(addTestOrder('O2', {partLines}));

    expect(store.select(selectOrder, 'O2').partLines).toMatchObject([
      {partId: 'P2', qty: 3},
      {partId: 'P1', qty: 4},
    ]);
  });

  test('gives each new checklist item its own id', async () => {
    const item = {text: 'Measure', done: false};

    const store = await createStoreWithOrder(
      addTestOrder('O2', {checklist: [item, item]}),
    );

    const [first, second] = store.select(selectOrder, 'O2').checklist;
    expect(first.id).not.toBe(second.id);
  });

  test.each([
    [
      'a part that does not exist',
      {partLines: [{partId: 'P9', qty: 1}]},
      'partLines',
    ],
    [
      'a quantity of 0',
      {partLines: [{partId: 'P1', qty: 0}]},
      'partLines.0.qty',
    ],
    [
      'a blank checklist item',
      {checklist: [{text: ' ', done: false}]},
      'checklist.0.text',
    ],
  ])('rejects %s', async (_description, fields, field) => {
    const store = await createStoreWithOrder();

    expect(await store.tryCommand(addTestOrder('O2', fields))).toEqual(
      matchFieldIssue(field),
    );
  });
});

describe('updateOrder', () => {
  test('stores the checklist in array order', async () => {
    const checklist = [secondItem, firstItem];

    const store = await createStoreWithOrder(updateOrder('O1', {checklist}));

    expect((await store.restart()).select(selectOrder, 'O1').checklist).toEqual(
      checklist,
    );
  });

  test('rejects a completion time for an open order', async () => {
    const store = await createStoreWithOrder();
    const completedAt = toTimestamp('2027-01-18T12:00:00');

    expect(await store.tryCommand(updateOrder('O1', {completedAt}))).toEqual(
      matchFieldIssue('completedAt'),
    );
  });
});

describe('updateOrder on a done order', () => {
  test.each([
    ['technician', 'Mara'],
    ['plannedOn', '2027-01-04'],
    ['downtimeHours', 2.5],
    ['labourCostCents', 1565],
    ['checklist', [secondItem]],
    ['completedAt', toTimestamp('2027-01-19T08:00:00')],
  ])('changes %s and nothing else', async (field, value) => {
    const store = await createStoreWithOrder(completeOrder('O1'));
    const order = store.select(selectOrder, 'O1');

    await store.runCommands(updateOrder('O1', {[field]: value}));

    expect(store.select(selectOrder, 'O1')).toEqual({...order, [field]: value});
  });

  test('accepts every field with its saved value', async () => {
    const store = await createStoreWithOrder(completeOrder('O1'));
    const order = store.select(selectOrder, 'O1');

    expect(await store.tryCommand(updateOrder('O1', order))).toEqual(SAVED);
  });

  describe.each([
    ['toolId', 'T2'],
    ['type', 'repair'],
    ['resetting', false],
    ['partLines', [{partId: 'P1', qty: 3}]],
  ])('changing %s', (field, value) => {
    const command = updateOrder('O1', {[field]: value});

    test('is rejected', async () => {
      const store = await createStoreWithOrder(completeOrder('O1'));

      expect(await store.tryCommand(command)).toEqual(
        matchFieldIssue(field, 'Reopen'),
      );
    });

    test('is accepted after reopening', async () => {
      const store = await createStoreWithOrder(
        completeOrder('O1'),
        reopenOrder('O1'),
      );

      expect(await store.tryCommand(command)).toEqual(SAVED);
    });
  });
});

describe('toggleChecklistItem', () => {
  const toggleSecondItem = toggleChecklistItem('O1', 'C2');

  test.each([
    ['ticks only the given item', [], true],
    ['unticks a ticked item', [toggleSecondItem], false],
    ['ticks an item of a done order', [completeOrder('O1')], true],
  ])('%s', async (_title, commands, done) => {
    const store = await createStoreWithOrder(...commands, toggleSecondItem);

    expect(store.select(selectOrder, 'O1').checklist).toEqual([
      firstItem,
      {...secondItem, done},
    ]);
  });

  test('rejects an item that does not exist', async () => {
    const store = await createStoreWithOrder();

    expect(await store.tryCommand(toggleChecklistItem('O1', 'C9'))).toEqual(
      matchRejection('notFound'),
    );
  });
});

test.each([
  ['updateOrder', updateOrder('O1', {technician: 'Mara'})],
  ['toggleChecklistItem', toggleChecklistItem('O1', 'C1')],
])('%s rejects a cancelled order', async (_name, command) => {
  const store = await createStoreWithOrder(cancelOrder('O1'));

  expect(await store.tryCommand(command)).toEqual(
    matchRejection('invalidState'),
  );
});
