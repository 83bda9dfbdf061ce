import { Linking } from 'react-native';

export function getInitialUrl() {
  return Linking.getInitialURL();
}

export function watchUrls(listener) {
  const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
  return () => subscription.remove();
}

export function openUrl(url) {
  return Linking.openURL(url);
}
