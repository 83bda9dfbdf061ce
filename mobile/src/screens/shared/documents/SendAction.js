import { useTranslation } from 'react-i18next';
import { ActionButton, useConfirmation } from '../../../components/ui';
import { useSendDocument } from '../../../services/documents.service';

export function SendAction({ draft: { id, title, recipientName, recipientPhone, problems } }) {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const sendDocument = useSendDocument(id);

  async function requestSending() {
    const message = t('documents.sendMessage', { name: recipientName, phone: recipientPhone });
    if (await requestConfirmation({ title, message, confirmLabel: t('documents.send') })) {
      sendDocument.mutate();
    }
  }

  return (
    <ActionButton
      label={t('documents.sendForSigning')}
      isDisabled={problems.length > 0}
      isLoading={sendDocument.isPending}
      onPress={requestSending}
    />
  );
}
