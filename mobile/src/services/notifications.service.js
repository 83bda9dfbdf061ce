import { useApiMutation, useApiQuery, usePagedQuery } from './apiHooks';

export function useNotifications() {
  return usePagedQuery('/notifications');
}

/** `data` is `{ unreadCount, latestUnread }`. */
export function useNotificationSummary(options) {
  return useApiQuery('/notifications/summary', undefined, options);
}

export function useMarkNotificationRead() {
  return useApiMutation((httpClient, notificationId) =>
    httpClient.post(`/notifications/${notificationId}/read`),
  );
}

export function useMarkAllNotificationsRead() {
  return useApiMutation(httpClient => httpClient.post('/notifications/read'));
}
