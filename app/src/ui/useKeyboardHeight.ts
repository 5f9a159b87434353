import { useEffect, useState } from 'react';
import { KeyboardController, KeyboardEvents } from 'react-native-keyboard-controller';

/**
 * Returns the height that the keyboard has or is moving to. `useKeyboardState` reports a hidden
 * keyboard only after its animation, which is too late to move with it.
 */
export function useKeyboardHeight(): number {
  const [keyboardHeight, setKeyboardHeight] = useState(() =>
    KeyboardController.isVisible() ? KeyboardController.state().height : 0,
  );
  useEffect(() => {
    const subscriptions = [
      KeyboardEvents.addListener('keyboardWillShow', ({ height }) => setKeyboardHeight(height)),
      KeyboardEvents.addListener('keyboardDidShow', ({ height }) => setKeyboardHeight(height)),
      KeyboardEvents.addListener('keyboardWillHide', () => setKeyboardHeight(0)),
      KeyboardEvents.addListener('keyboardDidHide', () => setKeyboardHeight(0)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return keyboardHeight;
}
