import { toBusinessDate } from '@lingban/domain/dates';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../i18n/useFormatters';
import { NavigationItem } from './NavigationItem';
import { StatusIndicator } from './ui';

const STATUS_COLORS = { draft: 'secondary', sent: 'warning', signed: 'success', voided: 'danger' };

export function DocumentStatusIndicator({ status }) {
  const { t } = useTranslation();
  return <StatusIndicator label={t(`documents.statuses.${status}`)} color={STATUS_COLORS[status]} />;
}

export function DocumentItem({ document, showsRecipient = false }) {
  const { formatDate, formatDocumentTitle } = useFormatters();
  const { id: documentId, recipientName, status } = document;
  const title = formatDocumentTitle(document);
  const date = formatDate(toBusinessDate(document.signedAt ?? document.sentAt ?? document.createdAt));
  return (
    <NavigationItem
      title={showsRecipient ? recipientName : title}
      subtitle={showsRecipient ? `${title}\n${date}` : date}
      status={<DocumentStatusIndicator status={status} />}
      screen="Document"
      params={{ documentId }}
    />
  );
}
