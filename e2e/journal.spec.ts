import {
  fillFields,
  getButton,
  getFigure,
  openTab,
  pressButtons,
  swipeElement,
} from './support/actions';
import {expect, test} from './support/test';

test('a new tool and its strikes are still there after a reload', async ({
  page,
}) => {
  await page.goto('/?data=empty');
  await pressButtons(page, 'Add first tool');
  await fillFields(page, {
    'Tool number': 'WZ-1',
    'Service interval': '100000',
    'Since service': '85000',
  });
  await pressButtons(page, 'Save tool', 'Log strikes');
  await fillFields(page, {Strikes: '6000'});
  await pressButtons(page, 'Save entry');
  await page.getByText('Entry saved').waitFor();

  await page.reload();
  await pressButtons(page, /WZ-1/);
  await expect(getFigure(page, 'Strikes since service: 91,000')).toBeVisible();
});

test.describe('a swiped row', () => {
  const ROW_NAME = /^WZ-0877 · 7,300 strikes · shift A/;

  test.beforeEach(async ({page}) => {
    await page.goto('/');
    await openTab(page, 'Journal');
    await swipeElement(getButton(page, ROW_NAME), {deltaX: -160});
  });

  test('opens its entry with Edit', async ({page}) => {
    await pressButtons(page, 'Edit');
    await expect(page.getByRole('textbox', {name: 'Strikes'})).toHaveValue(
      '7,300',
    );
  });

  test('stays deleted after a reload', async ({page}) => {
    await pressButtons(page, 'Delete');
    await page.getByText('Entry deleted').waitFor();
    await page.reload();
    await openTab(page, 'Journal');
    await getButton(page, /^WZ-2210/).waitFor();
    await expect(getButton(page, ROW_NAME)).toBeHidden();
  });

  test('returns with Undo', async ({page}) => {
    await pressButtons(page, 'Delete', 'Undo');
    await expect(getButton(page, ROW_NAME)).toBeVisible();
  });

  test('closes on a tap', async ({page}) => {
    await pressButtons(page, 'Hide actions');
    await expect(getButton(page, 'Delete')).toBeHidden();
  });

  test('closes when another row is swiped', async ({page}) => {
    await swipeElement(getButton(page, /^WZ-2210/), {deltaX: -160});
    await expect(page.getByRole('button', {name: 'Delete'})).toHaveCount(1);
  });
});

test('a vertical drag on a row scrolls the journal', async ({page}) => {
  await page.goto('/');
  await openTab(page, 'Journal');
  await swipeElement(getButton(page, /^WZ-0412/), {deltaY: -300});
  await expect(page.getByRole('heading', {name: 'Today'})).not.toBeInViewport();
});

test('a mouse drag reveals the actions of a row', async ({page}) => {
  await page.goto('/');
  await openTab(page, 'Journal');
  const row = getButton(page, /^WZ-0412/);
  await row.hover();
  await page.mouse.down();
  await page.mouse.move(30, (await row.boundingBox()).y + 32, {steps: 10});
  await page.mouse.up();
  await pressButtons(page, 'Edit');
  await expect(getButton(page, 'Tool: WZ-0412')).toBeVisible();
});
