import {screen} from '@testing-library/react-native';
import {
  buildEntry,
  buildOrder,
  buildPart,
  buildTool,
} from '../../../test/support/builders';
import {renderApp} from '../../../test/support/renderApp';
import {
  chooseOption,
  openTab,
  pressButtons,
  toggleSwitch,
} from '../../../test/support/userActions';
import {addJournalEntry} from '../../redux/journal/commands';
import {addOrder, completeOrder} from '../../redux/orders/commands';
import {addPart} from '../../redux/parts/commands';
import {addTool, updateTool} from '../../redux/tools/commands';

const ADD_TOOL = addTool(
  'T1',
  buildTool({baseLifetimeStrikes: 1_000_000, baseSinceService: 85_000}),
);
const LOG_STRIKES = addJournalEntry(
  'E1',
  buildEntry({strikes: 6000, goodParts: 5880, scrap: 120}),
);
const SERVICE_COMMANDS = [
  addPart('P1', buildPart()),
  addOrder(
    'O1',
    buildOrder({labourCostCents: 10_000, partLines: [{partId: 'P1', qty: 2}]}),
  ),
  completeOrder('O1'),
  addJournalEntry('E2', buildEntry({strikes: 500})),
];

async function openToolDetail(...commands) {
  const app = await renderApp([ADD_TOOL, ...commands]);
  await openTab('Tools');
  await pressButtons('T1');
  return app;
}

describe('figures', () => {
  test.each([
    'Strikes since service: 91,000',
    'Lifetime strikes: 1,006,000',
    'Health: 40',
    'Interval · 91% used: −54.6',
    'Scrap · 2% in 30 days: −5',
    'Status · in operation: 0',
  ])('shows "%s"', async label => {
    await openToolDetail(LOG_STRIKES);
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  });

  test('dates the next service from the recent pace', async () => {
    await openToolDetail(LOG_STRIKES);
    expect(
      screen.getByText(/due around Thursday, 21 January/),
    ).toBeOnTheScreen();
  });

  test.each([
    'Last service: 19 Jan 2027',
    'Cost to date: €160.00',
    /count was restarted 1 time\./,
  ])('shows "%s" after a service', async label => {
    await openToolDetail(...SERVICE_COMMANDS);
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  });

  test('lists the parts that its orders have used', async () => {
    await openToolDetail(...SERVICE_COMMANDS);
    expect(screen.getByRole('button', {name: 'Punch'})).toHaveTextContent(
      /2 pieces · 8 in stock€60\.00/,
    );
  });
});

describe('How this is counted', () => {
  test('starts from the base value before any service', async () => {
    await openToolDetail(LOG_STRIKES);
    await pressButtons('How this is counted');
    expect(
      screen.getByLabelText('Since service, before this archive: 85,000'),
    ).toBeOnTheScreen();
  });

  test.each([
    'Restarted by grinding, 19 Jan 2027, 14:05: 0',
    '1 journal entry after it: + 500',
    '2 journal entries: + 6,500',
  ])('shows "%s" after a service', async label => {
    await openToolDetail(LOG_STRIKES, ...SERVICE_COMMANDS);
    await pressButtons('How this is counted');
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  });
});

describe('status', () => {
  test('changes the health score', async () => {
    await openToolDetail();
    await pressButtons('Status: In operation');
    await chooseOption('In service');
    expect(screen.getByLabelText('Health: 39')).toBeOnTheScreen();
  });

  test('stays on screen as it was if the write fails', async () => {
    const app = await openToolDetail();
    app.storage.rejectWrites();
    await pressButtons('Status: In operation');
    await chooseOption('Idle');
    expect(screen.getByText('Couldn’t save')).toBeOnTheScreen();
    expect(screen.getByLabelText('Status: In operation')).toBeOnTheScreen();
  });

  test('keeps the open orders on scrapping if the user declines to cancel them', async () => {
    await openToolDetail(addOrder('O1', buildOrder()));
    await pressButtons('Status: In operation');
    await chooseOption('Scrapped');
    await toggleSwitch('Cancel 1 open order');
    await pressButtons('Mark as scrapped');
    expect(screen.getByText('Planned')).toBeOnTheScreen();
  });

  test('scrapped removes Log strikes', async () => {
    await openToolDetail(updateTool('T1', {status: 'scrapped'}));
    expect(
      screen.queryByRole('button', {name: 'Log strikes'}),
    ).not.toBeOnTheScreen();
  });
});

describe('Delete', () => {
  test('removes a tool without history and returns to the list', async () => {
    await openToolDetail();
    await pressButtons('More actions', 'Delete', 'Delete tool');
    expect(
      screen.getByRole('button', {name: 'Add first tool'}),
    ).toBeOnTheScreen();
  });

  test('does not offer to scrap a tool that is already scrapped', async () => {
    await openToolDetail(LOG_STRIKES, updateTool('T1', {status: 'scrapped'}));
    await pressButtons('More actions', 'Delete');
    expect(screen.getByText(/already scrapped/)).toBeOnTheScreen();
    expect(
      screen.queryByRole('button', {name: 'Mark as scrapped'}),
    ).not.toBeOnTheScreen();
  });
});
