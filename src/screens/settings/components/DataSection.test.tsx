import {screen, within} from '@testing-library/react-native';
import {buildPurchase} from '../../../../test/support/builders';
import {renderApp} from '../../../../test/support/renderApp';
import {
  addTestEntry,
  addTestOrder,
  addTestPart,
  addTestTool,
} from '../../../../test/support/setupCommands';
import {
  fillFields,
  openTab,
  pressButtons,
} from '../../../../test/support/userActions';
import {setBudget} from '../../../redux/costs/commands';
import {addPurchase} from '../../../redux/parts/commands';

const SETUP_COMMANDS = [
  addTestTool('T1'),
  addTestEntry('E1'),
  addTestEntry('E2'),
  addTestOrder('O1'),
  addTestPart('P1'),
  addPurchase('R1', buildPurchase()),
  setBudget('2027-01', 100_000),
];
const COUNT_LABELS = [
  'Tools: 1',
  'Entries: 2',
  'Orders: 1',
  'Parts: 1',
  'Purchases: 1',
  'Budgets: 1',
];
const ERASE_BUTTONS = ['Erase all data', 'Erase everything'];

let app: Awaited<ReturnType<typeof renderApp>>;

beforeEach(async () => {
  app = await renderApp(SETUP_COMMANDS);
});

test('counts each kind of stored record', async () => {
  await pressButtons('Settings');
  for (const label of COUNT_LABELS) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

describe('the erase confirmation', () => {
  test('counts the records that will be lost', async () => {
    await pressButtons('Settings', 'Erase all data');
    const dialog = within(screen.getByLabelText('Erase all data?'));
    for (const label of COUNT_LABELS) {
      expect(dialog.getByLabelText(label)).toBeOnTheScreen();
    }
  });

  test('keeps the records when it is declined', async () => {
    const expectedValues = new Map(app.storage.values);
    await pressButtons('Settings', 'Erase all data', 'Keep my data');
    expect(app.storage.values).toEqual(expectedValues);
  });
});

describe('erasing', () => {
  test('leaves no key in storage', async () => {
    await pressButtons('Settings', ...ERASE_BUTTONS);
    expect([...app.storage.values.keys()]).toEqual([]);
  });

  test('returns to the empty Overview', async () => {
    await pressButtons('Settings', ...ERASE_BUTTONS);
    expect(screen.getByRole('tab', {name: 'Overview'})).toBeSelected();
    expect(
      screen.getByRole('button', {name: 'Add first tool'}),
    ).toBeOnTheScreen();
  });

  test('does not ask about unsaved settings', async () => {
    await pressButtons('Settings');
    await fillFields({'High scrap': '3'});
    await pressButtons(...ERASE_BUTTONS);
    expect(screen.queryByText('Discard changes?')).toBeNull();
    expect(screen.getByRole('heading', {name: 'Overview'})).toBeOnTheScreen();
  });

  test('resets the month of Costs', async () => {
    await openTab('Costs');
    await pressButtons('Previous month');
    await openTab('Overview');
    await pressButtons('Settings', ...ERASE_BUTTONS);
    await openTab('Costs');
    expect(screen.getByLabelText('Month: January 2027')).toBeOnTheScreen();
  });

  test('clears the search of Tools', async () => {
    await openTab('Tools');
    await fillFields({'Search number or customer': 'T1'});
    await openTab('Overview');
    await pressButtons('Settings', ...ERASE_BUTTONS, 'Add first tool');
    await fillFields({'Tool number': 'T2', 'Service interval': '1000'});
    await pressButtons('Save tool', 'Back');
    await openTab('Tools');
    expect(screen.getByRole('searchbox')).toHaveDisplayValue('');
  });
});

describe('a failed erase', () => {
  test('says that nothing was changed', async () => {
    app.storage.rejectWrites();
    await pressButtons('Settings', ...ERASE_BUTTONS);
    expect(screen.getByText(/^Nothing was changed/)).toBeOnTheScreen();
  });

  test('keeps the records in storage and on screen', async () => {
    const expectedValues = new Map(app.storage.values);
    app.storage.rejectWrites();
    await pressButtons('Settings', ...ERASE_BUTTONS, 'Keep my data');
    expect(app.storage.values).toEqual(expectedValues);
    expect(screen.getByLabelText('Entries: 2')).toBeOnTheScreen();
  });
});
