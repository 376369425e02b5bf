import {screen} from '@testing-library/react-native';
import {buildOrder, buildTool} from '../../../test/support/builders';
import {renderApp} from '../../../test/support/renderApp';
import {
  chooseOption,
  doubleTapButton,
  fillFields,
  openTab,
  pickLocalTime,
  pressButtons,
  toggleSwitch,
} from '../../../test/support/userActions';
import {addOrder} from '../../redux/orders/commands';
import {addTool} from '../../redux/tools/commands';

const SAVED_TOOL = buildTool({
  customer: 'Alder Seating',
  pressLine: 'Line 1',
  location: 'Rack B',
  steel: '1.2379',
  baseLifetimeStrikes: 5000,
});
const REQUIRED_FIELDS = {'Tool number': 'T2', 'Service interval': '100000'};

async function openNewToolForm() {
  const app = await renderApp([addTool('T1', SAVED_TOOL)]);
  await openTab('Tools');
  await pressButtons('Add tool');
  return app;
}

async function openToolDetail(tool = SAVED_TOOL, ...commands) {
  const app = await renderApp([addTool('T1', tool), ...commands]);
  await openTab('Tools');
  await pressButtons('T1');
  return app;
}

describe('a new tool', () => {
  test('stores every field', async () => {
    const app = await openNewToolForm();
    await fillFields({
      'Tool number': ' WZ-2210 ',
      Customer: 'Halden Locks',
      'Press line': 'Line 4',
      Location: 'Rack C-03',
      'Steel grade': '1.2767',
      'Service interval': '120.000',
      'Warning limit': '100 000',
      Lifetime: '1,350,000',
      'Since service': "85'000",
    });
    await pressButtons('Increase Cavities', /^Commissioned/);
    await pickLocalTime('2021-03-04T23:30');
    await chooseOption('Idle');
    await pressButtons('Save tool');

    expect((await app.readStoredArchive()).tools[1]).toMatchObject({
      number: 'WZ-2210',
      customer: 'Halden Locks',
      pressLine: 'Line 4',
      location: 'Rack C-03',
      cavities: 2,
      steel: '1.2767',
      commissionedOn: '2021-03-04',
      status: 'idle',
      serviceInterval: 120_000,
      warningLimit: 100_000,
      baseLifetimeStrikes: 1_350_000,
      baseSinceService: 85_000,
    });
  });

  test('opens its detail after saving', async () => {
    await openNewToolForm();
    await fillFields(REQUIRED_FIELDS);
    await pressButtons('Save tool');
    expect(screen.getByRole('heading', {name: 'T2'})).toBeOnTheScreen();
  });

  test('goes back from its detail to the list, not to the form', async () => {
    await openNewToolForm();
    await fillFields(REQUIRED_FIELDS);
    await pressButtons('Save tool', 'Back');
    expect(screen.getByRole('heading', {name: 'Tools'})).toBeOnTheScreen();
  });

  test('is saved without an error on a double tap', async () => {
    await openNewToolForm();
    await fillFields(REQUIRED_FIELDS);
    await doubleTapButton('Save tool');
    expect(screen.getByText('Tool saved')).toBeOnTheScreen();
  });

  test('keeps the input and shows the error toast if the write fails', async () => {
    const app = await openNewToolForm();
    await fillFields(REQUIRED_FIELDS);
    app.storage.rejectWrites();
    await pressButtons('Save tool');
    expect(screen.getByText('Couldn’t save')).toBeOnTheScreen();
    expect(screen.getByLabelText('Tool number')).toHaveDisplayValue('T2');
  });

  test.each([
    ['Customer', 'ald', 'Alder Seating'],
    ['Press line', 'l', 'Line 1'],
    ['Location', 'rack', 'Rack B'],
    ['Steel grade', '1.2', '1.2379'],
  ])('suggests an earlier value for %s', async (label, text, expected) => {
    await openNewToolForm();
    await fillFields({[label]: text});
    await pressButtons(expected);
    expect(screen.getByLabelText(label)).toHaveDisplayValue(expected);
  });
});

describe('validation', () => {
  test.each([
    [{'Tool number': ' '}, 'Enter the tool number.'],
    [{'Tool number': 't1 '}, 'T1 already exists. Use another number.'],
    [{Cavities: '65'}, 'Enter at most 64.'],
    [{'Service interval': ''}, /Enter the service interval\./],
    [
      {'Warning limit': '110000'},
      'The warning limit must be below the interval of 100,000.',
    ],
    [{Lifetime: '-5'}, 'The number can’t be negative.'],
  ])('blocks %j with its message', async (fields, expectedMessage) => {
    await openNewToolForm();
    await fillFields({...REQUIRED_FIELDS, ...fields});
    await pressButtons('Save tool');
    expect(
      screen.getByRole('alert', {name: expectedMessage}),
    ).toBeOnTheScreen();
  });

  test('clears the error of the warning limit once the interval is raised', async () => {
    await openNewToolForm();
    await fillFields({...REQUIRED_FIELDS, 'Warning limit': '110000'});
    await pressButtons('Save tool');
    await fillFields({'Service interval': '120000'});
    expect(screen.queryByText(/must be below/)).not.toBeOnTheScreen();
  });

  test('shows the number that it understood once the field loses the focus', async () => {
    await openNewToolForm();
    await fillFields({'Service interval': '120.000'});
    expect(screen.getByLabelText('Service interval')).toHaveDisplayValue(
      '120,000',
    );
  });
});

describe('the warning limit', () => {
  test('follows 90% of the interval', async () => {
    await openNewToolForm();
    await fillFields({'Service interval': '250000'});
    expect(screen.getByLabelText('Warning limit')).toHaveDisplayValue(
      '225,000',
    );
  });

  test('stops following the interval once it is edited', async () => {
    await openNewToolForm();
    await fillFields({'Warning limit': '70000', 'Service interval': '250000'});
    expect(screen.getByLabelText('Warning limit')).toHaveDisplayValue('70,000');
  });

  test('of a saved tool stays if it is not the default', async () => {
    await openToolDetail(buildTool({warningLimit: 70_000}));
    await pressButtons('Edit tool');
    await fillFields({'Service interval': '250000'});
    expect(screen.getByLabelText('Warning limit')).toHaveDisplayValue('70,000');
  });
});

describe('a saved tool', () => {
  test('is recalculated after an edit of its base value', async () => {
    await openToolDetail();
    await pressButtons('Edit tool');
    await fillFields({Lifetime: '7000'});
    await pressButtons('Save tool');
    expect(screen.getByLabelText('Lifetime strikes: 7,000')).toBeOnTheScreen();
  });

  describe('that is scrapped in the form', () => {
    beforeEach(async () => {
      await openToolDetail(SAVED_TOOL, addOrder('O1', buildOrder()));
      await pressButtons('Edit tool');
      await chooseOption('Scrapped');
    });

    test('keeps its open orders by default', async () => {
      await pressButtons('Save tool');
      expect(screen.getByText('Planned')).toBeOnTheScreen();
    });

    test('has its open orders cancelled on request', async () => {
      await toggleSwitch('Cancel 1 open order');
      await pressButtons('Save tool');
      expect(screen.getByText('Cancelled')).toBeOnTheScreen();
    });
  });

  test('is duplicated with its details but without its base values', async () => {
    const app = await openToolDetail();
    await pressButtons('More actions', 'Duplicate');
    await fillFields({'Tool number': 'T2'});
    await pressButtons('Save tool');
    expect((await app.readStoredArchive()).tools[1]).toMatchObject({
      ...SAVED_TOOL,
      number: 'T2',
      baseLifetimeStrikes: 0,
    });
  });
});

describe('leaving the form', () => {
  test('does not ask if nothing was changed', async () => {
    await openNewToolForm();
    await pressButtons('Close');
    expect(screen.getByRole('heading', {name: 'Tools'})).toBeOnTheScreen();
  });

  test('keeps the input if the user chooses to keep editing', async () => {
    await openNewToolForm();
    await fillFields({'Tool number': 'T2'});
    await pressButtons('Close', 'Keep editing');
    expect(screen.getByLabelText('Tool number')).toHaveDisplayValue('T2');
  });

  test('closes it if the user chooses to discard', async () => {
    await openNewToolForm();
    await fillFields({'Tool number': 'T2'});
    await pressButtons('Close', 'Discard');
    expect(screen.getByRole('heading', {name: 'Tools'})).toBeOnTheScreen();
  });
});
