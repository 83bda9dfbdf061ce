import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../../components/ui';
import { useShareDownload } from '../../../services/files.service';
import { useToday } from '../../../utils/useToday';

export function useRosterExport() {
  const { t } = useTranslation();
  const today = useToday();
  const requestConfirmation = useConfirmation();
  const shareDownload = useShareDownload();

  return async function exportRoster() {
    const isConfirmed = await requestConfirmation({
      title: t('roster.export'),
      message: t('roster.exportMessage'),
      confirmLabel: t('common.export'),
    });
    if (isConfirmed) {
      shareDownload.mutate({ url: '/employees/export', name: t('roster.exportFileName', { date: today }) });
    }
  };
}
