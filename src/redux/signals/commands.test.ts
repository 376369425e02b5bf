import {matchRejection} from '../../../test/support/commandResults';
import {
  addDoneOrder,
  addTestPart,
  addTestTool,
} from '../../../test/support/setupCommands';
import {createTestStore} from '../../../test/support/testStore';
import {setBudget} from '../costs/commands';
import {acknowledgeWarning} from './commands';
import {selectSignals} from './selectors';

const setup = [
  addTestTool('T1', {baseSinceService: 100_000}),
  addTestPart('P1', {stock: 0}),
  addTestPart('P2', {stock: 1}),
  ...addDoneOrder('O1', {resetting: false, labourCostCents: 200}),
  setBudget('2027-01', 100),
];

test('moves every given warning to the acknowledged list', async () => {
  const store = await createTestStore(setup);

  await store.runCommands(acknowledgeWarning(['lowStock:P2', 'pace:2027-01']));

  expect(store.select(selectSignals)).toMatchObject({
    unacknowledgedWarnings: [],
    acknowledgedWarnings: [{key: 'lowStock:P2'}, {key: 'pace:2027-01'}],
  });
});

test.each(['overdue:T1', 'emptyStock:P1', 'budgetBurst:2027-01'])(
  'rejects the persistent signal %s',
  async key => {
    const store = await createTestStore(setup);

    expect(await store.tryCommand(acknowledgeWarning([key]))).toEqual(
      matchRejection('invalidState'),
    );
  },
);

test('acknowledges none of the keys if one warning is not active', async () => {
  const store = await createTestStore(setup);

  const result = await store.tryCommand(
    acknowledgeWarning(['lowStock:P2', 'approaching:T1']),
  );

  expect(result).toEqual(matchRejection('invalidState'));
  expect(store.getArchive().acknowledgements).toEqual([]);
});

test('keeps the first acknowledgement when a key is acknowledged twice', async () => {
  const command = acknowledgeWarning(['lowStock:P2']);
  const store = await createTestStore([...setup, command]);
  const {acknowledgements} = store.getArchive();

  await store.runCommands(command);

  expect(store.getArchive().acknowledgements).toEqual(acknowledgements);
});
