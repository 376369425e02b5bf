import {setLocalTime} from '../../../test/support/clock';
import {
  addDoneOrder,
  addTestEntry,
  addTestOrder,
  addTestPart,
  addTestTool,
} from '../../../test/support/setupCommands';
import {createTestStore} from '../../../test/support/testStore';
import type {Command} from '../types';
import {updateTool} from './commands';
import {selectServiceHistory, selectToolFigures} from './figureSelectors';
import {selectTool} from './selectors';

/** Runs `commands` for a tool with an interval of 100,000. */
async function readToolFigures(...commands: Command[]) {
  const store = await createTestStore([addTestTool('T1'), ...commands]);
  return store.select(selectToolFigures, 'T1');
}

describe('the 30-day scrap rate on 19 January', () => {
  test.each([
    ['2026-12-20', 0],
    ['2026-12-21', 10],
    ['2026-12-22', 10],
  ])(
    'turns 4 percent scrap dated %s into a penalty of %d',
    async (date, expected) => {
      const {health} = await readToolFigures(
        addTestEntry('E1', {date, goodParts: 96, scrap: 4}),
      );

      expect(health.scrapPenalty).toBe(expected);
    },
  );

  test('divides summed scrap by summed parts instead of averaging rates', async () => {
    const figures = await readToolFigures(
      addTestEntry('E1', {goodParts: 10, scrap: 10}),
      addTestEntry('E2', {goodParts: 980, scrap: 0}),
    );

    expect(figures.recentScrapPct).toBe(1);
  });

  test('is 0 with strikes but no parts', async () => {
    expect(await readToolFigures(addTestEntry('E1'))).toMatchObject({
      recentScrapPct: 0,
      health: {scrapPenalty: 0},
    });
  });
});

test.each([
  [99_600, 99],
  [100_000, 100],
  [145_900, 145],
])(
  'interval use rounds %d of 100,000 down to %d percent',
  async (strikes, expected) => {
    const figures = await readToolFigures(addTestEntry('E1', {strikes}));

    expect(figures.intervalUsePct).toBe(expected);
  },
);

describe('daysToService on 19 January', () => {
  test.each([
    [
      'counts an entry of today as one day',
      '2027-01-19',
      20_000,
      80_000 / 20_000,
    ],
    [
      'counts the days from the entry through today',
      '2027-01-10',
      20_000,
      80_000 / 2000,
    ],
    ['covers 30 days at most', '2026-12-21', 30_000, 70_000 / 1000],
    ['rounds up', '2027-01-19', 49_999, 2],
    ['is 1 just below the interval', '2027-01-19', 99_999, 1],
    ['is null at the interval', '2027-01-19', 100_000, null],
    ['is null above the interval', '2027-01-19', 100_001, null],
    ['is null with no entry in the last 30 days', '2026-12-20', 30_000, null],
  ])('%s', async (_title, date, strikes, expected) => {
    const figures = await readToolFigures(addTestEntry('E1', {date, strikes}));

    expect(figures.daysToService).toBe(expected);
  });

  test('takes the daily rate from entries before the last service too', async () => {
    const figures = await readToolFigures(
      addTestEntry('E1', {date: '2027-01-18', strikes: 4000}),
      addTestEntry('E2', {date: '2027-01-15', strikes: 6000}),
      ...addDoneOrder('O1'),
    );

    expect(figures.daysToService).toBe(100_000 / (10_000 / 5));
  });

  test.each(['idle', 'service', 'scrapped'])(
    'is null when status is %s',
    async status => {
      const figures = await readToolFigures(
        addTestEntry('E1'),
        updateTool('T1', {status}),
      );

      expect(figures.daysToService).toBeNull();
    },
  );
});

test('cost to date is labour plus material of the done orders of all months', async () => {
  const figures = await readToolFigures(
    addTestPart('P1', {unitPriceCents: 3000}),
    ...addDoneOrder('O1', {labourCostCents: 10_000}, '2025-06-01T12:00:00'),
    ...addDoneOrder('O2', {partLines: [{partId: 'P1', qty: 2}]}),
    addTestOrder('O3', {labourCostCents: 99_000}),
  );

  expect(figures.costToDateCents).toBe(16_000);
});

test('figures keep their reference when another tool gets an entry', async () => {
  const store = await createTestStore([
    addTestTool('T1'),
    addTestTool('T2'),
    addTestEntry('E1'),
  ]);
  const figures = store.select(selectToolFigures, 'T1');

  await store.runCommands(addTestEntry('E2', {toolId: 'T2'}));

  expect(store.select(selectToolFigures, 'T1')).toBe(figures);
});

describe('selectServiceHistory on 30 June for a since-service base of 5,000', () => {
  async function readHistory(...commands: Command[]) {
    const store = await createTestStore([
      addTestTool('T1', {baseSinceService: 5000}),
    ]);
    setLocalTime('2027-06-30T14:00:00');
    await store.runCommands(...commands);
    return store.select(selectServiceHistory, store.select(selectTool, 'T1'));
  }

  function listCountsFrom(startDate: string, {points}) {
    return points
      .filter(({date}) => date >= startDate)
      .map(point => point.sinceServiceStrikes);
  }

  test('has one point for each of the last 90 days', async () => {
    const {points, range} = await readHistory();

    expect(range).toEqual({startDate: '2027-04-02', endDate: '2027-06-30'});
    expect(points).toHaveLength(90);
  });

  test('starts from the base plus the entries before the range', async () => {
    const {points} = await readHistory(
      addTestEntry('E1', {date: '2027-04-01'}),
    );

    expect(points[0].sinceServiceStrikes).toBe(6000);
  });

  test('starts from the last service before the range', async () => {
    const {points} = await readHistory(
      addTestEntry('E1', {date: '2027-02-01', strikes: 700}),
      ...addDoneOrder('O1', {}, '2027-03-01T12:00:00'),
      addTestEntry('E2', {date: '2027-04-01', strikes: 300}),
    );

    expect(points[0].sinceServiceStrikes).toBe(300);
  });

  test('rises on the date of an entry and holds afterwards', async () => {
    const history = await readHistory(addTestEntry('E1', {date: '2027-06-29'}));

    expect(listCountsFrom('2027-06-28', history)).toEqual([5000, 6000, 6000]);
  });

  test('shows the peak, the reset and the new count on a service date', async () => {
    const history = await readHistory(
      addTestEntry('E1', {date: '2027-06-30', strikes: 700}),
      ...addDoneOrder('O1'),
      addTestEntry('E2', {date: '2027-06-30', strikes: 300}),
    );

    expect(listCountsFrom('2027-06-30', history)).toEqual([5700, 0, 300]);
  });

  test('lists only the done, resetting orders in the range, oldest first', async () => {
    const {services} = await readHistory(
      ...addDoneOrder('O1'),
      ...addDoneOrder('O2', {}, '2027-04-02T00:00:00'),
      ...addDoneOrder('O3', {}, '2027-04-01T23:59:59'),
      ...addDoneOrder('O4', {resetting: false}),
      addTestOrder('O5'),
    );

    expect(services.map(({id}) => id)).toEqual(['O2', 'O1']);
  });
});

test('the service history of a new tool starts the day before its first record', async () => {
  const store = await createTestStore([
    addTestTool('T1'),
    addTestEntry('E1', {date: '2027-01-10'}),
  ]);

  const {range} = store.select(
    selectServiceHistory,
    store.select(selectTool, 'T1'),
  );

  expect(range.startDate).toBe('2027-01-09');
});
