import { useTranslation } from 'react-i18next';
import { DocumentItem } from '../../../../components/DocumentItem';
import { NavigationItem } from '../../../../components/NavigationItem';
import { EmptyPlaceholder, ListSection, PagedList } from '../../../../components/ui';
import { useDocuments } from '../../../../services/documents.service';

export function DocumentsTab({ employeeId }) {
  const { t } = useTranslation();
  const documentsQuery = useDocuments({ employeeId });
  const actions = (
    <ListSection>
      <NavigationItem
        icon="edit-3"
        color="accent"
        title={t('documents.newDocument')}
        screen="DocumentForm"
        params={{ employeeId }}
      />
      <NavigationItem
        icon="upload"
        color="accent"
        title={t('documents.paper.title')}
        screen="PaperDocumentForm"
        params={{ employeeId }}
      />
    </ListSection>
  );
  return (
    <PagedList
      query={documentsQuery}
      header={actions}
      empty={<EmptyPlaceholder icon="file-text" title={t('documents.emptyTitle')} />}
      renderItem={document => <DocumentItem document={document} />}
    />
  );
}
