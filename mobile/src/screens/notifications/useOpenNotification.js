import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext } from 'react';
import { useMarkNotificationRead } from '../../services/notifications.service';

const INBOX_TARGET = { screen: 'Notifications' };

/** Returns a function that marks a notification as read and opens its target. */
export function useOpenNotification() {
  const navigation = useContext(NavigationContainerRefContext);
  const markRead = useMarkNotificationRead();

  return function openNotification({ id, target }) {
    markRead.mutate(id);
    // The target is not registered if the user has lost the role for which they were notified.
    const canOpenTarget = navigation.getRootState().routeNames.includes(target?.screen);
    const { screen, params } = canOpenTarget ? target : INBOX_TARGET;
    navigation.navigate(screen, params);
  };
}
