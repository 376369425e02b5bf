import {screen} from '@testing-library/react-native';
import {renderApp} from '../support/renderApp';
import {fillFields, openTab, pressButtons} from '../support/userActions';
import {
  completeGrinding,
  createPart,
  createTool,
  openSignals,
  restockPart,
} from './flows';

async function completeOrderUsingOnePart(partFields) {
  await renderApp();
  await createTool();
  await createPart(partFields);
  await completeGrinding({usesOnePart: true});
}

describe('check 6: an order uses 1 of a part with stock 3 and reorder point 2', () => {
  beforeEach(() =>
    completeOrderUsingOnePart({Stock: '3', 'Reorder point': '2'}),
  );

  test('the stock is 2', async () => {
    await openTab('Parts');
    expect(screen.getByLabelText('In stock: 2')).toBeOnTheScreen();
  });

  test('a low stock warning appears', async () => {
    await openSignals();
    expect(screen.getByText('P is low')).toBeOnTheScreen();
  });
});

describe('check 7: that order is reopened', () => {
  beforeEach(async () => {
    await completeOrderUsingOnePart({Stock: '3', 'Reorder point': '2'});
    await openTab('Orders');
    await pressButtons('Grinding', 'Reopen', 'Reopen order', 'Back');
  });

  test('the stock is back to 3', async () => {
    await openTab('Parts');
    expect(screen.getByLabelText('In stock: 3')).toBeOnTheScreen();
  });

  test('the warning clears', async () => {
    await openSignals();
    expect(screen.getByText('All clear')).toBeOnTheScreen();
  });
});

describe('check 8: an order uses the last piece of a part', () => {
  beforeEach(() => completeOrderUsingOnePart({Stock: '1'}));

  test('the stock is 0', async () => {
    await openTab('Parts');
    expect(screen.getByLabelText('In stock: 0')).toBeOnTheScreen();
  });

  test('a persistent empty stock signal appears', async () => {
    await openSignals();
    expect(screen.getByText('P is out')).toBeOnTheScreen();
    expect(screen.getByText('1 to fix')).toBeOnTheScreen();
  });

  test('restocking 5 creates a purchase', async () => {
    await restockPart('5');
    await pressButtons('P');
    expect(screen.getByRole('button', {name: 'Purchase'})).toHaveTextContent(
      /\+5$/,
    );
  });

  test('restocking 5 clears the signal', async () => {
    await restockPart('5');
    await openSignals();
    expect(screen.getByText('All clear')).toBeOnTheScreen();
  });
});

describe('check 9: labour 800 and material 300 against a budget of 1,000', () => {
  beforeEach(async () => {
    await renderApp();
    await createTool();
    await createPart({'Unit price': '300'});
    await restockPart('2');
    await openTab('Costs');
    await pressButtons('Set budget');
    await fillFields({Budget: '1000'});
    await pressButtons('Save budget');
    await completeGrinding({usesOnePart: true, labourCost: '800'});
    await openTab('Costs');
  });

  test('Costs shows 800 and 300 separately', () => {
    expect(screen.getByLabelText('Labour: €800.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Material: €300.00')).toBeOnTheScreen();
  });

  test('a budget burst signal appears', async () => {
    await openSignals();
    expect(screen.getByText('January is over budget')).toBeOnTheScreen();
  });

  test('the purchase of 600 is not included in spend', () => {
    expect(
      screen.getByRole('button', {name: 'Stock purchases'}),
    ).toHaveTextContent(/€600\.00/);
    expect(
      screen.getByLabelText('Maintenance spend: €1,100.00'),
    ).toBeOnTheScreen();
  });
});
