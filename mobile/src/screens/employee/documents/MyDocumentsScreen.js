import { useTranslation } from 'react-i18next';
import { DocumentItem } from '../../../components/DocumentItem';
import { EmptyPlaceholder, PagedList, ScreenLayout } from '../../../components/ui';
import { useDocuments } from '../../../services/documents.service';

export function MyDocumentsScreen() {
  const { t } = useTranslation();
  const documentsQuery = useDocuments({ isOwn: true });
  return (
    <ScreenLayout title={t('menu.myDocuments')} isScrollable={false}>
      <PagedList
        query={documentsQuery}
        empty={
          <EmptyPlaceholder
            icon="file-text"
            title={t('documents.emptyTitle')}
            message={t('documents.ownEmptyMessage')}
          />
        }
        renderItem={document => <DocumentItem document={document} />}
      />
    </ScreenLayout>
  );
}
