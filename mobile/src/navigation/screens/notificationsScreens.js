import { NotificationsScreen } from '../../screens/notifications/NotificationsScreen';

export const notificationsScreens = { management: {}, shared: { Notifications: NotificationsScreen } };
