import notifee, { AndroidImportance, EventType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { getLanguageTag } from './locale';

const pressListeners = new Set();

// The press that launches the app arrives both as an event and from getInitialNotification.
const pressedIds = new Set();

function dispatchPress({ id, data }) {
  if (pressListeners.size === 0 || pressedIds.has(id)) {
    return;
  }
  pressedIds.add(id);
  pressListeners.forEach(listener => listener(data));
}

async function handleEvent({ type, detail }) {
  if (type === EventType.PRESS) {
    dispatchPress(detail.notification);
  }
}

/** Call once from the entry point: Android delivers background events without mounting the app. */
export function registerNotificationHandlers() {
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
}

// On Android, notifee parses `title` and `body` as HTML.
function escapeText(text) {
  return Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}

export async function showNotification({ id, title, body, data }) {
  // The channel name appears in Android's settings, so it follows the system language.
  const channelId = await notifee.createChannel({
    id: 'work',
    name: getLanguageTag().startsWith('zh') ? '工作通知' : 'Work updates',
    importance: AndroidImportance.HIGH,
  });
  pressedIds.delete(id);
  await notifee.displayNotification({
    id,
    title: escapeText(title),
    body: escapeText(body),
    data,
    android: { channelId, smallIcon: 'ic_notification', pressAction: { id: 'default' } },
  });
}

export function watchPresses(listener) {
  pressListeners.add(listener);
  notifee.getInitialNotification().then(initialPress => {
    if (initialPress) {
      dispatchPress(initialPress.notification);
    }
  });
  return () => {
    pressListeners.delete(listener);
  };
}
