import AxeBuilder from '@axe-core/playwright';
import {expect, test} from './support/test';
import {allViews} from './views';
import {openView, waitForTransitions} from './views/view';

// These rules are about a hardware keyboard's tab order in a browser, which the phone app does not have.
const BROWSER_ONLY_RULES = ['aria-hidden-focus', 'scrollable-region-focusable'];

for (const view of allViews) {
  test(`${view.name} has no WCAG A or AA violation in either theme`, async ({
    page,
  }) => {
    await page.setViewportSize({width: 390, height: view.height ?? 844});
    await openView(page, view);

    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({colorScheme});
      await waitForTransitions(page);
      const {violations} = await new AxeBuilder({page})
        .withTags(['wcag2a', 'wcag2aa'])
        .disableRules(BROWSER_ONLY_RULES)
        .analyze();
      expect(
        violations.flatMap(({id, nodes}) =>
          nodes.map(({html}) => `${colorScheme} ${id}: ${html}`),
        ),
      ).toEqual([]);
    }
  });
}
