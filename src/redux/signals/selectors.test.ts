import {setLocalTime} from '../../../test/support/clock';
import {
  addDoneOrder,
  addTestEntry,
  addTestOrder,
  addTestPart,
  addTestTool,
} from '../../../test/support/setupCommands';
import {createTestStore} from '../../../test/support/testStore';
import {setBudget} from '../costs/commands';
import {cancelOrder, completeOrder, startOrder} from '../orders/commands';
import {updateSettings} from '../settings/commands';
import {updateTool} from '../tools/commands';
import type {Command} from '../types';
import {selectSignals} from './selectors';

/** Runs `commands` for a tool with a warning limit of 90,000 and an interval of 100,000. */
async function readSignalKeys(...commands: Command[]) {
  const store = await createTestStore([addTestTool('T1'), ...commands]);
  const {persistentSignals, unacknowledgedWarnings} =
    store.select(selectSignals);
  return [...persistentSignals, ...unacknowledgedWarnings].map(({key}) => key);
}

test.each([
  [89_999, []],
  [90_000, ['approaching:T1']],
  [90_001, ['approaching:T1']],
  [99_999, ['approaching:T1']],
  [100_000, ['overdue:T1']],
  [100_001, ['overdue:T1']],
])('%d strikes since service raise %j', async (strikes, expected) => {
  expect(await readSignalKeys(addTestEntry('E1', {strikes}))).toEqual(expected);
});

describe('stock', () => {
  test.each([
    [0, ['emptyStock:P1']],
    [1, ['lowStock:P1']],
    [2, ['lowStock:P1']],
    [3, []],
  ])('of %d with a reorder point of 2 raises %j', async (stock, expected) => {
    expect(
      await readSignalKeys(addTestPart('P1', {stock, reorderPoint: 2})),
    ).toEqual(expected);
  });

  test('of −1 is empty', async () => {
    const keys = await readSignalKeys(
      addTestPart('P1', {stock: 1}),
      addTestOrder('O1', {partLines: [{partId: 'P1', qty: 2}]}),
      completeOrder('O1', {allowNegativeStock: true}),
    );

    expect(keys).toEqual(['emptyStock:P1']);
  });

  test.each([0, 1])(
    'of %d raises nothing for a discontinued part',
    async stock => {
      expect(
        await readSignalKeys(addTestPart('P1', {stock, isDiscontinued: true})),
      ).toEqual([]);
    },
  );
});

describe('scrap', () => {
  function addScrapEntry(scrap: number, date = '2027-01-19') {
    return addTestEntry('E1', {
      date,
      strikes: 10_000,
      goodParts: 10_000 - scrap,
      scrap,
    });
  }

  test.each([
    [499, []],
    [500, []],
    [501, ['highScrap:T1']],
  ])(
    'of %d in 10,000 at the default limit raises %j',
    async (scrap, expected) => {
      expect(await readSignalKeys(addScrapEntry(scrap))).toEqual(expected);
    },
  );

  test('of exactly 7% does not exceed a limit of 7%', async () => {
    expect(
      await readSignalKeys(
        updateSettings({highScrapPct: 7}),
        addScrapEntry(700),
      ),
    ).toEqual([]);
  });

  test.each([
    ['2027-01-12', []],
    ['2027-01-13', ['highScrap:T1']],
    ['2027-01-14', ['highScrap:T1']],
  ])('dated %s raises %j on 19 January', async (date, expected) => {
    expect(await readSignalKeys(addScrapEntry(1000, date))).toEqual(expected);
  });
});

describe('spend', () => {
  test.each([
    [79_999, []],
    [80_000, []],
    [80_001, ['pace:2027-06']],
    [99_999, ['pace:2027-06']],
    [100_000, ['pace:2027-06']],
    [100_001, ['budgetBurst:2027-06', 'pace:2027-06']],
  ])(
    'of %d from 100,000 on day 21 of 30 raises %j',
    async (labourCostCents, expected) => {
      setLocalTime('2027-06-21T08:00:00');

      const keys = await readSignalKeys(
        setBudget('2027-06', 100_000),
        ...addDoneOrder('O1', {labourCostCents}),
      );

      expect(keys).toEqual(expected);
    },
  );

  test('raises nothing without a budget', async () => {
    expect(
      await readSignalKeys(...addDoneOrder('O1', {labourCostCents: 500})),
    ).toEqual([]);
  });

  test('raises nothing for a past month', async () => {
    const keys = await readSignalKeys(
      setBudget('2026-12', 100),
      ...addDoneOrder('O1', {labourCostCents: 500}, '2026-12-31T12:00:00'),
    );

    expect(keys).toEqual([]);
  });
});

describe('downtime', () => {
  test.each([
    [7.99, []],
    [8, []],
    [8.01, ['longDowntime:O1']],
  ])(
    'of %d hours on a planned order raises %j at the default limit',
    async (downtimeHours, expected) => {
      expect(await readSignalKeys(addTestOrder('O1', {downtimeHours}))).toEqual(
        expected,
      );
    },
  );

  test.each([
    ['starting the order', ['longDowntime:O1'], startOrder('O1')],
    ['completing it', ['longDowntime:O1'], completeOrder('O1')],
    ['cancelling it', [], cancelOrder('O1')],
    ['raising the limit to 9', [], updateSettings({longDowntimeH: 9})],
  ])(
    'of 9 hours, after %s, raises %j',
    async (_description, expected, command) => {
      expect(
        await readSignalKeys(addTestOrder('O1', {downtimeHours: 9}), command),
      ).toEqual(expected);
    },
  );
});

test.each([
  ['overdue', addTestEntry('E1', {strikes: 100_000})],
  ['approaching', addTestEntry('E1', {strikes: 90_000})],
  ['highScrap', addTestEntry('E1', {scrap: 100})],
  ['longDowntime', addTestOrder('O1', {downtimeHours: 9})],
])('a scrapped tool raises no %s signal', async (_type, command) => {
  expect(
    await readSignalKeys(command, updateTool('T1', {status: 'scrapped'})),
  ).toEqual([]);
});
