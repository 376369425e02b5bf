import {screen} from '@testing-library/react-native';
import {renderApp} from '../../../test/support/renderApp';
import {
  addDoneOrder,
  addTestEntry,
  addTestOrder,
  addTestPart,
  addTestTool,
} from '../../../test/support/setupCommands';
import {
  fillFields,
  openTab,
  pressButtons,
} from '../../../test/support/userActions';
import {setBudget} from '../../redux/costs/commands';
import {cancelOrder} from '../../redux/orders/commands';
import {updateSettings} from '../../redux/settings/commands';
import type {Command} from '../../redux/types';

const addToolWithCount = (baseSinceService: number) => [
  addTestTool('T1', {baseSinceService}),
];
const addToolWithScrap = (scrap: number) => [
  addTestTool('T1'),
  addTestEntry('E1', {strikes: 10_000, goodParts: 10_000 - scrap, scrap}),
];
const addBudgetAndSpend = (labourCostCents: number) => [
  addTestTool('T1'),
  setBudget('2027-01', 100_000),
  ...addDoneOrder('O1', {labourCostCents}),
];

/** For each signal type: the commands that raise it, and its expected texts. */
const CASES = {
  overdue: {
    commands: addToolWithCount(104_200),
    title: 'T1 is overdue',
    figures: '4,200 strikes over its interval',
  },
  emptyStock: {
    commands: [addTestPart('P1', {stock: 0})],
    title: 'Punch is out',
    figures: '0 in stock, reorder point 2',
  },
  budgetBurst: {
    commands: addBudgetAndSpend(110_000),
    title: 'January is over budget',
    figures: '€1,100.00 spent of €1,000.00',
  },
  approaching: {
    commands: addToolWithCount(91_000),
    title: 'T1 is close to service',
    figures: '9,000 strikes left',
  },
  highScrap: {
    commands: addToolWithScrap(680),
    title: 'High scrap on T1',
    figures: '6.8% in 7 days, limit 5%',
  },
  lowStock: {
    commands: [addTestPart('P1', {stock: 1})],
    title: 'Punch is low',
    figures: '1 in stock, reorder point 2',
  },
  pace: {
    commands: addBudgetAndSpend(74_000),
    title: 'Spend is running high',
    figures: '74% spent, 61% of January gone',
  },
  longDowntime: {
    commands: [
      addTestTool('T1'),
      addTestOrder('O1', {type: 'repair', downtimeHours: 9.5}),
    ],
    title: 'Long downtime on T1',
    figures: '9.5 h, limit 8 h · Repair, 19 Jan 2027',
  },
};

async function openSignal(type: string, ...extraCommands: Command[]) {
  const app = await renderApp([...CASES[type].commands, ...extraCommands]);
  await pressButtons(/^Signals/);
  return app;
}

describe('text', () => {
  test.each(Object.keys(CASES))(
    '%s states the fault and its figures',
    async type => {
      await openSignal(type);

      expect(screen.getByText(CASES[type].title)).toBeOnTheScreen();
      expect(screen.getByText(CASES[type].figures)).toBeOnTheScreen();
    },
  );

  test('overdue names the interval when the count equals it', async () => {
    await openSignal('approaching', addTestEntry('E1', {strikes: 9000}));

    expect(
      screen.getByText('At its interval of 100,000 strikes'),
    ).toBeOnTheScreen();
  });

  test('approaching estimates the days left from recent strikes', async () => {
    await openSignal('approaching', addTestEntry('E1', {strikes: 2000}));

    expect(
      screen.getByText('7,000 strikes left, about 4 days'),
    ).toBeOnTheScreen();
  });

  test('emptyStock states what open orders need', async () => {
    await openSignal(
      'emptyStock',
      addTestTool('T1'),
      addTestOrder('O1', {partLines: [{partId: 'P1', qty: 2}]}),
    );

    expect(
      screen.getByText('0 in stock, 1 open order needs 2'),
    ).toBeOnTheScreen();
  });

  test('highScrap does not show a rate that rounds to the limit', async () => {
    await renderApp(addToolWithScrap(501));
    await pressButtons(/^Signals/);

    expect(
      screen.getByText('Just over the 5% limit in 7 days'),
    ).toBeOnTheScreen();
  });

  test.each([
    ['highScrap', {highScrapPct: 6.5}, /limit 6\.5%/],
    ['longDowntime', {longDowntimeH: 4}, /limit 4 h/],
    ['budgetBurst', {currency: '$'}, '$1,100.00 spent of $1,000.00'],
  ])('%s follows the setting %j', async (type, settings, expected) => {
    await openSignal(type, updateSettings(settings));

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});

describe('fix', () => {
  test.each([
    ['overdue', {type: 'grinding', resetting: true}],
    ['approaching', {type: 'grinding', resetting: true}],
    ['highScrap', {type: 'inspection', resetting: false}],
  ])('%s plans an order with %j', async (type, expected) => {
    const app = await openSignal(type);
    await pressButtons('Plan service', 'Save order');

    expect((await app.readStoredArchive()).orders['2027-01']).toMatchObject([
      {toolId: 'T1', ...expected},
    ]);
  });

  test.each([
    ['overdue', true],
    ['approaching', true],
    ['highScrap', false],
  ])('%s opens a planned order with resetting %s', async (type, resetting) => {
    await openSignal(type, addTestOrder('O1', {type: 'polishing', resetting}));
    await pressButtons('Open order');

    expect(screen.getByRole('heading', {name: /Polishing/})).toBeOnTheScreen();
  });

  test.each([
    ['does not restart the count', [addTestOrder('O1', {resetting: false})]],
    ['is cancelled', [addTestOrder('O1'), cancelOrder('O1')]],
    [
      'is for another tool',
      [addTestTool('T2'), addTestOrder('O1', {toolId: 'T2'})],
    ],
  ])('overdue ignores an order that %s', async (_description, commands) => {
    await openSignal('overdue', ...commands);

    expect(
      screen.getByRole('button', {name: 'Plan service'}),
    ).toBeOnTheScreen();
  });

  test('longDowntime opens its order', async () => {
    await openSignal('longDowntime');
    await pressButtons('Open order');

    expect(screen.getByRole('heading', {name: /Repair/})).toBeOnTheScreen();
  });

  test.each(['emptyStock', 'lowStock'])(
    '%s is cleared by its restock sheet',
    async type => {
      await openSignal(type);
      await pressButtons('Restock');
      await fillFields({Quantity: '5'});
      await pressButtons('Save purchase');

      expect(screen.getByText('All clear')).toBeOnTheScreen();
    },
  );

  test.each([
    ['budgetBurst', 'January is over budget'],
    ['pace', 'See costs'],
  ])('%s opens Costs on the current month', async (type, buttonName) => {
    await renderApp(CASES[type].commands);
    await openTab('Costs');
    await pressButtons('Previous month');
    await openTab('Overview');
    await pressButtons(/^Signals/, buttonName);

    expect(screen.getByRole('tab', {name: 'Costs'})).toBeSelected();
    expect(screen.getByRole('button', {name: 'Jan 2027'})).toBeOnTheScreen();
  });
});
