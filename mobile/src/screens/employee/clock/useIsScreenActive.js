import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

function isInForeground() {
  return AppState.currentState !== 'background';
}

/** Returns whether the screen is focused and the app is in the foreground. */
export function useIsScreenActive() {
  const isFocused = useIsFocused();
  return useSyncExternalStore(subscribeToAppState, isInForeground) && isFocused;
}
