import {
  addDoneOrder,
  addTestEntry,
  addTestOrder,
  addTestPart,
  addTestTool,
} from '../../../test/support/setupCommands';
import {createTestStore} from '../../../test/support/testStore';
import {cancelOrder, reopenOrder} from '../orders/commands';
import {updateTool} from '../tools/commands';
import type {Command} from '../types';
import {setBudget} from './commands';
import {selectMonthlyCosts, selectToolRanking} from './selectors';

async function readCosts(month: string, commands: Command[]) {
  const store = await createTestStore([addTestTool('T1'), ...commands]);
  return store.select(selectMonthlyCosts, month);
}

describe('spend', () => {
  const labour = {labourCostCents: 80_000};

  test('is labour plus material, each shown separately', async () => {
    const costs = await readCosts('2027-01', [
      addTestPart('P1', {unitPriceCents: 10_000}),
      ...addDoneOrder('O1', {...labour, partLines: [{partId: 'P1', qty: 3}]}),
    ]);

    expect(costs).toMatchObject({
      labourCostCents: 80_000,
      materialCostCents: 30_000,
      spendCents: 110_000,
    });
  });

  test.each([
    ['2026-11-30T23:59:59.999', 0],
    ['2026-12-01T00:00:00.000', 80_000],
    ['2026-12-31T23:59:59.999', 80_000],
    ['2027-01-01T00:00:00.000', 0],
  ])(
    'of December, with an order completed at %s, is %d',
    async (localTime, expected) => {
      const costs = await readCosts(
        '2026-12',
        addDoneOrder('O1', labour, localTime),
      );

      expect(costs.spendCents).toBe(expected);
    },
  );

  test.each([
    ['planned', [addTestOrder('O1', labour)]],
    ['cancelled', [addTestOrder('O1', labour), cancelOrder('O1')]],
    ['reopened', [...addDoneOrder('O1', labour), reopenOrder('O1')]],
  ])('excludes a %s order', async (_description, commands) => {
    expect((await readCosts('2027-01', commands)).spendCents).toBe(0);
  });

  test('and strikes of a scrapped tool stay in the totals', async () => {
    const costs = await readCosts('2027-01', [
      addTestEntry('E1', {strikes: 500}),
      ...addDoneOrder('O1', labour),
      updateTool('T1', {status: 'scrapped'}),
    ]);

    expect(costs).toMatchObject({spendCents: 80_000, strikes: 500});
  });
});

describe('cost per 10,000 strikes', () => {
  test.each([
    [1001, 250],
    [1002, 251],
    [1003, 251],
  ])(
    'rounds %d cents over 40,000 strikes to %d',
    async (labourCostCents, expected) => {
      const costs = await readCosts('2027-01', [
        addTestEntry('E1', {strikes: 40_000}),
        ...addDoneOrder('O1', {labourCostCents}),
      ]);

      expect(costs.costPer10kStrikesCents).toBe(expected);
    },
  );

  test('is null for a month without strikes', async () => {
    const costs = await readCosts('2027-01', [
      addTestEntry('E1', {date: '2026-12-31'}),
      ...addDoneOrder('O1', {labourCostCents: 1000}),
    ]);

    expect(costs.costPer10kStrikesCents).toBeNull();
  });
});

describe('the forecast on day 19 of 31', () => {
  test.each([
    [19_000, 31_000],
    [7, 11],
    [4, 7],
  ])('extends a spend of %d cents to %d', async (labourCostCents, expected) => {
    const costs = await readCosts(
      '2027-01',
      addDoneOrder('O1', {labourCostCents}),
    );

    expect(costs.forecastCents).toBe(expected);
  });

  test('of a past month is its spend', async () => {
    const costs = await readCosts(
      '2026-12',
      addDoneOrder('O1', {labourCostCents: 19_000}, '2026-12-03T12:00:00'),
    );

    expect(costs.forecastCents).toBe(19_000);
  });

  test('of a future month is null', async () => {
    expect((await readCosts('2027-02', [])).forecastCents).toBeNull();
  });
});

describe('a budget', () => {
  const setJanuaryBudget = setBudget('2027-01', 100_000);

  test('applies only to its own month', async () => {
    expect((await readCosts('2027-02', [setJanuaryBudget])).pace).toBeNull();
  });

  test('is replaced by a new amount', async () => {
    const {pace} = await readCosts('2027-01', [
      setJanuaryBudget,
      setBudget('2027-01', 50_000),
    ]);

    expect(pace.budgetCents).toBe(50_000);
  });

  test('is removed by null', async () => {
    const {pace} = await readCosts('2027-01', [
      setJanuaryBudget,
      setBudget('2027-01', null),
    ]);

    expect(pace).toBeNull();
  });

  test('that a past month overran stays over budget', async () => {
    const {pace} = await readCosts('2026-12', [
      setBudget('2026-12', 100_000),
      ...addDoneOrder('O1', {labourCostCents: 110_000}, '2026-12-03T12:00:00'),
    ]);

    expect(pace).toMatchObject({status: 'overBudget', spentPct: 110});
  });
});

describe('selectToolRanking', () => {
  async function rankTools(
    spendByToolId: Record<string, number>,
    ...commands: Command[]
  ) {
    const store = await createTestStore([
      ...Object.entries(spendByToolId).flatMap(([toolId, labourCostCents]) => [
        addTestTool(toolId),
        ...addDoneOrder(`O${toolId}`, {toolId, labourCostCents}),
      ]),
      ...commands,
    ]);
    return store.select(selectToolRanking, '2027-01').map(({tool}) => tool.id);
  }

  test('puts the highest summed spend first', async () => {
    const secondOrder = addDoneOrder('O2', {
      toolId: 'T2',
      labourCostCents: 200,
    });

    expect(await rankTools({T1: 300, T2: 200}, ...secondOrder)).toEqual([
      'T2',
      'T1',
    ]);
  });

  test('breaks a tie by number, sorted naturally', async () => {
    expect(await rankTools({T10: 100, T2: 100})).toEqual(['T2', 'T10']);
  });

  test('omits a tool with no spend', async () => {
    expect(await rankTools({T1: 0, T2: 1})).toEqual(['T2']);
  });

  test('keeps a scrapped tool', async () => {
    expect(
      await rankTools({T1: 100}, updateTool('T1', {status: 'scrapped'})),
    ).toEqual(['T1']);
  });
});
