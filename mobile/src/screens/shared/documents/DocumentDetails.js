import { toBusinessDate } from '@lingban/domain/dates';
import { useTranslation } from 'react-i18next';
import { DocumentStatusIndicator } from '../../../components/DocumentItem';
import { NavigationItem } from '../../../components/NavigationItem';
import { ListItem, ListSection, NameBadge } from '../../../components/ui';
import { useFormatters } from '../../../i18n/useFormatters';

export function DocumentDetails({ document }) {
  const { t } = useTranslation();
  const { formatDate, formatDateTime, formatDocumentTitle } = useFormatters();
  const {
    id,
    title,
    kind,
    status,
    isPaper,
    termStart,
    termEnd,
    probationEnd,
    sentAt,
    remindedAt,
    signedAt,
    voidedAt,
  } = document;
  const isDraft = status === 'draft';
  const file = isDraft
    ? { url: `/documents/${id}/preview`, name: `${title}.pdf` }
    : { url: document.fileUrl, name: document.fileName };
  return (
    <>
      <ListSection note={signedAt && !isPaper && t('documents.sealNote')}>
        <ListItem
          leading={<NameBadge name={document.recipientName} />}
          title={document.recipientName}
          subtitle={t(`documents.kinds.${kind}`)}
          status={<DocumentStatusIndicator status={status} />}
        />
        <NavigationItem
          icon="file-text"
          title={isDraft ? t('documents.preview') : t('documents.openFile')}
          subtitle={document.fileName}
          screen="FileViewer"
          params={{ ...file, title: formatDocumentTitle(document) }}
        />
      </ListSection>
      {termStart && (
        <ListSection title={t('documents.term')}>
          <ListItem title={t('documents.termStart')} value={formatDate(termStart)} />
          <ListItem title={t('documents.termEnd')} value={termEnd ? formatDate(termEnd) : t('common.none')} />
          {probationEnd && <ListItem title={t('documents.probationEnd')} value={formatDate(probationEnd)} />}
        </ListSection>
      )}
      {!isDraft && (
        <ListSection title={t('documents.history')}>
          {sentAt && <ListItem title={t('documents.sentAt')} value={formatDateTime(sentAt)} />}
          {remindedAt && <ListItem title={t('documents.remindedAt')} value={formatDateTime(remindedAt)} />}
          {signedAt && (
            <ListItem
              title={t('documents.signedAt')}
              value={isPaper ? formatDate(toBusinessDate(signedAt)) : formatDateTime(signedAt)}
            />
          )}
          {voidedAt && <ListItem title={t('documents.voidedAt')} value={formatDateTime(voidedAt)} />}
          {voidedAt && <ListItem title={t('documents.voidReason')} subtitle={document.voidReason} />}
        </ListSection>
      )}
    </>
  );
}
