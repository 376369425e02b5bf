import {screen} from '@testing-library/react-native';
import {renderApp} from '../../../../test/support/renderApp';
import {addTestPart, addTestTool} from '../../../../test/support/setupCommands';
import {
  chooseOption,
  fillFields,
  openTab,
  pressButtons,
} from '../../../../test/support/userActions';

const PART_COMMANDS = [
  addTestPart('P1', {stock: 3}),
  addTestPart('P2', {name: 'Spring', unitPriceCents: 1250}),
  addTestPart('P3', {name: 'Old pin', isDiscontinued: true}),
];

async function openOrderForm(partCommands = PART_COMMANDS) {
  await renderApp([addTestTool('T1'), ...partCommands]);
  await openTab('Tools');
  await pressButtons('T1', 'New order');
}

async function addParts(...names: string[]) {
  for (const name of names) {
    await pressButtons('Add part');
    await chooseOption(name);
  }
}

describe('the part picker', () => {
  test('shows the stock of the parts that match the search', async () => {
    await openOrderForm();
    await pressButtons('Add part');
    await fillFields({'Search name, article or location': 'pun'});
    expect(screen.getByRole('radio')).toHaveTextContent(/Punch.*3 in stock/);
  });

  test('leaves out a discontinued part', async () => {
    await openOrderForm();
    await pressButtons('Add part');
    expect(screen.queryByText('Old pin')).not.toBeOnTheScreen();
  });

  test('offers to add a part if there is none, and returns to the order', async () => {
    await openOrderForm([]);
    await pressButtons('Add part', 'New part');
    await fillFields({Name: 'Shim'});
    await pressButtons('Save part');
    await addParts('Shim');
    expect(screen.getByLabelText('Quantity of Shim')).toHaveDisplayValue('1');
  });
});

describe('a part line', () => {
  test('gains a piece if its part is chosen again', async () => {
    await openOrderForm();
    await addParts('Punch', 'Punch');
    expect(screen.getByLabelText('Quantity of Punch')).toHaveDisplayValue('2');
  });

  test('says when its quantity exceeds the stock', async () => {
    await openOrderForm();
    await addParts('Punch');
    await fillFields({'Quantity of Punch': '4'});
    expect(screen.getByText('3 in stock · not enough')).toBeOnTheScreen();
  });

  test.each([
    ['', 'Enter a quantity.'],
    ['0', 'Enter 1 or more.'],
    ['100000', 'Enter at most 99,999.'],
  ])('rejects the quantity %j', async (text, expectedMessage) => {
    await openOrderForm();
    await addParts('Punch');
    await fillFields({'Quantity of Punch': text});
    await pressButtons('Save order');
    expect(
      screen.getByRole('alert', {name: expectedMessage}),
    ).toBeOnTheScreen();
  });

  test('with an 80-character name has an editable quantity', async () => {
    const name = 'Piercing punch '.padEnd(80, 'W');
    await openOrderForm([addTestPart('P1', {name})]);
    await addParts(name);
    await fillFields({[`Quantity of ${name}`]: '7'});
    await pressButtons('Save order');
    expect(screen.getByText('7 needed · 10 in stock')).toBeOnTheScreen();
  });
});

describe('the running total', () => {
  test('adds the labour and every line', async () => {
    await openOrderForm();
    await addParts('Punch', 'Spring');
    await fillFields({'Labour cost': '100', 'Quantity of Spring': '2'});
    expect(screen.getByLabelText('Total: €155.00')).toBeOnTheScreen();
  });

  test('drops a removed line', async () => {
    await openOrderForm();
    await addParts('Punch', 'Spring');
    await pressButtons('Remove Punch');
    expect(screen.getByLabelText('Total: €12.50')).toBeOnTheScreen();
  });
});
