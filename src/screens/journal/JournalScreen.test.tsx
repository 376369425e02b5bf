import {screen} from '@testing-library/react-native';
import {buildEntry, buildTool} from '../../../test/support/builders';
import {renderApp} from '../../../test/support/renderApp';
import {
  chooseOption,
  fillFields,
  openTab,
  pressButtons,
  runAccessibilityAction,
} from '../../../test/support/userActions';
import {addJournalEntry} from '../../redux/journal/commands';
import {addTool} from '../../redux/tools/commands';

const FIRST_ROW = /^T1 · 100 strikes/;

async function openJournal() {
  const app = await renderApp([
    addTool('T1', buildTool()),
    addTool('T2', buildTool({number: 'T2'})),
    addJournalEntry('E1', buildEntry({strikes: 100})),
    addJournalEntry('E2', buildEntry({strikes: 200, toolId: 'T2', shift: 'B'})),
    addJournalEntry('E3', buildEntry({strikes: 400, date: '2026-12-31'})),
  ]);
  await openTab('Journal');
  return app;
}

function listStrikes() {
  return screen.queryAllByText(/^\d00$/).map(text => text.props.children);
}

test('lists the newest entry first', async () => {
  await openJournal();
  expect(listStrikes()).toEqual(['200', '100', '400']);
});

test('totals the strikes of each day', async () => {
  await openJournal();
  expect(
    screen.getAllByText(/^\d+ strikes$/).map(text => text.props.children),
  ).toEqual(['300 strikes', '400 strikes']);
});

test.each([
  ['All tools', 'T1', ['100', '400']],
  ['All shifts', 'Shift B', ['200']],
  ['Any month', 'December 2026', ['400']],
])('narrows "%s" to %s', async (chip, option, expected) => {
  await openJournal();
  await pressButtons(chip);
  await chooseOption(option);
  expect(listStrikes()).toEqual(expected);
});

test('logs strikes for the tool that it is filtered to', async () => {
  await openJournal();
  await pressButtons('All tools');
  await chooseOption('T2');
  await pressButtons('Log strikes');
  expect(screen.getByLabelText('Tool: T2')).toBeOnTheScreen();
});

test('offers to clear filters that match nothing', async () => {
  await openJournal();
  await pressButtons('All shifts');
  await chooseOption('Shift C');
  await pressButtons('Clear filters');
  expect(listStrikes()).toHaveLength(3);
});

test('shows only its own entries when opened from a tool', async () => {
  await openJournal();
  await openTab('Tools');
  await pressButtons('T1', 'All journal entries');
  expect(listStrikes()).toEqual(['100', '400']);
});

test('opens the edit form from the swipe action', async () => {
  await openJournal();
  await runAccessibilityAction(FIRST_ROW, 'Edit');
  expect(screen.getByLabelText('Strikes')).toHaveDisplayValue('100');
});

test('closes only the form after an entry is moved to another month', async () => {
  await openJournal();
  await openTab('Tools');
  await pressButtons('T1', '31 Dec 2026');
  await chooseOption('Yesterday');
  await pressButtons('Save entry');
  expect(screen.getByRole('button', {name: 'Yesterday'})).toHaveTextContent(
    /400/,
  );
});

test('deletes an entry from the swipe action', async () => {
  await openJournal();
  await runAccessibilityAction(FIRST_ROW, 'Delete');
  expect(listStrikes()).toEqual(['200', '400']);
});

test('deletes an entry from its edited form without asking to discard', async () => {
  await openJournal();
  await pressButtons(FIRST_ROW);
  await fillFields({Strikes: '900'});
  await pressButtons('Delete entry');
  expect(listStrikes()).toEqual(['200', '400']);
});

test('stores the same entry again on Undo', async () => {
  const app = await openJournal();
  const [entry] = (await app.readStoredArchive()).journal['2027-01'];
  await runAccessibilityAction(FIRST_ROW, 'Delete');
  await pressButtons('Undo');
  expect((await app.readStoredArchive()).journal['2027-01']).toContainEqual(
    entry,
  );
});

test('offers Undo again if its write fails', async () => {
  const app = await openJournal();
  await runAccessibilityAction(FIRST_ROW, 'Delete');
  app.storage.rejectWrites();
  await pressButtons('Undo');
  app.storage.acceptAllCalls();
  await pressButtons('Undo');
  expect(listStrikes()).toEqual(['200', '100', '400']);
});
