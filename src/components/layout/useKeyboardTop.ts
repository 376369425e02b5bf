import {useEffect, useState} from 'react';
import {Keyboard} from 'react-native';
import type {KeyboardEvent} from 'react-native';

/**
 * Returns the keyboard's top edge in the window, or undefined while it is hidden.
 * Unlike `KeyboardAvoidingView`, it sees a keyboard that was open before mounting.
 */
export function useKeyboardTop(): number | undefined {
  const [keyboardTop, setKeyboardTop] = useState(
    () => Keyboard.metrics()?.screenY,
  );

  useEffect(() => {
    function updateKeyboardTop(event: KeyboardEvent, top?: number): void {
      Keyboard.scheduleLayoutAnimation(event);
      setKeyboardTop(top);
    }
    // Android sends no "will" events.
    const subscriptions = [
      Keyboard.addListener('keyboardWillShow', event =>
        updateKeyboardTop(event, event.endCoordinates.screenY),
      ),
      Keyboard.addListener('keyboardWillHide', event =>
        updateKeyboardTop(event),
      ),
      Keyboard.addListener('keyboardDidShow', event =>
        setKeyboardTop(event.endCoordinates.screenY),
      ),
      Keyboard.addListener('keyboardDidHide', () => setKeyboardTop(undefined)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);

  // iOS reports 0 for a hidden keyboard if Prefer Cross-Fade Transitions is on.
  return keyboardTop || undefined;
}
