import {screen} from '@testing-library/react-native';
import {toTimestamp} from '../../../test/support/clock';
import {renderApp} from '../../../test/support/renderApp';
import {
  addDoneOrder,
  addTestOrder,
  addTestPart,
  addTestTool,
} from '../../../test/support/setupCommands';
import {
  chooseOption,
  doubleTapButton,
  fillFields,
  openTab,
  pickLocalTime,
  pressButtons,
  toggleSwitch,
} from '../../../test/support/userActions';

const RESET_SWITCH = {name: 'Restart the count'};

async function openOrdersTab(...commands) {
  const app = await renderApp([
    addTestTool('T1'),
    addTestPart('P1'),
    ...commands,
  ]);
  await openTab('Orders');
  return {
    ...app,
    readOrders: async () => (await app.readStoredArchive()).orders['2027-01'],
  };
}

async function openNewOrderForm(...commands) {
  const app = await openOrdersTab(...commands);
  await pressButtons('New order', /^Tool:/);
  await chooseOption('T1');
  return app;
}

describe('a new order', () => {
  test('stores every field', async () => {
    const app = await openNewOrderForm();
    await chooseOption('Repair');
    await pressButtons('Add step', 'Add part');
    await chooseOption('Punch');
    await pressButtons('Increase Quantity of Punch', /^Planned date/);
    await pickLocalTime('2027-01-22T12:00');
    await fillFields({
      'Step 1': 'Weld the edge',
      Technician: ' J. Brandt ',
      Downtime: '5,5',
      'Labour cost': '15,65',
    });
    await pressButtons('Save order');

    expect(await app.readOrders()).toMatchObject([
      {
        toolId: 'T1',
        type: 'repair',
        resetting: true,
        state: 'planned',
        plannedOn: '2027-01-22',
        technician: 'J. Brandt',
        downtimeHours: 5.5,
        labourCostCents: 1565,
        checklist: [{text: 'Weld the edge', done: false}],
        partLines: [{partId: 'P1', qty: 2}],
      },
    ]);
  });

  test('opens its detail after saving', async () => {
    await openNewOrderForm();
    await pressButtons('Save order');
    expect(screen.getByRole('heading', {name: 'Inspection'})).toBeOnTheScreen();
  });

  test('goes back from its detail to the list, not to the form', async () => {
    await openNewOrderForm();
    await pressButtons('Save order', 'Back');
    expect(screen.getByRole('heading', {name: 'Orders'})).toBeOnTheScreen();
  });

  test('is saved without an error on a double tap', async () => {
    await openNewOrderForm();
    await doubleTapButton('Save order');
    expect(screen.getByText('Order saved')).toBeOnTheScreen();
  });

  test('keeps the input and shows the error toast if the write fails', async () => {
    const app = await openNewOrderForm();
    await pressButtons('Add step');
    await fillFields({'Step 1': 'Strip'});
    app.storage.rejectWrites();
    await pressButtons('Save order');
    expect(screen.getByText('Couldn’t save')).toBeOnTheScreen();
    expect(screen.getByLabelText('Step 1')).toHaveDisplayValue('Strip');
  });

  test('needs a tool', async () => {
    await openOrdersTab();
    await pressButtons('New order', 'Save order');
    expect(
      screen.getByRole('alert', {name: 'Choose a tool.'}),
    ).toBeOnTheScreen();
  });

  test('offers to add a tool if there is none', async () => {
    await renderApp();
    await openTab('Orders');
    await pressButtons('New order');
    expect(screen.getByText('Add a tool first')).toBeOnTheScreen();
  });

  test('suggests an earlier technician', async () => {
    await openNewOrderForm(addTestOrder('O1', {technician: 'J. Brandt'}));
    await fillFields({Technician: 'bra'});
    await pressButtons('J. Brandt');
    expect(screen.getByLabelText('Technician')).toHaveDisplayValue('J. Brandt');
  });

  test('asks before its input is discarded', async () => {
    await openNewOrderForm();
    await pressButtons('Close');
    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});

describe('the resetting flag', () => {
  test('follows the type', async () => {
    await openNewOrderForm();
    await chooseOption('Grinding');
    expect(screen.getByRole('switch', RESET_SWITCH)).toBeChecked();
    await chooseOption('Polishing');
    expect(screen.getByRole('switch', RESET_SWITCH)).not.toBeChecked();
  });

  test('stops following the type once the user has set it', async () => {
    await openNewOrderForm();
    await toggleSwitch(RESET_SWITCH.name);
    await chooseOption('Polishing');
    expect(screen.getByRole('switch', RESET_SWITCH)).toBeChecked();
  });

  test('of a saved order stays if it is not the default', async () => {
    await openOrdersTab(addTestOrder('O1', {resetting: false}));
    await pressButtons('Grinding', 'Edit order');
    await chooseOption('Repair');
    expect(screen.getByRole('switch', RESET_SWITCH)).not.toBeChecked();
  });
});

describe('a done order', () => {
  const completionTime = '2027-01-18T10:30:42';

  async function openDoneOrderForm() {
    const partLines = [{partId: 'P1', qty: 1}];
    const app = await openOrdersTab(
      ...addDoneOrder('O1', {partLines}, completionTime),
    );
    await pressButtons('Grinding', 'Edit order');
    return app;
  }

  test('has no control for its tool, type, flag or parts, and says why', async () => {
    await openDoneOrderForm();
    expect(
      screen.queryByRole('button', {name: /^Tool:|Add part|Punch/}),
    ).toBeNull();
    expect(screen.queryByRole(/radio|switch/)).toBeNull();
    expect(screen.getByText(/^Reopen the order to change/)).toBeOnTheScreen();
  });

  test('takes a new labour cost', async () => {
    await openDoneOrderForm();
    await fillFields({'Labour cost': '100'});
    await pressButtons('Save order', 'Back');
    expect(screen.getByLabelText('Cost: €130.00')).toBeOnTheScreen();
  });

  test('takes a new completion time', async () => {
    await openDoneOrderForm();
    await pressButtons(/^Completed/);
    await pickLocalTime('2026-12-30T16:45');
    await pressButtons('Save order');
    expect(
      screen.getByText('Completed on 30 Dec 2026, 16:45.'),
    ).toBeOnTheScreen();
  });

  test('rejects a completion time in the future', async () => {
    await openDoneOrderForm();
    await pressButtons(/^Completed/);
    await pickLocalTime('2027-01-19T18:00');
    await pressButtons('Save order');
    expect(
      screen.getByRole('alert', {name: /in the future/}),
    ).toBeOnTheScreen();
  });

  test('keeps its exact time if the picker is confirmed unchanged', async () => {
    const app = await openDoneOrderForm();
    await pressButtons(/^Completed/);
    await pickLocalTime('2027-01-18T10:30');
    await pressButtons('Save order');
    expect((await app.readOrders())[0].completedAt).toBe(
      toTimestamp(completionTime),
    );
  });

  test('closes without a question if nothing was changed', async () => {
    await openDoneOrderForm();
    await pressButtons('Close');
    expect(screen.getByRole('button', {name: 'Reopen'})).toBeOnTheScreen();
  });
});
