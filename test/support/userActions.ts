import {act, fireEvent, screen} from '@testing-library/react-native';
import {PICKER_INPUT_LABEL} from './TestDatePicker';

// A name matches the control's label or any one text inside it.
type Name = string | RegExp;

/** Longer than a sheet's transition, and shorter than a toast. */
const ACTION_DURATION_MS = 300;

/** Advances the fake clock, and lets pending commands and renders finish. */
export async function advanceTime(durationMs = ACTION_DURATION_MS) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function pressElement(role: string, name: Name) {
  const element = screen.getByRole(role, {name});
  await act(async () => fireEvent.press(element));
  await advanceTime();
}

/** Presses the buttons one after another. */
export async function pressButtons(...names: Name[]) {
  for (const name of names) {
    await pressElement('button', name);
  }
}

/** Presses a button twice, the second time before the first command has finished. */
export async function doubleTapButton(name: Name) {
  const button = screen.getByRole('button', {name});
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await advanceTime();
}

export const openTab = (name: string) => pressElement('tab', name);
export const chooseOption = (name: Name) => pressElement('radio', name);
export const toggleSwitch = (name: Name) => pressElement('switch', name);
export const toggleCheckbox = (name: Name) => pressElement('checkbox', name);

/** Replaces the text of each field, and leaves it. */
export async function fillFields(textByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textByLabel)) {
    const input = screen.getByLabelText(label);
    await act(async () => fireEvent(input, 'focus'));
    await act(async () => fireEvent.changeText(input, text));
    await act(async () => fireEvent(input, 'blur'));
  }
}

/** Confirms `localTime` in the open date picker. */
export async function pickLocalTime(localTime: string) {
  fireEvent.changeText(screen.getByLabelText(PICKER_INPUT_LABEL), localTime);
  await pressButtons('Done');
}

/** Runs a swipe or drag action as a screen reader does. */
export async function runAccessibilityAction(label: Name, actionName: string) {
  const element = screen.getByLabelText(label);
  await act(async () =>
    fireEvent(element, 'accessibilityAction', {nativeEvent: {actionName}}),
  );
  await advanceTime();
}
