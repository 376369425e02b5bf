import {act, fireEvent, screen} from '@testing-library/react-native';
import {renderApp} from '../../../test/support/renderApp';
import {
  addTestOrder,
  addTestPart,
  addTestTool,
} from '../../../test/support/setupCommands';
import {
  advanceTime,
  openTab,
  pressButtons,
  toggleCheckbox,
  toggleSwitch,
} from '../../../test/support/userActions';
import {
  cancelOrder,
  completeOrder,
  startOrder,
} from '../../redux/orders/commands';
import {updatePart} from '../../redux/parts/commands';
import {updateTool} from '../../redux/tools/commands';

const ORDER = {
  labourCostCents: 10_000,
  partLines: [{partId: 'P1', qty: 1}],
  checklist: ['Strip', 'Grind'].map(text => ({text, done: false})),
};
const ACTION_NAMES = [
  'Edit order',
  'Delete order',
  'Cancel order',
  'Start',
  'Complete',
  'Reopen',
];

async function openOrder(...commands) {
  const app = await renderApp([
    addTestTool('T1', {baseSinceService: 85_000}),
    addTestPart('P1', {stock: 5}),
    addTestOrder('O1', ORDER),
    ...commands,
  ]);
  await openTab('Orders');
  await pressButtons('Grinding');
  return app;
}

test.each([
  [
    'planned',
    [],
    ['Edit order', 'Delete order', 'Cancel order', 'Start', 'Complete'],
  ],
  [
    'in progress',
    [startOrder('O1')],
    ['Edit order', 'Delete order', 'Cancel order', 'Complete'],
  ],
  ['done', [completeOrder('O1')], ['Edit order', 'Delete order', 'Reopen']],
  ['cancelled', [cancelOrder('O1')], ['Delete order']],
])(
  'offers only the allowed actions when %s',
  async (_state, commands, expectedNames) => {
    await openOrder(...commands);
    expect(
      ACTION_NAMES.filter(name => screen.queryByRole('button', {name})),
    ).toEqual(expectedNames);
  },
);

test.each(['T1', 'Punch'])('links to the record of %s', async name => {
  await openOrder();
  await pressButtons(name);
  expect(screen.getByRole('heading', {name})).toBeOnTheScreen();
});

describe('the checklist', () => {
  test('counts a ticked step', async () => {
    await openOrder();
    await toggleCheckbox('Grind');
    expect(screen.getByText('1 of 2')).toBeOnTheScreen();
  });

  test('takes a tick while the previous one is being saved', async () => {
    await openOrder();
    const checkboxes = screen.getAllByRole('checkbox');
    await act(async () => checkboxes.forEach(box => fireEvent.press(box)));
    await advanceTime();
    expect(screen.getByText('2 of 2')).toBeOnTheScreen();
  });

  test('leaves a step unticked if the write fails', async () => {
    const app = await openOrder();
    app.storage.rejectWrites();
    await toggleCheckbox('Grind');
    expect(screen.getByText('Couldn’t save')).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', {name: 'Grind'})).not.toBeChecked();
  });

  test('of a cancelled order is disabled', async () => {
    await openOrder(cancelOrder('O1'));
    expect(screen.getByRole('checkbox', {name: 'Grind'})).toBeDisabled();
  });
});

describe('parts and labour', () => {
  test('show the needed quantity against the stock', async () => {
    await openOrder();
    expect(screen.getByText('1 needed · 5 in stock')).toBeOnTheScreen();
  });

  test('add up to the total', async () => {
    await openOrder();
    expect(screen.getByLabelText('Total: €130.00')).toBeOnTheScreen();
  });

  test('of a done order show a part’s new name at its draw price', async () => {
    await openOrder(
      completeOrder('O1'),
      updatePart('P1', {name: 'Pilot punch', unitPriceCents: 4000}),
    );
    expect(screen.getByRole('button', {name: 'Pilot punch'})).toHaveTextContent(
      /€30\.00/,
    );
  });
});

describe('starting', () => {
  test('puts an operating tool in service by default', async () => {
    const app = await openOrder();
    await pressButtons('Start', 'Start order');
    expect((await app.readStoredArchive()).tools[0].status).toBe('service');
  });

  test('leaves the tool in operation if the offer is declined', async () => {
    const app = await openOrder();
    await pressButtons('Start');
    await toggleSwitch('Put the tool in service');
    await pressButtons('Start order');
    expect((await app.readStoredArchive()).tools[0].status).toBe('operating');
  });

  test('asks nothing for a tool that is not in operation', async () => {
    await openOrder(updateTool('T1', {status: 'idle'}));
    await pressButtons('Start');
    expect(screen.getByText('In progress')).toBeOnTheScreen();
  });
});

describe('cancelling', () => {
  test('a started order puts its tool back in operation', async () => {
    const app = await openOrder(startOrder('O1', {nextToolStatus: 'service'}));
    await pressButtons('Cancel order', 'Cancel order');
    expect((await app.readStoredArchive()).tools).toMatchObject([
      {status: 'operating'},
    ]);
  });

  test('says that it is final', async () => {
    await openOrder();
    await pressButtons('Cancel order');
    expect(screen.getByText(/^This is final/)).toBeOnTheScreen();
  });

  test('takes effect once confirmed', async () => {
    await openOrder();
    await pressButtons('Cancel order', 'Cancel order');
    expect(screen.getByText('This order is cancelled.')).toBeOnTheScreen();
  });
});

describe.each([
  ['Reopen', 'Reopen order'],
  ['Delete order', 'Delete order'],
])('%s on a done order', (buttonName, confirmName) => {
  test('previews the counter, the stock and the spend', async () => {
    await openOrder(completeOrder('O1'));
    await pressButtons(buttonName);
    expect(
      screen.getByLabelText('T1 since service: 0 → 85,000'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Punch: 4 → 5')).toBeOnTheScreen();
    expect(screen.getByLabelText('January spend: − €130.00')).toBeOnTheScreen();
  });

  test('returns its parts to stock', async () => {
    const app = await openOrder(completeOrder('O1'));
    await pressButtons(buttonName, confirmName);
    expect((await app.readStoredArchive()).parts[0].stock).toBe(5);
  });
});

test('closes once its order is deleted', async () => {
  await openOrder();
  await pressButtons('Delete order', 'Delete order');
  expect(screen.getByText('No orders yet')).toBeOnTheScreen();
});
