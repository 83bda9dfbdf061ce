import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';
import { useDevice } from '../context/DeviceContext';
import { EmptyPlaceholder } from './ui';

/** Shows a downloaded PDF or image in the space of its parent. */
export function FilePreview({ file }) {
  const { t } = useTranslation();
  const { components, sharing } = useDevice();
  const [hasFailed, setFailed] = useState(false);

  if (!hasFailed && file.mediaType.startsWith('application/pdf')) {
    return <components.PdfViewer uri={file.uri} onError={() => setFailed(true)} />;
  }
  if (!hasFailed && file.mediaType.startsWith('image/')) {
    return (
      <Image
        aria-label={file.name}
        source={{ uri: file.uri }}
        resizeMode="contain"
        onError={() => setFailed(true)}
        className="flex-1"
      />
    );
  }
  return (
    <EmptyPlaceholder
      icon="file"
      title={t('common.file.noPreview')}
      message={file.name}
      action={{ label: t('common.file.openElsewhere'), onPress: () => sharing.shareFile(file) }}
    />
  );
}
