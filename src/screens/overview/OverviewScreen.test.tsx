import {screen} from '@testing-library/react-native';
import {renderApp} from '../../../test/support/renderApp';
import {
  addDoneOrder,
  addTestEntry,
  addTestOrder,
  addTestPart,
  addTestTool,
} from '../../../test/support/setupCommands';
import {setBudget} from '../../redux/costs/commands';
import {cancelOrder, startOrder} from '../../redux/orders/commands';
import {acknowledgeWarning} from '../../redux/signals/commands';
import {updateTool} from '../../redux/tools/commands';

describe('without tools', () => {
  test('shows zeros and offers to add the first tool', async () => {
    await renderApp();

    expect(
      screen.getByLabelText('Strikes today: 0, No entries'),
    ).toBeOnTheScreen();
    expect(
      screen.getByLabelText('Open orders: 0, None planned'),
    ).toBeOnTheScreen();
    expect(
      screen.getByRole('button', {name: 'Add first tool'}),
    ).toBeOnTheScreen();
  });

  test('still shows the budget pace', async () => {
    await renderApp([setBudget('2027-01', 100_000)]);

    expect(
      screen.getByLabelText('Budget pace: 0%, On track'),
    ).toBeOnTheScreen();
  });

  test('still counts stock signals on the bell', async () => {
    await renderApp([addTestPart('P1', {stock: 0})]);

    expect(screen.getByLabelText('Signals, 1 open')).toBeOnTheScreen();
  });
});

describe('with every tool scrapped', () => {
  const scrappedTool = [
    addTestTool('T1'),
    addTestEntry('E1', {strikes: 6000}),
    updateTool('T1', {status: 'scrapped'}),
  ];

  test('has no average health and no closest tool', async () => {
    await renderApp(scrappedTool);

    expect(screen.getByLabelText('Health: none')).toHaveTextContent('—');
    expect(screen.queryByText('Closest to service')).toBeNull();
  });

  test('offers Add tool in place of Log strikes', async () => {
    await renderApp(scrappedTool);

    expect(screen.getByRole('button', {name: 'Add tool'})).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Log strikes'})).toBeNull();
  });

  test('keeps the strikes in the totals', async () => {
    await renderApp(scrappedTool);

    expect(
      screen.getByLabelText('Strikes today: 6,000, 1 entry'),
    ).toBeOnTheScreen();
  });
});

describe('figures', () => {
  test('averages the health of active tools', async () => {
    await renderApp([
      addTestTool('T1', {baseSinceService: 50_000}),
      addTestTool('T2', {baseSinceService: 100_000}),
      addTestTool('T3', {status: 'scrapped'}),
    ]);

    // The scores are 70 and 40.
    expect(screen.getByLabelText('Health: 55')).toBeOnTheScreen();
    expect(screen.getByText('Tool health is fair')).toBeOnTheScreen();
    expect(screen.getByText('Average of 2 active tools')).toBeOnTheScreen();
  });

  test('counts planned and in-progress orders as open', async () => {
    await renderApp([
      addTestTool('T1'),
      ...['O1', 'O2', 'O3'].map(id => addTestOrder(id)),
      startOrder('O2'),
      cancelOrder('O3'),
      ...addDoneOrder('O4'),
    ]);

    expect(
      screen.getByLabelText('Open orders: 2, 1 in progress'),
    ).toBeOnTheScreen();
  });

  test('says when no open order has started', async () => {
    await renderApp([addTestTool('T1'), addTestOrder('O1')]);

    expect(
      screen.getByLabelText('Open orders: 1, None started'),
    ).toBeOnTheScreen();
  });

  test.each([
    [null, '—, No budget'],
    [200_000, '40%, On track'],
    [100_000, '80%, Running high'],
    [50_000, '160%, Over budget'],
  ])(
    'shows 800.00 against a budget of %s cents as "%s"',
    async (budgetCents, expected) => {
      await renderApp([
        addTestTool('T1'),
        setBudget('2027-01', budgetCents),
        ...addDoneOrder('O1', {labourCostCents: 80_000}),
      ]);

      expect(
        screen.getByLabelText(`Budget pace: ${expected}`),
      ).toBeOnTheScreen();
    },
  );

  test('charts today and the six days before it', async () => {
    await renderApp([
      addTestTool('T1'),
      addTestEntry('E1', {date: '2027-01-12', strikes: 9000}),
      addTestEntry('E2', {date: '2027-01-13', strikes: 2500}),
      addTestEntry('E3', {strikes: 1000}),
      addTestEntry('E4', {strikes: 200}),
    ]);

    expect(
      screen.getByLabelText(
        'Strikes per day: Wed 2,500; Thu 0; Fri 0; Sat 0; Sun 0; Mon 0; Today 1,200',
      ),
    ).toBeOnTheScreen();
    expect(screen.getByText('3,700 strikes')).toBeOnTheScreen();
  });
});

describe('closest to service', () => {
  test('lists the three tools with the fewest strikes left', async () => {
    await renderApp([
      addTestTool('T1', {baseSinceService: 10_000}),
      addTestTool('T2', {baseSinceService: 91_000}),
      addTestTool('T3', {baseSinceService: 104_200}),
      addTestTool('T4', {baseSinceService: 50_000}),
    ]);

    const rows = screen.getAllByRole('button', {name: /^T\d$/});
    expect(rows).toHaveLength(3);
    expect(rows[0]).toHaveTextContent(/T3.*104,200 of 100,000.*4,200 over/);
    expect(rows[1]).toHaveTextContent(/T2.*9,000 left/);
    expect(rows[2]).toHaveTextContent(/T4.*50,000 left/);
  });

  test.each([
    [89_999, 'Within limits'],
    [90_000, 'Due soon'],
    [100_000, 'Overdue'],
  ])('labels a count of %d "%s"', async (baseSinceService, expected) => {
    await renderApp([addTestTool('T1', {baseSinceService})]);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});

describe('the bell', () => {
  test('has no count without open signals', async () => {
    await renderApp([addTestTool('T1')]);

    expect(screen.getByLabelText('Signals')).toHaveTextContent('');
  });

  test('counts persistent signals and unacknowledged warnings', async () => {
    await renderApp([
      addTestPart('P1', {stock: 0}),
      addTestPart('P2', {stock: 1}),
      addTestPart('P3', {stock: 2}),
      acknowledgeWarning(['lowStock:P3']),
    ]);

    expect(screen.getByLabelText('Signals, 2 open')).toHaveTextContent('2');
  });
});
