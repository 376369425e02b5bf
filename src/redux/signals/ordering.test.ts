import {
  addDoneOrder,
  addTestEntry,
  addTestOrder,
  addTestPart,
  addTestTool,
} from '../../../test/support/setupCommands';
import {createTestStore} from '../../../test/support/testStore';
import {setBudget} from '../costs/commands';
import {completeOrder} from '../orders/commands';
import {acknowledgeWarning} from './commands';
import {selectOpenSignalCount, selectSignals} from './selectors';

// Of each pair of records, the second one is worse.
const setup = [
  addTestTool('T1', {baseSinceService: 100_000}),
  addTestTool('T2', {baseSinceService: 120_000}),
  addTestTool('T3', {baseSinceService: 90_000}),
  addTestTool('T4', {baseSinceService: 95_000}),
  addTestEntry('E1', {toolId: 'T1', goodParts: 900, scrap: 100}),
  addTestEntry('E2', {toolId: 'T2', goodParts: 8, scrap: 2}),
  addTestPart('P1', {stock: 0}),
  addTestPart('P2', {stock: 0}),
  addTestPart('P3', {stock: 2}),
  addTestPart('P4', {stock: 1}),
  ...addDoneOrder('O1', {resetting: false, downtimeHours: 9}),
  addTestOrder('O2', {
    resetting: false,
    downtimeHours: 20,
    partLines: [{partId: 'P2', qty: 1}],
  }),
  completeOrder('O2', {allowNegativeStock: true}),
  setBudget('2027-01', 100),
];

function listKeys(signals: {key: string}[]) {
  return signals.map(({key}) => key);
}

test('persistent signals run overdue, empty stock, budget burst, each worst first', async () => {
  const store = await createTestStore(setup);

  expect(listKeys(store.select(selectSignals).persistentSignals)).toEqual([
    'overdue:T2',
    'overdue:T1',
    'emptyStock:P2',
    'emptyStock:P1',
    'budgetBurst:2027-01',
  ]);
});

test('warnings run approaching, high scrap, low stock, pace, long downtime, each worst first', async () => {
  const store = await createTestStore(setup);

  expect(listKeys(store.select(selectSignals).unacknowledgedWarnings)).toEqual([
    'approaching:T4',
    'approaching:T3',
    'highScrap:T2',
    'highScrap:T1',
    'lowStock:P4',
    'lowStock:P3',
    'pace:2027-01',
    'longDowntime:O2',
    'longDowntime:O1',
  ]);
});

test('acknowledged warnings run by type, not by the order of acknowledging', async () => {
  const store = await createTestStore([
    ...setup,
    acknowledgeWarning(['pace:2027-01']),
    acknowledgeWarning(['approaching:T3']),
  ]);

  expect(listKeys(store.select(selectSignals).acknowledgedWarnings)).toEqual([
    'approaching:T3',
    'pace:2027-01',
  ]);
});

test('the bell counts persistent signals plus unacknowledged warnings', async () => {
  const store = await createTestStore([
    ...setup,
    acknowledgeWarning(['lowStock:P3', 'lowStock:P4']),
  ]);

  expect(store.select(selectOpenSignalCount)).toBe(5 + 9 - 2);
});
