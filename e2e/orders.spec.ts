import type {Locator} from '@playwright/test';
import {
  getButton,
  getField,
  getFigure,
  openTab,
  pressButtons,
} from './support/actions';
import {expect, test} from './support/test';

/** Uses the mouse, because the browser takes a vertical touch drag as a scroll. */
async function dragElement(source: Locator, target: Locator) {
  const page = source.page();
  await source.hover();
  const {x, y, width, height} = await target.boundingBox();
  await page.mouse.down();
  // The list disables its rows once the drag has begun.
  await expect(source).toHaveCSS('pointer-events', 'none');
  await page.mouse.move(x + width / 2, y + height, {steps: 20});
  await page.mouse.up();
}

async function openGrindingOrder(page, query = '') {
  await page.goto(`/?${query}`);
  await openTab(page, 'Orders');
  await pressButtons(page, /^Grinding WZ-1042/);
}

test('a dragged step keeps its new position after saving', async ({page}) => {
  await openGrindingOrder(page);
  await pressButtons(page, 'Edit order');
  const stepText = await getField(page, 'Step 1').inputValue();

  await dragElement(
    getButton(page, 'Reorder step 1'),
    getButton(page, 'Reorder step 3'),
  );
  await expect(getField(page, 'Step 3')).toHaveValue(stepText);
  await pressButtons(page, 'Save order');

  await expect(page.getByRole('checkbox').nth(2)).toHaveText(stepText);
});

test('a step added in a scrolled form drops where it is released', async ({
  page,
}) => {
  await openGrindingOrder(page);
  await pressButtons(page, 'Edit order');
  await getField(page, 'Technician').scrollIntoViewIfNeeded();
  await pressButtons(page, 'Add step');
  await getField(page, 'Step 5').fill('Oil the guides');

  await dragElement(
    getButton(page, 'Reorder step 3'),
    getButton(page, 'Reorder step 5'),
  );

  await expect(getField(page, 'Step 5')).toHaveValue('Shim to height');
});

test('a new step takes the focus and keeps it while typing', async ({page}) => {
  await openGrindingOrder(page);
  await pressButtons(page, 'Edit order', 'Add step');
  await expect(getField(page, 'Step 5')).toBeFocused();

  await page.keyboard.type('Oil the guides');

  await expect(getField(page, 'Step 5')).toHaveValue('Oil the guides');
});

test('completing with a shortage takes the stock below zero', async ({
  page,
}) => {
  await openGrindingOrder(page);
  await pressButtons(page, 'Complete');
  await expect(getFigure(page, 'Piercing punch Ø8: 0 → −2')).toBeVisible();

  await pressButtons(page, 'Complete anyway');

  await expect(page.getByText('2 used · −2 in stock')).toBeVisible();
});

test('the quantity of a part with the longest name stays editable at 320 pt', async ({
  page,
}) => {
  await page.setViewportSize({width: 320, height: 568});
  await openGrindingOrder(page, 'data=extreme');
  await pressButtons(page, 'Edit order');
  const quantity = getField(page, /^Quantity of/);

  await quantity.fill('7');
  await pressButtons(page, /^Increase Quantity/);

  await expect(quantity).toBeInViewport({ratio: 1});
  await expect(quantity).toHaveValue('8');
});
