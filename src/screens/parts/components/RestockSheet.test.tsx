import {fireEvent, screen} from '@testing-library/react-native';
import {TODAY} from '../../../../test/support/clock';
import {renderApp} from '../../../../test/support/renderApp';
import {addTestPart} from '../../../../test/support/setupCommands';
import {
  doubleTapButton,
  fillFields,
  openTab,
  pressButtons,
  toggleSwitch,
} from '../../../../test/support/userActions';

async function openRestockSheet() {
  const app = await renderApp([
    addTestPart('P1', {stock: 3, unitPriceCents: 3000}),
  ]);
  await openTab('Parts');
  await pressButtons('Restock Punch');
  return app;
}

test('the stepper changes a quantity that has the focus', async () => {
  await openRestockSheet();
  fireEvent(screen.getByLabelText('Quantity'), 'focus');
  await pressButtons('Increase Quantity');
  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('2');
});

describe('saving', () => {
  test('stores a purchase dated today at a price typed as 15,65', async () => {
    const app = await openRestockSheet();
    await fillFields({Quantity: '5', 'Unit price': '15,65'});
    await pressButtons('Save purchase');
    expect((await app.readStoredArchive()).purchases).toMatchObject({
      '2027-01': [{partId: 'P1', qty: 5, unitPriceCents: 1565, date: TODAY}],
    });
  });

  test('makes the price the part’s price by default', async () => {
    await openRestockSheet();
    await fillFields({'Unit price': '39.5'});
    await pressButtons('Save purchase');
    expect(screen.getByLabelText('Price: €39.50')).toBeOnTheScreen();
  });

  test('keeps the part’s price if the switch is off', async () => {
    await openRestockSheet();
    await fillFields({'Unit price': '39.5'});
    await toggleSwitch('Use as the part’s price');
    await pressButtons('Save purchase');
    expect(screen.getByLabelText('Price: €30.00')).toBeOnTheScreen();
  });

  test('a double-tapped restock of 5 creates one purchase and no error', async () => {
    const app = await openRestockSheet();
    await fillFields({Quantity: '5'});
    await doubleTapButton('Save purchase');
    expect(screen.getByLabelText('In stock: 8')).toBeOnTheScreen();
    expect(screen.queryByText('Couldn’t save')).toBeNull();
    expect((await app.readStoredArchive()).purchases['2027-01']).toHaveLength(
      1,
    );
  });

  test('keeps the input and shows a toast if the write fails', async () => {
    const app = await openRestockSheet();
    await fillFields({Quantity: '5'});
    app.storage.rejectWrites();
    await pressButtons('Save purchase');
    expect(screen.getByText('Couldn’t save')).toBeOnTheScreen();
    expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('5');
  });

  test('adds the quantity once on a retry after a failed write', async () => {
    const app = await openRestockSheet();
    app.storage.rejectWrites();
    await pressButtons('Save purchase');
    app.storage.acceptAllCalls();
    await pressButtons('Save purchase');
    expect(screen.getByLabelText('In stock: 4')).toBeOnTheScreen();
  });

  test.each([
    ['Quantity', '', 'Enter the quantity.'],
    ['Quantity', '0', 'Enter 1 or more.'],
    ['Quantity', '99997', /The stock can be at most 99,999/],
    ['Unit price', '', /Enter the unit price/],
    ['Unit price', '1.250', /Type 1250 or 1.25/],
  ])('is blocked by %s "%s"', async (label, text, expectedError) => {
    await openRestockSheet();
    await fillFields({[label]: text});
    await pressButtons('Save purchase');
    expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
  });
});

describe('the preview', () => {
  test('shows the new stock and the total', async () => {
    await openRestockSheet();
    await fillFields({Quantity: '9', 'Unit price': '39,50'});
    await pressButtons('Increase Quantity');
    expect(screen.getByLabelText('In stock: 3 → 13')).toBeOnTheScreen();
    expect(screen.getByLabelText('Purchase: €395.00')).toBeOnTheScreen();
  });

  test('has no total while the quantity is invalid', async () => {
    await openRestockSheet();
    await fillFields({Quantity: '12abc'});
    expect(screen.getByLabelText('Purchase: —')).toBeOnTheScreen();
  });
});

describe('dismissing', () => {
  test('does not ask if nothing was changed', async () => {
    await openRestockSheet();
    await pressButtons('Dismiss');
    expect(screen.getByRole('heading', {name: 'Parts'})).toBeOnTheScreen();
  });

  test('keeps the input if the user chooses to keep editing', async () => {
    await openRestockSheet();
    await fillFields({Quantity: '5'});
    await pressButtons('Dismiss', 'Keep editing');
    expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('5');
  });

  test('leaves the stock alone if the user chooses to discard', async () => {
    await openRestockSheet();
    await fillFields({Quantity: '5'});
    await pressButtons('Dismiss', 'Discard');
    expect(screen.getByLabelText('In stock: 3')).toBeOnTheScreen();
  });
});
