import {screen} from '@testing-library/react-native';
import {renderApp} from '../../../../test/support/renderApp';
import {
  fillFields,
  openTab,
  pressButtons,
} from '../../../../test/support/userActions';
import {setBudget} from '../../../redux/costs/commands';
import type {Command} from '../../../redux/types';

async function openBudgetSheet(...commands: Command[]) {
  const app = await renderApp(commands);
  await openTab('Costs');
  await pressButtons(/^(Set budget|Budget:)/);
  return app;
}

async function saveBudgetText(text: string) {
  await fillFields({Budget: text});
  await pressButtons('Save budget');
}

describe('a typed budget', () => {
  test.each([
    ['1000', '€1,000.00'],
    ['1.234,56', '€1,234.56'],
    ['€ 80', '€80.00'],
  ])('of "%s" is saved as %s', async (text, expectedAmount) => {
    await openBudgetSheet();
    await saveBudgetText(text);
    expect(
      screen.getByRole('button', {name: `Budget: ${expectedAmount}`}),
    ).toBeOnTheScreen();
  });

  test.each([
    ['1.250', '1.250 can be read two ways. Type 1250 or 1.25.'],
    ['0', 'Enter an amount above 0, or clear the field for no budget.'],
    ['-5', 'The number can’t be negative.'],
    ['100000000', 'Enter at most 99,999,999.99.'],
  ])('of "%s" is rejected with its cause', async (text, expectedError) => {
    const app = await openBudgetSheet();
    await saveBudgetText(text);
    expect(screen.getByRole('alert', {name: expectedError})).toBeOnTheScreen();
    expect((await app.readStoredArchive()).budgets).toEqual([]);
  });

  test('is stored for the shown month', async () => {
    const app = await renderApp();
    await openTab('Costs');
    await pressButtons('Next month', 'Set budget');
    await saveBudgetText('500');
    expect((await app.readStoredArchive()).budgets).toEqual([
      {month: '2027-02', amountCents: 50_000},
    ]);
  });

  test('stays in the field when the write fails', async () => {
    const app = await openBudgetSheet();
    app.storage.rejectWrites();
    await saveBudgetText('500');
    expect(screen.getByText('Couldn’t save')).toBeOnTheScreen();
    expect(screen.getByLabelText('Budget')).toHaveDisplayValue('500.00');
  });
});

describe('a saved budget', () => {
  test('fills the field', async () => {
    await openBudgetSheet(setBudget('2027-01', 800_000));
    expect(screen.getByLabelText('Budget')).toHaveDisplayValue('8,000.00');
  });

  test('is removed by saving the cleared field', async () => {
    const app = await openBudgetSheet(setBudget('2027-01', 800_000));
    await pressButtons('Clear budget', 'Save budget');
    expect((await app.readStoredArchive()).budgets).toEqual([]);
  });
});

describe('the previous month’s amount', () => {
  test('can be saved without typing', async () => {
    await openBudgetSheet(setBudget('2026-12', 750_000));
    await pressButtons('Same as December: €7,500.00', 'Save budget');
    expect(screen.getByLabelText('Budget: €7,500.00')).toBeOnTheScreen();
  });

  test('clears the error of the text that it replaces', async () => {
    await openBudgetSheet(setBudget('2026-12', 750_000));
    await saveBudgetText('1.250');
    await pressButtons(/^Same as/);
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('is not offered if that month has no budget', async () => {
    await openBudgetSheet(setBudget('2026-11', 750_000));
    expect(screen.queryByRole('button', {name: /^Same as/})).toBeNull();
  });
});
