import {screen} from '@testing-library/react-native';
import {renderApp} from '../support/renderApp';
import {chooseOption, fillFields, pressButtons} from '../support/userActions';
import {
  completeGrinding,
  createTool,
  logStrikes,
  openSignals,
  openTool,
} from './flows';

async function startWithLoggedTool() {
  await renderApp();
  await createTool({'Since service': '85,000'});
  await logStrikes('6,000');
}

describe('check 1: Overview of an empty install', () => {
  beforeEach(() => renderApp());

  test('offers "Add first tool"', () => {
    expect(
      screen.getByRole('button', {name: 'Add first tool'}),
    ).toBeOnTheScreen();
  });

  test('shows 0 strikes today', () => {
    expect(screen.getByLabelText(/^Strikes today: 0,/)).toBeOnTheScreen();
  });

  test('shows 0 open orders', () => {
    expect(screen.getByLabelText(/^Open orders: 0,/)).toBeOnTheScreen();
  });
});

describe('check 2: 6,000 strikes on a tool at 85,000 with a warning limit of 90,000', () => {
  beforeEach(startWithLoggedTool);

  test('the since-service count is 91,000', async () => {
    await openTool();
    expect(
      screen.getByLabelText('Strikes since service: 91,000'),
    ).toBeOnTheScreen();
  });

  test('an approaching warning appears', async () => {
    await openSignals();
    expect(screen.getByText('T1 is close to service')).toBeOnTheScreen();
  });

  test('the warning can be acknowledged', async () => {
    await openSignals();
    await pressButtons('Acknowledge: T1 is close to service');
    await chooseOption('Acknowledged 1');
    expect(screen.getByText('Acknowledged · Today, 14:05')).toBeOnTheScreen();
  });
});

describe('check 3: another 10,000 strikes', () => {
  beforeEach(async () => {
    await startWithLoggedTool();
    await logStrikes('10,000');
  });

  test('the since-service count is 101,000', async () => {
    await openTool();
    expect(
      screen.getByLabelText('Strikes since service: 101,000'),
    ).toBeOnTheScreen();
  });

  test('an overdue signal appears', async () => {
    await openSignals();
    expect(screen.getByText('T1 is overdue')).toBeOnTheScreen();
  });

  test('the signal has no Acknowledge button', async () => {
    await openSignals();
    expect(
      screen.queryByRole('button', {name: /Acknowledge/}),
    ).not.toBeOnTheScreen();
  });
});

describe('check 4: a resetting grinding on the overdue tool, then 500 strikes', () => {
  beforeEach(async () => {
    await startWithLoggedTool();
    await logStrikes('10,000');
    await completeGrinding();
    await logStrikes('500');
  });

  test('the since-service count is 500', async () => {
    await openTool();
    expect(
      screen.getByLabelText('Strikes since service: 500'),
    ).toBeOnTheScreen();
  });

  test('the overdue signal is gone', async () => {
    await openSignals();
    expect(screen.getByText('All clear')).toBeOnTheScreen();
  });

  test('lifetime strikes include all strikes', async () => {
    await openTool();
    expect(screen.getByLabelText('Lifetime strikes: 16,500')).toBeOnTheScreen();
  });
});

describe('check 5: a row of 6,000 strikes edited to 1,000', () => {
  beforeEach(async () => {
    await startWithLoggedTool();
    await openTool();
    await pressButtons('6,000');
    await fillFields({Strikes: '1,000'});
    await pressButtons('Save entry');
  });

  test('lifetime strikes fall from 6,000 to 1,000', () => {
    expect(screen.getByLabelText('Lifetime strikes: 1,000')).toBeOnTheScreen();
  });

  test('the since-service count falls from 91,000 to 86,000', () => {
    expect(
      screen.getByLabelText('Strikes since service: 86,000'),
    ).toBeOnTheScreen();
  });

  test('health rises from 45 to 48', () => {
    expect(screen.getByLabelText('Health: 48')).toBeOnTheScreen();
  });
});
