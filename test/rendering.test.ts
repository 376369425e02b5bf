import {screen} from '@testing-library/react-native';
import times from 'lodash/times';
import {addJournalEntry} from '../src/redux/journal/commands';
import {selectJournalItems} from '../src/redux/journal/listSelectors';
import {addOrder} from '../src/redux/orders/commands';
import {addPart} from '../src/redux/parts/commands';
import {addTool} from '../src/redux/tools/commands';
import {buildEntry, buildOrder, buildPart, buildTool} from './support/builders';
import {renderApp} from './support/renderApp';
import {
  chooseOption,
  fillFields,
  openTab,
  pressButtons,
} from './support/userActions';

function createRecords(count) {
  return times(count).flatMap(index => {
    const toolId = `T${index + 1}`;
    return [
      addTool(toolId, buildTool({number: toolId})),
      addJournalEntry(`E${index}`, buildEntry({toolId, date: '2027-01-18'})),
      addOrder(`O${index}`, buildOrder({toolId, resetting: false})),
      addPart(`P${index}`, buildPart({name: `P${index + 1}`})),
    ];
  });
}

/** `Text` creates a new style array on each render, so the same array means no render. */
function getRenderedStyle(text) {
  return screen.getByText(text).props.style;
}

async function saveEntry() {
  await fillFields({Strikes: '500'});
  await pressButtons('Save entry', 'Entry saved');
}

describe('a save leaves the other rows unrendered', () => {
  const SAVES = {
    Tools: async () => {
      await pressButtons('T1', 'Log strikes');
      await saveEntry();
      await pressButtons('Back');
    },
    Journal: async () => {
      await pressButtons('Log strikes');
      await chooseOption('T1');
      await saveEntry();
    },
    Orders: () => pressButtons('T1', 'Complete', 'Complete order', 'Back'),
    Parts: () => pressButtons('Restock P1', 'Save purchase'),
  };

  test.each([
    ['Tools', 'T2'],
    ['Journal', 'T2'],
    ['Orders', 'T2'],
    ['Parts', 'P2'],
  ])('on %s', async (tab, otherRowText) => {
    await renderApp(createRecords(2));
    await openTab(tab);
    const styleBefore = getRenderedStyle(otherRowText);
    await SAVES[tab]();
    expect(getRenderedStyle(otherRowText)).toBe(styleBefore);
  });
});

describe('a hidden tab', () => {
  beforeEach(async () => {
    await renderApp(createRecords(1));
    await openTab('Journal');
    await openTab('Tools');
    await pressButtons('T1', 'Log strikes');
  });

  test('runs no selector on a save', async () => {
    selectJournalItems.resetRecomputations();
    await saveEntry();
    expect(selectJournalItems.recomputations()).toBe(0);
  });

  test('shows the save once it is selected', async () => {
    await saveEntry();
    await pressButtons('Back');
    await openTab('Journal');
    expect(screen.getByLabelText(/^T1 · 500 strikes/)).toBeOnTheScreen();
  });
});

test.each(['Tools', 'Journal', 'Orders'])(
  '%s mounts only the first rows of 100',
  async tab => {
    await renderApp(createRecords(100));
    await openTab(tab);
    expect(screen.getAllByText(/^[TP]\d+$/).length).toBeLessThan(20);
  },
);
