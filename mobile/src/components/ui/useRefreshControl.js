import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useConnection } from '../../context/ConnectionContext';
import { colors } from '../../theme/colors';

/** Returns the `refreshControl` of a scroll view, or undefined without `onRefresh`. */
export function useRefreshControl(onRefresh) {
  const { isOnline } = useConnection();
  const [isRefreshing, setRefreshing] = useState(false);

  async function handleRefresh() {
    setRefreshing(true);
    await onRefresh();
    setRefreshing(false);
  }

  // A refetch stays paused while the app is offline.
  return (
    onRefresh && (
      <RefreshControl
        refreshing={isRefreshing && isOnline}
        onRefresh={handleRefresh}
        colors={[colors.accent]}
      />
    )
  );
}
