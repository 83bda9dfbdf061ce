import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DocumentItem } from '../../../components/DocumentItem';
import {
  ActionButton,
  EmptyPlaceholder,
  IconAction,
  InlineAlert,
  MetricPanel,
  PagedList,
  ProgressIndicator,
  QueryBoundary,
  ScreenLayout,
  SearchInput,
  SegmentedControl,
} from '../../../components/ui';
import { useConfirmedAction } from '../../../components/useConfirmedAction';
import { useFormatters } from '../../../i18n/useFormatters';
import {
  useDeleteBatchDrafts,
  useDocumentBatch,
  useDocuments,
  useSendDocumentBatch,
} from '../../../services/documents.service';
import { buildTranslatedOptions } from '../../../utils/translatedOptions';

function BatchSummary({ batch: { totalCount, draftCount, queuedCount, sentCount, signedCount } }) {
  const { t } = useTranslation();
  const progressLabel = t('documents.batch.sending', { doneCount: totalCount - queuedCount, totalCount });
  return (
    <>
      <MetricPanel
        metrics={[
          { label: t('documents.statuses.draft'), value: draftCount + queuedCount },
          { label: t('documents.statuses.sent'), value: sentCount },
          { label: t('documents.statuses.signed'), value: signedCount },
        ]}
      />
      {queuedCount > 0 && <ProgressIndicator progress={1 - queuedCount / totalCount} label={progressLabel} />}
      {queuedCount > 0 && <InlineAlert message={progressLabel} />}
      {queuedCount === 0 && draftCount > 0 && <InlineAlert message={t('documents.batch.draftsHint')} />}
    </>
  );
}

export function DocumentBatchScreen({ navigation, route }) {
  const { batchId } = route.params;
  const { t } = useTranslation();
  const { formatDocumentTitle } = useFormatters();
  const [status, setStatus] = useState('');
  const [search, setSearch] = useState('');
  const batchQuery = useDocumentBatch(batchId);
  const documentsQuery = useDocuments({ batchId, status, search });
  const { totalCount, draftCount: count, queuedCount } = batchQuery.data ?? {};
  const title = batchQuery.data ? formatDocumentTitle(batchQuery.data) : t('documents.batch.title');
  const hasIdleDrafts = count > 0 && queuedCount === 0;
  const { refetch: refetchDocuments } = documentsQuery;

  useEffect(() => {
    refetchDocuments();
  }, [queuedCount, refetchDocuments]);

  const sending = useConfirmedAction(useSendDocumentBatch(batchId), {
    title,
    message: t('documents.batch.sendMessage', { count }),
    confirmLabel: t('documents.send'),
  });
  const deletion = useConfirmedAction(
    useDeleteBatchDrafts(batchId, count === totalCount),
    {
      title,
      message: t('documents.batch.deleteMessage', { count }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    },
    () => navigation.popTo('Documents'),
  );

  return (
    <ScreenLayout
      title={title}
      isScrollable={false}
      actions={
        hasIdleDrafts && <IconAction icon="trash-2" label={t('common.delete')} onPress={deletion.onPress} />
      }
      toolbar={
        <>
          <SegmentedControl
            options={[
              { value: '', label: t('common.all') },
              ...buildTranslatedOptions(t, 'documents.statuses', ['draft', 'sent', 'signed']),
            ]}
            value={status}
            onChange={setStatus}
          />
          <SearchInput onSearch={setSearch} />
        </>
      }
      footer={hasIdleDrafts && <ActionButton label={t('documents.batch.send', { count })} {...sending} />}
    >
      <QueryBoundary query={batchQuery}>
        {batch => (
          <PagedList
            query={{
              ...documentsQuery,
              refetch: () => Promise.all([refetchDocuments(), batchQuery.refetch()]),
            }}
            header={<BatchSummary batch={batch} />}
            empty={<EmptyPlaceholder icon="file-text" title={t('common.noResults')} />}
            renderItem={document => <DocumentItem document={document} showsRecipient />}
          />
        )}
      </QueryBoundary>
    </ScreenLayout>
  );
}
