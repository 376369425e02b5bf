import type {Page} from '@playwright/test';
import {
  chooseOption,
  fillFields,
  openTab,
  pressButtons,
} from '../support/actions';

/** A name presses that button. */
type Step =
  | string
  | RegExp
  | {tab: string}
  | {option: string | RegExp}
  | {fields: Record<string, string>}
  | {search: string}
  | ((page: Page) => Promise<unknown>);

/** One screen, sheet, dialog or state, for the screenshots and the accessibility test. */
export interface View {
  name: string;
  /** The preview's options, such as `data=empty`. */
  query?: string;
  steps: Step[];
  /** A window height that shows all of a screen that scrolls. */
  height?: number;
}

/** Longer than any transition in the app. */
const SETTLE_TIMEOUT_MS = 450;
const SEED_TIMEOUT_MS = 100_000;

export function runStep(page: Page, step: Step) {
  if (typeof step === 'string' || step instanceof RegExp) {
    return pressButtons(page, step);
  }
  if (typeof step === 'function') {
    return step(page);
  }
  if ('tab' in step) {
    return openTab(page, step.tab);
  }
  if ('option' in step) {
    return chooseOption(page, step.option);
  }
  return 'fields' in step
    ? fillFields(page, step.fields)
    : page.getByRole('searchbox').fill(step.search);
}

export async function waitForTransitions(page: Page) {
  await page.evaluate('document.fonts.ready');
  await page.waitForTimeout(SETTLE_TIMEOUT_MS);
}

export async function openView(page: Page, {query = '', steps}: View) {
  await page.goto(`/?${query}`);
  await page.locator('#root svg').first().waitFor({timeout: SEED_TIMEOUT_MS});
  for (const step of steps) {
    await runStep(page, step);
  }
}
