import {screen} from '@testing-library/react-native';
import {buildEntry, buildTool} from '../../../test/support/builders';
import {renderApp} from '../../../test/support/renderApp';
import {
  chooseOption,
  fillFields,
  openTab,
  pressButtons,
} from '../../../test/support/userActions';
import {addJournalEntry} from '../../redux/journal/commands';
import {addTool} from '../../redux/tools/commands';

const SEARCH_LABEL = 'Search number or customer';

// Remaining strikes and health: T10 20,000 and 52; T2 100,000 and 95; T3 100,000 and 46.
const TOOLS = [
  addTool(
    'T1',
    buildTool({number: 'T1', status: 'scrapped', baseSinceService: 200_000}),
  ),
  addTool(
    'T3',
    buildTool({
      number: 'T3',
      serviceInterval: 1_000_000,
      baseSinceService: 900_000,
    }),
  ),
  addTool('T2', buildTool({number: 'T2', status: 'idle', customer: 'Müller'})),
  addTool('T10', buildTool({number: 'T10', baseSinceService: 80_000})),
];

async function openTools(commands = TOOLS) {
  await renderApp(commands);
  await openTab('Tools');
}

function listToolNumbers() {
  return screen.queryAllByText(/^T\d+$/).map(text => text.props.children);
}

test('sorts by urgency with scrapped tools last', async () => {
  await openTools();
  expect(listToolNumbers()).toEqual(['T10', 'T2', 'T3', 'T1']);
});

test.each([
  ['Number', ['T1', 'T2', 'T3', 'T10']],
  ['Health', ['T3', 'T10', 'T2', 'T1']],
])('sorts by %s', async (sort, expected) => {
  await openTools();
  await pressButtons('Sort');
  await chooseOption(sort);
  expect(listToolNumbers()).toEqual(expected);
});

test.each([
  [' t10', 'T10'],
  ['MULLER', 'T2'],
])('finds a tool by "%s"', async (query, expected) => {
  await openTools();
  await fillFields({[SEARCH_LABEL]: query});
  expect(listToolNumbers()).toEqual([expected]);
});

test('filters by a status chip that shows its count', async () => {
  await openTools();
  await chooseOption('In operation 2');
  expect(listToolNumbers()).toEqual(['T10', 'T3']);
});

test('shows every tool again after a search without a match is cleared', async () => {
  await openTools();
  await fillFields({[SEARCH_LABEL]: 'WZ-99'});
  await pressButtons('Clear search');
  expect(listToolNumbers()).toHaveLength(4);
});

test('offers to add the first tool to an empty archive', async () => {
  await openTools([]);
  await pressButtons('Add first tool');
  expect(screen.getByRole('heading', {name: 'New tool'})).toBeOnTheScreen();
});

test.each([
  [104_200, '4,200 over'],
  [100_000, 'Due now'],
  [50_000, 'Due in about 1 day'],
  [20_000, 'Due in about 4 days'],
  [2800, 'Due in about 5 weeks'],
  [1000, 'Due in about 3 months'],
  [100, '99,900 left'],
])('after %d strikes today reads "%s"', async (strikes, expected) => {
  await openTools([
    addTool('T1', buildTool()),
    addJournalEntry('E1', buildEntry({strikes})),
  ]);
  expect(screen.getByText(expected)).toBeOnTheScreen();
});
