import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** An inactive iOS app is still on screen and shows no notification, so it counts. */
export const useIsForeground = () => {
  const [appState, setAppState] = useState(AppState.currentState);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', setAppState);
    return () => subscription.remove();
  }, []);
  return appState !== 'background';
};
