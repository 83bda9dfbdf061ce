import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../context/DeviceContext';
import { useSession } from '../../context/SessionContext';
import { useNotificationSummary } from '../../services/notifications.service';
import { showErrorToast } from '../../utils/toast';
import { useOpenNotification } from './useOpenNotification';

const POLL_INTERVAL_MS = 30_000;
const MAX_STORED_IDS = 200;

async function showNewNotifications({ notifications, permissions, storage }, userId, unreadNotifications) {
  const storageKey = `lingban.shownNotificationIds.${userId}`;
  const shownIds = JSON.parse(await storage.getItem(storageKey)) ?? [];
  const newNotifications = unreadNotifications.filter(({ id }) => !shownIds.includes(id));
  if (newNotifications.length === 0) {
    return;
  }
  const newIds = newNotifications.map(({ id }) => id);
  await storage.setItem(storageKey, JSON.stringify([...newIds, ...shownIds].slice(0, MAX_STORED_IDS)));

  // The system prompt appears with the user's first notification. After that, the inbox offers it.
  const permission =
    shownIds.length === 0
      ? await permissions.requestPermission('notifications')
      : await permissions.checkPermission('notifications');
  if (permission !== 'granted') {
    return;
  }
  for (const { id, title, body, target } of newNotifications.reverse()) {
    await notifications.showNotification({
      id,
      title,
      body,
      data: { id, userId, target: JSON.stringify(target) },
    });
  }
}

/** Polls while the app is in the foreground, shows each new notification once and opens a pressed one. */
export function NotificationListener() {
  const { t } = useTranslation();
  const device = useDevice();
  const userId = useSession().user.id;
  const openNotification = useOpenNotification();
  const latestUnread = useNotificationSummary({ refetchInterval: POLL_INTERVAL_MS }).data?.latestUnread;
  const previousRunRef = useRef(Promise.resolve());

  useEffect(() => {
    if (latestUnread) {
      // Runs are serialized, because each one reads the IDs that the previous one stored.
      // A notification that the phone fails to show is still in the inbox.
      previousRunRef.current = previousRunRef.current
        .then(() => showNewNotifications(device, userId, latestUnread))
        .catch(() => {});
    }
  }, [device, latestUnread, userId]);

  const handlePress = useEffectEvent(data => {
    if (data.userId === userId) {
      openNotification({ id: data.id, target: JSON.parse(data.target) });
    } else {
      showErrorToast(t('notifications.otherCompany'));
    }
  });
  useEffect(() => device.notifications.watchPresses(data => handlePress(data)), [device]);

  return null;
}
