import {
  chooseOption,
  fillFields,
  getButton,
  getFigure,
  openTab,
  pressButtons,
} from './support/actions';
import {expect, test} from './support/test';
import {waitForTransitions} from './views/view';

const TAP_INTERVAL_MS = 250;

/** Pauses the page's clock, so that the interval is exact however slow the machine is. */
async function doubleTapButton(page, name, firstTapResult) {
  await getButton(page, name).hover();
  await page.clock.pauseAt((await page.evaluate('Date.now()')) + 10_000);
  await page.mouse.down();
  await page.mouse.up();
  await page.getByText(firstTapResult).waitFor({state: 'attached'});
  await page.clock.runFor(TAP_INTERVAL_MS);
  await page.mouse.down();
  await page.mouse.up();
  await page.clock.resume();
  await waitForTransitions(page);
}

test.beforeEach(({page}) => page.goto('/'));

test('a double tap on Complete does not confirm a shortage', async ({page}) => {
  await openTab(page, 'Orders');
  await pressButtons(page, /^Grinding WZ-1042/);
  await doubleTapButton(page, 'Complete', 'Complete this order?');
  await expect(getFigure(page, 'Piercing punch Ø8: 0 → −2')).toBeVisible();
});

test('a double tap on Save does not select the tab that appears under it', async ({
  page,
}) => {
  await pressButtons(page, 'Log strikes');
  await chooseOption(page, /WZ-2210/);
  await fillFields(page, {Strikes: '500'});
  await doubleTapButton(page, 'Save entry', 'Entry saved');
  await expect(page.getByRole('tab', {selected: true})).toHaveText('Overview');
});

test('a double tap on Acknowledge leaves the next warning open', async ({
  page,
}) => {
  await pressButtons(page, /^Signals/);
  await doubleTapButton(page, /^Acknowledge: WZ-2210/, 'Warning acknowledged');
  await expect(
    getButton(page, 'Acknowledge: High scrap on WZ-1530'),
  ).toBeVisible();
});

test('a double tap on New order does not save the form that opens', async ({
  page,
}) => {
  await pressButtons(page, /WZ-2210/);
  await doubleTapButton(page, 'New order', 'Save order');
  await expect(page.getByRole('heading', {name: 'New order'})).toBeVisible();
});
