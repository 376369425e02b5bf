import {fireEvent, screen} from '@testing-library/react-native';
import {
  buildEntry,
  buildOrder,
  buildTool,
} from '../../../test/support/builders';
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
import {addJournalEntry} from '../../redux/journal/commands';
import {addOrder, completeOrder} from '../../redux/orders/commands';
import {addTool} from '../../redux/tools/commands';

const ADD_TOOL = addTool(
  'T1',
  buildTool({cavities: 2, baseSinceService: 85_000}),
);
const SERVICE_TODAY = [addOrder('O1', buildOrder()), completeOrder('O1')];

async function openFormFromTool(...commands) {
  const app = await renderApp([ADD_TOOL, ...commands]);
  await openTab('Tools');
  await pressButtons('T1', 'Log strikes');
  return {
    ...app,
    readEntries: async () =>
      Object.values((await app.readStoredArchive()).journal).flat(),
  };
}

describe('defaults', () => {
  test('saves with today’s date and the last shift and operator once strikes is typed', async () => {
    const app = await openFormFromTool(
      addJournalEntry(
        'E1',
        buildEntry({date: '2027-01-18', shift: 'C', operator: 'L. Moreau'}),
      ),
    );
    await fillFields({Strikes: '6.000'});
    await pressButtons('Save entry');
    expect((await app.readEntries())[1]).toMatchObject({
      date: '2027-01-19',
      shift: 'C',
      operator: 'L. Moreau',
      strikes: 6000,
      goodParts: 12_000,
      scrap: 0,
    });
  });

  test('gives the strikes field the focus', async () => {
    await openFormFromTool();
    expect(screen.getByLabelText('Strikes')).toHaveProp('autoFocus', true);
  });

  test('shows saved strikes without grouping while they are edited', async () => {
    await openFormFromTool(
      addJournalEntry('E1', buildEntry({strikes: 60_000})),
    );
    await pressButtons('Close', '60,000');
    fireEvent(screen.getByLabelText('Strikes'), 'focus');
    expect(screen.getByLabelText('Strikes')).toHaveDisplayValue('60000');
  });

  test('suggests an earlier operator', async () => {
    await openFormFromTool(
      addJournalEntry('E1', buildEntry({operator: 'M. Keller'})),
    );
    await fillFields({Operator: 'kel'});
    await pressButtons('M. Keller');
    expect(screen.getByLabelText('Operator')).toHaveDisplayValue('M. Keller');
  });

  test('opens the picker without a tool: recent tools first, scrapped ones left out', async () => {
    await renderApp([
      ADD_TOOL,
      addTool('T2', buildTool({number: 'T2', status: 'scrapped'})),
      addTool('T3', buildTool({number: 'T3'})),
      addJournalEntry('E1', buildEntry({toolId: 'T3'})),
    ]);
    await openTab('Journal');
    await pressButtons('Log strikes');
    expect(
      screen.getAllByText(/^T\d$/).map(text => text.props.children),
    ).toEqual(['T3', 'T1']);
  });

  test('offers to add a tool if there is none, and then continues', async () => {
    await renderApp();
    await openTab('Journal');
    await pressButtons('Log strikes', 'Add tool');
    await fillFields({'Tool number': 'T1', 'Service interval': '1000'});
    await pressButtons('Save tool');
    expect(screen.getByRole('radio', {name: 'T1'})).toBeOnTheScreen();
  });
});

describe('good parts', () => {
  test('follows strikes × cavities − scrap', async () => {
    await openFormFromTool();
    await fillFields({Strikes: '6000', Scrap: '144'});
    expect(screen.getByLabelText('Good parts')).toHaveDisplayValue('11,856');
  });

  test('is saved as the automatic value if it was cleared', async () => {
    const app = await openFormFromTool();
    await fillFields({Strikes: '6000', Scrap: '144', 'Good parts': ''});
    await pressButtons('Save entry');
    expect(await app.readEntries()).toMatchObject([{goodParts: 11_856}]);
  });

  test('stops following once it is edited', async () => {
    await openFormFromTool();
    await fillFields({Strikes: '6000', 'Good parts': '5000', Scrap: '144'});
    expect(screen.getByLabelText('Good parts')).toHaveDisplayValue('5,000');
  });
});

describe('the effect', () => {
  test('shows the count before and after', async () => {
    await openFormFromTool();
    await fillFields({Strikes: '6000'});
    expect(
      screen.getByText('Since service: 85,000 → 91,000'),
    ).toBeOnTheScreen();
  });

  test('of an edit replaces the saved strikes', async () => {
    await openFormFromTool(
      addJournalEntry('E1', buildEntry({strikes: 60_000})),
    );
    await pressButtons('Close', '60,000');
    await fillFields({Strikes: '6000'});
    expect(
      screen.getByText('Since service: 145,000 → 91,000'),
    ).toBeOnTheScreen();
  });

  test('says that an entry dated yesterday comes before today’s service', async () => {
    await openFormFromTool(...SERVICE_TODAY);
    await fillFields({Strikes: '6000'});
    await chooseOption('Yesterday');
    expect(
      screen.getByText(/comes before the grinding on 19 Jan 2027/),
    ).toBeOnTheScreen();
  });

  test('points out a second entry for the same tool, date and shift', async () => {
    await openFormFromTool(addJournalEntry('E1', buildEntry()));
    expect(screen.getByText('Shift A is already logged')).toBeOnTheScreen();
  });
});

describe('Ran before the service', () => {
  test('is not offered without a service on the entry’s date', async () => {
    await openFormFromTool();
    expect(screen.queryByRole('switch')).not.toBeOnTheScreen();
  });

  test('leaves the entry out of the since-service count', async () => {
    await openFormFromTool(...SERVICE_TODAY);
    await fillFields({Strikes: '6000'});
    await toggleSwitch('Ran before the service');
    await pressButtons('Save entry');
    expect(screen.getByLabelText('Strikes since service: 0')).toBeOnTheScreen();
  });

  test('is saved as false once the date no longer offers it', async () => {
    const app = await openFormFromTool(...SERVICE_TODAY);
    await fillFields({Strikes: '6000'});
    await toggleSwitch('Ran before the service');
    await chooseOption('Yesterday');
    await pressButtons('Save entry');
    expect(await app.readEntries()).toMatchObject([{isBeforeService: false}]);
  });
});

describe('saving', () => {
  test('rejects a future date at its field', async () => {
    await openFormFromTool();
    await fillFields({Strikes: '6000'});
    await chooseOption('Other');
    await pickLocalTime('2027-01-20T00:30');
    await pressButtons('Save entry');
    expect(
      screen.getByText('Choose today or an earlier date.'),
    ).toBeOnTheScreen();
  });

  test('with "Save, add next" keeps the date, shift and operator', async () => {
    const app = await openFormFromTool(
      addTool('T2', buildTool({number: 'T2'})),
    );
    await fillFields({Strikes: '6000', Scrap: '10', Operator: 'S. Novak'});
    await chooseOption('Yesterday');
    await chooseOption('B');
    await pressButtons('Save, add next');
    await chooseOption('T2');
    await fillFields({Strikes: '500'});
    await pressButtons('Save entry');
    expect((await app.readEntries())[1]).toMatchObject({
      toolId: 'T2',
      date: '2027-01-18',
      shift: 'B',
      operator: 'S. Novak',
      goodParts: 500,
      scrap: 0,
    });
  });

  test.each(['Save entry', 'Save, add next'])(
    'stores one entry on a double tap of "%s"',
    async label => {
      const app = await openFormFromTool();
      await fillFields({Strikes: '6000'});
      await doubleTapButton(label);
      expect(await app.readEntries()).toHaveLength(1);
    },
  );

  test('keeps the input and shows the error toast if the write fails', async () => {
    const app = await openFormFromTool();
    await fillFields({Strikes: '6000'});
    app.storage.rejectWrites();
    await pressButtons('Save entry');
    expect(screen.getByText('Couldn’t save')).toBeOnTheScreen();
    expect(screen.getByLabelText('Strikes')).toHaveDisplayValue('6,000');
  });

  test('stores the entry once when it is retried after a failed write', async () => {
    const app = await openFormFromTool();
    await fillFields({Strikes: '6000'});
    app.storage.rejectWrites();
    await pressButtons('Save entry');
    app.storage.acceptAllCalls();
    await pressButtons('Save entry');
    expect(await app.readEntries()).toHaveLength(1);
  });
});
