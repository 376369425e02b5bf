// Stand-ins for the React Native methods that react-native-web lacks or implements differently.
import {AccessibilityInfo, Keyboard, UIManager} from 'react-native';
import type {MeasureLayoutOnSuccessCallback} from 'react-native';

function getLayoutPosition(element: Element | null): {x: number; y: number} {
  if (!(element instanceof HTMLElement)) {
    return {x: 0, y: 0};
  }
  const parent = getLayoutPosition(element.offsetParent);
  return {x: parent.x + element.offsetLeft, y: parent.y + element.offsetTop};
}

/** Ignores scroll offsets, as a phone does. The draggable list depends on that. */
function measureLayout(
  element: HTMLElement,
  ancestor: HTMLElement,
  _onFailure: unknown,
  onSuccess: MeasureLayoutOnSuccessCallback,
): void {
  const position = getLayoutPosition(element);
  const origin = getLayoutPosition(ancestor);
  onSuccess(
    position.x - origin.x,
    position.y - origin.y,
    element.offsetWidth,
    element.offsetHeight,
  );
}

export function installPhoneApis(): void {
  Object.assign(HTMLInputElement.prototype, {
    setSelection: HTMLInputElement.prototype.setSelectionRange,
  });
  Object.assign(UIManager, {measureLayout});
  Object.assign(Keyboard, {metrics: () => undefined});
  Object.assign(AccessibilityInfo, {sendAccessibilityEvent: () => {}});
}
