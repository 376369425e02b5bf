import {screen} from '@testing-library/react-native';
import {setLocalTime, toTimestamp} from '../../../../test/support/clock';
import {renderApp} from '../../../../test/support/renderApp';
import {
  addTestEntry,
  addTestOrder,
  addTestPart,
  addTestTool,
} from '../../../../test/support/setupCommands';
import {
  chooseOption,
  doubleTapButton,
  openTab,
  pickLocalTime,
  pressButtons,
  toggleSwitch,
} from '../../../../test/support/userActions';
import {
  completeOrder,
  reopenOrder,
  startOrder,
  updateOrder,
} from '../../../redux/orders/commands';
import {updatePart} from '../../../redux/parts/commands';

const RESUME_SWITCH = 'Put the tool back in operation';
const EARLIER_TIME = toTimestamp('2026-12-11T10:30:42');

async function openSheet(...commands) {
  const app = await renderApp([
    addTestTool('T1'),
    addTestEntry('E1', {date: '2027-01-18', strikes: 6000}),
    addTestPart('P1', {stock: 3}),
    addTestOrder('O1', {
      labourCostCents: 10_000,
      partLines: [{partId: 'P1', qty: 1}],
    }),
    ...commands,
  ]);
  await openTab('Orders');
  await pressButtons('Grinding', 'Complete');
  return {
    ...app,
    readOrder: async () => (await app.readStoredArchive()).orders['2027-01'][0],
  };
}

test('completes a planned order with the third tap from the Orders tab', async () => {
  const app = await openSheet();
  await pressButtons('Complete order');
  expect((await app.readOrder()).state).toBe('done');
});

test.each([
  'T1 since service: 6,000 → 0',
  'Punch: 3 → 2',
  'January spend: + €130.00',
])('previews %s', async label => {
  await openSheet();
  expect(screen.getByLabelText(label)).toBeOnTheScreen();
});

test('mentions unticked steps', async () => {
  await openSheet(
    updateOrder('O1', {checklist: [{text: 'Grind', done: false}]}),
  );
  expect(screen.getByText('1 step is not ticked.')).toBeOnTheScreen();
});

test('draws the parts once and shows no error on a double tap', async () => {
  const app = await openSheet();
  await doubleTapButton('Complete order');
  expect((await app.readStoredArchive()).parts[0].stock).toBe(2);
  expect(
    screen.getByRole('button', {name: 'Order completed'}),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Couldn’t save')).not.toBeOnTheScreen();
});

test('keeps the chosen time and shows the error toast if the write fails', async () => {
  const app = await openSheet();
  await pressButtons(/^Completed/);
  await pickLocalTime('2027-01-18T09:15');
  app.storage.rejectWrites();
  await pressButtons('Complete order');
  expect(screen.getByText('Couldn’t save')).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Completed: Yesterday, 09:15'),
  ).toBeOnTheScreen();
});

describe('a shortage', () => {
  test('is named with its part', async () => {
    await openSheet(updatePart('P1', {stock: 0}));
    expect(
      screen.getByText('This takes 1 of Punch and none are on hand.'),
    ).toBeOnTheScreen();
  });

  test('makes the stock negative after Complete anyway', async () => {
    const app = await openSheet(updatePart('P1', {stock: 0}));
    await pressButtons('Complete anyway');
    expect((await app.readStoredArchive()).parts[0].stock).toBe(-1);
  });
});

describe('the tool', () => {
  const putInService = startOrder('O1', {nextToolStatus: 'service'});

  test('goes from service back into operation by default', async () => {
    const app = await openSheet(putInService);
    await pressButtons('Complete order');
    expect((await app.readStoredArchive()).tools[0].status).toBe('operating');
  });

  test('stays in service if the offer is declined', async () => {
    const app = await openSheet(putInService);
    await toggleSwitch(RESUME_SWITCH);
    await pressButtons('Complete order');
    expect((await app.readStoredArchive()).tools[0].status).toBe('service');
  });

  test('gets no offer unless it is in service', async () => {
    await openSheet();
    expect(screen.queryByText(RESUME_SWITCH)).not.toBeOnTheScreen();
  });
});

describe('the completion time', () => {
  test('is the instant of confirming, not of opening the sheet', async () => {
    const app = await openSheet();
    setLocalTime('2027-01-19T15:00:30');
    await pressButtons('Complete order');
    expect((await app.readOrder()).completedAt).toBe(
      toTimestamp('2027-01-19T15:00:30'),
    );
  });

  test('keeps later strikes in the previewed counter', async () => {
    await openSheet();
    await pressButtons(/^Completed/);
    await pickLocalTime('2027-01-17T09:15');
    expect(
      screen.getByLabelText('T1 since service: Stays at 6,000'),
    ).toBeOnTheScreen();
  });

  test('shows an error as soon as it is set in the future', async () => {
    await openSheet();
    await pressButtons(/^Completed/);
    await pickLocalTime('2027-01-19T18:00');
    expect(
      screen.getByRole('alert', {name: /can’t be in the future/}),
    ).toBeOnTheScreen();
  });
});

describe('a reopened order', () => {
  const setupCommands = [
    completeOrder('O1', {completedAt: EARLIER_TIME}),
    reopenOrder('O1'),
    updatePart('P1', {unitPriceCents: 4000}),
  ];

  test('keeps its earlier month and price by default', async () => {
    await openSheet(...setupCommands);
    expect(
      screen.getByLabelText('December 2026 spend: + €130.00'),
    ).toBeOnTheScreen();
  });

  test('takes the current month and price with Now', async () => {
    await openSheet(...setupCommands);
    await chooseOption('Now');
    expect(screen.getByLabelText('January spend: + €140.00')).toBeOnTheScreen();
  });

  test('keeps the seconds of its time if the picker is confirmed unchanged', async () => {
    const app = await openSheet(...setupCommands);
    await pressButtons(/^Completed/);
    await pickLocalTime('2026-12-11T10:30');
    await pressButtons('Complete order');
    expect(await app.readOrder()).toMatchObject({
      state: 'done',
      completedAt: EARLIER_TIME,
    });
  });
});
