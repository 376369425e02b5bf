import {setLocalTime} from '../../../test/support/clock';
import {
  addDoneOrder,
  addTestOrder,
  addTestTool,
} from '../../../test/support/setupCommands';
import {createTestStore} from '../../../test/support/testStore';
import {cancelOrder, completeOrder, startOrder} from './commands';
import {selectDoneOrders, selectToolOrders} from './selectors';

test('selectToolOrders lists in-progress, then planned by date, then done newest first, then cancelled', async () => {
  const store = await createTestStore([
    addTestTool('T1'),
    addTestOrder('cancelled'),
    cancelOrder('cancelled'),
    ...addDoneOrder('doneEarlier', {}, '2027-01-04T12:00:00'),
    ...addDoneOrder('doneLater'),
    addTestOrder('plannedLater', {plannedOn: '2027-02-01'}),
    addTestOrder('plannedEarlier', {plannedOn: '2027-01-02'}),
    addTestOrder('inProgress'),
    startOrder('inProgress'),
  ]);

  expect(store.select(selectToolOrders, 'T1').map(({id}) => id)).toEqual([
    'inProgress',
    'plannedEarlier',
    'plannedLater',
    'doneLater',
    'doneEarlier',
    'cancelled',
  ]);
});

test('selectDoneOrders goes by the month of completion, not of creation', async () => {
  const store = await createTestStore([addTestTool('T1'), addTestOrder('O1')]);
  setLocalTime('2027-03-01T00:00:00');

  await store.runCommands(completeOrder('O1'));

  expect(store.select(selectDoneOrders, '2027-01')).toEqual([]);
  expect(store.select(selectDoneOrders, '2027-03')).toMatchObject([{id: 'O1'}]);
});
