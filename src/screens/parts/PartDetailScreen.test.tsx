import {screen} from '@testing-library/react-native';
import times from 'lodash/times';
import {buildPurchase} from '../../../test/support/builders';
import {renderApp} from '../../../test/support/renderApp';
import {
  addDoneOrder,
  addTestOrder,
  addTestPart,
  addTestTool,
} from '../../../test/support/setupCommands';
import {openTab, pressButtons} from '../../../test/support/userActions';
import {cancelOrder} from '../../redux/orders/commands';
import {addPurchase, updatePart} from '../../redux/parts/commands';

const BUY_FIVE = addPurchase('B1', buildPurchase({qty: 5}));
const DISCONTINUE_PART = updatePart('P1', {isDiscontinued: true});

function buildPartLines(qty: number) {
  return {partLines: [{partId: 'P1', qty}]};
}

async function openPartDetail(...commands) {
  const app = await renderApp([
    addTestTool('T1'),
    addTestPart('P1', {stock: 10}),
    ...commands,
  ]);
  await openTab('Parts');
  await pressButtons('Punch');
  return app;
}

describe('the demand', () => {
  test('is the sum over open orders only', async () => {
    await openPartDetail(
      addTestOrder('O1', buildPartLines(1)),
      addTestOrder('O2', buildPartLines(2)),
      ...addDoneOrder('O3', buildPartLines(4)),
      addTestOrder('O4', buildPartLines(8)),
      cancelOrder('O4'),
    );
    expect(screen.getByLabelText('Open orders need: 3')).toBeOnTheScreen();
  });

  test('names the quantity that the stock lacks', async () => {
    await openPartDetail(addTestOrder('O1', buildPartLines(13)));
    expect(screen.getByText(/^Restock at least 3 /)).toBeOnTheScreen();
  });

  test('leads to the open order', async () => {
    await openPartDetail(addTestOrder('O1', buildPartLines(1)));
    await pressButtons('Grinding');
    expect(screen.getByRole('button', {name: /^Start/})).toBeOnTheScreen();
  });
});

describe('the history', () => {
  test('says so if it is empty', async () => {
    await openPartDetail();
    expect(screen.getByText(/^Nothing yet/)).toBeOnTheScreen();
  });

  test('lists draws and purchases, newest first', async () => {
    await openPartDetail(
      ...addDoneOrder('O1', buildPartLines(1), '2026-12-14T10:00:00'),
      BUY_FIVE,
      ...addDoneOrder('O2', buildPartLines(2), '2027-01-12T10:00:00'),
    );
    const quantities = screen
      .getAllByText(/^[+−]\d+$/)
      .map(text => text.props.children);
    expect(quantities).toEqual(['+5', '−2', '−1']);
  });

  test('gains a row after a restock', async () => {
    await openPartDetail();
    await pressButtons('Restock', 'Save purchase');
    expect(screen.getByRole('button', {name: 'Purchase'})).toHaveTextContent(
      /Today · €30.00\+1$/,
    );
  });

  test('leads from a draw to its done order', async () => {
    await openPartDetail(...addDoneOrder('O1', buildPartLines(2)));
    await pressButtons('Grinding');
    expect(screen.getByRole('button', {name: /^Reopen/})).toBeOnTheScreen();
  });

  test('leads from a purchase to its record', async () => {
    await openPartDetail(BUY_FIVE);
    await pressButtons('Purchase');
    expect(screen.getByLabelText('Date: 19 Jan 2027')).toBeOnTheScreen();
    expect(screen.getByLabelText('Total: €150.00')).toBeOnTheScreen();
  });

  test('mounts only the first of many movements', async () => {
    await openPartDetail(
      ...times(60, index => addPurchase(`B${index}`, buildPurchase())),
    );
    expect(screen.getAllByText('Purchase').length).toBeLessThan(20);
  });
});

describe('deleting a purchase', () => {
  test('names its effect on the stock first', async () => {
    await openPartDetail(BUY_FIVE);
    await pressButtons('Purchase', 'Delete');
    expect(screen.getByLabelText('In stock: 15 → 10')).toBeOnTheScreen();
  });

  test('takes its quantity back out of stock', async () => {
    await openPartDetail(BUY_FIVE);
    await pressButtons('Purchase', 'Delete', 'Delete purchase');
    expect(screen.getByLabelText('In stock: 10')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Purchase'})).toBeNull();
  });

  test('names a shortage', async () => {
    await openPartDetail(BUY_FIVE, updatePart('P1', {stock: 3}));
    await pressButtons('Purchase', 'Delete');
    expect(
      screen.getByText('This takes 5 of Punch and only 3 are on hand.'),
    ).toBeOnTheScreen();
  });

  test('makes the stock negative after "Delete anyway"', async () => {
    await openPartDetail(BUY_FIVE, updatePart('P1', {stock: 3}));
    await pressButtons('Purchase', 'Delete', 'Delete anyway');
    expect(screen.getByLabelText('In stock: −2')).toBeOnTheScreen();
  });
});

describe('deleting the part', () => {
  test('closes the screen if the part has no history', async () => {
    await openPartDetail();
    await pressButtons('More actions', 'Delete', 'Delete part');
    expect(screen.getByText('No spare parts yet')).toBeOnTheScreen();
  });

  test('is refused if the part has history', async () => {
    await openPartDetail(BUY_FIVE, addTestOrder('O1', buildPartLines(1)));
    await pressButtons('More actions', 'Delete');
    expect(
      screen.getByText(/^It appears in 1 order and 1 purchase\./),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Delete part'})).toBeNull();
  });

  test('offers to discontinue a part with history', async () => {
    await openPartDetail(BUY_FIVE);
    await pressButtons('More actions', 'Delete', 'Discontinue part');
    expect(screen.getByText('Discontinued')).toBeOnTheScreen();
  });

  test('does not offer to discontinue it twice', async () => {
    await openPartDetail(BUY_FIVE, DISCONTINUE_PART);
    await pressButtons('More actions', 'Delete');
    expect(screen.getByText(/already discontinued/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Discontinue part'})).toBeNull();
  });
});

describe('a discontinued part', () => {
  test('loses its stock badge and Restock', async () => {
    await openPartDetail(updatePart('P1', {stock: 0}));
    await pressButtons('More actions', 'Discontinue', 'Discontinue part');
    expect(screen.getByLabelText('In stock: 0')).toBeOnTheScreen();
    expect(screen.queryByText('Out of stock')).toBeNull();
    expect(screen.queryByRole('button', {name: 'Restock'})).toBeNull();
  });

  test('can be brought back', async () => {
    await openPartDetail(DISCONTINUE_PART);
    await pressButtons('Bring back');
    expect(screen.getByRole('button', {name: 'Restock'})).toBeOnTheScreen();
  });
});
