import {screen} from '@testing-library/react-native';
import {renderApp} from '../../../test/support/renderApp';
import {
  addDoneOrder,
  addTestOrder,
  addTestTool,
} from '../../../test/support/setupCommands';
import {
  chooseOption,
  fillFields,
  openTab,
  pressButtons,
} from '../../../test/support/userActions';
import {cancelOrder, startOrder} from '../../redux/orders/commands';
import {ORDER_TYPE_LABELS} from './orderLabels';

const TYPE_PATTERN = new RegExp(
  `^(${Object.values(ORDER_TYPE_LABELS).join('|')})$`,
);

const SETUP_COMMANDS = [
  addTestTool('T1'),
  addTestTool('T2'),
  addTestOrder('O1', {type: 'polishing'}),
  cancelOrder('O1'),
  ...addDoneOrder('O2', {type: 'repair', labourCostCents: 38_500}),
  addTestOrder('O3', {
    type: 'inspection',
    toolId: 'T2',
    plannedOn: '2027-01-22',
  }),
  addTestOrder('O4', {type: 'lubrication', plannedOn: '2027-01-15'}),
  addTestOrder('O5', {technician: 'J. Müller', plannedOn: '2027-01-18'}),
  startOrder('O5'),
];

function getListedTypes() {
  return screen.queryAllByText(TYPE_PATTERN).map(text => text.props.children);
}

async function searchOrders(query: string) {
  await pressButtons('Search orders');
  await fillFields({'Search tool or technician': query});
}

test('offers a new order while there is none', async () => {
  await renderApp([addTestTool('T1')]);
  await openTab('Orders');
  expect(screen.getByText('No orders yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'New order'})).toBeOnTheScreen();
});

describe('the Orders tab', () => {
  beforeEach(async () => {
    await renderApp(SETUP_COMMANDS);
    await openTab('Orders');
  });

  test('lists in progress, planned by date, done, then cancelled', () => {
    expect(getListedTypes()).toEqual([
      'Grinding',
      'Lubrication',
      'Inspection',
      'Repair',
      'Polishing',
    ]);
  });

  test('marks only a planned order as late', () => {
    expect(screen.getByText(/ late$/)).toHaveTextContent('4 days late');
  });

  test('shows the cost of a done order', () => {
    expect(screen.getByRole('button', {name: 'Repair'})).toHaveTextContent(
      /€385\.00/,
    );
  });

  test('filters by state', async () => {
    await chooseOption('Planned 2');
    expect(getListedTypes()).toEqual(['Lubrication', 'Inspection']);
  });

  test.each([
    ['t2', ['Inspection']],
    ['muller', ['Grinding']],
    ['T1 müller', ['Grinding']],
    ['T2 müller', []],
  ])('searches tools and technicians for %j', async (query, expectedTypes) => {
    await searchOrders(query);
    expect(getListedTypes()).toEqual(expectedTypes);
  });

  test('counts only the matches of a search', async () => {
    await searchOrders('T2');
    expect(screen.getByRole('radio', {name: 'Planned 1'})).toBeOnTheScreen();
  });

  test.each(['Clear search', 'Close search'])(
    'lists every order again after %s',
    async buttonName => {
      await searchOrders('T9');
      await pressButtons(buttonName);
      expect(getListedTypes()).toHaveLength(5);
    },
  );
});

describe('the orders of one tool', () => {
  beforeEach(async () => {
    await renderApp(SETUP_COMMANDS);
    await openTab('Tools');
    await pressButtons('T2', 'All orders');
  });

  test('leave out those of other tools', () => {
    expect(getListedTypes()).toEqual(['Inspection']);
  });

  test('stay limited to the tool after Clear filters', async () => {
    await chooseOption('Done 0');
    await pressButtons('Clear filters');
    expect(getListedTypes()).toEqual(['Inspection']);
  });

  test('preselect the tool for a new order', async () => {
    await pressButtons('New order');
    expect(screen.getByLabelText('Tool: T2')).toBeOnTheScreen();
  });
});
