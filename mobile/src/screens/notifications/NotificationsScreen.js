import { useTranslation } from 'react-i18next';
import {
  EmptyPlaceholder,
  IconAction,
  ListItem,
  PagedList,
  ScreenLayout,
  StatusIndicator,
} from '../../components/ui';
import { useFormatters } from '../../i18n/useFormatters';
import {
  useMarkAllNotificationsRead,
  useNotifications,
  useNotificationSummary,
} from '../../services/notifications.service';
import { useNotificationPermissionAlert } from './useNotificationPermissionAlert';
import { useOpenNotification } from './useOpenNotification';

export function NotificationsScreen() {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const notificationsQuery = useNotifications();
  const unreadCount = useNotificationSummary().data?.unreadCount ?? 0;
  const markAllRead = useMarkAllNotificationsRead();
  const openNotification = useOpenNotification();
  const permissionAlert = useNotificationPermissionAlert();

  return (
    <ScreenLayout
      title={t('notifications.title')}
      isScrollable={false}
      actions={
        unreadCount > 0 && (
          <IconAction
            icon="check-circle"
            label={t('notifications.markAllRead')}
            onPress={markAllRead.mutate}
          />
        )
      }
    >
      <PagedList
        query={notificationsQuery}
        header={permissionAlert}
        empty={
          <EmptyPlaceholder
            icon="bell"
            title={t('notifications.empty')}
            message={t('notifications.emptyMessage')}
          />
        }
        renderItem={notification => (
          <ListItem
            title={notification.title}
            subtitle={`${notification.body}\n${formatDateTime(notification.createdAt)}`}
            status={
              !notification.readAt && <StatusIndicator label={t('notifications.unread')} color="accent" />
            }
            hasChevron={Boolean(notification.target)}
            onPress={() => openNotification(notification)}
          />
        )}
      />
    </ScreenLayout>
  );
}
