import {act, screen} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {setLocalTime} from '../../test/support/clock';
import {renderApp} from '../../test/support/renderApp';
import {
  addDoneOrder,
  addTestEntry,
  addTestTool,
} from '../../test/support/setupCommands';
import {advanceTime} from '../../test/support/userActions';
import {setBudget} from '../redux/costs/commands';

const LAST_MINUTE_OF_JANUARY = '2027-01-31T23:59:00';

/** Launches the app less than a minute before February, with 1,000 strikes today and a burst budget. */
function launchBeforeMidnight() {
  setLocalTime(LAST_MINUTE_OF_JANUARY);
  jest.mocked(AppState.addEventListener).mockClear();
  return renderApp([
    addTestTool('T1'),
    addTestEntry('E1', {date: '2027-01-31', strikes: 1000}),
    setBudget('2027-01', 100_000),
    ...addDoneOrder('O1', {labourCostCents: 110_000}),
  ]);
}

/** Sets the clock without running a timer, as happens while the app is suspended. */
async function returnToForeground(localTime: string) {
  setLocalTime(localTime);
  const {calls} = jest.mocked(AppState.addEventListener).mock;
  await act(async () =>
    calls
      .filter(([eventName]) => eventName === 'change')
      .forEach(([, listener]) => listener('active')),
  );
}

describe('while the app is open', () => {
  test('keeps today’s strikes until midnight', async () => {
    await launchBeforeMidnight();
    await advanceTime(50_000);

    expect(
      screen.getByLabelText('Strikes today: 1,000, 1 entry'),
    ).toBeOnTheScreen();
  });

  test('resets today’s strikes at midnight', async () => {
    await launchBeforeMidnight();
    await advanceTime(60_000);

    expect(screen.getByText('Monday, 1 February')).toBeOnTheScreen();
    expect(
      screen.getByLabelText('Strikes today: 0, No entries'),
    ).toBeOnTheScreen();
  });

  test('shifts the 7-day chart at midnight', async () => {
    await launchBeforeMidnight();
    await advanceTime(60_000);

    expect(screen.getByLabelText(/Sun 1,000; Today 0$/)).toBeOnTheScreen();
  });

  test('drops the budget pace and its signals when the month ends', async () => {
    await launchBeforeMidnight();
    expect(screen.getByLabelText('Signals, 1 open')).toBeOnTheScreen();
    await advanceTime(60_000);

    expect(
      screen.getByLabelText('Budget pace: —, No budget'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Signals')).toBeOnTheScreen();
  });

  test('writes nothing to storage when the date changes', async () => {
    const {storage} = await launchBeforeMidnight();
    const callCount = storage.calls.length;
    await advanceTime(60_000);

    expect(storage.calls).toHaveLength(callCount);
  });
});

describe('on return to the foreground', () => {
  test('recalculates for the new date before any timer runs', async () => {
    await launchBeforeMidnight();
    await returnToForeground('2027-02-03T06:00:00');

    expect(screen.getByText('Wednesday, 3 February')).toBeOnTheScreen();
    expect(
      screen.getByLabelText('Strikes today: 0, No entries'),
    ).toBeOnTheScreen();
  });

  test('follows a clock that was set back', async () => {
    await launchBeforeMidnight();
    await returnToForeground('2027-01-30T22:00:00');

    expect(screen.getByText('Saturday, 30 January')).toBeOnTheScreen();
  });
});
