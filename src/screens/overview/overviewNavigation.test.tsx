import {screen} from '@testing-library/react-native';
import {renderApp} from '../../../test/support/renderApp';
import {addTestTool} from '../../../test/support/setupCommands';
import {
  chooseOption,
  fillFields,
  openTab,
  pressButtons,
} from '../../../test/support/userActions';

const TOOLS = ['T1', 'T2', 'T3'].map(id => addTestTool(id));

test.each([
  ['Health: 100', 'Tools'],
  ['Tool health is good', 'Tools'],
  ['Strikes today', 'Journal'],
  ['Open orders', 'Orders'],
  ['Budget pace', 'Costs'],
])('"%s" opens the %s tab', async (buttonName, tabName) => {
  await renderApp(TOOLS);
  await pressButtons(buttonName);

  expect(screen.getByRole('tab', {name: tabName})).toBeSelected();
});

test.each(['T1', 'T3', 'Signals', 'Settings'])(
  '"%s" opens the screen with that title',
  async name => {
    await renderApp(TOOLS);
    await pressButtons(name);

    expect(screen.getByRole('heading', {name})).toBeOnTheScreen();
  },
);

test('"Budget pace" opens the current month after Costs was left on another', async () => {
  await renderApp(TOOLS);
  await pressButtons('Budget pace', 'Previous month');
  await openTab('Overview');
  await pressButtons('Budget pace');

  expect(screen.getByRole('button', {name: 'Jan 2027'})).toBeOnTheScreen();
});

test('adding the first tool replaces the empty state', async () => {
  await renderApp();
  await pressButtons('Add first tool');
  await fillFields({'Tool number': 'T1', 'Service interval': '100000'});
  await pressButtons('Save tool', 'Back');

  expect(screen.getByText('Average of 1 active tool')).toBeOnTheScreen();
});

test('logging a shift takes three taps and returns to the new figures', async () => {
  await renderApp(TOOLS);
  await pressButtons('Log strikes');
  await chooseOption('T2');
  await fillFields({Strikes: '6000'});
  await pressButtons('Save entry');

  expect(
    screen.getByLabelText('Strikes today: 6,000, 1 entry'),
  ).toBeOnTheScreen();
  expect(screen.getByText('6,000 of 100,000')).toBeOnTheScreen();
});
