import { messages } from '../../i18n/translate.js';
import { insertNotifications, selectManagers } from './notifications.queries.js';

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

/** Notifies every Admin and HR user except the actor. */
export async function notifyManagers(context, notification) {
  const managers = await selectManagers(context.db);
  const recipients = managers.filter(manager => manager.id !== context.actor?.userId);
  await createNotifications(
    context,
    recipients.map(manager => ({ ...notification, userId: manager.id })),
  );
}
