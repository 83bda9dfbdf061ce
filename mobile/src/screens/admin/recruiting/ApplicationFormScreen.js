import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyPlaceholder, IconAction, ScreenLayout } from '../../../components/ui';
import { useDevice } from '../../../context/DeviceContext';

export function ApplicationFormScreen({ route }) {
  const { t, i18n } = useTranslation();
  const { WebView } = useDevice().components;
  const [loadCount, setLoadCount] = useState(1);
  const [hasFailed, setFailed] = useState(false);

  function loadBlankForm() {
    setFailed(false);
    setLoadCount(loadCount + 1);
  }

  return (
    <ScreenLayout
      title={t('recruiting.applicationForm.title')}
      actions={
        <IconAction icon="file-plus" label={t('recruiting.applicationForm.blank')} onPress={loadBlankForm} />
      }
      isScrollable={false}
    >
      {hasFailed ? (
        <EmptyPlaceholder
          icon="wifi-off"
          title={t('common.loadFailed')}
          message={t('common.errors.offline')}
          action={{ label: t('common.retry'), onPress: loadBlankForm }}
        />
      ) : (
        <WebView
          key={loadCount}
          url={`${route.params.url}?lang=${i18n.language}`}
          onError={() => setFailed(true)}
        />
      )}
    </ScreenLayout>
  );
}
