import {
  chooseOption,
  fillFields,
  getFigure,
  openTab,
  pressButtons,
} from './support/actions';
import {expect, test} from './support/test';

async function logStrikesFromOverview(page, strikes) {
  await pressButtons(page, 'Log strikes');
  await chooseOption(page, 'WZ-1');
  await fillFields(page, {Strikes: strikes});
  await pressButtons(page, 'Save entry');
}

test('one tool goes from a fresh install through warning, overdue and service to its costs', async ({
  page,
}) => {
  await page.goto('/?data=empty');
  await pressButtons(page, 'Add first tool');
  await fillFields(page, {
    'Tool number': 'WZ-1',
    'Service interval': '100000',
    'Since service': '85000',
  });
  await pressButtons(page, 'Save tool', 'Back');

  await test.step('passing the warning limit raises a warning', async () => {
    await logStrikesFromOverview(page, '6000');
    await pressButtons(page, 'Signals, 1 open');
    await expect(page.getByText('WZ-1 is close to service')).toBeVisible();
  });

  await test.step('passing the interval makes it overdue', async () => {
    await pressButtons(page, 'Back');
    await logStrikesFromOverview(page, '10000');
    await pressButtons(page, 'Signals, 1 open');
    await expect(
      page.getByText('1,000 strikes over its interval'),
    ).toBeVisible();
  });

  await test.step('the service clears the signal', async () => {
    await pressButtons(page, /^WZ-1 is overdue/);
    await fillFields(page, {'Labour cost': '400,00'});
    await pressButtons(
      page,
      'Save order',
      'Complete',
      'Complete order',
      'Back',
    );
    await expect(page.getByText('All clear')).toBeVisible();
  });

  await test.step('Costs relates the labour to the strikes', async () => {
    await pressButtons(page, 'Back');
    await openTab(page, 'Costs');
    await expect(
      getFigure(page, 'Per 10,000 strikes: €250.00, 16,000 strikes'),
    ).toBeVisible();
  });
});
