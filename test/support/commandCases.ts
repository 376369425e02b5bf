import {eraseArchive} from '../../src/redux/archive/commands';
import {setBudget} from '../../src/redux/costs/commands';
import {
  deleteJournalEntry,
  restoreJournalEntry,
  updateJournalEntry,
} from '../../src/redux/journal/commands';
import {
  cancelOrder,
  completeOrder,
  deleteOrder,
  reopenOrder,
  startOrder,
  toggleChecklistItem,
  updateOrder,
} from '../../src/redux/orders/commands';
import {
  addPurchase,
  deletePart,
  deletePurchase,
  updatePart,
} from '../../src/redux/parts/commands';
import {updateSettings} from '../../src/redux/settings/commands';
import {acknowledgeWarning} from '../../src/redux/signals/commands';
import {deleteTool, updateTool} from '../../src/redux/tools/commands';
import {buildEntry, buildPurchase} from './builders';
import {
  addDoneOrder,
  addTestEntry,
  addTestOrder,
  addTestPart,
  addTestTool,
} from './setupCommands';

/** Builds the archive on which each command below is valid and changes a record. */
export const COMMAND_CASE_SETUP = [
  addTestTool('T1', {baseSinceService: 90_000}),
  addTestTool('T2'),
  addTestPart('P1'),
  addTestPart('P2', {stock: 1}),
  addTestEntry('E1', {date: '2026-12-30'}),
  addTestEntry('E2'),
  addTestOrder('O1', {
    checklist: [{id: 'C1', text: 'Measure', done: false}],
    partLines: [{partId: 'P1', qty: 2}],
  }),
  ...addDoneOrder('O2', {
    resetting: false,
    downtimeHours: 9,
    partLines: [{partId: 'P1', qty: 1}],
  }),
  addPurchase('B1', buildPurchase()),
  setBudget('2027-01', 100_000),
  acknowledgeWarning(['approaching:T1']),
];

/** Every command that changes records, and every option, as `[name, command]`. */
export const CHANGE_CASES = Object.entries({
  addTool: addTestTool('T3'),
  updateTool: updateTool('T1', {customer: 'Alder'}),
  'updateTool with shouldCancelOpenOrders': updateTool(
    'T1',
    {status: 'scrapped'},
    {shouldCancelOpenOrders: true},
  ),
  deleteTool: deleteTool('T2'),
  addJournalEntry: addTestEntry('E3'),
  updateJournalEntry: updateJournalEntry('E2', {strikes: 5}),
  'updateJournalEntry across months': updateJournalEntry('E1', {
    date: '2027-01-02',
  }),
  deleteJournalEntry: deleteJournalEntry('E1'),
  restoreJournalEntry: restoreJournalEntry({
    id: 'E3',
    ...buildEntry({date: '2026-11-02'}),
    createdAt: '2026-11-02T12:00:00.000Z',
  }),
  addOrder: addTestOrder('O3'),
  updateOrder: updateOrder('O1', {technician: 'Mara'}),
  toggleChecklistItem: toggleChecklistItem('O1', 'C1'),
  startOrder: startOrder('O1'),
  'startOrder with nextToolStatus': startOrder('O1', {
    nextToolStatus: 'service',
  }),
  completeOrder: completeOrder('O1'),
  'completeOrder with nextToolStatus': completeOrder('O1', {
    nextToolStatus: 'idle',
  }),
  cancelOrder: cancelOrder('O1'),
  reopenOrder: reopenOrder('O2'),
  deleteOrder: deleteOrder('O2'),
  addPart: addTestPart('P3'),
  updatePart: updatePart('P1', {stock: 3}),
  deletePart: deletePart('P2'),
  addPurchase: addPurchase('B2', buildPurchase()),
  deletePurchase: deletePurchase('B1'),
  setBudget: setBudget('2027-02', 50_000),
  'setBudget with null': setBudget('2027-01', null),
  updateSettings: updateSettings({currency: '$'}),
  acknowledgeWarning: acknowledgeWarning(['lowStock:P2']),
  'acknowledgeWarning with several keys': acknowledgeWarning([
    'lowStock:P2',
    'longDowntime:O2',
  ]),
});

export const COMMAND_CASES = [
  ...CHANGE_CASES,
  ['eraseArchive', eraseArchive()] as const,
];
