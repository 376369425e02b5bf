import {screen, within} from '@testing-library/react-native';
import {renderApp} from '../../../../test/support/renderApp';
import {
  addDoneOrder,
  addTestPart,
  addTestTool,
} from '../../../../test/support/setupCommands';
import {openTab, pressButtons} from '../../../../test/support/userActions';
import {updateSettings} from '../../../redux/settings/commands';
import type {Command} from '../../../redux/types';

async function openChart(...commands: Command[]) {
  await renderApp([addTestTool('T1'), ...commands]);
  await openTab('Costs');
  return screen.getByRole('img', {name: /^Spend by month/});
}

test('states the exact spend of six months, oldest first', async () => {
  const chart = await openChart(
    ...addDoneOrder('O1', {labourCostCents: 99_900}, '2026-07-31T12:00'),
    ...addDoneOrder('O2', {labourCostCents: 512_345}, '2026-08-01T12:00'),
    ...addDoneOrder('O3', {labourCostCents: 80_000}),
  );
  expect(chart).toHaveAccessibleName(
    'Spend by month: August €5,123.45, September €0.00, October €0.00, November €0.00, December €0.00, January €800.00',
  );
});

test('ends at the shown month', async () => {
  const chart = await openChart();
  await pressButtons('Previous month');
  expect(
    screen.getByRole('heading', {name: '6 months to Dec 2026'}),
  ).toBeOnTheScreen();
  expect(chart).toHaveAccessibleName(/: July .* December €0\.00$/);
});

test('labels every bar when all months are 0', async () => {
  const chart = await openChart();
  expect(within(chart).getAllByText('€0')).toHaveLength(6);
});

test('labels a small month beside one huge month', async () => {
  const chart = await openChart(
    ...addDoneOrder('O1', {labourCostCents: 500}, '2026-12-01T12:00'),
    ...addDoneOrder('O2', {labourCostCents: 9_500_000_000}),
  );
  expect(within(chart).getByText('€5')).toBeOnTheScreen();
  expect(within(chart).getByText('€95M')).toBeOnTheScreen();
});

test('abbreviates billions', async () => {
  const chart = await openChart(
    addTestPart('P1', {stock: 50, unitPriceCents: 5_000_000_000}),
    ...addDoneOrder('O1', {partLines: [{partId: 'P1', qty: 50}]}),
  );
  expect(within(chart).getByText('€2.5B')).toBeOnTheScreen();
});

test('moves a long currency symbol from the bars to the caption', async () => {
  const chart = await openChart(updateSettings({currency: 'CHF'}));
  expect(screen.getByText('Spend in CHF')).toBeOnTheScreen();
  expect(chart).not.toHaveTextContent(/CHF/);
});
