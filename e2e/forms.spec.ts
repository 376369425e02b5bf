import {
  chooseOption,
  fillFields,
  getButton,
  getField,
  openTab,
  pressButtons,
  swipeElement,
} from './support/actions';
import {expect, test} from './support/test';

test.describe('the tool form', () => {
  test.beforeEach(async ({page}) => {
    await page.goto('/?data=empty');
    await pressButtons(page, 'Add first tool');
  });

  test('scrolls to the first error on Save', async ({page}) => {
    await page.setViewportSize({width: 390, height: 568});
    await fillFields(page, {'Tool number': 'WZ-1'});
    await pressButtons(page, 'Save tool');
    await expect(page.getByText('Enter the service interval.')).toBeInViewport({
      ratio: 1,
    });
  });

  test('moves the focus to the next field on Return', async ({page}) => {
    await getField(page, 'Tool number').press('Enter');
    await expect(getField(page, 'Customer')).toBeFocused();
  });

  test('keeps the focused field in view when the space shrinks as it does for a keyboard', async ({
    page,
  }) => {
    await getField(page, 'Steel grade').click();
    await page.setViewportSize({width: 390, height: 400});
    await expect(getField(page, 'Steel grade')).toBeInViewport({ratio: 1});
  });
});

test.describe('the tool picker', () => {
  test.beforeEach(async ({page}) => {
    await page.goto('/');
    await openTab(page, 'Journal');
    await pressButtons(page, 'Log strikes');
  });

  test('passes the focus to Strikes', async ({page}) => {
    await chooseOption(page, /WZ-2210/);
    await expect(getField(page, 'Strikes')).toBeFocused();
  });

  test('closes on a swipe down', async ({page}) => {
    await swipeElement(page.getByRole('heading', {name: 'Choose a tool'}), {
      deltaY: 200,
    });
    await expect(page.getByRole('dialog')).toBeHidden();
  });
});

test.describe('a budget of 12,000.00', () => {
  test.beforeEach(async ({page}) => {
    await page.goto('/');
    await openTab(page, 'Costs');
    await pressButtons(page, /^Budget/);
    await expect(getField(page, 'Budget')).toHaveValue('12000.00');
  });

  test('is replaced by typing', async ({page}) => {
    await page.keyboard.type('1.234,5');
    await pressButtons(page, 'Save budget');
    await expect(getButton(page, 'Budget: €1,234.50')).toBeVisible();
  });

  test('becomes 1,200.00 if its last four characters are deleted', async ({
    page,
  }) => {
    for (const key of [
      'End',
      'Backspace',
      'Backspace',
      'Backspace',
      'Backspace',
    ]) {
      await page.keyboard.press(key);
    }
    await pressButtons(page, 'Save budget');
    await expect(getButton(page, 'Budget: €1,200.00')).toBeVisible();
  });
});
