import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ui';
import { useConfirmedAction } from '../../../components/useConfirmedAction';
import { useFormatters } from '../../../i18n/useFormatters';
import { useSendDocument } from '../../../services/documents.service';

export function SendAction({ draft }) {
  const { t } = useTranslation();
  const { formatDocumentTitle } = useFormatters();
  const { id, recipientName, recipientPhone, problems } = draft;
  const sending = useConfirmedAction(useSendDocument(id), {
    title: formatDocumentTitle(draft),
    message: t('documents.sendMessage', { name: recipientName, phone: recipientPhone }),
    confirmLabel: t('documents.send'),
  });

  return <ActionButton label={t('documents.sendForSigning')} isDisabled={problems.length > 0} {...sending} />;
}
