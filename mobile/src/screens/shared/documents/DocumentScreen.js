import { useTranslation } from 'react-i18next';
import { ActionButton, QueryBoundary, ScreenLayout } from '../../../components/ui';
import { useSession } from '../../../context/SessionContext';
import { useFormatters } from '../../../i18n/useFormatters';
import { useDocument } from '../../../services/documents.service';
import { DocumentActions } from './DocumentActions';
import { DocumentAlerts } from './DocumentAlerts';
import { DocumentDetails } from './DocumentDetails';
import { SendAction } from './SendAction';

export function DocumentScreen({ navigation, route }) {
  const { documentId } = route.params;
  const { t } = useTranslation();
  const { formatDocumentTitle } = useFormatters();
  const { user, isManager } = useSession();
  const documentQuery = useDocument(documentId);

  function renderFooter(document) {
    if (document.status === 'draft') {
      return <SendAction draft={document} />;
    }
    const canSign = document.status === 'sent' && document.signerUserId === user.id;
    const { fileUrl, fileName, sha256 } = document;
    const title = formatDocumentTitle(document);
    return (
      canSign && (
        <ActionButton
          label={t('documents.signing.start')}
          onPress={() =>
            navigation.navigate('DocumentReading', { documentId, title, fileUrl, fileName, sha256 })
          }
        />
      )
    );
  }

  return (
    <ScreenLayout
      title={documentQuery.data ? formatDocumentTitle(documentQuery.data) : t('documents.document')}
      onRefresh={documentQuery.refetch}
      footer={documentQuery.data && renderFooter(documentQuery.data)}
    >
      <QueryBoundary query={documentQuery}>
        {document => (
          <>
            {isManager && <DocumentAlerts document={document} />}
            <DocumentDetails document={document} />
            {isManager && <DocumentActions document={document} />}
          </>
        )}
      </QueryBoundary>
    </ScreenLayout>
  );
}
