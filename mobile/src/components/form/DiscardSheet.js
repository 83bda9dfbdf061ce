import { useTranslation } from 'react-i18next';
import { ConfirmationSheet } from '../ui';

export function DiscardSheet({ onDiscard, onClose }) {
  const { t } = useTranslation();

  function handleResult(isConfirmed) {
    onClose();
    if (isConfirmed) {
      onDiscard();
    }
  }

  return (
    <ConfirmationSheet
      title={t('common.form.discardTitle')}
      message={t('common.form.discardMessage')}
      confirmLabel={t('common.form.discard')}
      isDestructive
      onResult={handleResult}
    />
  );
}
