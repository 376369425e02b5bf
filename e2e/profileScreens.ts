// Times each screen in Chromium, on the sample shop and on ten years of records.
import {test} from './support/test';
import {openView, runStep, waitForTransitions} from './views/view';

const DATA_SETS = ['sample', 'large'];

const scrollDown = async page => {
  await page.mouse.move(195, 500);
  await page.mouse.wheel(0, 1500);
};
const dismissToast = page => page.getByRole('alert').click();

/** Each continues from the one before. Only its last step is timed. */
const ACTIONS = {
  'Open Signals': [/^Signals/],
  'Open Settings': ['Back', 'Settings'],
  'Open Tools': ['Close', {tab: 'Tools'}],
  'Search tools': [{search: '1'}],
  'Open Tool detail': [/WZ-.*In operation/],
  'Open the tool form': ['Edit tool'],
  'Save a tool': ['Save tool'],
  'Open Journal': [dismissToast, 'Back', {tab: 'Journal'}],
  'Scroll the journal': [scrollDown],
  'Open the entry form and picker': ['Log strikes'],
  'Type strikes': [{option: /WZ-/}, {fields: {Strikes: '6'}}],
  'Save an entry': ['Save entry'],
  'Open Orders': [dismissToast, {tab: 'Orders'}],
  'Search orders': ['Search orders', {search: '1'}],
  'Open Order detail': [/WZ-/],
  'Open the order form': ['Edit order'],
  'Open the completion sheet': ['Close', 'Complete'],
  'Complete an order': [/^Complete (order|anyway)/],
  'Open Parts': [dismissToast, 'Back', {tab: 'Parts'}],
  'Search parts': [{search: 'punch'}],
  'Open Part detail': [/^Piercing punch/],
  'Save a restock': ['Restock', 'Save purchase'],
  'Open Costs': [dismissToast, 'Back', {tab: 'Costs'}],
  'Change the month': ['Previous month'],
  'Return to Overview': [{tab: 'Overview'}],
};

/** Returns the main thread's busy time so far, and its render time as React's Profiler reports it. */
async function readTimers(page, session) {
  await waitForTransitions(page);
  const {metrics} = await session.send('Performance.getMetrics');
  return {
    mainThreadMs:
      metrics.find(({name}) => name === 'TaskDuration').value * 1000,
    renderMs: await page.evaluate('window.totalRenderMs'),
  };
}

test('times each screen', async ({page}) => {
  test.slow();
  const session = await page.context().newCDPSession(page);
  await session.send('Performance.enable');
  const table = {};

  for (const dataSet of DATA_SETS) {
    await openView(page, {name: dataSet, query: `data=${dataSet}`, steps: []});
    for (const [name, steps] of Object.entries(ACTIONS)) {
      for (const step of steps.slice(0, -1)) {
        await runStep(page, step);
      }
      const start = await readTimers(page, session);
      await runStep(page, steps.at(-1));
      const end = await readTimers(page, session);
      table[name] = {
        ...table[name],
        [`${dataSet}: render, ms`]: Math.round(end.renderMs - start.renderMs),
        [`${dataSet}: total, ms`]: Math.round(
          end.mainThreadMs - start.mainThreadMs,
        ),
      };
    }
  }
  console.table(table);
});
