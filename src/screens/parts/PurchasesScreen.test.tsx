import {screen} from '@testing-library/react-native';
import {buildPurchase} from '../../../test/support/builders';
import {setLocalTime} from '../../../test/support/clock';
import {renderApp} from '../../../test/support/renderApp';
import {addTestPart} from '../../../test/support/setupCommands';
import {openTab, pressButtons} from '../../../test/support/userActions';
import {addPurchase} from '../../redux/parts/commands';

const ADD_PURCHASES = [
  addTestPart('P1'),
  addTestPart('P2', {name: 'Spring'}),
  addPurchase('B1', buildPurchase({qty: 10, unitPriceCents: 3000})),
  addPurchase('B2', buildPurchase({partId: 'P2', qty: 1, unitPriceCents: 740})),
];

async function openPurchases() {
  await openTab('Costs');
  await pressButtons(/^Stock purchases/);
}

describe('a month with purchases', () => {
  beforeEach(async () => {
    await renderApp(ADD_PURCHASES);
    await openPurchases();
  });

  test('shows their total', () => {
    expect(
      screen.getByLabelText('Bought in January: €307.40'),
    ).toBeOnTheScreen();
  });

  test('lists them newest first', () => {
    const rows = screen.getAllByRole('button', {name: /^Today/});
    expect(rows[0]).toHaveTextContent(/Spring.*1 piece€7.40/);
    expect(rows[1]).toHaveTextContent(/Punch.*10 pieces€300.00/);
  });

  test('leads from a purchase to its part', async () => {
    await pressButtons('Spring', 'Open part');
    expect(screen.getByRole('heading', {name: 'Spring'})).toBeOnTheScreen();
  });

  test('recalculates the total after a deletion', async () => {
    await pressButtons('Punch', 'Delete', 'Delete purchase');
    expect(screen.getByLabelText('Bought in January: €7.40')).toBeOnTheScreen();
  });
});

describe('a month without purchases', () => {
  beforeEach(async () => {
    const app = await renderApp(ADD_PURCHASES);
    setLocalTime('2027-02-01T08:00:00');
    await app.relaunchApp();
    await openPurchases();
  });

  test('leaves out those of other months', () => {
    expect(screen.getByText('No purchases in February')).toBeOnTheScreen();
  });

  test('leads to the Parts tab', async () => {
    await pressButtons('Go to Parts');
    expect(screen.getByRole('heading', {name: 'Parts'})).toBeOnTheScreen();
  });
});
