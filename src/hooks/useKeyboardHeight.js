import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

/** Returns 0 while the keyboard is hidden. On Android the navigation bar is not included. */
export const useKeyboardHeight = () => {
  const [height, setHeight] = useState(0);
  useEffect(() => {
    // Android has no keyboardWillShow.
    const showEventName =
      Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
    const subscriptions = [
      Keyboard.addListener(showEventName, event =>
        setHeight(event.endCoordinates.height),
      ),
      Keyboard.addListener('keyboardDidHide', () => setHeight(0)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);
  return height;
};
