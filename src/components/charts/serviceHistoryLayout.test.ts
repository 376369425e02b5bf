import {
  buildEntry,
  buildOrder,
  buildTool,
} from '../../../test/support/builders';
import {createTestStore} from '../../../test/support/testStore';
import {addJournalEntry} from '../../redux/journal/commands';
import {addOrder, completeOrder} from '../../redux/orders/commands';
import {addTool} from '../../redux/tools/commands';
import {
  selectServiceHistory,
  selectToolFigures,
} from '../../redux/tools/figureSelectors';
import {BASELINE_Y, layOutServiceHistory} from './serviceHistoryLayout';

async function layOutTool(toolFields, ...commands) {
  const store = await createTestStore([
    addTool('T1', buildTool(toolFields)),
    ...commands,
  ]);
  const figures = store.select(selectToolFigures, 'T1');
  return layOutServiceHistory(
    store.select(selectServiceHistory, figures.tool),
    figures,
    300,
  );
}

test('draws a tool without strikes along the baseline', async () => {
  const {line} = await layOutTool({});
  expect(new Set(line.map(({y}) => y))).toEqual(new Set([BASELINE_Y]));
});

test('keeps a count of billions inside the chart', async () => {
  const {today} = await layOutTool({baseSinceService: 9_999_999_999});
  expect(today.y).toBeGreaterThan(0);
});

test('ends the projection at the interval if service is near', async () => {
  const {projection, intervalY} = await layOutTool(
    {},
    addJournalEntry('E1', buildEntry({strikes: 20_000})),
  );
  expect(projection.y).toBe(intervalY);
});

test('omits the label of a reset that would overlap "Today"', async () => {
  const {axisLabels} = await layOutTool(
    {},
    addJournalEntry('E1', buildEntry({date: '2026-01-05'})),
    addOrder('O1', buildOrder()),
    completeOrder('O1'),
  );
  expect(axisLabels.map(({text}) => text)).toEqual(['Today', '22 Oct']);
});
