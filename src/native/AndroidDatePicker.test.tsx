import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {act, screen} from '@testing-library/react-native';
import {
  OPEN_BUTTON_LABEL,
  renderOverlay,
} from '../../test/support/renderWithOverlays';
import {advanceTime} from '../../test/support/userActions';
import {AndroidDatePicker} from './AndroidDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: {open: jest.fn()},
}));

const openDialog = jest.mocked(DateTimePickerAndroid.open);
const INITIAL_VALUE = new Date('2027-01-19T12:00');
const PICKED_DATE = new Date('2027-01-10T12:00');
const PICKED_TIME = new Date('2027-01-10T08:30');

async function openPicker(mode) {
  const onConfirm = jest.fn();
  openDialog.mockClear();
  await renderOverlay(
    <AndroidDatePicker
      title="Date"
      mode={mode}
      value={INITIAL_VALUE}
      maximumDate={INITIAL_VALUE}
      onConfirm={onConfirm}
    />,
  );
  return onConfirm;
}

async function respondToDialog(handlerName, value?) {
  act(() => openDialog.mock.lastCall[0][handlerName]({}, value));
  await advanceTime();
}

test('opens one date dialog with the value and the limit', async () => {
  await openPicker('date');
  await respondToDialog('onValueChange', PICKED_DATE);
  expect(openDialog.mock.calls).toMatchObject([
    [{mode: 'date', value: INITIAL_VALUE, maximumDate: INITIAL_VALUE}],
  ]);
});

test('confirms the picked date', async () => {
  const onConfirm = await openPicker('date');
  await respondToDialog('onValueChange', PICKED_DATE);
  expect(onConfirm.mock.calls).toEqual([[PICKED_DATE]]);
});

test('asks for a time on the picked date', async () => {
  await openPicker('datetime');
  await respondToDialog('onValueChange', PICKED_DATE);
  expect(openDialog.mock.lastCall).toMatchObject([
    {mode: 'time', value: PICKED_DATE},
  ]);
});

test('confirms a date and time only after both dialogs', async () => {
  const onConfirm = await openPicker('datetime');
  await respondToDialog('onValueChange', PICKED_DATE);
  await respondToDialog('onValueChange', PICKED_TIME);
  expect(onConfirm.mock.calls).toEqual([[PICKED_TIME]]);
});

test('confirms nothing if the time dialog is dismissed', async () => {
  const onConfirm = await openPicker('datetime');
  await respondToDialog('onValueChange', PICKED_DATE);
  await respondToDialog('onDismiss');
  expect(onConfirm).not.toHaveBeenCalled();
});

test.each(['onValueChange', 'onDismiss', 'onError'])(
  'closes its overlay after %s',
  async handlerName => {
    await openPicker('date');
    await respondToDialog(handlerName, PICKED_DATE);
    expect(screen.getByText(OPEN_BUTTON_LABEL)).toBeOnTheScreen();
  },
);
