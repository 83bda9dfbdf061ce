import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

// NetInfo's reachability check requests a Google URL, which is unreachable from mainland China.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function watchConnection(listener) {
  // isConnected is null while unknown, in which case requests are still attempted.
  const unsubscribe = NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));

  // iOS reports no connection changes to an app in the background.
  const appStateSubscription = AppState.addEventListener('change', appState => {
    if (appState === 'active') {
      NetInfo.refresh();
    }
  });

  return () => {
    unsubscribe();
    appStateSubscription.remove();
  };
}
