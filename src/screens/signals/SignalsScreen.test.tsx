import {screen} from '@testing-library/react-native';
import times from 'lodash/times';
import {setLocalTime} from '../../../test/support/clock';
import {renderApp} from '../../../test/support/renderApp';
import {addTestPart, addTestTool} from '../../../test/support/setupCommands';
import {
  chooseOption,
  doubleTapButton,
  fillFields,
  pressButtons,
} from '../../../test/support/userActions';
import type {Command} from '../../redux/types';

const OVERDUE_TOOL = addTestTool('T9', {baseSinceService: 104_200});
const TWO_WARNINGS = [
  addTestTool('T1', {baseSinceService: 91_000}),
  addTestPart('P1', {stock: 1}),
];
const ACKNOWLEDGE_T1 = 'Acknowledge: T1 is close to service';
const ACKNOWLEDGE_PUNCH = 'Acknowledge: Punch is low';

async function openSignals(commands: Command[]) {
  const app = await renderApp(commands);
  await pressButtons(/^Signals/);
  return {
    ...app,
    readAcknowledgedKeys: async () =>
      (await app.readStoredArchive()).acknowledgements.map(({key}) => key),
  };
}

function listTexts(pattern: RegExp) {
  return screen.queryAllByText(pattern).map(text => text.props.children);
}

describe('the lists', () => {
  test('run from persistent signals to warnings, most urgent first', async () => {
    await openSignals([
      ...TWO_WARNINGS,
      addTestPart('P2', {name: 'Spring', stock: 0}),
      addTestTool('T2', {baseSinceService: 99_000}),
      addTestTool('T3', {baseSinceService: 100_001}),
      OVERDUE_TOOL,
    ]);

    expect(listTexts(/ is |^To fix$|^Warnings$/)).toEqual([
      'To fix',
      'T9 is overdue',
      'T3 is overdue',
      'Spring is out',
      'Warnings',
      'T2 is close to service',
      'T1 is close to service',
      'Punch is low',
    ]);
  });

  test('are counted in the header', async () => {
    await openSignals([OVERDUE_TOOL, ...TWO_WARNINGS]);

    expect(screen.getByText('1 to fix · 2 warnings')).toBeOnTheScreen();
  });

  test('offer no Acknowledge for a persistent signal', async () => {
    await openSignals([OVERDUE_TOOL]);

    expect(screen.queryByRole('button', {name: /Acknowledge/})).toBeNull();
  });

  test('mount only the first rows of 300 signals', async () => {
    await openSignals(
      times(300, index => addTestPart(`P${index}`, {stock: 1})),
    );

    expect(screen.getByRole('radio', {name: 'Open 300'})).toBeChecked();
    expect(screen.getAllByText('Punch is low').length).toBeLessThan(20);
  });

  test.each(['T9 is overdue', 'T1 is close to service'])(
    'do not re-render "%s" when a restock recalculates the signals',
    async title => {
      await openSignals([OVERDUE_TOOL, ...TWO_WARNINGS]);
      // `Text` creates a new style array on each render.
      const styleBefore = screen.getByText(title).props.style;
      await pressButtons('Restock');
      await fillFields({Quantity: '1'});
      await pressButtons('Save purchase');

      expect(screen.getByText('2 in stock, reorder point 2')).toBeOnTheScreen();
      expect(screen.getByText(title).props.style).toBe(styleBefore);
    },
  );
});

describe('Acknowledge', () => {
  test('moves one warning to the acknowledged list', async () => {
    await openSignals(TWO_WARNINGS);
    await pressButtons(ACKNOWLEDGE_T1, 'Warning acknowledged');
    expect(listTexts(/ is /)).toEqual(['Punch is low']);

    await chooseOption('Acknowledged 1');
    expect(listTexts(/ is /)).toEqual(['T1 is close to service']);
  });

  test('shows no error after a double tap', async () => {
    await openSignals(TWO_WARNINGS);
    await doubleTapButton(ACKNOWLEDGE_T1);

    expect(screen.getByText('Warning acknowledged')).toBeOnTheScreen();
    expect(screen.queryByText('Couldn’t save')).toBeNull();
  });

  test('keeps the warning open and shows an error when the write fails', async () => {
    const app = await openSignals(TWO_WARNINGS);
    app.storage.rejectWrites();
    await pressButtons(ACKNOWLEDGE_T1);

    expect(screen.getByText('Couldn’t save')).toBeOnTheScreen();
    expect(screen.getByLabelText(ACKNOWLEDGE_T1)).toBeOnTheScreen();
  });

  test('works again after a failed write', async () => {
    const app = await openSignals(TWO_WARNINGS);
    app.storage.rejectWrites();
    await pressButtons('Acknowledge all');
    app.storage.acceptAllCalls();
    await pressButtons(ACKNOWLEDGE_PUNCH);

    expect(await app.readAcknowledgedKeys()).toEqual(['lowStock:P1']);
  });
});

describe('Acknowledge all', () => {
  test('stores every open warning', async () => {
    const app = await openSignals(TWO_WARNINGS);
    await pressButtons('Acknowledge all');

    expect(screen.getByText('2 warnings acknowledged')).toBeOnTheScreen();
    expect(await app.readAcknowledgedKeys()).toEqual([
      'approaching:T1',
      'lowStock:P1',
    ]);
  });

  test('leaves persistent signals in place', async () => {
    await openSignals([OVERDUE_TOOL, ...TWO_WARNINGS]);
    await pressButtons('Acknowledge all');

    expect(listTexts(/ is /)).toEqual(['T9 is overdue']);
  });
});

describe('the acknowledged filter', () => {
  test('shows the time of each acknowledgement, also after a restart', async () => {
    const app = await openSignals(TWO_WARNINGS);
    await pressButtons(ACKNOWLEDGE_T1);
    setLocalTime('2027-01-20T06:30:00');
    await app.relaunchApp();
    await pressButtons(/^Signals/, ACKNOWLEDGE_PUNCH);
    await chooseOption('Acknowledged 2');

    expect(listTexts(/^Acknowledged ·/)).toEqual([
      'Acknowledged · Yesterday, 14:05',
      'Acknowledged · Today, 06:30',
    ]);
  });

  test('offers the fix but no Acknowledge', async () => {
    await openSignals(TWO_WARNINGS);
    await pressButtons(ACKNOWLEDGE_PUNCH);
    await chooseOption('Acknowledged 1');

    expect(screen.getByRole('button', {name: 'Restock'})).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: /^Acknowledge/})).toBeNull();
  });

  test('says when nothing is acknowledged', async () => {
    await openSignals(TWO_WARNINGS);
    await chooseOption('Acknowledged 0');

    expect(screen.getByText('Nothing acknowledged')).toBeOnTheScreen();
  });
});

describe('all clear', () => {
  test('is shown without a filter when there is no signal', async () => {
    await openSignals([addTestTool('T1')]);

    expect(screen.getByRole('heading', {name: 'All clear'})).toBeOnTheScreen();
    expect(screen.queryByRole('radio')).toBeNull();
  });

  test('is shown with the filter once every warning is acknowledged', async () => {
    await openSignals(TWO_WARNINGS);
    await pressButtons('Acknowledge all');

    expect(screen.getByRole('heading', {name: 'All clear'})).toBeOnTheScreen();
    expect(
      screen.getByRole('radio', {name: 'Acknowledged 2'}),
    ).toBeOnTheScreen();
  });

  test('is not shown while a persistent signal remains', async () => {
    await openSignals([OVERDUE_TOOL]);

    expect(screen.getByText('No open warnings')).toBeOnTheScreen();
    expect(screen.queryByText('All clear')).toBeNull();
  });
});
