import {screen} from '@testing-library/react-native';
import range from 'lodash/range';
import {renderApp} from '../../../test/support/renderApp';
import {addDoneOrder, addTestTool} from '../../../test/support/setupCommands';
import {openTab, pressButtons} from '../../../test/support/userActions';

/** Gives tools T1, T2, … one done order each, with the labour cost at their index. */
async function openCostsWithLabour(labourCostsCents: number[]) {
  await renderApp(
    labourCostsCents.flatMap((labourCostCents, index) => {
      const toolId = `T${index + 1}`;
      return [
        addTestTool(toolId),
        ...addDoneOrder(`O${index + 1}`, {toolId, labourCostCents}),
      ];
    }),
  );
  await openTab('Costs');
}

function getRankedRows() {
  return screen.getAllByLabelText(/^\d+\. T\d+:/);
}

describe('the ranking on Costs', () => {
  test('lists the highest cost first', async () => {
    await openCostsWithLabour([10_000, 30_000]);
    const [firstRow, secondRow] = getRankedRows();
    expect(firstRow).toHaveAccessibleName(/^1\. T2: €300\.00/);
    expect(secondRow).toHaveAccessibleName(/^2\. T1: €100\.00/);
  });

  test('is limited to four tools', async () => {
    await openCostsWithLabour([500, 400, 300, 200, 100]);
    expect(getRankedRows()).toHaveLength(4);
  });

  test('leads to Tool detail', async () => {
    await openCostsWithLabour([10_000, 30_000]);
    await pressButtons('T2');
    expect(screen.getByRole('heading', {name: 'T2'})).toBeOnTheScreen();
  });
});

describe('the full ranking', () => {
  test('lists every tool with a cost', async () => {
    await openCostsWithLabour([500, 400, 300, 200, 100, 0]);
    await pressButtons('All tools by cost');
    expect(getRankedRows()).toHaveLength(5);
  });

  test('states the labour and material of a tool', async () => {
    await openCostsWithLabour([10_000]);
    await pressButtons('All tools by cost');
    expect(screen.getByText('Labour €100.00')).toBeOnTheScreen();
    expect(screen.getByText('Material €0.00')).toBeOnTheScreen();
  });

  test('mounts only the first rows of a long list', async () => {
    await openCostsWithLabour(range(1, 41));
    await pressButtons('All tools by cost');
    expect(screen.getByRole('heading', {name: '40 tools'})).toBeOnTheScreen();
    expect(getRankedRows().length).toBeLessThan(20);
  });

  test('shows its empty state once the only order is reopened', async () => {
    await openCostsWithLabour([10_000]);
    await pressButtons('All tools by cost', 'T1', 'Grinding');
    await pressButtons('Reopen', 'Reopen order', 'Back', 'Back');
    expect(screen.getByText('No costs in this month')).toBeOnTheScreen();
  });
});
