import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {DeviceEventEmitter, Keyboard, Platform} from 'react-native';
import {KeyboardSafeView} from './KeyboardSafeView';

const KEYBOARD_FRAME = {screenX: 0, screenY: 500, width: 390, height: 344};

function renderFullHeightView() {
  render(<KeyboardSafeView />);
  fireEvent(screen.root, 'layout', {nativeEvent: {layout: {height: 844}}});
}

function emitKeyboardEvent(eventName) {
  act(() =>
    DeviceEventEmitter.emit(eventName, {endCoordinates: KEYBOARD_FRAME}),
  );
}

describe.each([
  ['ios', 'keyboardWillShow', 'keyboardWillHide'],
  ['android', 'keyboardDidShow', 'keyboardDidHide'],
])('on %s', (platform, showEventName, hideEventName) => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', platform);
    renderFullHeightView();
    emitKeyboardEvent(showEventName);
  });

  test('pads by the height that the keyboard covers', () => {
    expect(screen.root).toHaveStyle({paddingBottom: 344});
  });

  test('removes the padding when the keyboard hides', () => {
    emitKeyboardEvent(hideEventName);
    expect(screen.root).toHaveStyle({paddingBottom: 0});
  });
});

test('pads for a keyboard that was open before it mounted', () => {
  jest.spyOn(Keyboard, 'metrics').mockReturnValue(KEYBOARD_FRAME);
  renderFullHeightView();
  expect(screen.root).toHaveStyle({paddingBottom: 344});
});
