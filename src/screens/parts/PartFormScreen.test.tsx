import {screen} from '@testing-library/react-native';
import {renderApp} from '../../../test/support/renderApp';
import {
  addTestOrder,
  addTestPart,
  addTestTool,
} from '../../../test/support/setupCommands';
import {
  doubleTapButton,
  fillFields,
  openTab,
  pressButtons,
  toggleSwitch,
} from '../../../test/support/userActions';
import {completeOrder} from '../../redux/orders/commands';

/** Draws 12 of the 10 in stock. */
const OVERDRAW_STOCK = [
  addTestTool('T1'),
  addTestOrder('O1', {partLines: [{partId: 'P1', qty: 12}]}),
  completeOrder('O1', {allowNegativeStock: true}),
];

async function openNewPartForm() {
  const app = await renderApp([addTestPart('P1', {location: 'Drawer 3'})]);
  await openTab('Parts');
  await pressButtons('Add part');
  return app;
}

async function openSavedPartForm(...commands) {
  const app = await renderApp([addTestPart('P1', {stock: 10}), ...commands]);
  await openTab('Parts');
  await pressButtons('Punch', 'Edit part');
  return app;
}

describe('a new part', () => {
  test('stores every field, with a price typed as 15,65', async () => {
    const app = await openNewPartForm();
    await fillFields({
      Name: ' Die spring ',
      'Article number': 'DS-2564',
      Location: 'Shelf C-2',
      Stock: '1.200',
      'Reorder point': '8',
      'Unit price': '15,65',
    });
    await toggleSwitch('Discontinued');
    await pressButtons('Save part');
    expect((await app.readStoredArchive()).parts[1]).toEqual({
      id: expect.any(String),
      name: 'Die spring',
      articleNo: 'DS-2564',
      location: 'Shelf C-2',
      stock: 1200,
      reorderPoint: 8,
      unitPriceCents: 1565,
      isDiscontinued: true,
    });
  });

  test('needs only a name, and opens in Part detail', async () => {
    await openNewPartForm();
    await fillFields({Name: 'Shim'});
    await pressButtons('Save part');
    expect(screen.getByRole('heading', {name: 'Shim'})).toBeOnTheScreen();
    expect(screen.getByLabelText('In stock: 0')).toBeOnTheScreen();
  });

  test('returns to the order form that asked for it', async () => {
    await renderApp([addTestTool('T1')]);
    await openTab('Orders');
    await pressButtons('New order', 'Add part', 'New part');
    await fillFields({Name: 'Shim'});
    await pressButtons('Save part');
    expect(screen.getByRole('heading', {name: 'New order'})).toBeOnTheScreen();
  });

  test.each([
    ['Name', ' ', 'Enter the part’s name.'],
    ['Stock', '-5', 'The number can’t be negative.'],
    ['Reorder point', '100000', 'Enter at most 99,999.'],
    ['Unit price', '0,125', 'Use at most 2 decimal places.'],
  ])('is blocked by %s "%s"', async (label, text, expectedError) => {
    await openNewPartForm();
    await fillFields({Name: 'Shim', [label]: text});
    await pressButtons('Save part');
    expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
  });

  test('can take the location of an earlier part', async () => {
    await openNewPartForm();
    await fillFields({Location: 'dra'});
    await pressButtons('Drawer 3');
    expect(screen.getByLabelText('Location')).toHaveDisplayValue('Drawer 3');
  });

  test('is saved once on a double tap', async () => {
    const app = await openNewPartForm();
    await fillFields({Name: 'Shim'});
    await doubleTapButton('Save part');
    expect(screen.queryByText('Couldn’t save')).toBeNull();
    expect((await app.readStoredArchive()).parts).toHaveLength(2);
  });

  test('keeps its input and shows a toast if the write fails', async () => {
    const app = await openNewPartForm();
    await fillFields({Name: 'Shim'});
    app.storage.rejectWrites();
    await pressButtons('Save part');
    expect(screen.getByText('Couldn’t save')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Shim');
  });

  test('is not discarded without a question', async () => {
    await openNewPartForm();
    await fillFields({Name: 'Shim'});
    await pressButtons('Close');
    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});

describe('a changed stock', () => {
  test('is named as a count correction', async () => {
    await openSavedPartForm();
    await fillFields({Stock: '14'});
    expect(screen.getByText('Count correction: 10 → 14')).toBeOnTheScreen();
  });

  test('is saved without a purchase', async () => {
    const app = await openSavedPartForm();
    await fillFields({Stock: '14'});
    await pressButtons('Save part');
    expect(screen.getByLabelText('In stock: 14')).toBeOnTheScreen();
    expect((await app.readStoredArchive()).purchases).toEqual({});
  });
});

describe('a negative stock', () => {
  test('stays when another field is saved', async () => {
    await openSavedPartForm(...OVERDRAW_STOCK);
    await fillFields({Location: 'Drawer 4'});
    await pressButtons('Save part');
    expect(screen.getByLabelText('Location: Drawer 4')).toBeOnTheScreen();
    expect(screen.getByLabelText('In stock: −2')).toBeOnTheScreen();
  });

  test('shows no error when the focus passes through its field', async () => {
    await openSavedPartForm(...OVERDRAW_STOCK);
    await fillFields({Stock: '−2'});
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('can be corrected to 0', async () => {
    await openSavedPartForm(...OVERDRAW_STOCK);
    await fillFields({Stock: '0'});
    await pressButtons('Save part');
    expect(screen.getByLabelText('In stock: 0')).toBeOnTheScreen();
  });

  test('cannot be corrected to another negative number', async () => {
    await openSavedPartForm(...OVERDRAW_STOCK);
    await fillFields({Stock: '−1'});
    await pressButtons('Save part');
    expect(screen.getByRole('alert')).toHaveTextContent(/can’t be negative/);
  });
});
