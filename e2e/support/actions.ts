import type {Locator, Page} from '@playwright/test';

// A string name must match exactly; a regular expression may match part of the name.
type Name = string | RegExp;

const SWIPE_STEP_COUNT = 8;

export function getButton(page: Page, name: Name) {
  return page.getByRole('button', {name, exact: true}).first();
}

/** Finds a labelled figure, such as "Lifetime strikes: 91,000". */
export function getFigure(page: Page, name: Name) {
  return page.getByRole('group', {name, exact: true});
}

export function getField(page: Page, name: Name) {
  return page.getByRole('textbox', {name, exact: true});
}

/** Presses the buttons one after another. */
export async function pressButtons(page: Page, ...names: Name[]) {
  for (const name of names) {
    await getButton(page, name).click();
  }
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', {name}).click();
}

export async function chooseOption(page: Page, name: Name) {
  await page.getByRole('radio', {name, exact: true}).first().click();
}

export async function fillFields(
  page: Page,
  textByLabel: Record<string, string>,
) {
  for (const [label, text] of Object.entries(textByLabel)) {
    await getField(page, label).fill(text);
  }
}

/** Drags a finger from the centre of `locator` by the given distances. */
export async function swipeElement(locator: Locator, {deltaX = 0, deltaY = 0}) {
  await locator.click({trial: true});
  const box = await locator.boundingBox();
  const page = locator.page();
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= SWIPE_STEP_COUNT; step++) {
    const progress = step / SWIPE_STEP_COUNT;
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [
        {
          x: box.x + box.width / 2 + deltaX * progress,
          y: box.y + box.height / 2 + deltaY * progress,
        },
      ],
    });
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
}
