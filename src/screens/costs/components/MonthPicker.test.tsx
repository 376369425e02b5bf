import {screen} from '@testing-library/react-native';
import {setLocalTime} from '../../../../test/support/clock';
import {renderApp} from '../../../../test/support/renderApp';
import {
  advanceTime,
  chooseOption,
  openTab,
  pressButtons,
} from '../../../../test/support/userActions';

function expectShownMonth(monthLabel: string) {
  expect(
    screen.getByRole('button', {name: `Month: ${monthLabel}`}),
  ).toBeOnTheScreen();
}

async function advanceToFebruary() {
  setLocalTime('2027-01-31T23:59:59');
  await advanceTime(60_000);
}

beforeEach(async () => {
  await renderApp();
  await openTab('Costs');
});

describe('the arrows', () => {
  test('step back across the start of a year', async () => {
    await pressButtons('Previous month');
    expectShownMonth('December 2026');
  });

  test('step forward into the future', async () => {
    await pressButtons('Next month');
    expectShownMonth('February 2027');
  });
});

describe('the month sheet', () => {
  test('marks the shown month', async () => {
    await pressButtons('Previous month', /^Month:/);
    expect(screen.getByRole('radio', {name: 'Dec'})).toBeChecked();
  });

  test('jumps to a month of the previous year', async () => {
    await pressButtons(/^Month:/, 'Previous year');
    await chooseOption('Mar');
    expectShownMonth('March 2026');
  });

  test('jumps back ten years through the year grid', async () => {
    await pressButtons(/^Month:/, 'Year: 2027');
    await chooseOption('2017');
    await chooseOption('Jan');
    expectShownMonth('January 2017');
  });

  test('turns the year grid to the page of the shown year', async () => {
    await pressButtons(/^Month:/, 'Next year', 'Next year', 'Year: 2029');
    expect(screen.getByRole('radio', {name: '2029'})).toBeChecked();
  });

  test('returns to the current month', async () => {
    await pressButtons('Previous month', /^Month:/, 'This month');
    expectShownMonth('January 2027');
  });
});

describe('when the month ends', () => {
  test('the current month follows the clock', async () => {
    await advanceToFebruary();
    expectShownMonth('February 2027');
  });

  test('the current month follows the clock after a return to it', async () => {
    await pressButtons('Previous month', 'Next month');
    await advanceToFebruary();
    expectShownMonth('February 2027');
  });

  test('another selected month stays', async () => {
    await pressButtons('Previous month');
    await advanceToFebruary();
    expectShownMonth('December 2026');
  });
});

test('the budget pace on Overview replaces a selected month', async () => {
  await pressButtons('Previous month');
  await openTab('Overview');
  await pressButtons('Budget pace');
  expectShownMonth('January 2027');
});
