import { requireRecord } from '../../http/errors.js';
import { buildPage } from '../../http/pagination.js';
import { messages, translateMessage } from '../../i18n/translate.js';
import {
  countUnreadNotifications,
  insertNotifications,
  selectManagers,
  selectNotifications,
  updateAllNotificationReadTimes,
  updateNotificationReadTime,
} from './notifications.queries.js';

// Android shows only a few dozen notifications of one app.
const MAX_POLLED_NOTIFICATIONS = 20;

function hasMessages({ kind }) {
  return messages.has(`notification_${kind}_title`) && messages.has(`notification_${kind}_body`);
}

/**
 * Each notification is `{ userId | employeeId, kind, parameters?, target? }`. An employee without a user is
 * skipped. Its text is the messages `notification_<kind>_title` and `_body`, and `target` is the
 * `{ screen, params }` that a tap opens.
 */
export async function createNotifications({ db }, notifications) {
  const unlabelledNotification = notifications.find(notification => !hasMessages(notification));
  if (unlabelledNotification) {
    throw new Error(`Notification kind "${unlabelledNotification.kind}" has no title or body message`);
  }
  await insertNotifications(db, notifications);
}

/** Returns every Admin and HR user except the actor. */
export async function listOtherManagers({ db, actor }) {
  const managers = await selectManagers(db);
  return managers.filter(manager => manager.id !== actor?.userId);
}

export async function notifyManagers(context, notification) {
  const recipients = await listOtherManagers(context);
  await createNotifications(
    context,
    recipients.map(manager => ({ ...notification, userId: manager.id })),
  );
}

function formatNotification(language, { parameters, ...notification }) {
  return {
    ...notification,
    title: translateMessage(language, `notification_${notification.kind}_title`, parameters),
    body: translateMessage(language, `notification_${notification.kind}_body`, parameters),
  };
}

export async function listNotifications({ db, actor, language }, { cursor, limit }) {
  const rows = await selectNotifications(db, actor.userId, { cursor, limit: limit + 1 });
  const notifications = rows.map(row => formatNotification(language, row));
  return buildPage(notifications, limit, notification => [notification.id]);
}

export async function summarizeUnreadNotifications({ db, actor, language }) {
  const rows = await selectNotifications(db, actor.userId, {
    isUnreadOnly: true,
    limit: MAX_POLLED_NOTIFICATIONS,
  });
  return {
    unreadCount: await countUnreadNotifications(db, actor.userId),
    latestUnread: rows.map(row => formatNotification(language, row)),
  };
}

export async function markNotificationRead({ db, actor, language }, notificationId) {
  const row = await updateNotificationReadTime(db, actor.userId, notificationId);
  return formatNotification(language, requireRecord(row));
}

export async function markAllNotificationsRead({ db, actor }) {
  await updateAllNotificationReadTimes(db, actor.userId);
}
