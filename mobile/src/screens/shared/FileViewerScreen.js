import { useTranslation } from 'react-i18next';
import { FilePreview } from '../../components/FilePreview';
import { IconAction, QueryBoundary, ScreenLayout } from '../../components/ui';
import { useDevice } from '../../context/DeviceContext';
import { useDownloadedFile } from '../../services/files.service';

export function FileViewerScreen({ route }) {
  const { url, name, title } = route.params;
  const { t } = useTranslation();
  const { sharing } = useDevice();
  const fileQuery = useDownloadedFile({ url, name });
  const shareAction = fileQuery.data && (
    <IconAction icon="share" label={t('common.share')} onPress={() => sharing.shareFile(fileQuery.data)} />
  );
  return (
    <ScreenLayout title={title ?? name} actions={shareAction} isScrollable={false}>
      <QueryBoundary query={fileQuery}>{file => <FilePreview file={file} />}</QueryBoundary>
    </ScreenLayout>
  );
}
