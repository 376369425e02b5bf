import {screen} from '@testing-library/react-native';
import {buildPurchase} from '../../../test/support/builders';
import {renderApp} from '../../../test/support/renderApp';
import {
  addDoneOrder,
  addTestEntry,
  addTestPart,
  addTestTool,
} from '../../../test/support/setupCommands';
import {openTab, pressButtons} from '../../../test/support/userActions';
import {setBudget} from '../../redux/costs/commands';
import {addPurchase} from '../../redux/parts/commands';
import type {Command} from '../../redux/types';

// Labour of €800 and 10 parts at €30.
const ORDER_COSTS = {
  labourCostCents: 80_000,
  partLines: [{partId: 'P1', qty: 10}],
};
const JANUARY_ORDER = addDoneOrder('O1', ORDER_COSTS);
const DECEMBER_ORDER = addDoneOrder('O1', ORDER_COSTS, '2026-12-10T09:00');

async function openCosts(...commands: Command[]) {
  await renderApp([addTestTool('T1'), addTestPart('P1'), ...commands]);
  await openTab('Costs');
}

describe('the current month, on day 19 of 31', () => {
  test('shows labour and material apart, and their sum as the spend', async () => {
    await openCosts(...JANUARY_ORDER);
    expect(screen.getByLabelText('Labour: €800.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Material: €300.00')).toBeOnTheScreen();
    expect(
      screen.getByLabelText('Maintenance spend: €1,100.00'),
    ).toBeOnTheScreen();
  });

  test('shows the spent share beside the elapsed share', async () => {
    await openCosts(...JANUARY_ORDER, setBudget('2027-01', 200_000));
    expect(screen.getByText('55% of budget')).toBeOnTheScreen();
    expect(screen.getByText('61% of the month gone')).toBeOnTheScreen();
  });

  test.each([
    ['No budget', null],
    ['On track', 200_000],
    ['Running high', 110_000],
    ['Over budget', 109_999],
  ])(
    'reads "%s" for €1,100 spent and budgetCents %s',
    async (status, budgetCents) => {
      await openCosts(...JANUARY_ORDER, setBudget('2027-01', budgetCents));
      expect(screen.getByText(status)).toBeOnTheScreen();
    },
  );

  test.each([
    ['At the pace so far', null],
    ['€205.26 under budget', 200_000],
    ['Exactly on budget', 179_474],
    ['€294.74 over budget', 150_000],
  ])(
    'describes the forecast as "%s" for budgetCents %s',
    async (caption, budgetCents) => {
      await openCosts(...JANUARY_ORDER, setBudget('2027-01', budgetCents));
      expect(
        screen.getByLabelText(`Forecast for January: €1,794.74, ${caption}`),
      ).toBeOnTheScreen();
    },
  );

  test('shows the cost per 10,000 strikes', async () => {
    await openCosts(...JANUARY_ORDER, addTestEntry('E1', {strikes: 40_000}));
    expect(
      screen.getByLabelText('Per 10,000 strikes: €275.00, 40,000 strikes'),
    ).toBeOnTheScreen();
  });

  test('shows no cost per 10,000 strikes without strikes', async () => {
    await openCosts(...JANUARY_ORDER);
    expect(
      screen.getByLabelText('Per 10,000 strikes: —, No strikes'),
    ).toBeOnTheScreen();
  });

  test('leads to Orders while there is no spend', async () => {
    await openCosts();
    await pressButtons('Go to orders');
    expect(screen.getByRole('tab', {name: 'Orders'})).toBeSelected();
  });
});

describe('a past month', () => {
  async function openDecember(budgetCents: number | null) {
    await openCosts(...DECEMBER_ORDER, setBudget('2026-12', budgetCents));
    await pressButtons('Previous month');
  }

  test.each([
    ['No budget', null],
    ['Within budget', 110_000],
    ['Over budget', 109_999],
  ])(
    'reads "%s" for €1,100 spent and budgetCents %s',
    async (status, budgetCents) => {
      await openDecember(budgetCents);
      expect(screen.getByText(status)).toBeOnTheScreen();
    },
  );

  test('compares its total with the budget', async () => {
    await openDecember(100_000);
    expect(
      screen.getByLabelText(
        'Total for December: €1,100.00, €100.00 over budget',
      ),
    ).toBeOnTheScreen();
  });

  test('mentions neither a forecast nor a pace', async () => {
    await openDecember(200_000);
    expect(screen.queryByText(/forecast|on track|pace|gone/i)).toBeNull();
  });
});

describe('a future month', () => {
  test('has no forecast', async () => {
    await openCosts(...JANUARY_ORDER);
    await pressButtons('Next month');
    expect(
      screen.getByLabelText('Forecast for February: —, None until it starts'),
    ).toBeOnTheScreen();
  });

  test('reads "Upcoming" with a budget', async () => {
    await openCosts(setBudget('2027-02', 100_000));
    await pressButtons('Next month');
    expect(screen.getByText('Upcoming')).toBeOnTheScreen();
  });
});

describe('stock purchases', () => {
  test('are totalled apart from the spend', async () => {
    await openCosts(addPurchase('R1', buildPurchase()));
    expect(
      screen.getByRole('button', {name: 'Stock purchases'}),
    ).toHaveTextContent(/€150\.00/);
    expect(screen.getByLabelText('Maintenance spend: €0.00')).toBeOnTheScreen();
  });

  test('open as a list', async () => {
    await openCosts(addPurchase('R1', buildPurchase()));
    await pressButtons('Stock purchases');
    expect(screen.getByText('Punch')).toBeOnTheScreen();
  });
});
