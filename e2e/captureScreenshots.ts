// Writes one picture per view to build/screenshots/, with its four variants side by side.
import {mkdirSync} from 'node:fs';
import sharp from 'sharp';
import {test} from './support/test';
import {allViews} from './views';
import {openView, waitForTransitions} from './views/view';

const OUTPUT_DIRECTORY = 'build/screenshots';
const GAP = 16;

const VARIANTS = [
  {width: 390, height: 844, colorScheme: 'light'},
  {width: 390, height: 844, colorScheme: 'dark'},
  {width: 320, height: 568, colorScheme: 'light'},
  {width: 320, height: 568, colorScheme: 'dark'},
] as const;

for (const view of allViews) {
  test(view.name, async ({page}) => {
    await openView(page, view);

    const layers = [];
    let left = GAP;
    for (const {width, height, colorScheme} of VARIANTS) {
      await page.setViewportSize({width, height: view.height ?? height});
      await page.emulateMedia({colorScheme});
      await waitForTransitions(page);
      layers.push({input: await page.screenshot(), left, top: GAP});
      left += width + GAP;
    }

    const height = (view.height ?? VARIANTS[0].height) + 2 * GAP;
    mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
    await sharp({
      create: {width: left, height, channels: 3, background: '#8793A3'},
    })
      .composite(layers)
      .toFile(`${OUTPUT_DIRECTORY}/${view.name}.png`);
  });
}
