import {screen} from '@testing-library/react-native';
import {version} from '../../../package.json';
import {renderApp} from '../../../test/support/renderApp';
import {
  addDoneOrder,
  addTestEntry,
  addTestOrder,
  addTestTool,
} from '../../../test/support/setupCommands';
import {
  chooseOption,
  fillFields,
  openTab,
  pressButtons,
} from '../../../test/support/userActions';
import {EMPTY_ARCHIVE} from '../../domain/archive';
import {setBudget} from '../../redux/costs/commands';
import {updateSettings} from '../../redux/settings/commands';
import type {Command} from '../../redux/types';

async function openSettings(...commands: Command[]) {
  const app = await renderApp([addTestTool('T1'), ...commands]);
  await pressButtons('Settings');
  return app;
}

async function saveFields(textByLabel: Record<string, string>) {
  await fillFields(textByLabel);
  await pressButtons('Save settings');
}

test('shows the version of package.json', async () => {
  await openSettings();
  expect(screen.getByText(`Strikebook ${version}`)).toBeOnTheScreen();
});

describe('the currency symbol', () => {
  test('applies to Costs once a preset is saved', async () => {
    await openSettings();
    await chooseOption('£');
    await pressButtons('Save settings');
    await openTab('Costs');
    expect(screen.getByLabelText('Maintenance spend: £0.00')).toBeOnTheScreen();
  });

  test('can be typed', async () => {
    const app = await openSettings();
    await chooseOption('Other');
    await saveFields({'Your symbol': ' zł '});
    expect((await app.readStoredArchive()).settings.currency).toBe('zł');
  });

  test('opens in the text field if it is not a preset', async () => {
    await openSettings(updateSettings({currency: 'kr'}));
    expect(screen.getByLabelText('Your symbol')).toHaveDisplayValue('kr');
  });

  test('can return to a preset after an invalid text', async () => {
    const app = await openSettings();
    await chooseOption('Other');
    await saveFields({'Your symbol': 'Dollar'});
    await chooseOption('$');
    await pressButtons('Save settings');
    expect((await app.readStoredArchive()).settings.currency).toBe('$');
  });

  test.each([
    ['', 'Enter a currency symbol.'],
    ['Krona', 'Use at most 4 characters.'],
  ])('"%s" is rejected with its cause', async (text, expectedError) => {
    await openSettings();
    await chooseOption('Other');
    await saveFields({'Your symbol': text});
    expect(screen.getByRole('alert', {name: expectedError})).toBeOnTheScreen();
  });
});

describe('the thresholds', () => {
  test('accept decimal commas, digit grouping and units', async () => {
    const app = await openSettings();
    await saveFields({
      'High scrap': '2,5',
      'Long downtime': '1.234,56',
      'Budget pace': '15 %',
    });
    expect((await app.readStoredArchive()).settings).toMatchObject({
      highScrapPct: 2.5,
      longDowntimeH: 1234.56,
      paceTolerancePct: 15,
    });
  });

  test.each([
    ['101', 'High scrap', 'Enter at most 100.'],
    ['', 'High scrap', 'Enter a scrap rate.'],
    ['1.250', 'Long downtime', /Type 1250 or 1\.25/],
    ['10000', 'Long downtime', 'Enter at most 9,999.'],
    ['-5', 'Budget pace', 'The number can’t be negative.'],
  ])('reject "%s" for %s', async (text, label, expectedError) => {
    const app = await openSettings();
    await saveFields({[label]: text});
    expect(screen.getByRole('alert', {name: expectedError})).toBeOnTheScreen();
    expect((await app.readStoredArchive()).settings).toEqual(
      EMPTY_ARCHIVE.settings,
    );
  });
});

describe('a saved threshold raises its warning', () => {
  test('for 4% scrap at a limit of 3%', async () => {
    await openSettings(addTestEntry('E1', {goodParts: 960, scrap: 40}));
    await saveFields({'High scrap': '3'});
    await pressButtons(/^Signals/);
    expect(screen.getByText('High scrap on T1')).toBeOnTheScreen();
  });

  test('for 6 h of downtime at a limit of 5.5 h', async () => {
    await openSettings(addTestOrder('O1', {downtimeHours: 6}));
    await saveFields({'Long downtime': '5.5'});
    await pressButtons(/^Signals/);
    expect(screen.getByText('Long downtime on T1')).toBeOnTheScreen();
  });

  test('for 65% spent after 61% of the month at a tolerance of 2%', async () => {
    await openSettings(
      setBudget('2027-01', 100_000),
      ...addDoneOrder('O1', {labourCostCents: 65_000}),
    );
    await saveFields({'Budget pace': '2'});
    await pressButtons(/^Signals/);
    expect(screen.getByText('Spend is running high')).toBeOnTheScreen();
  });
});

describe('unsaved input', () => {
  test('stays when the write fails', async () => {
    const app = await openSettings();
    app.storage.rejectWrites();
    await chooseOption('$');
    await saveFields({'High scrap': '3'});
    expect(screen.getByText('Couldn’t save')).toBeOnTheScreen();
    expect(screen.getByRole('radio', {name: '$'})).toBeChecked();
    expect(screen.getByLabelText('High scrap')).toHaveDisplayValue('3');
  });

  test('needs a confirmation before it is discarded', async () => {
    await openSettings();
    await chooseOption('$');
    await pressButtons('Close');
    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  test('needs no confirmation once it equals the saved settings again', async () => {
    await openSettings();
    await chooseOption('Other');
    await chooseOption('€');
    await pressButtons('Close');
    expect(screen.getByRole('heading', {name: 'Overview'})).toBeOnTheScreen();
  });
});
