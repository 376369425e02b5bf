import {setLocalTime} from '../../../test/support/clock';
import {
  addDoneOrder,
  addTestEntry,
  addTestOrder,
  addTestTool,
} from '../../../test/support/setupCommands';
import {createTestStore} from '../../../test/support/testStore';
import {cancelOrder, startOrder} from '../orders/commands';
import {updateTool} from '../tools/commands';
import type {Command} from '../types';
import {selectOverview} from './selectors';

const scrapTool = updateTool('T1', {status: 'scrapped'});

async function readOverview(...commands: Command[]) {
  return (await createTestStore(commands)).select(selectOverview);
}

test('an empty archive has no health, strikes, open orders or closest tool', async () => {
  expect(await readOverview()).toMatchObject({
    averageHealthScore: null,
    todayTotal: {strikes: 0},
    openOrderCount: 0,
    closestTools: [],
  });
});

describe('average health', () => {
  test('covers every status but scrapped', async () => {
    const overview = await readOverview(
      addTestTool('T1', {status: 'operating'}),
      addTestTool('T2', {status: 'idle'}),
      addTestTool('T3', {status: 'service'}),
      addTestTool('T4', {status: 'scrapped'}),
    );

    expect(overview.averageHealthScore).toBe((100 + 95 + 90) / 3);
  });

  test('is null when every tool is scrapped', async () => {
    const overview = await readOverview(addTestTool('T1'), scrapTool);

    expect(overview.averageHealthScore).toBeNull();
  });

  test('averages 99.52 and 98.5 as their rounded scores, 100 and 99', async () => {
    const overview = await readOverview(
      addTestTool('T1', {baseSinceService: 800}),
      addTestTool('T2', {baseSinceService: 2500}),
    );

    expect(overview.averageHealthScore).toBe(100);
  });
});

describe('the closest tool', () => {
  async function readClosestToolIds(...commands: Command[]) {
    const {closestTools} = await readOverview(...commands);
    return closestTools.map(({tool}) => tool.id);
  }

  test('has the fewest remaining strikes, not the highest share', async () => {
    const toolIds = await readClosestToolIds(
      addTestTool('T1', {baseSinceService: 95_000}),
      addTestTool('T2', {serviceInterval: 4000, warningLimit: 3000}),
    );

    expect(toolIds).toEqual(['T2', 'T1']);
  });

  test('is the one furthest past its interval', async () => {
    const toolIds = await readClosestToolIds(
      addTestTool('T1', {baseSinceService: 99_999}),
      addTestTool('T2', {baseSinceService: 100_001}),
      addTestTool('T3', {baseSinceService: 150_000}),
    );

    expect(toolIds).toEqual(['T3', 'T2', 'T1']);
  });

  test('is T2 rather than T10 in a tie', async () => {
    const toolIds = await readClosestToolIds(
      addTestTool('T10'),
      addTestTool('T2'),
    );

    expect(toolIds).toEqual(['T2', 'T10']);
  });

  test('is never a scrapped one', async () => {
    expect(await readClosestToolIds(addTestTool('T1'), scrapTool)).toEqual([]);
  });
});

describe('strikes', () => {
  const setup = [
    addTestTool('T1'),
    addTestEntry('E1', {date: '2027-01-12', strikes: 1}),
    addTestEntry('E2', {date: '2027-01-13', strikes: 20}),
    addTestEntry('E3', {date: '2027-01-19', strikes: 300}),
    addTestEntry('E4', {date: '2027-01-19', strikes: 4000}),
  ];

  function listDailyStrikes({dailyStrikes}) {
    return dailyStrikes.map(({strikes}) => strikes);
  }

  test('cover today and the 6 dates before it', async () => {
    expect(listDailyStrikes(await readOverview(...setup))).toEqual([
      20, 0, 0, 0, 0, 0, 4300,
    ]);
  });

  test('of a scrapped tool stay in today’s total', async () => {
    const {todayTotal} = await readOverview(...setup, scrapTool);

    expect(todayTotal).toEqual({strikes: 4300, entryCount: 2});
  });

  test('move on at midnight without a command or a restart', async () => {
    const store = await createTestStore(setup);
    setLocalTime('2027-01-19T23:59:59.999');
    expect(store.select(selectOverview).todayTotal.strikes).toBe(4300);

    setLocalTime('2027-01-20T00:00:00');

    expect(listDailyStrikes(store.select(selectOverview))).toEqual([
      0, 0, 0, 0, 0, 4300, 0,
    ]);
  });
});

describe('open orders', () => {
  const setup = [
    addTestTool('T1'),
    addTestOrder('O1'),
    addTestOrder('O2'),
    startOrder('O2'),
    ...addDoneOrder('O3'),
    addTestOrder('O4'),
    cancelOrder('O4'),
  ];

  test('are the planned plus the in-progress ones', async () => {
    expect(await readOverview(...setup)).toMatchObject({
      openOrderCount: 2,
      inProgressOrderCount: 1,
    });
  });

  test('include those of a scrapped tool', async () => {
    expect((await readOverview(...setup, scrapTool)).openOrderCount).toBe(2);
  });
});
