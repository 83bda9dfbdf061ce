import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ui';
import { useConfirmedAction } from '../../../components/useConfirmedAction';
import { useSendDocument } from '../../../services/documents.service';

export function SendAction({ draft: { id, title, recipientName, recipientPhone, problems } }) {
  const { t } = useTranslation();
  const sending = useConfirmedAction(useSendDocument(id), {
    title,
    message: t('documents.sendMessage', { name: recipientName, phone: recipientPhone }),
    confirmLabel: t('documents.send'),
  });

  return <ActionButton label={t('documents.sendForSigning')} isDisabled={problems.length > 0} {...sending} />;
}
