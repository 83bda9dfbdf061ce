import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNotificationSummary } from '../services/notifications.service';
import { AppText, IconAction } from './ui';

const MAX_BADGE_COUNT = 99;

/** The header's bell, with the unread count. */
export function NotificationsAction() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unreadCount = useNotificationSummary().data?.unreadCount ?? 0;
  return (
    <View>
      <IconAction
        icon="bell"
        label={
          unreadCount > 0 ? t('notifications.titleWithCount', { unreadCount }) : t('notifications.title')
        }
        onPress={() => navigation.navigate('Notifications')}
      />
      {unreadCount > 0 && (
        <View
          aria-hidden
          className="pointer-events-none absolute right-0 top-0 min-w-4 items-center rounded-full bg-danger px-1"
        >
          <AppText variant="caption" color="surface" allowFontScaling={false}>
            {unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount}
          </AppText>
        </View>
      )}
    </View>
  );
}
