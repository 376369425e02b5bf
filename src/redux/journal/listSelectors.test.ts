import {buildEntry, buildTool} from '../../../test/support/builders';
import {createTestStore} from '../../../test/support/testStore';
import {addTool} from '../tools/commands';
import {addJournalEntry} from './commands';
import {selectJournalItems, selectLatestToolEntries} from './listSelectors';

const NO_FILTER = {toolId: null, shift: null, month: null};

function createThreeMonthStore() {
  return createTestStore([
    addTool('T1', buildTool()),
    addJournalEntry('January', buildEntry({date: '2027-01-05'})),
    addJournalEntry('November', buildEntry({date: '2026-11-05', shift: 'C'})),
    addJournalEntry('December', buildEntry({date: '2026-12-05'})),
  ]);
}

test.each([
  [2, ['2027-01-05', 'January']],
  [3, ['2027-01-05', 'January', '2026-12-05', 'December']],
])(
  'builds only the months that %d items need',
  async (minItemCount, expectedKeys) => {
    const store = await createThreeMonthStore();
    expect(
      store
        .select(selectJournalItems, NO_FILTER, minItemCount)
        .map(item => item.key),
    ).toEqual(expectedKeys);
  },
);

test('continues past months without a match', async () => {
  const store = await createThreeMonthStore();
  expect(
    store
      .select(selectJournalItems, {...NO_FILTER, shift: 'C'}, 1)
      .map(item => item.key),
  ).toEqual(['2026-11-05', 'November']);
});

test('takes a tool’s latest entries from as many months as needed', async () => {
  const store = await createThreeMonthStore();
  expect(
    store.select(selectLatestToolEntries, 'T1', 2).map(entry => entry.id),
  ).toEqual(['January', 'December']);
});
