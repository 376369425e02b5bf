import {buildPurchase} from '../../test/support/builders';
import {COMMAND_CASE_SETUP} from '../../test/support/commandCases';
import {matchRejection} from '../../test/support/commandResults';
import {
  addTestEntry,
  addTestOrder,
  addTestPart,
  addTestTool,
} from '../../test/support/setupCommands';
import {createTestStore} from '../../test/support/testStore';
import {deleteJournalEntry, updateJournalEntry} from './journal/commands';
import {
  cancelOrder,
  completeOrder,
  deleteOrder,
  reopenOrder,
  startOrder,
  updateOrder,
} from './orders/commands';
import {
  addPurchase,
  deletePart,
  deletePurchase,
  updatePart,
} from './parts/commands';
import {deleteTool, updateTool} from './tools/commands';

test.each([
  ['tool', addTestTool('T1', {number: 'T9'})],
  ['entry', addTestEntry('E2')],
  ['order', addTestOrder('O1')],
  ['part', addTestPart('P1')],
  ['purchase', addPurchase('B1', buildPurchase())],
])(
  'adding a second %s with the same id is rejected',
  async (_recordType, command) => {
    const store = await createTestStore(COMMAND_CASE_SETUP);

    expect(await store.tryCommand(command)).toEqual(
      matchRejection('duplicateId'),
    );
  },
);

test.each(
  Object.entries({
    updateTool,
    deleteTool,
    updateJournalEntry,
    deleteJournalEntry,
    updateOrder,
    startOrder,
    completeOrder,
    cancelOrder,
    reopenOrder,
    deleteOrder,
    updatePart,
    deletePart,
    deletePurchase,
  }),
)('%s rejects an id that does not exist', async (_name, createCommand) => {
  const store = await createTestStore();

  expect(await store.tryCommand(createCommand('unknown', {}))).toEqual(
    matchRejection('notFound'),
  );
});
