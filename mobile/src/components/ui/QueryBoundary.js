import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { DeletedRecordError } from '../../services/deletedRecords';
import { describeError } from '../../utils/describeError';
import { EmptyPlaceholder } from './EmptyPlaceholder';
import { InlineAlert } from './InlineAlert';
import { LoadingIndicator } from './LoadingIndicator';

// A retry would get the same response.
const FINAL_STATUSES = [403, 404];

/** Shows a query's loading, offline, deleted or error state, else `children(data)`. Refetches when its screen regains focus. */
export function QueryBoundary({ query, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data, error, isPaused, refetch } = query;
  const isDeleted = error instanceof DeletedRecordError;
  const retryAction = { label: t('common.retry'), onPress: refetch };

  useEffect(() => {
    if (!isDeleted) {
      return navigation.addListener('focus', () => refetch({ cancelRefetch: false }));
    }
  }, [isDeleted, navigation, refetch]);

  if (isDeleted) {
    return <EmptyPlaceholder icon="trash-2" title={t('common.recordDeleted')} />;
  }
  if (data !== undefined) {
    return (
      <>
        {error && error.code !== 'offline' && (
          <InlineAlert color="warning" message={t('common.refreshFailed')} action={retryAction} />
        )}
        {children(data)}
      </>
    );
  }
  if (isPaused) {
    return (
      <EmptyPlaceholder
        icon="wifi-off"
        title={t('common.offlineTitle')}
        message={t('common.offlineMessage')}
      />
    );
  }
  if (error) {
    return (
      <EmptyPlaceholder
        icon="alert-circle"
        title={t('common.loadFailed')}
        message={describeError(t, error)}
        action={FINAL_STATUSES.includes(error.status) ? undefined : retryAction}
      />
    );
  }
  return <LoadingIndicator />;
}
