import {fireEvent, screen} from '@testing-library/react-native';
import {renderOverlay} from '../../test/support/renderWithOverlays';
import {pressButtons} from '../../test/support/userActions';
import {IosDatePicker} from './IosDatePicker';

const INITIAL_VALUE = new Date('2027-01-19T12:00');
const PICKED_VALUE = new Date('2027-01-10T08:30');

async function openPicker() {
  const onConfirm = jest.fn();
  await renderOverlay(
    <IosDatePicker
      title="Completed"
      mode="datetime"
      value={INITIAL_VALUE}
      maximumDate={INITIAL_VALUE}
      onConfirm={onConfirm}
    />,
  );
  return onConfirm;
}

function getNativePicker() {
  return screen.root.findByType('RNDateTimePicker');
}

function pickValue(value) {
  fireEvent(getNativePicker(), 'change', {
    nativeEvent: {timestamp: value.getTime(), utcOffset: 0},
  });
}

test('passes the mode, value and limit to the native picker', async () => {
  await openPicker();
  expect(getNativePicker().props).toMatchObject({
    mode: 'datetime',
    date: INITIAL_VALUE.getTime(),
    maximumDate: INITIAL_VALUE.getTime(),
  });
});

test('confirms the picked value on Done', async () => {
  const onConfirm = await openPicker();
  pickValue(PICKED_VALUE);
  await pressButtons('Done');
  expect(onConfirm.mock.calls).toEqual([[PICKED_VALUE]]);
});

test('confirms the initial value if the picker was not touched', async () => {
  const onConfirm = await openPicker();
  await pressButtons('Done');
  expect(onConfirm.mock.calls).toEqual([[INITIAL_VALUE]]);
});

test('confirms nothing on Cancel', async () => {
  const onConfirm = await openPicker();
  pickValue(PICKED_VALUE);
  await pressButtons('Cancel');
  expect(onConfirm).not.toHaveBeenCalled();
});
