// The default instance is the one that RCTAsyncStorageExcludeFromBackup in Info.plist applies to.
import AsyncStorage from '@react-native-async-storage/async-storage';

export function getItem(key) {
  return AsyncStorage.getItem(key);
}

export function setItem(key, text) {
  return AsyncStorage.setItem(key, text);
}

export function removeItem(key) {
  return AsyncStorage.removeItem(key);
}
