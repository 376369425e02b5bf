import {fireEvent, screen, within} from '@testing-library/react-native';
import times from 'lodash/times';
import {renderApp} from '../../../test/support/renderApp';
import {addTestPart} from '../../../test/support/setupCommands';
import {
  advanceTime,
  chooseOption,
  openTab,
  pressButtons,
} from '../../../test/support/userActions';
import {lightTheme} from '../../theme';

const ADD_PARTS = [
  addTestPart('P1', {
    name: 'Anchor',
    stock: 0,
    location: 'Bin 1',
    isDiscontinued: true,
  }),
  addTestPart('P2', {
    name: 'Bush',
    stock: 3,
    articleNo: 'GB-3200',
    location: 'Bin 10',
  }),
  addTestPart('P3', {
    name: 'Spring',
    stock: 8,
    reorderPoint: 8,
    location: 'Bin 9',
  }),
  addTestPart('P4', {name: 'Poinçon', stock: 0}),
];
const PART_NAME = /^(Anchor|Bush|Spring|Poinçon)$/;

async function openParts(commands = ADD_PARTS) {
  await renderApp(commands);
  await openTab('Parts');
}

async function searchParts(query: string) {
  fireEvent.changeText(screen.getByRole('searchbox'), query);
  await advanceTime();
}

function listPartNames() {
  return screen.queryAllByText(PART_NAME).map(text => text.props.children);
}

describe('a card', () => {
  test('shows the stock, reorder point, price and location', async () => {
    await openParts([ADD_PARTS[1]]);
    expect(screen.getByLabelText('In stock: 3')).toBeOnTheScreen();
    expect(screen.getByLabelText('Reorder at: 2')).toBeOnTheScreen();
    expect(screen.getByLabelText('Price: €30.00')).toBeOnTheScreen();
    expect(screen.getByText('GB-3200 · Bin 10')).toBeOnTheScreen();
  });

  test.each([
    {stock: 0, badge: 'Out of stock', tone: 'danger'},
    {stock: 2, badge: 'Low stock', tone: 'warning'},
  ])('marks stock $stock as $badge', async ({stock, badge, tone}) => {
    await openParts([addTestPart('P1', {stock, reorderPoint: 2})]);
    const figure = within(screen.getByLabelText(`In stock: ${stock}`));
    expect(figure.getByText(String(stock))).toHaveStyle({
      color: lightTheme.tones[tone].text,
    });
    expect(screen.getByText(badge)).toBeOnTheScreen();
  });

  test('of a discontinued part has no stock badge or Restock', async () => {
    await openParts([ADD_PARTS[0]]);
    expect(screen.getByText('Discontinued')).toBeOnTheScreen();
    expect(screen.queryByText('Out of stock')).toBeNull();
    expect(screen.queryByText('Restock')).toBeNull();
  });

  test('has Restock outside any other button', async () => {
    await openParts([ADD_PARTS[1]]);
    const buttons = screen
      .getAllByRole('button')
      .filter(button => within(button).queryByText('Restock'));
    expect(buttons).toHaveLength(1);
  });

  test('opens its part from a tap on a figure', async () => {
    await openParts();
    fireEvent.press(screen.getByLabelText('In stock: 3'));
    await advanceTime();
    expect(screen.getByRole('heading', {name: 'Bush'})).toBeOnTheScreen();
  });
});

describe('the list', () => {
  test('offers to add the first part', async () => {
    await openParts([]);
    await pressButtons('Add first part');
    expect(screen.getByRole('heading', {name: 'New part'})).toBeOnTheScreen();
  });

  test('runs from out of stock through low to discontinued', async () => {
    await openParts();
    expect(listPartNames()).toEqual(['Poinçon', 'Spring', 'Bush', 'Anchor']);
  });

  test.each([
    ['Name', ['Bush', 'Poinçon', 'Spring', 'Anchor']],
    ['Stock', ['Poinçon', 'Bush', 'Spring', 'Anchor']],
    ['Location', ['Spring', 'Bush', 'Poinçon', 'Anchor']],
  ])(
    'sorts by %s with discontinued parts last',
    async (sort, expectedNames) => {
      await openParts();
      await pressButtons('Sort');
      await chooseOption(sort);
      expect(listPartNames()).toEqual(expectedNames);
    },
  );

  test.each([
    ['Out of stock 1', 'Poinçon'],
    ['Low stock 1', 'Spring'],
    ['Discontinued 1', 'Anchor'],
  ])('filters by %s', async (filter, expectedName) => {
    await openParts();
    await chooseOption(filter);
    expect(listPartNames()).toEqual([expectedName]);
  });

  test.each([
    ['POINCON', 'Poinçon'],
    ['gb3200', 'Bush'],
  ])('matches the query %s to %s', async (query, expectedName) => {
    await openParts();
    await searchParts(query);
    expect(listPartNames()).toEqual([expectedName]);
  });

  test('offers to clear a search without a match', async () => {
    await openParts();
    await searchParts('Cam');
    await pressButtons('Clear search');
    expect(listPartNames()).toHaveLength(4);
  });

  test('mounts only the first of many parts', async () => {
    await openParts(times(60, index => addTestPart(`P${index}`)));
    expect(screen.getAllByText('Punch').length).toBeLessThan(20);
  });
});
