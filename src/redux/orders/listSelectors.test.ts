import {setLocalTime} from '../../../test/support/clock';
import {
  addDoneOrder,
  addTestOrder,
  addTestTool,
} from '../../../test/support/setupCommands';
import {createTestStore} from '../../../test/support/testStore';
import type {OrderFilter} from '../../domain/orders/orderList';
import {cancelOrder} from './commands';
import {selectOrderItems, selectOrderSections} from './listSelectors';

const NO_FILTER: OrderFilter = {toolId: null, state: 'all', query: ''};

function createOrderStore() {
  return createTestStore([
    addTestTool('T1'),
    ...addDoneOrder('earlyJanuary', {}, '2027-01-05T10:00'),
    ...addDoneOrder('december', {}, '2026-12-05T10:00'),
    ...addDoneOrder('midJanuary', {}, '2027-01-15T10:00'),
    addTestOrder('O4'),
    cancelOrder('O4'),
  ]);
}

function getKeys(items) {
  return items.map(item => item.key);
}

test('lists done orders by completion time, newest first', async () => {
  const {select} = await createOrderStore();
  const items = select(selectOrderItems, {...NO_FILTER, state: 'done'}, 10);
  expect(getKeys(items)).toEqual([
    'done',
    'midJanuary',
    'earlyJanuary',
    'december',
  ]);
});

test('lists no later month or section once minItemCount is reached', async () => {
  const {select} = await createOrderStore();
  const items = select(selectOrderItems, NO_FILTER, 2);
  expect(getKeys(items)).toEqual(['done', 'midJanuary', 'earlyJanuary']);
});

test('counts the orders that are not listed yet', async () => {
  const {select} = await createOrderStore();
  expect(select(selectOrderItems, NO_FILTER, 2)[0]).toMatchObject({
    orderCount: 3,
  });
});

test.each(['', 'T1'])(
  'reuses an unchanged month’s matches of %j after a save',
  async query => {
    const {select, runCommands} = await createOrderStore();
    const getCancelledOrders = () =>
      select(selectOrderSections, {...NO_FILTER, query}).at(-1).groups[0]
        .orders;
    const ordersBefore = getCancelledOrders();

    setLocalTime('2027-02-10T10:00');
    await runCommands(addTestOrder('O5'));

    expect(getCancelledOrders()).toBe(ordersBefore);
  },
);
